export * from '../../models/palette';

/** A family for each weight, named as its file is, which both iOS and Android can find. */
export const FONTS = {
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  black: 'Inter-Black',
} as const;

export const RADII = {
  badge: 8,
  tile: 10,
  field: 12,
  stepper: 14,
  card: 16,
  chip: 20,
  largeCard: 24,
  pill: 28,
  sheet: 30,
} as const;

export const SIZES = {
  target: 44,
  field: 56,
  pagePadding: 16,
  /** Two panes and centred dialogs from here up. */
  wide: 900,
  /** A phone is narrower than this. */
  compact: 600,
  /** The most that a column of text or fields stretches. */
  readable: 840,
  /** Room under a list for what floats over it. */
  floatClearance: 112,
} as const;
