import {anOrder, aTier, put} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {csv, postSheet} from '../../dev/testing/spreadsheets';
import {importFile} from './import.service';

let server;
let company;
beforeEach(async () => {
  server = await startPostgresServer();
  company = await addSmallCompany(server.manager);
});
afterEach(() => server.close());

const book = async () => (await server.manager.pull()).changes;
const problem = (row, words) => ({
  row,
  message: expect.stringContaining(words),
});

/** Imports a file, and checks that a dry run foretold it and that a second run changes nothing. */
async function send(kind, content, fields) {
  const post = async path =>
    (await postSheet(server.manager, path, content, fields)).body;
  const {next} = await server.manager.pull();
  const foretold = await post(`${kind}?dryRun=true`);
  expect((await server.manager.pull()).next).toBe(next);
  const report = await post(kind);
  expect(report).toEqual(foretold);
  const after = await server.manager.pull();
  expect(await post(kind)).toMatchObject({created: 0, updated: 0});
  expect((await server.manager.pull()).next).toBe(after.next);
  return report;
}

test('good products are stored, and each other row is listed with its cause', async () => {
  const report = await send(
    'products',
    csv(
      'sku,name,price,line,barcode',
      'A-1,Jug,5.00,tableware,111',
      'A-2,Bowl,,,',
      '',
      'A-3,Cup,2.00,,',
      'A-4,Vase,7.00,,1.23457E+11',
      'a-3,Cup,2.50,,',
      'A-5,Tray,9.00,,111',
      'A-6,Pot,9.00,Garden,0012345678905',
      'A-7,Pan,1,250.00,,222',
      'A-8,Lamp,30.00,,',
      'A-1,Jug,5.00,tableware,111',
    ),
    {defaultLine: 'New in'},
  );
  expect(report).toEqual({
    created: 2,
    updated: 0,
    unchanged: 0,
    problems: [
      problem(3, 'No price'),
      problem(5, 'more than one price'),
      problem(6, '"1.23457E+11" has lost digits'),
      problem(7, '"2.00" in row 5 and "2.50" in row 7'),
      problem(8, 'already given to A-1'),
      problem(9, 'Teapot already has this barcode'),
      problem(10, 'more cells than there are headings'),
    ],
  });
  expect((await book()).productLines.map(it => it.name).sort()).toEqual([
    'New in',
    'Tableware',
  ]);
});

test('a column that the file lacks leaves its field alone', async () => {
  await send('products', csv('sku,price,barcode', 'tea-1,11.5,12345678905'));
  const report = await send(
    'stock',
    csv(
      'SKU,On hand',
      'TEA-1,"1,200"',
      'MUG-6,40',
      'NEW-1,5',
      'Garden',
      'JUG,',
    ),
  );
  expect(report).toMatchObject({
    updated: 2,
    problems: [problem(4, 'Unknown SKU "NEW-1"'), problem(6, 'No stock')],
  });
  expect((await book()).products).toContainEqual({
    ...company.teapot,
    basePrice: '11.50',
    stockQty: 1200,
    updatedAt: expect.any(String),
  });
});

test('an interrupted import is finished by running it again', async () => {
  const file = csv(
    'sku,name,price',
    ...Array.from({length: 1100}, (_, at) => `P-${at},Jug,5`),
  );
  const caller = new AbortController();
  await expect(
    importFile(server.services, {
      kind: 'products',
      bytes: Buffer.from(file),
      options: {},
      signal: caller.signal,
      onEvent: ({progress}) => progress && caller.abort(),
    }),
  ).rejects.toBeDefined();
  expect(await send('products', file)).toMatchObject({
    created: 600,
    unchanged: 500,
  });
  expect((await book()).productLines).toHaveLength(2);
});

test('prices replace the tiers of each SKU and account named, and no others', async () => {
  const {teapot, mug, customer} = company;
  const old = [
    aTier(teapot, 12, '9.00'),
    aTier(teapot, 24, '8.00'),
    aTier(teapot, 1, '7.00', customer),
    aTier(mug, 12, '3.50'),
  ];
  await server.manager.store(old.map(tier => put('priceTiers', tier)));
  const report = await send(
    'prices',
    csv(
      'sku,accountNo,minQty,price',
      'TEA-1,,12,9.25',
      'MUG-6,,12,',
      'MUG-6,,60,3.00',
      'TEA-1,NOBODY,1,1',
      'TEA-1,,48,7.50',
    ),
  );
  expect(report).toMatchObject({
    created: 2,
    updated: 1,
    problems: [problem(3, 'No price'), problem(5, 'Unknown account')],
  });
  expect((await book()).priceTiers.map(it => it.unitPrice).sort()).toEqual([
    '3.00',
    '3.50',
    '7.00',
    '7.50',
    '9.25',
  ]);
});

