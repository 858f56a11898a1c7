import {type RawBuilder, sql} from 'kysely';
import type {Dashboard} from '../../models/dashboard';
import {SALE_STATUSES} from '../../rules/order-status';
import type {Database} from '../database/connection';

const TOP_LINES = 5;
const TOP_ITEMS = 10;

/** Whose sales in which months. With no rep, the company's. */
export interface Scope {
  repId: string | undefined;
  /** In order, with none left out. */
  months: readonly string[];
}

export interface MonthSold {
  month: string;
  amount: string;
  orderCount: number;
}

const ofRep = ({repId}: Scope): RawBuilder<unknown> =>
  repId ? sql`and rep_id = ${repId}` : sql``;

/** What needs no product is summed from orders, which are a tenth as many as their facts. */
const soldOrders = (scope: Scope): RawBuilder<unknown> => sql`
  orders
  where type = 'order' and status in (${sql.join(SALE_STATUSES.map(sql.lit))})
    and order_date >= ${`${scope.months[0]}-01`}
    and order_date < (${`${scope.months.at(-1)}-01`}::date + interval '1 month')::date
    ${ofRep(scope)}
`;

const RANKING = sql`coalesce(
  json_agg(
    json_build_object('id', id, 'name', name, 'amount', round(amount, 2)::text)
    order by amount desc, id
  ),
  '[]'
)`;

const largest = (
  column: string,
  most: number | undefined,
): RawBuilder<unknown> => sql`(
  select ${sql.ref(column)} as id, sum(amount) as amount from sold
  where ${sql.ref(column)} is not null
  group by 1 order by 2 desc, 1 limit ${most ?? null}
) as ranked`;

async function onlyRow<Row>(
  database: Database,
  query: RawBuilder<Row>,
): Promise<Row> {
  return (await query.execute(database)).rows[0] as Row;
}

export async function salesByMonth(
  database: Database,
  scope: Scope,
): Promise<MonthSold[]> {
  const {rows} = await sql<MonthSold>`
    select to_char(order_date::timestamp, 'YYYY-MM') as month,
      sum(amount)::text as amount, sum(count)::integer as "orderCount"
    from (
      select order_date, sum(total) as amount, count(*)
      from ${soldOrders(scope)} group by 1
    ) as days
    group by 1
  `.execute(database);
  return rows;
}

/** A product line that has since been deleted is named as its orders name it. */
export const rankProducts = (
  database: Database,
  scope: Scope,
): Promise<Pick<Dashboard, 'topLines' | 'topItems'>> =>
  onlyRow(
    database,
    sql`
      with sold as (
        select product_id, line_id, sum(amount) as amount from sales_facts
        where month = any(${scope.months.map(month => `${month}-01`)}) ${ofRep(scope)}
        group by 1, 2
      ), lines as (
        select id, amount, coalesce(name, (
          select line_name from order_lines
          where line_id = ranked.id and product_id =
            (select product_id from sold where line_id = ranked.id limit 1)
          limit 1
        ), '') as name
        from ${largest('line_id', TOP_LINES)} left join product_lines using (id)
      )
      select (select ${RANKING} from lines) as "topLines", (
        select ${RANKING} from ${largest('product_id', TOP_ITEMS)} join products using (id)
      ) as "topItems"
    `,
  );

export const rankCustomersAndReps = (
  database: Database,
  scope: Scope,
  mostCustomers: number | undefined,
): Promise<Pick<Dashboard, 'byCustomer' | 'customerCount' | 'byRep'>> => {
  // A rep knows a customer that has left them only by the name on their own orders.
  const name = scope.repId
    ? sql`case when assigned_rep_id = ${scope.repId} then name else (
        select coalesce(customer_name, '') from orders
        where customer_id = ranked.id ${ofRep(scope)}
        order by order_date desc nulls last limit 1
      ) end`
    : sql`name`;
  return onlyRow(
    database,
    sql`
      with sold as (
        select customer_id, rep_id, sum(total) as amount
        from ${soldOrders(scope)} group by 1, 2
      ), buyers as (
        select id, amount, ${name} as name
        from ${largest('customer_id', mostCustomers)} join customers using (id)
      )
      select (select ${RANKING} from buyers) as "byCustomer",
        (select count(distinct customer_id)::integer from sold) as "customerCount",
        (select ${RANKING} from ${largest('rep_id', undefined)} join users using (id)) as "byRep"
    `,
  );
};
