import {distinct} from '../../rules/collections';
import {fold} from '../../rules/search';

const SHORT_FORMS = new Map(
  Object.entries({
    saint: 'st',
    sankt: 'st',
    sint: 'st',
    sainte: 'ste',
    santa: 'sta',
    fort: 'ft',
    mount: 'mt',
    heights: 'hts',
    township: 'twp',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    upon: 'on',
    and: '',
    the: '',
  }),
);

/** Says what kind of region it is, not which: "Co. Cork", "Otago Region". */
const REGION_WORD =
  /^(co|county|city|borough|royal|district|region|regione|state|estado|province|provincia|provincie|prefecture|departement|canton|kanton|lan|voivodeship|wojewodztwo|oblast|of|de|del|di|du)$/;

const wordsOf = (name: string): string[] =>
  fold(name)
    .replace(/'/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(word => SHORT_FORMS.get(word) ?? word);

/** One key for the ways of writing a name: "St. Albert" and "SAINT-ALBERT". */
export const nameKey = (name: string): string => wordsOf(name).join('');

export const regionKey = (name: string): string =>
  wordsOf(name)
    .filter(word => !REGION_WORD.test(word))
    .join('') || nameKey(name);

/** A postal district after or before its town: "Dublin 2", "Paris Cedex 08", "København K". */
const DISTRICT = /\S*\d\S*|\bcedex\b|\s(city|centre|cbd|\p{L}\.?\p{L}?\.?)$/giu;

/** The keys to try for what was typed as a town, the most exact first. */
export function townKeys(city: string): string[] {
  const parts = [city, ...city.split(/[,/()]|\s[-–]\s/)];
  const keys = parts
    .flatMap(part => [part, part.trim().replace(DISTRICT, '')])
    .map(nameKey);
  return distinct(keys).filter((key, index) => key.length > (index ? 2 : 0));
}

const QUALIFIER =
  /( \(|\/|[ -](upon|on|am|an der|im|in|bei|ob der|sur|en|aan den?|nad)[ -]).*| (north|south|east|west)$/i;

/** Without what only some people add: "Newcastle upon Tyne", "Halle (Saale)", "Traralgon East". */
export const unqualified = (town: string): string =>
  town.replace(QUALIFIER, '');

const LONGEST_NAME = 30;

/** A key with one letter doubled or undoubled, the commonest slip: "Tallahasee". */
const slipsOf = (key: string): string[] =>
  key.length > LONGEST_NAME
    ? []
    : key
        .split('')
        .map((letter, at) =>
          key[at + 1] === letter
            ? key.slice(0, at) + key.slice(at + 1)
            : key.slice(0, at) + letter + key.slice(at),
        );

/** Keys that are safe to try only within a region or postal area, such as the town of "Stuttgart-Vaihingen". */
export const looseTownKeys = (city: string): string[] => [
  nameKey(unqualified(city)),
  ...slipsOf(nameKey(city)),
  ...townKeys(/^(.{4,}?)-\p{Lu}/u.exec(city)?.[1] ?? ''),
];

/** A ZIP code, with the zeros that a spreadsheet drops, or the first half of a Canadian code. */
export function postalKey(postalCode: string): string | undefined {
  const code = postalCode.toUpperCase().trim();
  const zip = /^(\d{3,5})[-\s]*(?:\d{4})?$/.exec(code)?.[1];
  return (
    zip?.padStart(5, '0') ??
    /^([A-Z]\d[A-Z])(?:[-\s]*\d[A-Z]\d)?$/.exec(code)?.[1]
  );
}

/** The first letters of a British postal code, or the first two of five digits. */
export const postalPrefix = (postalCode: string): string | undefined =>
  /^(?:[A-Z]{1,2}-)?(\d{1,2}) ?\d{3}$/i
    .exec(postalCode)?.[1]
    ?.padStart(2, '0') ??
  /^[A-Z]{1,2}(?=\d)/.exec(postalCode.toUpperCase())?.[0];
