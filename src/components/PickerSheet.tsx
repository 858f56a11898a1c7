import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TouchableCard} from './Card';
import {CheckMark} from './Checkbox';
import {NoMatches} from './EmptyState';
import {List} from './List';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Things to choose from, and how to find and show them. */
export interface PickerSource<Item> {
  items: readonly Item[];
  search: (items: readonly Item[], query: string) => readonly Item[];
  describe: (item: Item) => {title: string; detail?: string};
}

interface PickerSheetProps<Item> extends PickerSource<Item> {
  title: string;
  searchLabel?: string;
  /** With these, the rows are ticked on and off. */
  tickedIds?: ReadonlySet<string>;
  onPick: (item: Item) => void;
  onClose: () => void;
  /** Shown when there is nothing to search. */
  empty?: ReactElement;
  /** Stands under the search field. */
  filters?: ReactNode;
  footer?: (found: readonly Item[], query: string) => ReactNode;
  /** A sheet that opens over this one. */
  children?: ReactNode;
}

/** Chooses from a list that is too long for a menu. */
export function PickerSheet<Item extends {id: string}>(
  props: PickerSheetProps<Item>,
): ReactElement {
  const {
    title,
    items,
    search,
    describe,
    tickedIds,
    onPick,
    onClose,
    empty,
    footer,
  } = props;
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const found = useMemo(() => search(items, query), [search, items, query]);

  function renderRow(item: Item): ReactElement {
    const text = describe(item);
    const isTicked = tickedIds?.has(item.id);
    return (
      <TouchableCard
        role={tickedIds ? 'checkbox' : 'button'}
        aria-checked={isTicked}
        onPress={() => onPick(item)}
        className="flex-1 flex-row items-center gap-3 px-4">
        {isTicked !== undefined && <CheckMark isChecked={isTicked} />}
        <View className="flex-1">
          <Text variant="row" numberOfLines={1}>
            {text.title}
          </Text>
          {text.detail ? (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {text.detail}
            </Text>
          ) : null}
        </View>
      </TouchableCard>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      holdsList
      footer={footer?.(found, query)}>
      <View className="px-4 pb-1">
        <SearchField
          label={props.searchLabel ?? t('common.search')}
          value={query}
          onChange={setQuery}
          onEnter={() =>
            found.length === 1 && found.forEach(item => onPick(item))
          }
        />
      </View>
      {props.filters}
      <List
        items={found}
        rowHeight={62}
        renderRow={renderRow}
        empty={(items.length === 0 && empty) || <NoMatches />}
      />
      {props.children}
    </Sheet>
  );
}
