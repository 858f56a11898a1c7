import {SIGNATURE_BOX, signatureSchema} from '../models/order';
import {clamp} from './clamp';

const LONGEST_PATH = signatureSchema.shape.path.maxLength ?? Infinity;

const within = (value: number, most: number): number =>
  clamp(Math.round(value), 0, most);

/** A signature's path after the pen moved. Wherever it goes and for however long, the server takes the result. */
export function withPenAt(
  path: string,
  move: 'down' | 'along',
  x: number,
  y: number,
): string {
  const point = `${within(x, SIGNATURE_BOX.width)} ${within(y, SIGNATURE_BOX.height)}`;
  // A line of no length draws the dot of an i.
  const step = move === 'down' || !path ? `M${point}L${point}` : `L${point}`;
  return path.endsWith(step) || path.length + step.length > LONGEST_PATH
    ? path
    : path + step;
}
