import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeProps,
} from 'react-native';
import {useTheme} from '../context/theme.context';
import {type Accent, FONTS, type Palette} from '../utils/theme';

export type Tone = 'text' | 'muted' | 'soft' | 'onFill' | Accent;

export const toneColor = (colors: Palette, tone: Tone): string =>
  tone === 'text' || tone === 'muted' || tone === 'soft' || tone === 'onFill'
    ? colors[tone]
    : colors.ink[tone];

export type TextVariant = keyof typeof variants;

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Tabular and right-aligned. */
  isFigure?: boolean;
}

export const LARGEST_FONT_SCALE = 1.6;

export function Text({
  variant = 'body',
  tone = 'text',
  isFigure,
  style,
  ...props
}: TextProps): ReactElement {
  const color = toneColor(useTheme().colors, tone);
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_FONT_SCALE}
      {...props}
      style={[
        variants[variant],
        isFigure ? styles.figure : styles.words,
        {color},
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  display: {
    fontFamily: FONTS.black,
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -1.5,
  },
  total: {
    fontFamily: FONTS.black,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  title: {fontFamily: FONTS.black, fontSize: 21, lineHeight: 27},
  heading: {fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22},
  row: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22},
  small: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  smallBold: {fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18},
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  // In a browser, a long word would otherwise push its neighbours out of a row.
  words: {minWidth: 0},
  figure: {fontVariant: ['tabular-nums'], textAlign: 'right'},
});
