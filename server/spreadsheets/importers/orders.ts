import {LIMITS} from '../../../models/limits';
import type {Order} from '../../../models/order';
import type {Difference} from '../../../models/spreadsheets';
import {codeKey} from '../../../rules/codes';
import type {Workspace} from '../../records/workspace';
import {counted} from '../files/grid';
import type {Values} from '../reading/fields';
import {lacks} from '../reading/read-rows';
import {
  loadCustomers,
  loadOrders,
  loadPeople,
  loadProducts,
  unknownCustomer,
  unknownProduct,
  unknownRep,
} from './directories';
import {freshIds} from './fresh-ids';
import {
  compare,
  contradiction,
  type Group,
  type Importer,
  sharedValues,
} from './importer';
import {pastOrder, type PastRow, pastRow, rowDifferences} from './past-order';

const HEAD_COLUMNS = [
  'number',
  'date',
  'accountNo',
  'rep',
  'poNumber',
  'status',
] as const;

const NOT_A_SALE = /^(rejected|cancell?ed|void(ed)?|draft|quote)$/i;

/** An order is stored whole or not at all, since a part of it would have the wrong total. */
function problemIn(group: Group, head: Values): string | undefined {
  const subject = `Order ${head.number}`;
  const unsound = group.find(row => row.problem);
  if (unsound) {
    return `${subject} is skipped whole because of row ${unsound.row}.`;
  }
  if (group.length > LIMITS.orderRows) {
    return `${subject} has more than ${counted(LIMITS.orderRows)} rows.`;
  }
  const missing = (['date', 'accountNo'] as const).find(it => !head[it]);
  return missing ? lacks(missing) : contradiction(subject, group, HEAD_COLUMNS);
}

/** Against the order's own copies, so that an export is unchanged even after a SKU was renamed. */
async function differencesFrom(
  workspace: Workspace,
  stored: Order | undefined,
  head: Values,
  rows: readonly PastRow[],
): Promise<Difference[]> {
  const {date, accountNo = '', rep, poNumber} = head;
  const held = stored && {
    date: stored.orderDate,
    accountNo:
      codeKey(stored.accountNo ?? '') === codeKey(accountNo)
        ? accountNo
        : stored.accountNo,
    rep: (await workspace.get('users', stored.repId))?.email,
    poNumber: stored.poNumber,
  };
  return [
    ...compare(held, {date, accountNo, rep, poNumber}).differences,
    ...rowDifferences(stored?.lines ?? [], rows),
  ];
}

export const orderImporter: Importer = {
  filled: ['number', 'sku', 'qty', 'price'],
  groupedBy: ['number'],

  async open(batch) {
    const {workspace, tally, columns} = batch;
    const orderOf = await loadOrders(batch);
    const productOf = await loadProducts(batch);
    const customerOf = await loadCustomers(batch);
    const personOf = await loadPeople(batch);
    const newId = await freshIds(batch, 'orders');
    await workspace.getMany(
      'productLines',
      batch.rows.map(({values}) => productOf(values.sku)?.lineId),
    );

    return async group => {
      const head = sharedValues(group, HEAD_COLUMNS);
      const named = personOf(head.rep);
      const problem =
        problemIn(group, head) ??
        (head.rep && !named ? unknownRep(head.rep) : undefined);
      if (problem) {
        return problem;
      }

      const stored = orderOf(head.number);
      const rows = group.map(row =>
        pastRow(row, columns.has('percentOff') ? undefined : stored),
      );
      const differences = await differencesFrom(
        workspace,
        stored,
        {...head, rep: named?.email},
        rows,
      );
      if (differences.length === 0) {
        return tally.countUnchanged();
      }
      if (stored && !stored.imported) {
        return `The number "${head.number}" belongs to an order that was written in Linefolio, which an import never changes.`;
      }
      if (NOT_A_SALE.test(head.status ?? '')) {
        return `Order ${head.number} has the status "${head.status}". Only sales are imported.`;
      }

      const customer = customerOf(head.accountNo);
      if (!customer) {
        return unknownCustomer(head.accountNo);
      }
      const rep =
        named ??
        (await workspace.get(
          'users',
          stored?.repId ?? customer.assignedRepId,
        )) ??
        batch.manager;
      for (const row of group.filter(it => !productOf(it.values.sku))) {
        row.problem = unknownProduct(row.values.sku);
      }
      const products = rows.flatMap(row => productOf(row.sku) ?? []);
      if (products.length < rows.length) {
        return problemIn(group, head);
      }

      const order = await pastOrder(
        workspace,
        {
          id: stored?.id ?? newId(),
          number: stored?.number ?? head.number,
          orderDate: head.date ?? '',
          poNumber: head.poNumber ?? stored?.poNumber ?? '',
          lines: products.map(({id, sku}, at) => ({
            ...(rows[at] as PastRow),
            productId: id,
            sku,
          })),
          customer,
          rep,
          products,
        },
        stored,
      );
      await workspace.put('orders', order);
      tally.count(
        stored ? 'updated' : 'created',
        group[0],
        [order.number, customer.name],
        differences,
      );
    };
  },
};
