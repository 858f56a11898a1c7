import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {
  csv,
  download,
  emptyBook,
  postSheet,
} from '../../dev/testing/spreadsheets';

let server;
beforeAll(async () => {
  server = await startPostgresServer();
});
afterEach(() => emptyBook(server));
afterAll(() => server.close());

const send = async (...request) =>
  (await postSheet(server.manager, ...request)).body;
const book = async () => (await server.manager.pull()).changes;

const products = async () =>
  (await book()).products.map(it => [it.sku, it.name, it.basePrice]).sort();

const CLEAN = [
  ['00417', 'Café mug, large', '1234.50'],
  ['TEA-1', 'Teapot', '9.00'],
];

test.each([
  [
    'a byte order mark and mixed line ends',
    '\ufeffsku,name,price\r\n00417,"Café mug, large",1234.5\rTEA-1,Teapot,9\n',
  ],
  [
    'semicolons, decimal commas and a Windows encoding',
    iconv.encode(
      'sku;name;price\n00417;Café mug, large;1.234,50 €\nTEA-1;Teapot;9,00 €',
      'windows-1252',
    ),
  ],
  [
    'tabs in UTF-16',
    iconv.encode(
      '\ufeffsku\tname\tprice\n00417\tCafé mug, large\t1234.50\nTEA-1\tTeapot\t9',
      'utf16le',
    ),
  ],
  [
    'a letterhead that starts as a picture does',
    'BM Trading\nsku,name,price\n00417,"Café mug, large",1234.5\nTEA-1,Teapot,9',
  ],
  [
    'spaces after the commas',
    'sku, name, price\n00417, "Cafe\u0301 mug, large", "$1,234.50"\nTEA-1, Teapot, $9',
  ],
  [
    'other headings in another order',
    'Wholesale ($),Notes,Item #,PRODUCT NAME\n1234.50,x,="00417","Café mug, large"\n9,,TEA-1,Teapot',
  ],
  [
    'a letterhead on each page, units, sections and a total',
    csv(
      'Acme Ltd;Spring list',
      '',
      'CODE,DESCRIPTION,UNIT $,PRICE',
      ',,USD,UPDATE',
      'Mugs,,,',
      '00417,"Café mug, large",1234.50,+',
      ',,,',
      'Acme Ltd;Spring list',
      'CODE,DESCRIPTION,UNIT $,PRICE',
      'Tea things',
      'TEA-1,Teapot,9.00,-',
      'Total,,1243.50,',
    ),
  ],
])('a file with %s gives the same as a clean one', async (_, content) => {
  expect(await send('products', content)).toEqual({
    created: 2,
    updated: 0,
    unchanged: 0,
    problems: [],
  });
  expect(await products()).toEqual(CLEAN);
});

test.each(['Crème brûlée', 'Piñata', 'Smørrebrød', 'Kid’s mug – 12½”', 'Tè'])(
  '%s keeps its letters in a file of one row, in either encoding',
  async name => {
    for (const encoding of ['windows-1252', 'utf8']) {
      await send(
        'products',
        iconv.encode(`sku,name,price\nA,${name},2`, encoding),
      );
      expect(await products()).toEqual([['A', name, '2.00']]);
    }
  },
);

test('a workbook is read from the sheet with the table, and a cell as it is shown', async () => {
  const written = await writeExcelFile([
    {sheet: 'Read me', data: [['Prices for spring']]},
    {
      sheet: 'List',
      data: [
        ['Acme Ltd'],
        [],
        ['SKU', 'Name', 'Price', 'Stock'],
        [{value: 417, format: '00000'}, 'Café mug, large', 1234.5],
        ['TEA-1', 'Teapot', 9],
        ['JUG-1', 'Jug', 5, 777],
      ],
    },
  ]).toBuffer();
  const parts = unzipSync(written);
  const path = 'xl/worksheets/sheet2.xml';
  parts[path] = strToU8(
    strFromU8(parts[path]).replace('><v>777<', ' t="e"><f>NA()</f><v>#N/A<'),
  );
  const {problems} = await send('products', zipSync(parts));
  expect(problems).toEqual([
    {row: 6, message: expect.stringContaining('"#N/A"')},
  ]);
  expect(await products()).toEqual(CLEAN);
});

