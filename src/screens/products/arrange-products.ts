import type {ProductShape} from './components/ProductRow';

const ROW_WIDTH = {withStepper: 560, without: 400};
const ROW_HEIGHT = 96;
const STEPPER_HEIGHT = 56;
const TILE_WIDTH = 230;
const CAPTION_HEIGHT = 76;

interface Arrangement {
  shape: ProductShape;
  columns: number;
  rowHeight: number;
}

/** How products fill a space that is `width` wide. */
export function arrangeProducts(
  width: number,
  isGrid: boolean,
  hasSteppers: boolean,
): Arrangement {
  const below = hasSteppers ? STEPPER_HEIGHT : 0;
  if (isGrid) {
    const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
    const rowHeight = Math.round(width / columns) + CAPTION_HEIGHT + below;
    return {shape: 'tile', columns, rowHeight};
  }
  const columns = Math.floor(
    width / ROW_WIDTH[hasSteppers ? 'withStepper' : 'without'],
  );
  return columns === 0 && hasSteppers
    ? {shape: 'stacked', columns: 1, rowHeight: ROW_HEIGHT + below}
    : {shape: 'flat', columns: Math.max(1, columns), rowHeight: ROW_HEIGHT};
}
