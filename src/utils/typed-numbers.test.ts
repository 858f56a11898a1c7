import {unitPrice} from '../../models/fields';
import {fromTyped} from './typed-numbers';

test.each([
  ['12.5', '.', '12.50'],
  ['.5', '.', '0.50'],
  ['12,50', ',', '12.50'],
  ['12.50', ',', '12.50'],
  ['1,234', ',', '1.234'],
  ['1.234', ',', undefined],
  ['1,234', '.', undefined],
  ['12,50', '.', undefined],
])('%p where decimals follow %p is the price %p', (typed, separator, price) => {
  expect(unitPrice.safeParse(fromTyped(typed, separator)).data).toBe(price);
});
