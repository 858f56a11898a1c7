import {type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type FlatList, StyleSheet, View} from 'react-native';
import type {Hotspot} from '../../../../models/catalog';
import {isOnSale} from '../../../../rules/price-list';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {List} from '../../../components/List';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {selectTable} from '../../../features/records/records.selectors';
import {useAppSelector, useRecord} from '../../../hooks/useStore';

interface RowActions {
  chosenIndex: number | undefined;
  onChoose: (index: number) => void;
  onRelink: (index: number, hotspot: Hotspot) => void;
  onDelete: (index: number) => void;
}

function HotspotRow({
  hotspot,
  index,
  ...actions
}: RowActions & {hotspot: Hotspot; index: number}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const product = useRecord('products', hotspot.productId);
  const lines = useAppSelector(selectTable.productLines);
  const name = product?.name ?? t('catalogEditor.missingProduct');
  const isHidden = !product || !isOnSale(product, lines);
  const chosen = {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  };
  return (
    <Card style={[styles.row, index === actions.chosenIndex && chosen]}>
      <Touchable
        onPress={() => actions.onChoose(index)}
        className="flex-1 justify-center self-stretch pl-4">
        <Text variant="row" numberOfLines={1}>
          {name}
        </Text>
        <Text
          variant="small"
          tone={isHidden ? 'warning' : 'muted'}
          numberOfLines={1}>
          {isHidden ? t('catalogEditor.notOnSale') : product.sku}
        </Text>
      </Touchable>
      <IconButton
        label={t('catalogEditor.changeProduct', {name})}
        icon="swap-horizontal"
        onPress={() => actions.onRelink(index, hotspot)}
      />
      <IconButton
        label={t('catalogEditor.deleteHotspot', {name})}
        icon="trash-can-outline"
        onPress={() => actions.onDelete(index)}
      />
    </Card>
  );
}

export function HotspotList({
  hotspots,
  onAdd,
  ...actions
}: RowActions & {
  hotspots: readonly Hotspot[];
  onAdd: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const list = useRef<FlatList<Hotspot>>(null);
  const {chosenIndex = -1} = actions;
  const isChosenListed = chosenIndex in hotspots;
  useEffect(() => {
    if (isChosenListed) {
      list.current?.scrollToIndex({index: chosenIndex});
    }
  }, [chosenIndex, isChosenListed]);
  return (
    <>
      <View className="flex-row items-center py-1 pl-5 pr-2">
        <Text
          variant="label"
          tone="muted"
          role="heading"
          aria-level={3}
          className="flex-1">
          {t('catalogEditor.hotspots', {count: hotspots.length})}
        </Text>
        <Button
          label={t('catalogEditor.addHotspot')}
          icon="plus"
          kind="plain"
          isSmall
          onPress={onAdd}
        />
      </View>
      <List
        ref={list}
        items={hotspots}
        keyExtractor={(_, index) => String(index)}
        rowHeight={58}
        renderRow={hotspot => (
          <HotspotRow
            hotspot={hotspot}
            index={hotspots.indexOf(hotspot)}
            {...actions}
          />
        )}
        ListFooterComponent={
          <Text variant="small" tone="muted" className="px-1">
            {t('catalogEditor.drawHint')}
          </Text>
        }
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  content: {paddingBottom: 12},
});
