import {type RawBuilder, sql} from 'kysely';
import type {OrderFilter, SheetKind} from '../../../models/spreadsheets';
import type {CellType, OutputColumn} from '../files/grid';

export type ExportFilter = OrderFilter & {batchId?: string};

interface Query {
  /** Each heading's SQL, and its type unless that is text. */
  columns: Record<string, string | [string, CellType]>;
  source: (filter: ExportFilter) => RawBuilder<unknown>;
}

function orderConditions({
  status,
  from,
  to,
  repId,
  batchId,
}: ExportFilter): RawBuilder<unknown> {
  const conditions = [
    sql`o.type = 'order' and o.status <> 'draft'`,
    status && sql`o.status = ${status}`,
    from && sql`o.order_date >= ${from}`,
    to && sql`o.order_date <= ${to}`,
    repId && sql`o.rep_id = ${repId}`,
    batchId &&
      sql`o.id in (select order_id from exported_orders where batch_id = ${batchId})`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

const QUERIES: Record<SheetKind, Query> = {
  products: {
    columns: {
      sku: 'p.sku',
      name: 'p.name',
      price: ['p.base_price', 'money'],
      line: 'l.name',
      description: 'p.description',
      barcode: 'p.barcode',
      casePack: ['p.case_pack', 'count'],
      stock: ['p.stock_qty', 'count'],
      active: "case when p.active then 'yes' else 'no' end",
    },
    source: () =>
      sql`products p join product_lines l on l.id = p.line_id order by p.sku_key`,
  },
  prices: {
    columns: {
      sku: 'p.sku',
      accountNo: 'c.account_no',
      minQty: ['t.min_qty', 'count'],
      price: ['t.unit_price', 'money'],
    },
    source: () => sql`
      price_tiers t
      join products p on p.id = t.product_id
      left join customers c on c.id = t.customer_id
      order by p.sku_key, c.account_key nulls first, t.min_qty
    `,
  },
  stock: {
    columns: {sku: 'sku', stock: ['stock_qty', 'count'], name: 'name'},
    source: () => sql`products order by sku_key`,
  },
  customers: {
    columns: {
      accountNo: 'c.account_no',
      name: 'c.name',
      line1: "c.bill_address->>'line1'",
      city: "c.bill_address->>'city'",
      region: "c.bill_address->>'region'",
      postalCode: "c.bill_address->>'postalCode'",
      country: "c.bill_address->>'country'",
      terms: 't.label',
      rep: 'u.email',
      contactName: 'p.name',
      contactRole: 'p.role',
      contactEmail: 'p.email',
      contactPhone: 'p.phone',
    },
    source: () => sql`
      customers c
      left join payment_terms t on t.id = c.payment_term_id
      left join users u on u.id = c.assigned_rep_id
      left join contacts p on p.customer_id = c.id and p.active
      order by c.account_key, p.name, p.id
    `,
  },
  orders: {
    columns: {
      number: 'o.number',
      date: ["to_char(o.order_date, 'YYYY-MM-DD')", 'day'],
      accountNo: 'o.account_no',
      rep: 'u.email',
      sku: 'l.sku',
      qty: ['l.qty', 'count'],
      price: ['l.unit_price', 'money'],
      percentOff: ['coalesce(l.percent_off, 0)', 'percent'],
      lineTotal: ['l.line_total', 'money'],
      productName: 'l.name',
      productLine: 'l.line_name',
      rowNote: 'l.note',
      status: 'o.status',
      customerName: 'o.customer_name',
      poNumber: 'o.po_number',
      shipDate: ["to_char(o.ship_date, 'YYYY-MM-DD')", 'day'],
      cancelDate: ["to_char(o.cancel_date, 'YYYY-MM-DD')", 'day'],
      shipLine1: "o.ship_address->>'line1'",
      shipCity: "o.ship_address->>'city'",
      shipRegion: "o.ship_address->>'region'",
      shipPostalCode: "o.ship_address->>'postalCode'",
      shipCountry: "o.ship_address->>'country'",
      terms: "o.terms->>'label'",
      notes: 'o.notes',
      subtotal: ['o.subtotal', 'money'],
      discountTotal: ['o.discount_total', 'money'],
      total: ['o.total', 'money'],
    },
    source: filter => sql`
      orders o
      join order_lines l on l.order_id = o.id
      join users u on u.id = o.rep_id
      where ${orderConditions(filter)}
      order by o.order_date, o.number_key, l.position
    `,
  },
};

export const exportColumns = (kind: SheetKind): OutputColumn[] =>
  Object.entries(QUERIES[kind].columns).map(([heading, column]) => ({
    heading,
    type: typeof column === 'string' ? 'text' : column[1],
  }));

/** Gives each row as `cells`, a list of texts. */
export function exportQuery(
  kind: SheetKind,
  filter: ExportFilter,
): RawBuilder<unknown> {
  const {columns, source} = QUERIES[kind];
  const cells = Object.values(columns).map(
    column =>
      `coalesce((${typeof column === 'string' ? column : column[0]})::text, '')`,
  );
  return sql`select json_build_array(${sql.raw(cells.join())}) as cells from ${source(filter)}`;
}
