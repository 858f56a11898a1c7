import {randomUUID} from 'node:crypto';
import {type Customer, customerSchema} from '../../models/customer';
import type {Order, OrderLine} from '../../models/order';
import {productSchema} from '../../models/product';
import {codeKey} from '../../rules/codes';
import type {Workspace} from '../records/workspace';
import {saveLeniently} from '../sync/writers/customers';

// Any real version of the record is later than this.
const updatedAt = new Date(0).toISOString();
const UNKNOWN = 'Recovered';

export const isRebuilt = (customer: Customer): boolean =>
  customer.updatedAt === updatedAt;

async function lineIdFor(
  workspace: Workspace,
  row: OrderLine,
): Promise<string> {
  const name = row.lineName || UNKNOWN;
  const known =
    (await workspace.get('productLines', row.lineId)) ??
    (await workspace.find('productLines', 'name', [name]))[0];
  const line = known ?? {
    id: row.lineId ?? randomUUID(),
    updatedAt,
    name,
    active: true,
  };
  await workspace.put('productLines', line);
  return line.id;
}

/** The row's product, the one that has its SKU now, or an inactive one made from the row. */
async function productIdFor(
  workspace: Workspace,
  row: OrderLine,
): Promise<string> {
  const {productId: id, unitPrice: basePrice} = row;
  const sku = row.sku || id;
  const known =
    (await workspace.get('products', id)) ??
    (await workspace.find('products', 'skuKey', [codeKey(sku)]))[0];
  if (!known) {
    const lineId = await lineIdFor(workspace, row);
    const name = row.name || sku;
    await workspace.put(
      'products',
      productSchema.parse({
        id,
        updatedAt,
        lineId,
        sku,
        name,
        basePrice,
        active: false,
      }),
    );
  }
  return known?.id ?? id;
}

/** A backup can lack an order's customer and products too. The order's own copies stand in for them. */
export async function withRebuiltReferences(
  workspace: Workspace,
  order: Order,
): Promise<Order> {
  const {customerId: id, customerName, accountNo, billAddress} = order;
  if (!(await workspace.get('customers', id))) {
    await saveLeniently(
      workspace,
      customerSchema.parse({
        id,
        updatedAt,
        name: customerName || UNKNOWN,
        accountNo,
        billAddress,
      }),
    );
  }
  const lines: OrderLine[] = [];
  for (const row of order.lines) {
    lines.push({...row, productId: await productIdFor(workspace, row)});
  }
  return {...order, lines};
}
