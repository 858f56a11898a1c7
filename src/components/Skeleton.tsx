import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, View} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';
import {useTheme} from '../context/theme.context';
import {RADII} from '../utils/theme';
import {Card} from './Card';

const PULSE: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.4}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width,
  height,
  radius = RADII.badge,
}: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.chip;
  return (
    <Animated.View
      style={[PULSE, {width, height, borderRadius: radius, backgroundColor}]}
    />
  );
}

/** A list that is on its way. */
export function SkeletonRows({count = 6}: {count?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-2">
      {Array.from({length: count}, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-4">
          <Skeleton width={44} height={44} radius={RADII.tile} />
          <View className="flex-1 gap-2">
            <Skeleton width="55%" height={14} />
            <Skeleton width="30%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}
