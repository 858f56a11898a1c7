import {aCustomer, aLine, anOrder, aProduct} from '../dev/testing/builders';
import {signatureSchema} from '../models/order';
import {reprice, withQuantity, withRowNote} from './drafts';
import {buildPriceList} from './price-list';
import {isPurchase, lastPurchases, reorderedRows} from './reorders';
import {withPenAt} from './signatures';

const TODAY = '2030-01-01';
const line = aLine();
const customer = aCustomer();
const [teapot, mug, vase, tray, bowl] = 'Teapot Mug Vase Tray Bowl'
  .split(' ')
  .map(name => aProduct(line, {name}));

test('a reorder is at today’s prices, and names what changed or is gone', () => {
  const past = anOrder(
    customer,
    [teapot, mug, vase, tray, bowl, bowl].map(product => [product, 4]),
  );
  const prices = buildPriceList({
    products: [
      {...teapot, basePrice: '11.00'},
      {...mug, casePack: 6},
      {...vase, active: false},
      bowl,
    ],
  });
  const {lines, changes} = reorderedRows(prices, past.lines, {
    customerId: customer.id,
    day: TODAY,
  });
  expect(lines.map(row => row.lineTotal)).toEqual(['44.00', '60.00', '80.00']);
  expect(changes).toMatchObject([
    {code: 'productInactive', name: 'Vase'},
    {code: 'productGone', productId: tray.id},
    {code: 'priceChanged', oldPrice: '10.00', newPrice: '11.00'},
    {code: 'partCase', name: 'Mug', casePack: 6},
  ]);
});

test('the last purchase of each product comes from orders, not quotes, drafts or rejections', () => {
  const newestFirst = [
    [{type: 'quote', status: 'submitted'}, [teapot, 90]],
    [{status: 'draft'}, [teapot, 91]],
    [{status: 'rejected'}, [teapot, 92]],
    [{status: 'pendingSync', orderDate: '2029-06-01'}, [teapot, 3]],
    [{status: 'accepted', orderDate: '2029-01-01'}, [teapot, 8], [mug, 6]],
  ].map(([fields, ...rows]) => anOrder(customer, rows, fields));
  expect([...lastPurchases(newestFirst.filter(isPurchase))]).toEqual([
    [teapot.id, {day: '2029-06-01', qty: 3}],
    [mug.id, {day: '2029-01-01', qty: 6}],
  ]);
});

describe('a signature', () => {
  const signature = {name: 'Pat', path: 'M1 1L9 9', signedAt: TODAY};
  const prices = buildPriceList({products: [teapot, mug]});
  const raised = buildPriceList({products: [{...teapot, basePrice: '11.00'}]});
  const draft = anOrder(customer, [[teapot, 4]], {status: 'draft'});
  const signed = {...draft, signature};
  const after = changed => reprice(prices, TODAY, signed, changed).signature;

  test('is cleared by any change to the rows, and by no other', () => {
    expect(after(withQuantity(signed, teapot, 5))).toBeUndefined();
    expect(after(withQuantity(signed, mug, 1))).toBeUndefined();
    expect(after(withRowNote(signed, teapot.id, 'In blue'))).toBeUndefined();
    expect(reprice(raised, TODAY, signed).signature).toBeUndefined();
    expect(after({...signed, poNumber: 'PO-1'})).toBe(signature);
  });

  test('is one that the server takes, however far and long the pen goes', () => {
    let path = '';
    for (let step = 0; step < 9000; step++) {
      const [x, y] = [Math.sin(step) * 2000, Math.cos(step) * 900];
      path = withPenAt(path, step % 50 === 9 ? 'down' : 'along', x, y);
    }
    expect(path.length).toBeGreaterThan(39_000);
    expect(signatureSchema.shape.path.safeParse(path).success).toBe(true);
  });

  test('can be given on a draft whose prices moved since it was saved', () => {
    expect(reprice(raised, TODAY, draft, signed)).toMatchObject({
      signature,
      total: '44.00',
    });
  });
});
