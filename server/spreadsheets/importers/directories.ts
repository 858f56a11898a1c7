import type {Customer} from '../../../models/customer';
import type {RecordOf} from '../../../models/entities';
import type {Product} from '../../../models/product';
import type {User} from '../../../models/user';
import {codeKey} from '../../../rules/codes';
import {groupBy} from '../../../rules/collections';
import type {Workspace} from '../../records/workspace';
import {tidy} from '../files/grid';
import type {ImportBatch} from './importer';

/** Finds a record by what a file calls it. */
export type Directory<Found> = (name: string | undefined) => Found | undefined;

/** Names are the same whatever their letter case, spacing and final full stop. */
export const nameKey = (name: string): string =>
  codeKey(tidy(name).normalize('NFKC')).replace(/\s+/g, ' ').replace(/\.$/, '');

export const loadAll = <E extends 'users' | 'productLines' | 'paymentTerms'>(
  workspace: Workspace,
  entity: E,
): Promise<RecordOf<E>[]> =>
  workspace.find(entity, 'active', ['true', 'false']);

const keysIn = (
  {rows}: ImportBatch,
  column: 'sku' | 'accountNo' | 'number',
): string[] => rows.map(({values}) => codeKey(values[column] ?? ''));

function byCode<Found>(
  records: readonly Found[],
  codeOf: (record: Found) => string,
): Directory<Found> {
  const index = new Map(records.map(it => [codeKey(codeOf(it)), it]));
  return code => index.get(codeKey(code ?? ''));
}

export const loadProducts = async (
  batch: ImportBatch,
): Promise<Directory<Product>> =>
  byCode(
    await batch.workspace.find('products', 'skuKey', keysIn(batch, 'sku')),
    product => product.sku,
  );

export const loadCustomers = async (
  batch: ImportBatch,
): Promise<Directory<Customer>> =>
  byCode(
    await batch.workspace.find(
      'customers',
      'accountKey',
      keysIn(batch, 'accountNo'),
    ),
    customer => customer.accountNo,
  );

export const loadOrders = async (
  batch: ImportBatch,
): Promise<Directory<RecordOf<'orders'>>> =>
  byCode(
    await batch.workspace.find('orders', 'numberKey', keysIn(batch, 'number')),
    order => order.number ?? '',
  );

/** By email, or by a name that only one person has. */
export async function loadPeople({
  workspace,
}: ImportBatch): Promise<Directory<User>> {
  const index = groupBy(await loadAll(workspace, 'users'), user => [
    ...new Set([nameKey(user.email), nameKey(user.name)]),
  ]);
  return name => {
    const people = index.get(nameKey(name ?? ''));
    return people?.length === 1 ? people[0] : undefined;
  };
}

export const unknownProduct = (sku: string | undefined): string =>
  `Unknown SKU "${sku}". Import or add the product first.`;

export const unknownCustomer = (accountNo: string | undefined): string =>
  `Unknown account number "${accountNo}". Import or add the customer first.`;

export const unknownRep = (rep: string): string =>
  `Unknown rep "${rep}". Add them under People first, and give their email here.`;