test("a shop's variants take the title above them, with their option", async () => {
  const {problems} = await send(
    'products',
    csv(
      'Handle,Title,Body (HTML),Type,Option1 Value,Option2 Value,Variant SKU,Variant Price,Image Src',
      'cap,Cap,"<p>Wool &amp;\nsilk</p>",Hats,Red,S,CAP-1,12.00,',
      'cap,,,,Blue,M,CAP-2,13.00,',
      'cap,,,,,,,,cap.jpg',
      'scarf,,,,Green,,SCARF-1,20.00,',
    ),
  );
  expect(problems).toEqual([{row: 5, message: 'No name.'}]);
  expect(await products()).toEqual([
    ['CAP-1', 'Cap', '12.00'],
    ['CAP-2', 'Cap - Blue / M', '13.00'],
  ]);
  const stored = await book();
  expect(stored.products.map(it => it.description)).toEqual([
    'Wool & silk',
    'Wool & silk',
  ]);
  expect(stored.productLines).toMatchObject([{name: 'Hats'}]);
});

test('with `columns`, only those are read', async () => {
  const file = csv('Nr.,Was,Netto,price,stock', 'A-1,Jug,5.00,9.00,oops');
  const columns = {sku: 'Nr.', name: 'Was', price: ' Netto '};
  await send('products', file, {columns: JSON.stringify(columns)});
  expect(await products()).toEqual([['A-1', 'Jug', '5.00']]);
  const {error} = await send('products', file, {
    columns: JSON.stringify({...columns, price: 'Brutto'}),
  });
  expect(error.message).toContain('no heading "Brutto"');
});

describe('what can be read in two ways', () => {
  const prices = (...cells) =>
    csv('sku;name;price', ...cells.map((cell, at) => `A-${at};Jug;${cell}`));

  test('is asked about, and nothing is stored', async () => {
    const {error} = await send('products', prices('5', '1,234'));
    expect(error.code).toBe('ambiguous');
    expect(error.message).toMatch(
      /Row 3: "1,234".*1234 or 1\.234.*decimalMark=point/,
    );
    expect(await products()).toEqual([]);
  });

  test.each([
    [prices('1,234'), {decimalMark: 'comma'}, '1.234'],
    [prices('1,234'), {decimalMark: 'point'}, '1234.00'],
    [prices('1,234', '2,50'), {}, '1.234'],
    [prices('1,234', '2.50'), {}, '1234.00'],
    ['sku,name,price\nA-0,Jug,1.234', {}, '1.234'],
  ])('%j with %j is %s', async (file, fields, price) => {
    await send('products', file, fields);
    expect((await products())[0]).toEqual(['A-0', 'Jug', price]);
  });

  test('dates and discounts are settled by other rows, or by an answer', async () => {
    for (const kind of ['products', 'customers']) {
      await send(
        kind,
        await download(server.manager, `/imports/${kind}/template`),
      );
    }
    const file = csv(
      'Order,Date,Account,SKU,Qty,Price,Discount',
      '1,03/04/2026,A-1001,TEA-100,1,100,0.15',
    );
    const first = async () =>
      (await book()).orders.find(it => it.number === '1');
    expect((await send('orders', file)).error.message).toContain(
      '2026-03-04 or 2026-04-03',
    );
    expect(
      (await send('orders', file, {dateOrder: 'monthFirst'})).error.message,
    ).toContain('15% or 0.15%');
    await send('orders', file, {
      dateOrder: 'monthFirst',
      percentScale: 'fraction',
    });
    expect(await first()).toMatchObject({
      orderDate: '2026-03-04',
      total: '85.00',
    });
    await send('orders', csv(file, '2,25/04/2026,A-1001,TEA-100,1,100,10'));
    expect(await first()).toMatchObject({
      orderDate: '2026-04-03',
      total: '99.85',
    });

    const workbook = writeExcelFile([
      ['number', 'date', 'accountNo', 'sku', 'qty', 'price', 'percentOff'],
      [
        1,
        {value: new Date('2026-03-04'), format: 'dd/mm/yyyy'},
        'A-1001',
        'TEA-100',
        1,
        100,
        {value: 0.15, format: '0%'},
      ],
    ]);
    await send('orders', await workbook.toBuffer());
    expect(await first()).toMatchObject({
      orderDate: '2026-03-04',
      total: '85.00',
    });
  });
});
