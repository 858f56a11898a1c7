const IS_SALE = `type = 'order' and status in ('submitted', 'accepted')`;

export const salesFacts = `
-- One narrow row for each row of a sale. With no keys to check, writing it costs a push little.
create table sales_facts (
  rep_id uuid not null,
  customer_id uuid not null,
  line_id uuid,
  product_id uuid not null,
  order_id uuid not null,
  month date not null,
  qty integer not null,
  amount numeric not null
);
create index on sales_facts (month, rep_id);

-- Changes whenever a rep's facts do. A counter could repeat itself after a restore.
create table sales_versions (
  rep_id uuid primary key,
  version uuid not null default gen_random_uuid()
);

create index orders_sold on orders (order_date, rep_id) include (customer_id, total)
  where ${IS_SALE};

insert into sales_facts
select rep_id, customer_id, line_id, product_id, order_id,
  date_trunc('month', order_date::timestamp), qty, line_total
from orders join order_lines on order_id = id
where ${IS_SALE} and order_date is not null;
`;
