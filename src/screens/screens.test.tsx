import {
  launch,
  navigation,
  PHONE,
  press,
  shownText,
  TABLET,
  visit,
} from '../../dev/testing/native-app';
import {
  catalog,
  customer,
  offlineDevice,
  order,
  signedInDevice,
  stockedDevice,
  teapot,
} from '../../dev/testing/stocked-device';
import {SECTIONS} from './admin/sections';

/** Each screen's address, and something that it has to show. */
const tourOf = draftId => ({
  home: '$500.00',
  catalogs: 'Spring',
  'choose-catalog': 'Spring',
  [`catalog/${catalog.id}`]: 'Spring',
  products: 'Teapot',
  [`products/${teapot.id}`]: '$9.00',
  [`product/${teapot.id}`]: 'Show special',
  scan: 'Corner Gifts',
  customers: 'Corner Gifts',
  'customers?view=map': 'OpenStreetMap',
  'customers?view=trip': 'No stops yet',
  [`customers/${customer.id}`]: 'Pat Buyer',
  [`customer/${customer.id}`]: 'Net 30',
  orders: '1001',
  [`order/${order.id}`]: '$500.00',
  [`order/${draftId}`]: '$99.00',
  promotions: 'Show special',
  settings: 'riley@example.com',
  sync: 'Corner Gifts',
  admin: 'Order desk',
  'admin/desk': '1001',
  'admin/customers': 'Corner Gifts',
  'admin/lines': 'Tableware',
  'admin/products': 'Teapot',
  'admin/prices': '$9.00',
  'admin/inventory': 'Teapot',
  'admin/promotions': 'Show special',
  'admin/catalogs': 'Spring',
  'admin/people': 'riley@example.com',
  'admin/terms': 'Net 30',
  'admin/company': 'USD',
  [`admin/catalogs/${catalog.id}`]: 'Spring',
  'admin/import/products': 'Import',
  'admin/export/orders': 'Export',
  'admin/photos': 'SKU',
});

test.each([
  ['a tablet', TABLET],
  ['a phone with large text', PHONE],
])('every screen shows its data on %s', async (_name, window) => {
  const {device, draftId} = await stockedDevice('manager');
  const tour = tourOf(draftId);
  const known = new Set();
  const seen = new Set();
  await launch(device, window);

  for (const [path, text] of Object.entries(tour)) {
    await visit(path);
    expect(`${path} shows ${shownText()}`).toContain(text);
    for (let state = navigation().getRootState(); state;) {
      const {routeNames, routes, index} = state;
      routeNames.forEach(name => known.add(`${routeNames[0]}: ${name}`));
      seen.add(`${routeNames[0]}: ${routes[index].name}`);
      state = routes[index].state;
    }
  }

  expect(seen).toEqual(known);
  expect(SECTIONS.filter(({name}) => !tour[`admin/${name}`])).toEqual([]);
});

test('each form that has an address opens', async () => {
  await launch((await stockedDevice('manager')).device);
  const sections = SECTIONS.filter(
    ({name}) => !['desk', 'inventory', 'catalogs'].includes(name),
  );
  for (const {name} of sections) {
    await visit(`admin/${name}?chosenId=new`);
    expect(`${name} shows ${shownText()}`).toContain('Save');
  }
});

test('with no session, sign-in asks for the server', async () => {
  await launch(offlineDevice());
  expect(shownText()).toContain('Server address');
});

test('a first sync with no network offers to retry', async () => {
  await launch(await signedInDevice('rep'));
  expect(shownText()).toContain('Sync failed – retry');
});

test('storage that cannot be read is tried again', async () => {
  const {device} = await stockedDevice('rep');
  device.beforeDisk = () => Promise.reject(new Error('I/O error'));
  await launch(device);
  expect(shownText()).toContain('cannot open its storage');

  device.beforeDisk = () => {};
  await press('Try again');
  expect(shownText()).toContain('$500.00');
});
