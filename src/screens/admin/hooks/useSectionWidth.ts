import {useWindowDimensions} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';

export const RAIL_WIDTH = 220;

/** The room that a section has, beside the list of sections if that is shown. */
export const useSectionWidth = (): number =>
  useWindowDimensions().width - (useLayout().isWide ? RAIL_WIDTH : 0);
