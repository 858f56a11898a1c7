import {PDFDocument} from '@cantoo/pdf-lib';
import fc from 'fast-check';
import {aCompany, aCustomer, anOrder} from '../dev/testing/builders';
import {plainImage} from '../dev/testing/media';
import {textOfPages} from '../dev/testing/pdf-text';
import {BLANK_ADDRESS} from '../models/address';
import {extendPrice} from '../rules/money';
import {totalsOf} from '../rules/pricing';
import {stationeryOf} from '../server/documents/order-pdfs';
import {makeOrderPdfs} from './order-pdf';

const formatsOf = locale => ({
  money: new Intl.NumberFormat(locale, {style: 'currency', currency: 'USD'})
    .format,
  number: new Intl.NumberFormat(locale).format,
  day: day =>
    new Date(day).toLocaleDateString(locale, {
      dateStyle: 'long',
      timeZone: 'UTC',
    }),
});
const at = line1 => ({...BLANK_ADDRESS, line1, city: 'Austin', region: 'TX'});

const aRow = ({
  qty = 1,
  unitPrice = '10.00',
  lineName = 'Tableware',
  ...row
} = {}) => ({
  sku: 'TEA-1',
  name: 'Teapot',
  lineId: lineName,
  lineTotal: extendPrice(qty, unitPrice, row.percentOff),
  ...{qty, unitPrice, lineName, ...row},
});

async function pdfsOf(lines, fields = {}, {layout, ...stationery} = {}) {
  const order = anOrder(aCustomer(), [], {
    id: 'abc12300-0000-4000-8000-000000000000',
    status: 'submitted',
    number: 'SO-00042',
    orderDate: '2024-03-31',
    customerName: 'Corner Gifts',
    lines,
    ...totalsOf(lines),
    ...fields,
  });
  const usual = await stationeryOf(aCompany({address: at('1 Mart Way')}));
  const files = await makeOrderPdfs(
    order,
    {...usual, formats: formatsOf('en-US'), ...stationery},
    layout,
  );
  return Promise.all(
    files.map(async file => ({...file, pages: await textOfPages(file.bytes)})),
  );
}

const textOf = async (...given) => (await pdfsOf(...given))[0].pages.join(' ');

test('an order’s PDF holds its addresses, details, rows by product line, totals, notes and signature', async () => {
  const [{name, pages}] = await pdfsOf(
    [
      aRow({qty: 144, unitPrice: '0.99', percentOff: '15', note: 'Blue'}),
      aRow({sku: 'POT-2', name: 'Planter', lineName: 'Garden'}),
      aRow({sku: 'MUG-6', name: 'Mug', qty: 6, unitPrice: '4.00'}),
    ],
    {
      billAddress: at('12 Elm Street'),
      shipAddress: at('3 Dock Road'),
      poNumber: 'PO-7',
      shipDate: '2024-04-15',
      cancelDate: '2024-05-01',
      terms: {label: 'Half down', netDays: 30, depositPercent: '50'},
      repName: 'Riley Rep',
      accountNo: 'CG-1',
      notes: 'Back door',
      signature: {
        name: 'Pat Buyer',
        path: 'M10 20L300 90',
        signedAt: '2024-03-31T15:00:00.000Z',
      },
    },
  );
  expect(name).toBe('Order SO-00042.pdf');
  expect(pages).toEqual([
    [
      'Test Wholesale 1 Mart Way Austin, TX Order SO-00042',
      'BILL TO Corner Gifts 12 Elm Street Austin, TX',
      'SHIP TO Corner Gifts 3 Dock Road Austin, TX',
      'DATE March 31, 2024 PO NUMBER PO-7 SHIP DATE April 15, 2024 CANCEL BY May 1, 2024',
      'PAYMENT TERMS Half down SALES REP Riley Rep ACCOUNT CG-1 REFERENCE #ABC123',
      'SKU PRODUCT QTY PRICE DISC. AMOUNT',
      'Garden $10.00 POT-2 Planter 1 $10.00 $10.00',
      'Tableware $145.18 TEA-1 Teapot Blue 144 $0.99 15% $121.18 MUG-6 Mug 6 $4.00 $24.00',
      'Subtotal $176.56 Promotion discounts -$21.38 Total $155.18 Deposit due (50%) $77.59',
      'Tax and freight are not included. NOTES Back door',
      'BUYER’S SIGNATURE Pat Buyer Signed March 31, 2024',
      'SO-00042 · Corner Gifts Page 1 of 1',
    ].join(' '),
  ]);
});

test.each([
  [{status: 'draft', number: undefined}, 'Order #ABC123 Draft'],
  [{status: 'pendingSync', number: undefined}, '#ABC123 Number to follow'],
  [{status: 'rejected'}, 'SO-00042 Rejected'],
  [{type: 'quote', number: 'Q-00001'}, 'Quote Q-00001 BILL TO'],
])('%j is headed "%s"', async (fields, heading) => {
  expect(await textOf([], fields)).toContain(heading);
});

