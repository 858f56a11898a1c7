import {anOrder, put} from '../../dev/testing/builders';
import {startPostgresServer} from '../../dev/testing/postgres-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {Tablet} from '../../dev/testing/tablet';
import {keepFiguresFresh} from './dashboard.middleware';
import {listen} from './listeners';

let server, company, tablet;

beforeEach(async () => {
  server = await startPostgresServer();
  company = await addSmallCompany(server.manager);
  tablet = await Tablet.of(company.rep);
  tablet.dispatch(keepFiguresFresh());
});
afterEach(() => server.close());

const sellTeapots = qty =>
  company.rep.store([
    put('orders', anOrder(company.customer, [[company.teapot, qty]])),
  ]);
const nextAnswer = () =>
  new Promise(effect =>
    tablet.dispatch(
      listen({predicate: ({type}) => type.startsWith('dashboard/'), effect}),
    ),
  );
const syncFigures = () => Promise.all([nextAnswer(), tablet.sync()]);
const totals = () =>
  Object.values(tablet.state.dashboard.periods ?? {}).map(({total}) => total);

test('a sync keeps all three periods, for its own user only, and an idle one moves only the timestamp', async () => {
  await sellTeapots(5);
  await syncFigures();
  const {periods, asOf} = tablet.state.dashboard;
  await syncFigures();
  expect(tablet.state.dashboard.periods).toBe(periods);
  expect(tablet.state.dashboard.asOf > asOf).toBe(true);

  await tablet.restart();
  expect(totals()).toEqual(['50.00', '50.00', '50.00']);
  await tablet.signIn(company.otherRep);
  expect(totals()).toEqual([]);
});

test('figures that fail leave the sync successful, and the old figures with their old timestamp', async () => {
  await sellTeapots(1);
  await syncFigures();
  const before = tablet.state.dashboard;
  await sellTeapots(1);
  tablet.device.intercept = (send, url) =>
    url.includes('/dashboard') ? Promise.reject(new TypeError()) : send();

  expect((await syncFigures())[1]).toBe(true);
  expect(tablet.state.sync.failure).toBeUndefined();
  expect(tablet.state.dashboard).toMatchObject({
    ...before,
    failure: {code: 'offline'},
  });
});

test('slow figures delay no sync, and what was sold meanwhile follows them', async () => {
  const held = new Promise(onHeld => {
    tablet.device.intercept = async (send, url) => {
      const response = await send();
      return url.endsWith('known=')
        ? new Promise(resolve => onHeld(() => resolve(response)))
        : response;
    };
  });
  await tablet.sync();
  const release = await held;
  await sellTeapots(2);
  expect(await tablet.sync()).toBe(true);

  release();
  await nextAnswer();
  await nextAnswer();
  expect(totals()).toEqual(['20.00', '20.00', '20.00']);
});
