import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {RADII, SIZES} from '../utils/theme';
import type {ChoiceProps} from './Chips';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Two to four choices side by side, for tabs within a screen and for small settings. */
export function Segments<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.chip}]}>
      {choices.map(choice => {
        const isChosen = choice.value === value;
        const tone = isChosen ? 'onFill' : 'soft';
        return (
          <Touchable
            key={String(choice.value)}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              isChosen && {backgroundColor: colors.primaryFill},
            ]}>
            {choice.icon && <Icon name={choice.icon} size={18} tone={tone} />}
            <Text
              variant="smallBold"
              tone={tone}
              className="shrink text-center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: RADII.stepper},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.target,
    paddingHorizontal: 14,
    borderRadius: RADII.stepper,
  },
});
