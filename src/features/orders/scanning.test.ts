import {put} from '../../../dev/testing/builders';
import {startMemoryServer} from '../../../dev/testing/core-server';
import {addSmallCompany} from '../../../dev/testing/small-company';
import {Tablet} from '../../../dev/testing/tablet';
import {quantityInCases} from '../../../rules/drafts';
import {selectCurrentDraft} from './orders.selectors';
import {scanCode} from './scanning';

test('after a case pack has changed, a scan adds a case to the quantity that is shown', async () => {
  const server = await startMemoryServer();
  const {rep, customer, mug} = await addSmallCompany(server.manager);
  const tablet = await Tablet.of(rep);
  await tablet.sync();
  await tablet.writeDraft(customer, [[mug, 6]]);
  const repacked = {...mug, casePack: 10};
  await server.manager.store([put('products', repacked)]);
  await tablet.sync();
  await server.close();

  const shown = () =>
    quantityInCases(selectCurrentDraft(tablet.state), repacked);
  expect(shown()).toBe(10);
  await tablet.dispatch(scanCode(mug.sku));
  expect(shown()).toBe(20);
});
