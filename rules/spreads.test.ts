import {spreadsOf} from './spreads';

const [TALL, WIDE] = [0.77, 1.5];

test.each([
  [
    'the cover stands alone, and the rest face each other',
    [TALL, TALL, TALL, TALL],
    true,
    [[0], [1, 2], [3]],
  ],
  [
    'a wide page is a spread by itself',
    [TALL, TALL, WIDE, TALL, TALL],
    true,
    [[0], [1], [2], [3, 4]],
  ],
  [
    'an upright screen shows one page',
    [TALL, TALL, TALL],
    false,
    [[0], [1], [2]],
  ],
])('%s', (_, shapes, hasRoomForTwo, spreads) => {
  expect(spreadsOf(shapes, hasRoomForTwo)).toEqual(spreads);
});
