import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../../rules/clamp';
import {useTheme} from '../context/theme.context';
import type {Accent} from '../utils/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  accent?: Accent;
}

export function ProgressBar({
  label,
  share,
  accent = 'primary',
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percent = Math.floor(clamp(share, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.chip}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors.mark[accent]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: 3},
});
