import fc from 'fast-check';
import {makeLargeBook} from '../dev/large-book';
import {packBuckets, unpackBucket} from './packed';

const roundTrip = records =>
  packBuckets(records).flatMap(({text}) => unpackBucket(text));

test('every kind of record comes out as it went in, in much less room', () => {
  const book = makeLargeBook({repId: 'a-rep', scale: 0.01});
  for (const records of Object.values(book)) {
    expect(roundTrip(records)).toEqual(records);
  }
  expect(packBuckets(book.orders)[0].text.length).toBeLessThan(
    JSON.stringify(book.orders).length / 2,
  );
});

test('so do records with any mix of missing, repeated and nested values', () => {
  const text = fc.oneof(
    fc.constantFrom('', 'null', '0', '{}', 'a\nb'),
    fc.string(),
  );
  const row = fc.record(
    {qty: fc.nat(2), note: text, spots: fc.array(fc.record({x: fc.nat(2)}))},
    {requiredKeys: []},
  );
  const record = fc.record(
    {
      name: text,
      active: fc.boolean(),
      tags: fc.array(text),
      address: fc.record({city: text}),
      lines: fc.array(row),
    },
    {requiredKeys: ['lines']},
  );
  fc.assert(
    fc.property(fc.array(record), records => {
      expect(roundTrip(records)).toEqual(records);
    }),
    {seed: 7},
  );
});
