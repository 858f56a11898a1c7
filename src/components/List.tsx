import {type ReactElement, type Ref, useCallback} from 'react';
import {
  FlatList,
  type FlatListProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {clamp} from '../../rules/clamp';
import {SIZES} from '../utils/theme';
import {LARGEST_FONT_SCALE} from './Text';

const GAP = 8;

export interface ListProps<Item> extends Omit<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'numColumns'
> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Rows of one height let a long list scroll anywhere at once. It grows with the user's text size. */
  rowHeight?: number;
  columns?: number;
  /** Keeps to a readable width, centred. */
  isReadable?: boolean;
  empty?: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

/** A list of cards that mounts only what is near the screen. Items need an `id`, or a `keyExtractor`. */
export function List<Item>({
  items,
  renderRow,
  rowHeight,
  columns = 1,
  isReadable,
  empty,
  contentContainerStyle,
  ...props
}: ListProps<Item>): ReactElement {
  const {fontScale} = useWindowDimensions();
  const scale = clamp(fontScale, 1, LARGEST_FONT_SCALE);
  const height = rowHeight && Math.ceil(rowHeight * scale) + GAP;
  const renderItem = useCallback(
    ({item}: {item: Item}) => (
      <View style={[styles.cell, {height, width: `${100 / columns}%`}]}>
        {renderRow(item)}
      </View>
    ),
    [height, columns, renderRow],
  );
  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      renderItem={renderItem}
      getItemLayout={
        height
          ? (_, index) => ({index, length: height, offset: height * index})
          : undefined
      }
      // Leaves unchanged rows alone. FlatList has it, but its types do not.
      {...{strictMode: true}}
      windowSize={3}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      ListEmptyComponent={empty}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponentStyle={styles.cell}
      contentContainerStyle={[
        styles.content,
        isReadable && styles.readable,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SIZES.pagePadding - GAP / 2,
    paddingTop: GAP / 2,
    paddingBottom: SIZES.floatClearance,
  },
  readable: {alignSelf: 'center', width: '100%', maxWidth: SIZES.readable},
  cell: {padding: GAP / 2},
});
