// The colours of the app, the buyer page, mail and printed documents.

export type Scheme = 'light' | 'dark';

/** What a colour means. Each has a value for text, for solid marks and for a tinted ground. */
export type Accent = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface Palette {
  page: string;
  card: string;
  raised: string;
  text: string;
  /** Readable on the page and on cards only. */
  muted: string;
  /** Muted text for raised and tinted grounds. */
  soft: string;
  border: string;
  divider: string;
  outline: string;
  chip: string;
  primary: string;
  primaryFill: string;
  dangerFill: string;
  onFill: string;
  /** A darker patch on a fill. */
  fillShade: string;
  scrim: string;
  shadow: string;
  ink: Record<Accent, string>;
  mark: Record<Accent, string>;
  tint: Record<Accent, string>;
}

const mark: Palette['mark'] = {
  primary: '#6366F1',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#F43F5E',
  neutral: '#64748B',
};

const tints = (alpha: string): Palette['tint'] => ({
  primary: mark.primary + alpha,
  success: mark.success + alpha,
  warning: mark.warning + alpha,
  danger: mark.danger + alpha,
  neutral: `${mark.neutral}29`,
});

const shared = {
  primary: mark.primary,
  primaryFill: '#5B5EE9',
  dangerFill: '#BE123C',
  onFill: '#FFFFFF',
  fillShade: '#0F172A3D',
  scrim: '#020617B3',
  mark,
};

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    ...shared,
    page: '#F8FAFC',
    card: '#FFFFFF',
    raised: '#F1F5F9',
    text: '#0F172A',
    muted: '#64748B',
    soft: '#475569',
    border: '#DBEAFE',
    divider: '#E2E8F0',
    outline: '#7C8CA2',
    chip: '#E2E8F0',
    shadow: '0 8px 24px #0F172A29',
    ink: {
      primary: '#4F46E5',
      success: '#047857',
      warning: '#A84D08',
      danger: '#BE123C',
      neutral: '#475569',
    },
    tint: tints('17'),
  },
  dark: {
    ...shared,
    page: '#0F172A',
    card: '#1E293B',
    raised: '#334155',
    text: '#F1F5F9',
    muted: '#94A3B8',
    soft: '#CBD5E1',
    border: '#1E3A8A',
    divider: '#334155',
    outline: '#64748B',
    chip: '#334155',
    shadow: '0 8px 24px #02061799',
    ink: {
      primary: '#8B95F9',
      success: '#10B981',
      warning: '#F59E0B',
      danger: '#FB7185',
      neutral: '#CBD5E1',
    },
    tint: tints('1F'),
  },
};
