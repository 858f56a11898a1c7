import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {RADII, SIZES} from '../utils/theme';
import {type Action, Button} from './Button';
import {Card} from './Card';
import {Text} from './Text';

const LONG_AMOUNT = 13;

interface TotalPillProps {
  caption: string;
  amount: string;
  action: Action;
}

/** Floats over the foot of a list, with the running total and the way on. */
export function TotalPill({
  caption,
  amount,
  action,
}: TotalPillProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.dock}>
      <Card
        style={[
          styles.pill,
          {boxShadow: colors.shadow, borderColor: colors.primary},
        ]}>
        <View className="flex-1">
          <Text variant="label" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
          <Text
            variant={amount.length > LONG_AMOUNT ? 'heading' : 'title'}
            numberOfLines={1}
            aria-live="polite">
            {amount}
          </Text>
        </View>
        <Button {...action} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SIZES.pagePadding,
    right: SIZES.pagePadding,
    bottom: SIZES.pagePadding,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 520,
    padding: 12,
    paddingLeft: 22,
    borderRadius: RADII.pill,
  },
});
