import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {Text} from './Text';

const LARGE = 56;

const initialsOf = (name: string): string =>
  name
    .split(/[\s&+-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

export function Avatar({
  name,
  size = 44,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const backgroundColor = useTheme().colors.tint.primary;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
      }}>
      <Text
        variant={size < LARGE ? 'row' : 'title'}
        tone="primary"
        allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