test('300 rows each appear once, on numbered pages that repeat the headings', async () => {
  const skus = Array.from({length: 300}, (_, index) => `SKU-${index}`);
  const [{pages}] = await pdfsOf(skus.map(sku => aRow({sku})));
  expect(pages.join().match(/SKU-\d+/g)).toEqual(skus);
  expect(pages.length).toBeGreaterThan(5);
  pages.forEach((page, index) => {
    expect(page).toContain('SKU PRODUCT QTY PRICE AMOUNT Tableware');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });
});

test('the longest texts lose no word, and the largest sums do not break', async () => {
  const words = count => Array.from({length: count}, (_, index) => `w${index}`);
  const name = words(50).join(' ');
  const text = await textOf(
    [aRow({name, qty: 999_999, unitPrice: '999999999.00'})],
    {notes: words(800).join('\n')},
  );
  expect(text).toContain('999,999 $999,999,999.00 $999,998,999,000,001.00');
  expect(text.match(/w\d+/g)).toEqual([...words(50), ...words(800)]);
});

describe('one PDF for each product line', () => {
  const rows = ['Bath', 'Garden/Yard', 'Toys'].map(lineName =>
    aRow({lineName, name: `${lineName} thing`, unitPrice: '10.01'}),
  );
  const terms = {label: 'Half down', netDays: 0, depositPercent: '50'};
  const sumsOn = page =>
    /Total (\S+) Deposit due \(50%\) (\S+)/.exec(page).slice(1);

  test('has only its own rows, and the totals and deposits add up to the order’s', async () => {
    const files = await pdfsOf(rows, {terms}, {layout: 'filePerLine'});
    expect(sumsOn(await textOf(rows, {terms}))).toEqual(['$30.03', '$15.02']);
    expect(
      files.map(({name, pages: [page]}) => [
        name,
        ...page.match(/\S+ thing/g),
        ...sumsOn(page),
      ]),
    ).toEqual([
      ['Order SO-00042 (1) Bath.pdf', 'Bath thing', '$10.01', '$5.01'],
      [
        'Order SO-00042 (2) Garden Yard.pdf',
        'Garden/Yard thing',
        '$10.01',
        '$5.00',
      ],
      ['Order SO-00042 (3) Toys.pdf', 'Toys thing', '$10.01', '$5.01'],
    ]);
  });

  test('goes to a printer as one file with the same pages', async () => {
    const files = await pdfsOf(rows, {terms}, {layout: 'filePerLine'});
    const joined = await pdfsOf(rows, {terms}, {layout: 'pagesPerLine'});
    expect(joined.map(file => file.pages)).toEqual([
      files.flatMap(file => file.pages),
    ]);
  });
});

test.each([
  [
    '<b>"Tom" & Jerry\'s</b> (\\) Tj {{name}}',
    '<b>"Tom" & Jerry\'s</b> (\\) Tj {{name}}',
  ],
  ['Côte Łódź Việt Ωμέγα Жук', 'Côte Łódź Việt Ωμέγα Жук'],
  ['Cafe\u0301\r\n\tNoir\u200b\u0007', 'Café Noir'],
  ['東京 Gifts 🎁\ufe0f', '□□ Gifts □'],
])('%j is printed as %j', async (typed, printed) => {
  const text = await textOf(
    [aRow({name: typed, note: typed, lineName: typed})],
    {customerName: typed, notes: typed},
  );
  expect(text.split(printed)).toHaveLength(8);
});

test('no text makes it fail', async () => {
  const anyText = fc.string({unit: 'binary', size: 'large', maxLength: 200});
  await fc.assert(
    fc.asyncProperty(anyText, async text => {
      const row = aRow({sku: text, name: text, note: text, lineName: text});
      const fields = {customerName: text, poNumber: text, notes: text};
      expect(await textOf([row], fields)).toContain('Total $10.00');
    }),
    {seed: 1, numRuns: 10},
  );
});

test('a locale whose digits the font lacks still gives readable sums and dates', async () => {
  const text = await textOf(
    [aRow({qty: 12})],
    {},
    {formats: formatsOf('ar-EG')},
  );
  expect(text).toContain('DATE 2024-03-31');
  expect(text).toContain('Teapot 12 USD 10.00 USD 120.00');
});

test('a JPEG or PNG logo is drawn, and a damaged one is left out', async () => {
  const imagesWith = async logo => {
    const [{bytes}] = await pdfsOf([aRow()], {}, {logo: new Uint8Array(logo)});
    const page = (await PDFDocument.load(bytes)).getPage(0);
    return page.node.normalizedEntries().XObject.keys().length;
  };
  const jpeg = await plainImage('teal', 60, 30).jpeg().toBuffer();
  expect(await imagesWith(jpeg)).toBe(1);
  expect(
    await imagesWith(
      await plainImage('teal', 60, 30).png({palette: true}).toBuffer(),
    ),
  ).toBe(1);
  expect(await imagesWith(jpeg.subarray(0, 20))).toBe(0);
});
