import {formatDistance} from './format-distance';

test.each([
  [100, 'en-US', '62 mi'],
  [100, 'en-GB-u-hc-h23', '62 mi'],
  [100, 'en-CA', '100 km'],
  [12.4, 'de', '12 km'],
])('%d km in %s is %s', (km, locale, expected) => {
  expect(formatDistance(km, locale)).toBe(expected);
});
