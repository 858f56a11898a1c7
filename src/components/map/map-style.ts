import type {LineKind, Town} from '../../features/map/tiles';
import {FONTS, type Palette} from '../../utils/theme';

export const LINE_WIDTHS: Record<LineKind, number> = {
  county: 0.75,
  state: 1,
  country: 1.2,
};

/** A town that was already named this many zoom steps further out is a large one here. */
const LARGE_AFTER = 3;

export const townStyle = (
  town: Town,
  zoom: number,
  colors: Palette,
): {fontFamily: string; fontSize: number; color: string} =>
  zoom - town.fromZoom >= LARGE_AFTER
    ? {fontFamily: FONTS.bold, fontSize: 13, color: colors.text}
    : {fontFamily: FONTS.medium, fontSize: 12, color: colors.soft};

export const townKey = ({name, x}: Town): string => `${name}/${x}`;