test('customers get their terms, rep and contacts', async () => {
  const report = await send(
    'customers',
    csv(
      'accountNo,name,postalCode,terms,rep,contactName,contactPhone',
      'cg-1,Corner Gifts,78701,,,Pat Buyer,555-0199',
      '007,Harbor Books,04101,,BLAKE.OTHER@example.com,Ann,',
      '007,,,,,Ben,555-0101',
      '008,Elm Toys,,net 45,,,',
      '009,Oak Toys,,,nobody@example.com,,',
      '010,Ash Toys,,Half up front,,,',
      ',No Number,,,,,',
    ),
  );
  expect(report).toMatchObject({
    created: 2,
    updated: 1,
    problems: [
      problem(6, 'Unknown rep'),
      problem(7, 'Unknown terms'),
      problem(8, 'No account number'),
    ],
  });
  const {customers, contacts, paymentTerms} = await book();
  const termsOf = accountNo =>
    paymentTerms.find(
      ({id}) =>
        id === customers.find(it => it.accountNo === accountNo).paymentTermId,
    );
  expect(termsOf('007')).toMatchObject({label: 'Due on receipt', netDays: 0});
  expect(termsOf('008').netDays).toBe(45);
  expect(termsOf('CG-1').label).toBe('Net 30');
  expect(contacts).toContainEqual({
    ...company.contact,
    phone: '555-0199',
    updatedAt: expect.any(String),
  });
  const {changes} = await company.otherRep.pull();
  expect(changes.customers).toMatchObject([
    {billAddress: {postalCode: '04101'}},
  ]);
  expect(changes.contacts.map(it => it.name).sort()).toEqual(['Ann', 'Ben']);
});

describe('imported orders', () => {
  const orders = (...rows) =>
    csv('number,date,accountNo,rep,sku,qty,price,percentOff', ...rows);

  test('are history, credited to their rep and assigned to the customer’s', async () => {
    const report = await send(
      'orders',
      orders(
        '900,2019-05-02,CG-1,blake.other@example.com,MUG-6,7,3.10,',
        '901,2019-05-03,CG-1,,MUG-6,6,4,',
        '900,,,,TEA-1,144,0.99,15',
        '901,2019-05-03,CG-1,,GONE-1,1,4,',
      ),
    );
    expect(report).toMatchObject({
      created: 1,
      problems: [
        problem(3, 'skipped whole because of row 5'),
        problem(5, 'Unknown SKU'),
      ],
    });
    expect((await company.rep.pull()).changes.orders).toMatchObject([
      {
        number: '900',
        status: 'accepted',
        imported: true,
        orderDate: '2019-05-02',
        repId: company.otherRep.user.id,
        customerName: 'Corner Gifts',
        lines: [
          {qty: 7, name: 'Mug', lineName: 'Tableware'},
          {lineTotal: '121.18'},
        ],
        subtotal: '164.26',
        total: '142.88',
      },
    ]);

    const corrected = csv(
      'number,date,accountNo,sku,qty,price',
      '900,2019-05-02,CG-1,TEA-1,144,0.99',
    );
    expect(await send('orders', corrected)).toMatchObject({updated: 1});
    expect((await book()).orders).toMatchObject([
      {total: '121.18', repId: company.otherRep.user.id},
    ]);
  });

  test('neither change a written order nor take a later one’s number', async () => {
    const submit = async () =>
      (
        await company.rep.push(
          put('orders', anOrder(company.customer, [[company.teapot, 1]])),
        )
      )[0].number;
    expect(await submit()).toBe('SO-00001');
    const [written] = (await book()).orders;
    const report = await send(
      'orders',
      orders(
        'so-00001,2019-05-02,CG-1,,MUG-6,6,4,',
        'SO-00002,2019-05-02,CG-1,,MUG-6,6,4,',
      ),
    );
    expect(report).toMatchObject({
      created: 1,
      problems: [problem(2, 'never changes')],
    });
    expect((await book()).orders).toContainEqual(written);
    expect(await submit()).toBe('SO-00003');
  });
});
