export const exportBatches = `
create table export_batches (
  id uuid primary key,
  number integer not null unique,
  created_at timestamptz not null,
  created_by text not null,
  order_count integer not null,
  total numeric not null
);

create table exported_orders (
  order_id uuid primary key references orders,
  batch_id uuid not null references export_batches
);
create index on exported_orders (batch_id);
`;
