import {rawTimeZones} from '@vvo/tzdb';
import {data as currencies} from 'currency-codes';
import {createSearch} from '../../../../rules/search';
import type {PickerSource} from '../../../components/PickerSheet';

/** An entry of a standard list, whose code is its id. */
interface Standard {
  id: string;
  title: string;
  detail?: string;
  /** What else it is found by. */
  aliases?: readonly string[];
}

export const CURRENCIES: readonly Standard[] = currencies.map(
  ({code, currency, countries}) => ({
    id: code,
    title: `${code} · ${currency}`,
    aliases: countries,
  }),
);

export const TIME_ZONES: readonly Standard[] = [
  {id: 'UTC', title: 'UTC'},
  ...rawTimeZones.map(zone => ({
    id: zone.name,
    title: `${zone.name.replace(/^.*\//, '').replace(/_/g, ' ')} · ${zone.alternativeName}`,
    detail: [zone.countryName, zone.mainCities.join(', ')]
      .filter(Boolean)
      .join(' · '),
    aliases: [zone.abbreviation, ...zone.group],
  })),
];

const search = createSearch<Standard>(({title, detail, aliases = []}) => [
  title,
  detail,
  ...aliases,
]);

export const titleIn = (list: readonly Standard[], code: string): string =>
  list.find(({id}) => id === code)?.title ?? code;

/** A list to pick from. It also holds the code in use, which a device or the API may have set. */
export const sourceOf = (
  list: readonly Standard[],
  code: string,
): PickerSource<Standard> => ({
  items: list.some(({id}) => id === code)
    ? list
    : [{id: code, title: code}, ...list],
  search,
  describe: entry => entry,
});
