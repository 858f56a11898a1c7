import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SIZES} from '../utils/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  return isChecked ? (
    <Icon name="checkbox-marked" size={24} tone="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" size={24} tone="muted" />
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.target,
    height: SIZES.target,
  },
});
