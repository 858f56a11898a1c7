import {useWindowDimensions} from 'react-native';
import {SIZES} from '../utils/theme';

export interface Layout {
  /** Room for two panes. */
  isWide: boolean;
  /** A phone. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const {width} = useWindowDimensions();
  return {isWide: width >= SIZES.wide, isCompact: width < SIZES.compact};
}
