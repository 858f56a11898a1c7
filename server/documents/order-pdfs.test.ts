import {
  aCompany,
  aLine,
  anOrder,
  aProduct,
  put,
} from '../../dev/testing/builders';
import {addPicture} from '../../dev/testing/media';
import {textOfPages} from '../../dev/testing/pdf-text';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {orderPdfs} from './order-pdfs';

let server;

beforeAll(async () => {
  server = await startPostgresServer();
});
afterAll(() => server.close());

test('the server’s PDFs carry the company’s name and logo, and are split as the rep chose', async () => {
  const {manager, services} = server;
  const {rep, customer, teapot} = await addSmallCompany(manager);
  const garden = aLine({name: 'Garden'});
  const planter = aProduct(garden, {name: 'Planter'});
  const confirmation = {contactIds: [], perLine: true};
  await manager.store([
    put('company', aCompany({logoUrl: await addPicture(manager)})),
    put('productLines', garden),
    put('products', planter),
    put(
      'orders',
      anOrder(
        customer,
        [
          [teapot, 2],
          [planter, 3],
        ],
        {confirmation},
      ),
    ),
  ]);
  const [order] = (await rep.pull()).changes.orders;

  const files = await orderPdfs(services, order);

  expect(files.map(file => file.name)).toEqual([
    'Order SO-00001 (1) Garden.pdf',
    'Order SO-00001 (2) Tableware.pdf',
  ]);
  expect(await textOfPages(files[0].bytes)).toEqual([
    expect.stringMatching(/^Test Wholesale .* 3 Dock Road .* Planter 3 /),
  ]);
  expect(Buffer.from(files[0].bytes).includes('/Subtype /Image')).toBe(true);
});
