import {axisTicks, tickLabel} from './axis';

test.each([
  [0, '0 1 2 3 4'],
  [500, '0 200 400 600'],
  [1000, '0 250 500 750 1K'],
  [9100, '0 2.5K 5K 7.5K 10K'],
  [71_398.45, '0 20K 40K 60K 80K'],
  [2_100_000, '0 1M 2M 3M'],
])('an axis up to %d reads %s', (largest, labels) => {
  expect(axisTicks(largest).map(tickLabel).join(' ')).toBe(labels);
});
