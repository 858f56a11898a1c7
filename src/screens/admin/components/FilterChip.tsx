import {type ReactElement, useMemo, useState} from 'react';
import {createSearch} from '../../../../rules/search';
import {Chip} from '../../../components/Chips';
import {PickerSheet} from '../../../components/PickerSheet';

export interface Named {
  id: string;
  name: string;
}

/** What records belong to, such as products to lines. */
export interface Grouping<Item> {
  label: string;
  allLabel: string;
  groups: readonly Named[];
  groupIdOf: (item: Item) => string;
}

const ALL = 'all';
const searchNamed = createSearch<Named>(({name}) => [name]);

/** Narrows a list to one group, out of more than a row of chips would hold. */
export function FilterChip<Item>(props: {
  grouping: Grouping<Item>;
  groupId: string | undefined;
  onChange: (groupId: string | undefined) => void;
}): ReactElement {
  const {label, allLabel, groups} = props.grouping;
  const [isOpen, setOpen] = useState(false);
  const choices = useMemo(
    () => [{id: ALL, name: allLabel}, ...groups],
    [allLabel, groups],
  );
  const chosen = groups.find(({id}) => id === props.groupId);
  return (
    <>
      <Chip
        label={chosen?.name ?? allLabel}
        icon={chosen ? 'filter' : 'chevron-down'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          items={choices}
          search={searchNamed}
          describe={({name}) => ({title: name})}
          onPick={({id}) => {
            setOpen(false);
            props.onChange(id === ALL ? undefined : id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
