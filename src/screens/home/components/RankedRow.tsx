import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {Ranked} from '../../../../models/dashboard';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {useMoney} from '../../../hooks/useMoney';
import {useRecord} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';

export const RANKED_ROW_HEIGHT = 48;
const BAR = {height: 6, rx: 3};
const CHEVRON = 20;

export interface Ranking {
  entity: 'productLines' | 'products' | 'customers' | 'users';
  /** Largest first. */
  rows: readonly Ranked[];
  /** Offered only for the records that this device holds. */
  onOpen?: (id: string) => void;
}

export function RankedRow({
  entity,
  rows,
  onOpen,
  row,
  nameLines = 1,
}: Ranking & {row: Ranked; nameLines?: number}): ReactElement {
  const {colors} = useTheme();
  const money = useMoney();
  const record = useRecord(entity, row.id);
  const percent = (100 * Number(row.amount)) / (Number(rows[0]?.amount) || 1);
  const content = (
    <>
      <Text aria-hidden variant="smallBold" tone="muted" style={styles.place}>
        {formatNumber(rows.indexOf(row) + 1)}
      </Text>
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-3">
          <Text variant="row" numberOfLines={nameLines} className="flex-1">
            {record?.name ?? row.name}
          </Text>
          <Text variant="row" isFigure>
            {money(row.amount)}
          </Text>
        </View>
        <Svg aria-hidden width="100%" height={BAR.height}>
          <Rect {...BAR} width="100%" fill={colors.chip} />
          <Rect
            {...BAR}
            width={`${percent.toFixed(1)}%`}
            fill={colors.primary}
          />
        </Svg>
      </View>
      {onOpen && (
        <View style={styles.chevron}>
          {record && <Icon name="chevron-right" size={CHEVRON} tone="muted" />}
        </View>
      )}
    </>
  );
  return onOpen && record ? (
    <Touchable onPress={() => onOpen(row.id)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: RANKED_ROW_HEIGHT,
    paddingVertical: 6,
  },
  place: {minWidth: 18},
  chevron: {width: CHEVRON, marginRight: -6},
});
