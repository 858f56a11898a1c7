import {firstMonthOf, percentChange, periodsBefore} from './periods';

test.each([
  ['month', '2024-01', '2024-01', '2023-12'],
  ['quarter', '2024-03', '2024-01', '2023-10'],
  ['quarter', '2024-10', '2024-10', '2024-07'],
  ['year', '2024-12', '2024-01', '2023-01'],
])(
  'the %s of %s starts in %s, and the one before in %s',
  (period, month, first, before) => {
    expect(firstMonthOf(period, month)).toBe(first);
    expect(periodsBefore(period, first, 1)).toBe(before);
  },
);

test.each([
  ['200.00', '500.00', 150],
  ['300.00', '200.00', -33.3],
  ['10.00', '0.00', -100],
  ['0.00', '500.00', undefined],
  ['0.00', '0.00', undefined],
])(
  'from %s to %s the change in per cent is %s',
  (previous, present, change) => {
    expect(percentChange(previous, present)).toBe(change);
  },
);
