import type {ParseKeys} from 'i18next';
import {
  type ReactElement,
  type RefObject,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {type FlatList, StyleSheet, View} from 'react-native';
import {Chips} from '../../../components/Chips';
import {SearchField} from '../../../components/SearchField';
import {SIZES} from '../../../utils/theme';
import {FilterChip, type Grouping} from '../components/FilterChip';

export interface Filter<Item> {
  label: ParseKeys;
  keeps: (item: Item) => boolean;
}

export const KEEP_ALL: Filter<unknown> = {
  label: 'common.all',
  keeps: () => true,
};

export const ACTIVITY_FILTERS: readonly Filter<{active: boolean}>[] = [
  KEEP_ALL,
  {label: 'admin.active', keeps: record => record.active},
  {label: 'common.inactive', keeps: record => !record.active},
];

/** Keep each of these the same between renders, or the items are searched again at each. */
export interface FinderOptions<Item> {
  items: readonly Item[];
  search: (items: readonly Item[], query: string) => readonly Item[];
  searchLabel: string;
  /** A chip each. The first is chosen at the start. */
  filters?: readonly Filter<Item>[];
  /** Adds a chip before the filters. */
  grouping?: Grouping<Item>;
}

export interface Finder<Item> {
  controls: ReactElement;
  found: readonly Item[];
  /** Whether any control has been changed from how it starts. */
  isNarrowed: boolean;
  /** For the list, so that a new search starts at its top. */
  listRef: RefObject<FlatList<Item> | null>;
}

/** A list's search field and filters, and the items that they leave. */
export function useFinder<Item>({
  items,
  search,
  searchLabel,
  filters,
  grouping,
}: FinderOptions<Item>): Finder<Item> {
  const {t} = useTranslation();
  const listRef = useRef<FlatList<Item>>(null);
  const [typed, setTyped] = useState('');
  const firstFilter = filters?.[0] ?? KEEP_ALL;
  const [filter, setFilter] = useState(firstFilter);
  const [groupId, setGroupId] = useState<string>();
  const query = useDeferredValue(typed);
  const groupIdOf = grouping?.groupIdOf;

  const kept = useMemo(
    () =>
      items.filter(
        item =>
          filter.keeps(item) && (!groupId || groupIdOf?.(item) === groupId),
      ),
    [items, filter, groupId, groupIdOf],
  );
  const found = useMemo(() => search(kept, query), [search, kept, query]);
  useEffect(
    () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
    [query, filter, groupId],
  );

  const controls = (
    <View className="flex-row flex-wrap items-center gap-y-1 pt-3">
      <View style={styles.search}>
        <SearchField label={searchLabel} value={typed} onChange={setTyped} />
      </View>
      {filters && (
        <View className="shrink">
          <Chips
            label={t('admin.filter')}
            choices={filters.map(({label}, value) => ({
              value,
              label: t(label),
            }))}
            value={filters.indexOf(filter)}
            onChange={index => setFilter(filters[index] ?? KEEP_ALL)}>
            {grouping && (
              <FilterChip
                grouping={grouping}
                groupId={groupId}
                onChange={setGroupId}
              />
            )}
          </Chips>
        </View>
      )}
    </View>
  );
  const isNarrowed = Boolean(query || groupId) || filter !== firstFilter;
  return {controls, found, isNarrowed, listRef};
}

const styles = StyleSheet.create({
  // The chips stand beside it for as long as both have room.
  search: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 340,
    paddingHorizontal: SIZES.pagePadding,
  },
});
