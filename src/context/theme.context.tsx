import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {useColorScheme} from 'react-native';
import type {Appearance} from '../features/settings/settings.slice';
import {type Palette, PALETTES, type Scheme} from '../utils/theme';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

const THEMES: Record<Scheme, Theme> = {
  light: {scheme: 'light', colors: PALETTES.light},
  dark: {scheme: 'dark', colors: PALETTES.dark},
};

const LookContext = createContext(THEMES.dark);

export function Themed(props: {
  appearance: Appearance;
  children: ReactNode;
}): ReactElement {
  const ofDevice = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = props.appearance === 'device' ? ofDevice : props.appearance;
  return <LookContext value={THEMES[scheme]}>{props.children}</LookContext>;
}

export const useTheme = (): Theme => useContext(LookContext);
