import {aCustomer, aLine, anOrder, aProduct} from '../dev/testing/builders';
import {rowMoves} from './order-checks';
import {buildPriceList} from './price-list';

test('a new case pack does not hide a new price', () => {
  const before = aProduct(aLine());
  const after = {...before, casePack: 3, basePrice: '11.00'};
  const rowsOf = product => anOrder(aCustomer(), [[product, 10]]).lines;
  expect(
    rowMoves(
      buildPriceList({products: [after]}),
      rowsOf(before),
      rowsOf(after),
    ),
  ).toMatchObject([
    {code: 'partCase', qty: 10, casePack: 3},
    {code: 'priceChanged', oldPrice: '10.00', newPrice: '11.00'},
  ]);
});
