import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Entity} from '../../../../models/entities';
import type {SheetKind} from '../../../../models/spreadsheets';
import {ActionButton} from '../../../components/ActionButton';
import {type Action, Button} from '../../../components/Button';
import {
  EmptyState,
  type EmptyStateProps,
  NoMatches,
} from '../../../components/EmptyState';
import {Table} from '../../../components/Table';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import {useAdminNavigation} from '../../../navigations/admin.routes';
import type {RecordColumn} from '../columns';
import {type FinderOptions, useFinder} from '../hooks/useFinder';
import {RefusedChanges} from './RefusedChanges';

interface RecordListProps<Item> extends FinderOptions<Item> {
  entity: Entity;
  columns: readonly RecordColumn<Item>[];
  onPressRow?: (item: Item) => void;
  renderControl?: (item: Item | undefined, found: readonly Item[]) => ReactNode;
  add: Action;
  /** The spreadsheet that these records are imported from and exported to. */
  sheetKind?: SheetKind;
  /** Joins Add and Import once there are records. */
  extraAction?: Action;
  /** Takes the place of the count and the action button. */
  foot?: ReactNode;
  empty: Omit<EmptyStateProps, 'action'>;
}

/** A section's records: search, a sortable table, and the ways to add, import and export. */
export function RecordList<Item extends {id: string}>(
  props: RecordListProps<Item>,
): ReactElement {
  const {
    entity,
    columns,
    renderControl,
    sheetKind: kind,
    extraAction,
    foot,
  } = props;
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  const {isCompact} = useLayout();
  const {controls, found, listRef} = useFinder(props);
  const shownColumns = useMemo(
    () => columns.filter(column => !(isCompact && column.isExtra)),
    [columns, isCompact],
  );
  const actions: [Action, ...Action[]] = [{icon: 'plus', ...props.add}];
  if (kind) {
    actions.push({
      label: t(`admin.import.${kind}`),
      icon: 'tray-arrow-up',
      onPress: () => navigation.navigate('Import', {kind}),
    });
  }

  if (props.items.length === 0) {
    return (
      <View className="flex-1 justify-center">
        <View className="-mb-3">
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
      {controls}
      <View className="flex-1 px-4 pt-2">
        {found.length > 0 ? (
          <Table<Item>
            ref={listRef}
            columns={shownColumns}
            items={found}
            onPressRow={props.onPressRow}
            renderControl={
              renderControl && (item => renderControl(item, found))
            }
          />
        ) : (
          <NoMatches />
        )}
      </View>
      <View style={styles.foot}>
        {foot || (
          <>
            <Text variant="smallBold" tone="muted" className="pl-1">
              {t(`admin.counts.${entity}`, {count: found.length})}
            </Text>
            {kind && (
              <Button
                label={t('admin.export')}
                icon="tray-arrow-down"
                kind="plain"
                isSmall
                onPress={() => navigation.navigate('Export', {kind})}
              />
            )}
          </>
        )}
      </View>
      {!foot && (
        <ActionButton
          label={t('admin.addOrImport')}
          actions={extraAction ? [...actions, extraAction] : actions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action button floats at its end, and so never covers a row.
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 96,
    paddingHorizontal: 16,
  },
});
