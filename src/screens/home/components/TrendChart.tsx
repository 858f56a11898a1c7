import {Fragment, type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Line, Rect, Text as SvgText} from 'react-native-svg';
import type {Monthly} from '../../../../models/dashboard';
import {clamp} from '../../../../rules/clamp';
import {placeInYear} from '../../../../rules/periods';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {useMoney} from '../../../hooks/useMoney';
import {FONTS, RADII} from '../../../utils/theme';
import {axisTicks, tickLabel} from '../axis';
import {monthAndYear, shortMonth, yearOf} from '../period-names';
import {ChartCard} from './ChartCard';

const HEIGHT = 220;
const PLOT = {left: 42, top: 8, bottom: HEIGHT - 36};
const ROOM_FOR_A_MONTH = 34;
const WIDEST_BAR = 34;
const LOWEST_BAR = 2;

interface BarsProps {
  trend: readonly Monthly[];
  chosenIndex: number;
  width: number;
}

function Bars({trend, chosenIndex, width}: BarsProps): ReactElement {
  const {colors} = useTheme();
  const ticks = axisTicks(Math.max(...trend.map(it => Number(it.amount))));
  const heightOf = (value: number): number =>
    (value / Math.max(...ticks)) * (PLOT.bottom - PLOT.top);
  const step = (width - PLOT.left) / trend.length;
  const barWidth = Math.min(step * 0.64, WIDEST_BAR);
  const namedEvery = Math.ceil(ROOM_FOR_A_MONTH / step);
  const label = {fill: colors.muted, fontFamily: FONTS.bold, fontSize: 11};
  return (
    <Svg aria-hidden width={width + 8} height={HEIGHT} style={styles.drawing}>
      {ticks.map(tick => {
        const y = PLOT.bottom - heightOf(tick);
        return (
          <Fragment key={tick}>
            <Line
              x1={PLOT.left}
              x2={width}
              y1={y}
              y2={y}
              stroke={colors.divider}
            />
            <SvgText {...label} x={PLOT.left - 8} y={y + 4} textAnchor="end">
              {tickLabel(tick)}
            </SvgText>
          </Fragment>
        );
      })}
      {trend.map(({month, amount}, index) => {
        const x = PLOT.left + step * (index + 0.5);
        const exact = heightOf(Number(amount));
        const height = exact && Math.max(exact, LOWEST_BAR);
        const isNamed = (trend.length - 1 - index) % namedEvery === 0;
        const opensYear = Math.min(index, placeInYear(month)) < namedEvery;
        return (
          <Fragment key={month}>
            <Rect
              x={x - barWidth / 2}
              y={PLOT.bottom - height}
              width={barWidth}
              height={height}
              rx={Math.min(barWidth / 4, height / 2)}
              fill={colors.primary}
              fillOpacity={index === chosenIndex ? 1 : 0.5}
            />
            {isNamed && (
              <SvgText {...label} x={x} y={HEIGHT - 18} textAnchor="middle">
                {shortMonth(month)}
              </SvgText>
            )}
            {isNamed && opensYear && (
              <SvgText {...label} x={x} y={HEIGHT - 3} textAnchor="middle">
                {yearOf(month)}
              </SvgText>
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}

const fingerX = ({nativeEvent}: GestureResponderEvent): number =>
  nativeEvent.touches[0]?.pageX ?? 0;

/** A bar for each month. Touching one shows its amount, and a finger can slide on to its neighbours. */
export function TrendChart({trend}: {trend: readonly Monthly[]}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const lastIndex = trend.length - 1;
  const [chosenIndex, setChosenIndex] = useState(lastIndex);
  const chosen = trend[chosenIndex];
  const touchedAt = useRef(0);
  function slideFrom(index: number, event: GestureResponderEvent): void {
    const step = (width - PLOT.left) / trend.length;
    const months = Math.round((fingerX(event) - touchedAt.current) / step);
    setChosenIndex(clamp(index + months, 0, lastIndex));
  }
  return (
    <ChartCard
      title={t('home.trend')}
      aside={
        chosen && (
          <View>
            <Text variant="heading" tone="primary" isFigure>
              {money(chosen.amount)}
            </Text>
            <Text variant="small" tone="muted" className="text-right">
              {monthAndYear(chosen.month)}
            </Text>
          </View>
        )
      }>
      <View
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > PLOT.left && (
          <Bars trend={trend} chosenIndex={chosenIndex} width={width} />
        )}
        <View style={styles.targets}>
          {trend.map(({month, amount}, index) => (
            <Touchable
              key={month}
              aria-label={t('home.monthAmount', {
                month: monthAndYear(month),
                amount: money(amount),
              })}
              onPress={() => setChosenIndex(index)}
              onTouchStart={event => (touchedAt.current = fingerX(event))}
              onTouchMove={event => slideFrom(index, event)}
              onHoverIn={() => setChosenIndex(index)}
              onHoverOut={() => setChosenIndex(lastIndex)}
              style={[
                styles.target,
                index === chosenIndex && {backgroundColor: colors.tint.primary},
              ]}
            />
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: {height: HEIGHT, marginTop: 'auto'},
  drawing: {position: 'absolute'},
  targets: {flexDirection: 'row', height: PLOT.bottom, marginLeft: PLOT.left},
  target: {flex: 1, borderRadius: RADII.badge},
});
