import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../context/theme.context';
import type {Accent} from '../utils/theme';
import {type Tone, toneColor} from './Text';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
}

/** Decoration: whatever holds it carries the name. */
export function Icon({
  name,
  size = 22,
  tone = 'text',
}: IconProps & {tone?: Tone}): ReactElement {
  const color = toneColor(useTheme().colors, tone);
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}

export function IconTile({
  name,
  size = 40,
  accent = 'primary',
}: IconProps & {accent?: Accent}): ReactElement {
  const backgroundColor = useTheme().colors.tint[accent];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor,
      }}>
      <Icon name={name} size={Math.round(size * 0.55)} tone={accent} />
    </View>
  );
}
