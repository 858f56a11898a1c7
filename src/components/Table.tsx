import {
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {sortBy, type SortKey} from '../../rules/search';
import {useTheme} from '../context/theme.context';
import {SIZES} from '../utils/theme';
import {Card, Divider} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Column<Item> {
  title: string;
  /** Text is set in the table's own style. `below` is the next row's item. */
  cell: (item: Item, below: Item | undefined) => ReactNode;
  /** Makes the column sortable. Text sorts without regard to case or accents. */
  sortKey?: (item: Item) => SortKey;
  /** Its share of the width, 1 unless said, or a fixed `width`. */
  flex?: number;
  width?: number;
  isFigure?: boolean;
}

interface Sort {
  title: string;
  direction: 1 | -1;
}

const cellStyle = <Item,>({
  flex = 1,
  width,
  isFigure,
}: Column<Item>): ViewStyle[] => [
  styles.cell,
  width ? {width} : {flex},
  {justifyContent: isFigure ? 'flex-end' : 'flex-start'},
];

function Heading<Item>(props: {
  column: Column<Item>;
  sort: Sort | undefined;
  onSort: (sort: Sort) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {column, sort, onSort} = props;
  const {title} = column;
  const direction = sort?.title === title ? sort.direction : undefined;
  const text = (
    <Text variant="label" tone="soft" numberOfLines={1} className="shrink">
      {title}
    </Text>
  );
  return column.sortKey ? (
    <Touchable
      aria-label={t('common.sortBy', {name: title})}
      onPress={() => onSort({title, direction: direction === 1 ? -1 : 1})}
      style={cellStyle(column)}>
      {text}
      {direction && (
        <Icon name={direction === 1 ? 'arrow-up' : 'arrow-down'} size={14} />
      )}
    </Touchable>
  ) : (
    <View style={cellStyle(column)}>{text}</View>
  );
}

interface TableProps<Item> {
  /** Keep it the same between renders, or a sorted table sorts again at each. */
  columns: readonly Column<Item>[];
  items: readonly Item[];
  onPressRow?: (item: Item) => void;
  /** A control before each row, such as a checkbox, and with no item before the headings. */
  renderControl?: (item?: Item) => ReactNode;
  ref?: Ref<FlatList<Item>>;
}

function Cells<Item>({
  item,
  below,
  columns,
  onPressRow,
}: Pick<TableProps<Item>, 'columns' | 'onPressRow'> & {
  item: Item;
  below: Item | undefined;
}): ReactElement {
  const cells = columns.map(column => {
    const content = column.cell(item, below);
    return (
      <View key={column.title} style={cellStyle(column)}>
        {typeof content === 'string' ? (
          <Text
            variant="small"
            isFigure={column.isFigure}
            numberOfLines={2}
            className="shrink">
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
  return onPressRow ? (
    <Touchable onPress={() => onPressRow(item)} style={styles.row}>
      {cells}
    </Touchable>
  ) : (
    <View style={styles.row}>{cells}</View>
  );
}

const TableRow = memo(Cells) as typeof Cells;

/** A sortable table that scrolls under its headings. It needs a parent of bounded height. */
export function Table<Item extends {id: string}>(
  props: TableProps<Item>,
): ReactElement {
  const {columns, items, onPressRow, renderControl} = props;
  const {colors} = useTheme();
  const [sort, setSort] = useState<Sort>();
  const sortKey = columns.find(column => column.title === sort?.title)?.sortKey;
  const sorted = useMemo(
    () => (sortKey ? sortBy(items, sortKey, sort?.direction) : items),
    [items, sortKey, sort],
  );

  const renderRow = ({item, index}: ListRenderItemInfo<Item>): ReactElement => (
    <View className="flex-row items-center">
      {renderControl?.(item)}
      <TableRow
        item={item}
        below={sorted[index + 1]}
        columns={columns}
        onPressRow={onPressRow}
      />
    </View>
  );

  return (
    <Card className="shrink overflow-hidden">
      <View className="flex-row" style={{backgroundColor: colors.raised}}>
        {renderControl?.()}
        <View style={[styles.row, styles.headings]}>
          {columns.map(column => (
            <Heading
              key={column.title}
              column={column}
              sort={sort}
              onSort={setSort}
            />
          ))}
        </View>
      </View>
      <FlatList
        // Sorted anew, it starts again at its top.
        key={`${sort?.title} ${sort?.direction}`}
        ref={props.ref}
        tabIndex={0}
        data={sorted}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        windowSize={3}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', minHeight: 52, paddingHorizontal: 8},
  headings: {minHeight: SIZES.target},
  cell: {flexDirection: 'row', alignItems: 'center', gap: 4, padding: 6},
});
