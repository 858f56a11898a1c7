import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Entity} from '../../../../models/entities';
import {ActionButton} from '../../../components/ActionButton';
import {type Action, Button} from '../../../components/Button';
import {
  EmptyState,
  type EmptyStateProps,
  NoMatches,
} from '../../../components/EmptyState';
import {SearchField} from '../../../components/SearchField';
import {Table} from '../../../components/Table';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import type {RecordColumn} from '../columns';
import {RefusedChanges} from './RefusedChanges';

interface RecordListProps<Item> {
  entity: Entity;
  items: readonly Item[];
  /** Keep it, and `columns`, the same between renders. It also applies the `filters`. */
  search: (items: readonly Item[], query: string) => readonly Item[];
  searchLabel: string;
  filters?: ReactNode;
  columns: readonly RecordColumn<Item>[];
  onPressRow?: (item: Item) => void;
  /** The ways to add records. They are also offered by the empty list. */
  actions: readonly [Action, ...Action[]];
  empty: Omit<EmptyStateProps, 'action'>;
}

/** A section's records: search, a sortable table, and the button that adds more. */
export function RecordList<Item extends {id: string}>(
  props: RecordListProps<Item>,
): ReactElement {
  const {entity, items, search, columns, actions} = props;
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const found = useMemo(() => search(items, query), [search, items, query]);
  const shownColumns = useMemo(
    () => columns.filter(column => !(isCompact && column.isExtra)),
    [columns, isCompact],
  );

  if (items.length === 0) {
    return (
      <View className="flex-1 justify-center">
        <View>
          <EmptyState {...props.empty} />
        </View>
        <View className="flex-row flex-wrap justify-center gap-3 px-4">
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              kind={index === 0 ? 'filled' : 'tinted'}
            />
          ))}
        </View>
      </View>
    );
  }
  return (
    <View className="flex-1">
      <RefusedChanges entity={entity} />
      <View className="px-4 pb-1 pt-3">
        <SearchField
          label={props.searchLabel}
          value={typed}
          onChange={setTyped}
        />
      </View>
      {props.filters}
      <View className="flex-1 px-4 pt-2">
        {found.length > 0 ? (
          <Table
            columns={shownColumns}
            items={found}
            onPressRow={props.onPressRow}
          />
        ) : (
          <NoMatches />
        )}
      </View>
      <View style={styles.foot}>
        <Text variant="smallBold" tone="muted">
          {t(`admin.counts.${entity}`, {count: found.length})}
        </Text>
      </View>
      <ActionButton label={t('admin.addOrImport')} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The action button floats at its end, and so never covers a row.
  foot: {
    justifyContent: 'center',
    minHeight: 96,
    paddingLeft: 20,
    paddingRight: 96,
  },
});
