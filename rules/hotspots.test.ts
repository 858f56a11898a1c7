import fc from 'fast-check';
import {hotspotSchema} from '../models/catalog';
import {bottomOf, rightOf} from './boxes';
import {cropToPage, gripAt} from './hotspots';

const REACH = {x: 0.05, y: 0.05};
const large = {x: 0.1, y: 0.1, w: 0.6, h: 0.6};
const small = {x: 0.3, y: 0.3, w: 0.06, h: 0.06};

function drag(chosenIndex, [x, y], [toX, toY]) {
  const {index, boxAt} = gripAt([small, large], chosenIndex, {x, y}, REACH);
  return [index, boxAt({x: toX, y: toY})];
}

test('a drag on the bare page draws, in any direction, as far as the edge', () => {
  expect(drag(1, [0.9, 0.8], [0.75, 1.4])).toEqual([
    undefined,
    {x: 0.75, y: 0.8, w: 0.15, h: 0.2},
  ]);
});

test('a drag within hotspots moves the smallest, which stops whole at the edge', () => {
  expect(drag(1, [0.32, 0.32], [0.42, -1])).toEqual([
    0,
    {...small, x: 0.4, y: 0},
  ]);
});

test('a drag near a corner resizes only the chosen hotspot, without a jump', () => {
  expect(drag(1, [0.68, 0.68], [0.78, 0.48])).toEqual([
    1,
    {...large, w: 0.7, h: 0.4},
  ]);
  expect(drag(0, [0.68, 0.68], [0.78, 0.68])).toEqual([1, {...large, x: 0.2}]);
});

test('a hotspot that is smaller than a finger is still moved by its middle', () => {
  expect(drag(0, [0.33, 0.33], [0.53, 0.33])).toEqual([0, {...small, x: 0.5}]);
});

test('no drag makes a hotspot that is off the page or that the server would refuse', () => {
  const share = fc.double({min: -0.5, max: 1.5, noNaN: true});
  const point = fc.record({x: share, y: share});
  const box = fc
    .record({x: share, y: share, w: share, h: share})
    .map(cropToPage);
  fc.assert(
    fc.property(box, point, point, (spot, from, to) => {
      const made = gripAt([spot], 0, from, REACH).boxAt(to);
      expect(hotspotSchema.omit({productId: true}).parse(made)).toEqual(made);
      expect(Math.max(rightOf(made), bottomOf(made))).toBeLessThan(1 + 1e-9);
    }),
    {seed: 4, numRuns: 500},
  );
});
