// Keys are checked at commit, since one push can swap two SKUs or delete a
// product with its tiers.
const AT_COMMIT = 'deferrable initially deferred';

export const records = `
create table company (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null,
  address jsonb not null,
  currency text not null,
  time_zone text not null,
  order_prefix text not null,
  logo_url text
);

create table users (
  id uuid primary key,
  updated_at timestamptz not null,
  email text not null,
  email_key text not null unique ${AT_COMMIT},
  name text not null,
  role text not null check (role in ('rep', 'manager')),
  territory_ids jsonb not null,
  active boolean not null
);

create table passwords (
  user_id uuid primary key references users on delete cascade,
  password_hash text not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table payment_terms (
  id uuid primary key,
  updated_at timestamptz not null,
  label text not null,
  net_days integer not null,
  deposit_percent numeric not null,
  active boolean not null
);

create table product_lines (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null,
  min_order_amount numeric,
  min_order_qty integer,
  active boolean not null
);

create table products (
  id uuid primary key,
  updated_at timestamptz not null,
  line_id uuid not null references product_lines ${AT_COMMIT},
  sku text not null,
  sku_key text collate "C" not null unique ${AT_COMMIT},
  barcode text,
  barcode_key text collate "C" unique ${AT_COMMIT},
  name text not null,
  description text not null,
  image_urls jsonb not null,
  video_url text,
  base_price numeric not null check (base_price >= 0),
  case_pack integer not null check (case_pack > 0),
  stock_qty integer not null,
  active boolean not null
);
create index on products (line_id);

create table customers (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null,
  account_no text not null,
  account_key text collate "C" not null unique ${AT_COMMIT},
  bill_address jsonb not null,
  ship_addresses jsonb not null,
  lat double precision,
  lng double precision,
  payment_term_id uuid references payment_terms ${AT_COMMIT},
  assigned_rep_id uuid references users ${AT_COMMIT},
  active boolean not null
);
create index on customers (assigned_rep_id);

create table contacts (
  id uuid primary key,
  updated_at timestamptz not null,
  customer_id uuid not null references customers ${AT_COMMIT},
  name text not null,
  role text not null,
  email text not null,
  phone text not null,
  active boolean not null
);
create index on contacts (customer_id);

create table price_tiers (
  id uuid primary key,
  updated_at timestamptz not null,
  product_id uuid not null references products ${AT_COMMIT},
  customer_id uuid references customers ${AT_COMMIT},
  min_qty integer not null check (min_qty > 0),
  unit_price numeric not null check (unit_price >= 0),
  tier_key text collate "C" not null unique ${AT_COMMIT}
);
create index on price_tiers (product_id);
create index on price_tiers (customer_id) where customer_id is not null;

create table promotions (
  id uuid primary key,
  updated_at timestamptz not null,
  name text not null,
  product_ids uuid[] not null,
  percent_off numeric not null check (percent_off between 0 and 100),
  starts_at date not null,
  ends_at date not null,
  customer_ids uuid[] not null,
  active boolean not null
);

create table catalogs (
  id uuid primary key,
  updated_at timestamptz not null,
  title text not null,
  pages jsonb not null,
  product_ids uuid[] not null,
  active boolean not null
);

create table orders (
  id uuid primary key,
  updated_at timestamptz not null,
  created_at timestamptz not null,
  number text,
  number_key text collate "C" unique,
  type text not null check (type in ('order', 'quote')),
  status text not null
    check (status in ('draft', 'submitted', 'accepted', 'rejected', 'converted')),
  source text not null,
  customer_id uuid not null references customers ${AT_COMMIT},
  rep_id uuid not null references users ${AT_COMMIT},
  assigned_rep_id uuid references users ${AT_COMMIT},
  ship_to_index integer not null,
  order_date date,
  ship_date date,
  cancel_date date,
  payment_term_id uuid references payment_terms ${AT_COMMIT},
  po_number text not null,
  notes text not null,
  subtotal numeric not null,
  discount_total numeric not null,
  total numeric not null,
  source_quote_id uuid references orders ${AT_COMMIT},
  converted_order_id uuid,
  share_id uuid,
  signature jsonb,
  confirmation jsonb,
  customer_name text,
  account_no text,
  bill_address jsonb,
  ship_address jsonb,
  terms jsonb,
  rep_name text,
  return_reason jsonb,
  reject_reason text,
  imported boolean,
  recovered boolean
);
create index on orders (customer_id);
create index on orders (source_quote_id) where source_quote_id is not null;

create table order_lines (
  order_id uuid not null references orders on delete cascade,
  position integer not null,
  product_id uuid not null references products ${AT_COMMIT},
  qty integer not null check (qty > 0),
  unit_price numeric not null,
  promotion_id uuid references promotions ${AT_COMMIT},
  percent_off numeric,
  line_total numeric not null,
  note text,
  sku text,
  name text,
  line_id uuid,
  line_name text,
  primary key (order_id, position)
);
create index on order_lines (product_id);
create index on order_lines (promotion_id) where promotion_id is not null;

create table shares (
  id uuid primary key,
  updated_at timestamptz not null,
  customer_id uuid not null references customers ${AT_COMMIT},
  contact_id uuid not null references contacts ${AT_COMMIT},
  catalog_id uuid references catalogs ${AT_COMMIT},
  promotion_id uuid references promotions ${AT_COMMIT},
  message text not null,
  token text not null unique,
  sent_at timestamptz not null,
  expires_at timestamptz not null
);
create index on shares (customer_id);

create table change_log (
  entity text not null,
  record_id uuid not null,
  audience text collate "C" not null,
  stamp bigint not null unique,
  primary key (record_id, entity, audience)
);
create index on change_log (audience, stamp) include (entity);

create table change_results (
  user_id uuid not null references users on delete cascade,
  change_id text collate "C" not null,
  result json not null,
  primary key (user_id, change_id)
);

create table tombstones (
  id uuid not null,
  entity text not null,
  deleted_at timestamptz not null,
  primary key (id, entity)
);

create table handovers (
  rep_id uuid not null,
  record_id uuid not null,
  moved_at timestamptz not null,
  primary key (rep_id, record_id)
);

create table sync_state (
  is_only_row boolean primary key default true check (is_only_row),
  epoch uuid not null default gen_random_uuid(),
  identity text,
  restored_at timestamptz,
  last_order integer not null default 0,
  last_quote integer not null default 0,
  last_account integer not null default 0
);
insert into sync_state default values;
`;
