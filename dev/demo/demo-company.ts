import {type Company, COMPANY_ID} from '../../models/company';
import type {Entity, RecordOf} from '../../models/entities';
import {buildPriceList} from '../../rules/price-list';
import {hashPassword} from '../../server/accounts/passwords';
import {saveCustomer} from '../../server/records/customers';
import {preload, putChecked} from '../../server/records/integrity';
import {type Workspace, writeRecords} from '../../server/records/workspace';
import type {Services} from '../../server/services';
import {Random} from '../random';
import {printDemoCatalogs} from './demo-catalogs';
import {demoCustomers} from './demo-customers';
import {demoOffers} from './demo-offers';
import {addDemoOrders} from './demo-orders';
import {storeDemoPictures} from './demo-pictures';
import {demoProducts} from './demo-products';
import {DEMO_LOGINS, DEMO_PASSWORD, type DemoPerson} from './logins';

const COMPANY: Omit<Company, 'updatedAt'> = {
  id: COMPANY_ID,
  name: 'Hearth & Harbor',
  address: {
    line1: '240 Foundry Street',
    city: 'Milwaukee',
    region: 'WI',
    postalCode: '53202',
    country: 'USA',
  },
  currency: 'USD',
  timeZone: 'America/Chicago',
  orderPrefix: 'HH-',
};

async function putAll<E extends Entity>(
  workspace: Workspace,
  entity: E,
  records: readonly RecordOf<E>[],
): Promise<void> {
  await preload(workspace, entity, records);
  for (const record of records) {
    await putChecked(workspace, entity, record);
  }
}

async function addPeople(
  workspace: Workspace,
  random: Random,
): Promise<Record<DemoPerson, string>> {
  const ids = {manager: random.id(), east: random.id(), west: random.id()};
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  for (const [person, id] of Object.entries(ids)) {
    const login = DEMO_LOGINS[person as DemoPerson];
    await workspace.put('users', {
      ...login,
      id,
      territoryIds: [],
      active: true,
      updatedAt: workspace.now,
    });
    workspace.setPassword(id, passwordHash);
  }
  return ids;
}

async function addDemoCompany(services: Services): Promise<void> {
  const random = new Random(1);
  const range = demoProducts(random, services.clock().toISOString());
  // Drawing can take longer than a transaction may stand idle.
  const [{logoUrl, bySku}, catalogs] = await Promise.all([
    storeDemoPictures(services),
    printDemoCatalogs(services, range.products),
  ]);

  await writeRecords(services, async workspace => {
    const updatedAt = workspace.now;
    await workspace.put('company', {...COMPANY, logoUrl, updatedAt});
    const today = await workspace.today();
    const trade = demoCustomers(
      random,
      updatedAt,
      await addPeople(workspace, random),
    );
    const {promotions, priceTiers: ownPrices} = demoOffers(
      random,
      {updatedAt, today},
      {...range, ...trade},
    );
    const priceTiers = [...range.priceTiers, ...ownPrices];

    await putAll(workspace, 'paymentTerms', trade.paymentTerms);
    await putAll(workspace, 'productLines', range.productLines);
    await putAll(
      workspace,
      'products',
      range.products.map(product => ({...product, ...bySku.get(product.sku)})),
    );
    for (const customer of trade.customers) {
      await saveCustomer(workspace, customer);
    }
    await putAll(workspace, 'contacts', trade.contacts);
    await putAll(workspace, 'priceTiers', priceTiers);
    await putAll(workspace, 'promotions', promotions);
    await putAll(workspace, 'catalogs', catalogs);
    await addDemoOrders(
      workspace,
      random,
      buildPriceList({...range, priceTiers, promotions}),
      trade.customers,
    );
  });
}

/** Fills a database that has no company yet with a gift and home wholesaler. */
export async function loadDemoCompany(services: Services): Promise<void> {
  const [company] = await services.records.read(snapshot =>
    snapshot.get('company', [COMPANY_ID]),
  );
  if (!company) {
    await addDemoCompany(services);
  }
}
