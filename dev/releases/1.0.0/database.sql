CREATE UNLOGGED TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    ends_at timestamp with time zone NOT NULL
);
CREATE TABLE public.catalogs (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    title text NOT NULL,
    pages jsonb NOT NULL,
    product_ids uuid[] NOT NULL,
    active boolean NOT NULL
);
CREATE TABLE public.change_log (
    entity text NOT NULL,
    record_id uuid NOT NULL,
    audience text NOT NULL COLLATE pg_catalog."C",
    stamp bigint NOT NULL
);
CREATE TABLE public.change_results (
    user_id uuid NOT NULL,
    change_id text NOT NULL COLLATE pg_catalog."C",
    result json NOT NULL
);
CREATE TABLE public.company (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    name text NOT NULL,
    address jsonb NOT NULL,
    currency text NOT NULL,
    time_zone text NOT NULL,
    order_prefix text NOT NULL,
    logo_url text
);
CREATE TABLE public.contacts (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    customer_id uuid NOT NULL,
    name text NOT NULL,
    role text NOT NULL,
    email text NOT NULL,
    phone text NOT NULL,
    active boolean NOT NULL
);
CREATE TABLE public.customers (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    name text NOT NULL,
    account_no text NOT NULL,
    account_key text NOT NULL COLLATE pg_catalog."C",
    bill_address jsonb NOT NULL,
    ship_addresses jsonb NOT NULL,
    lat double precision,
    lng double precision,
    payment_term_id uuid,
    assigned_rep_id uuid,
    active boolean NOT NULL
);
CREATE TABLE public.export_batches (
    id uuid NOT NULL,
    number integer NOT NULL,
    created_at timestamp with time zone NOT NULL,
    created_by text NOT NULL,
    order_count integer NOT NULL,
    total numeric NOT NULL
);
CREATE TABLE public.exported_orders (
    order_id uuid NOT NULL,
    batch_id uuid NOT NULL
);
CREATE TABLE public.handovers (
    rep_id uuid NOT NULL,
    record_id uuid NOT NULL,
    moved_at timestamp with time zone NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.mail_queue (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    record_id uuid NOT NULL,
    contact_id uuid NOT NULL,
    queued_at timestamp with time zone NOT NULL,
    due_at timestamp with time zone NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    is_settled boolean DEFAULT false NOT NULL,
    failure text,
    CONSTRAINT mail_queue_kind_check CHECK ((kind = ANY (ARRAY['link'::text, 'confirmation'::text])))
);
CREATE TABLE public.media (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    kind text NOT NULL,
    types jsonb NOT NULL,
    CONSTRAINT media_kind_check CHECK ((kind = ANY (ARRAY['image'::text, 'video'::text, 'pdf'::text])))
);
CREATE TABLE public.order_lines (
    order_id uuid NOT NULL,
    "position" integer NOT NULL,
    product_id uuid NOT NULL,
    qty integer NOT NULL,
    unit_price numeric NOT NULL,
    promotion_id uuid,
    percent_off numeric,
    line_total numeric NOT NULL,
    note text,
    sku text,
    name text,
    line_id uuid,
    line_name text,
    CONSTRAINT order_lines_qty_check CHECK ((qty > 0))
);
CREATE TABLE public.orders (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    number text,
    number_key text COLLATE pg_catalog."C",
    type text NOT NULL,
    status text NOT NULL,
    source text NOT NULL,
    customer_id uuid NOT NULL,
    rep_id uuid NOT NULL,
    assigned_rep_id uuid,
    ship_to_index integer NOT NULL,
    order_date date,
    ship_date date,
    cancel_date date,
    payment_term_id uuid,
    po_number text NOT NULL,
    notes text NOT NULL,
    subtotal numeric NOT NULL,
    discount_total numeric NOT NULL,
    total numeric NOT NULL,
    source_quote_id uuid,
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
    recovered boolean,
    CONSTRAINT orders_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'submitted'::text, 'accepted'::text, 'rejected'::text, 'converted'::text]))),
    CONSTRAINT orders_type_check CHECK ((type = ANY (ARRAY['order'::text, 'quote'::text])))
);
CREATE TABLE public.passwords (
    user_id uuid NOT NULL,
    password_hash text NOT NULL
);
CREATE TABLE public.payment_terms (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    label text NOT NULL,
    net_days integer NOT NULL,
    deposit_percent numeric NOT NULL,
    active boolean NOT NULL
);
CREATE TABLE public.price_tiers (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    product_id uuid NOT NULL,
    customer_id uuid,
    min_qty integer NOT NULL,
    unit_price numeric NOT NULL,
    tier_key text NOT NULL COLLATE pg_catalog."C",
    CONSTRAINT price_tiers_min_qty_check CHECK ((min_qty > 0)),
    CONSTRAINT price_tiers_unit_price_check CHECK ((unit_price >= (0)::numeric))
);
CREATE TABLE public.product_lines (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    name text NOT NULL,
    min_order_amount numeric,
    min_order_qty integer,
    active boolean NOT NULL
);
CREATE TABLE public.products (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    line_id uuid NOT NULL,
    sku text NOT NULL,
    sku_key text NOT NULL COLLATE pg_catalog."C",
    barcode text,
    barcode_key text COLLATE pg_catalog."C",
    name text NOT NULL,
    description text NOT NULL,
    image_urls jsonb NOT NULL,
    video_url text,
    base_price numeric NOT NULL,
    case_pack integer NOT NULL,
    stock_qty integer NOT NULL,
    active boolean NOT NULL,
    CONSTRAINT products_base_price_check CHECK ((base_price >= (0)::numeric)),
    CONSTRAINT products_case_pack_check CHECK ((case_pack > 0))
);
CREATE TABLE public.promotions (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    name text NOT NULL,
    product_ids uuid[] NOT NULL,
    percent_off numeric NOT NULL,
    starts_at date NOT NULL,
    ends_at date NOT NULL,
    customer_ids uuid[] NOT NULL,
    active boolean NOT NULL,
    CONSTRAINT promotions_percent_off_check CHECK (((percent_off >= (0)::numeric) AND (percent_off <= (100)::numeric)))
);
CREATE TABLE public.sales_facts (
    rep_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    line_id uuid,
    product_id uuid NOT NULL,
    order_id uuid NOT NULL,
    month date NOT NULL,
    qty integer NOT NULL,
    amount numeric NOT NULL
);
CREATE TABLE public.sales_versions (
    rep_id uuid NOT NULL,
    version uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.shares (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    customer_id uuid NOT NULL,
    contact_id uuid NOT NULL,
    catalog_id uuid,
    promotion_id uuid,
    message text NOT NULL,
    token text NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    email_to text,
    revoked_at timestamp with time zone,
    origin text,
    sent_by_id uuid,
    mail_status text,
    mail_failure text,
    answered_at timestamp with time zone,
    CONSTRAINT shares_mail_status_check CHECK ((mail_status = ANY (ARRAY['queued'::text, 'sent'::text, 'failed'::text])))
);
CREATE TABLE public.sync_state (
    is_only_row boolean DEFAULT true NOT NULL,
    epoch uuid DEFAULT gen_random_uuid() NOT NULL,
    identity text,
    restored_at timestamp with time zone,
    last_order integer DEFAULT 0 NOT NULL,
    last_quote integer DEFAULT 0 NOT NULL,
    last_account integer DEFAULT 0 NOT NULL,
    CONSTRAINT sync_state_is_only_row_check CHECK (is_only_row)
);
CREATE TABLE public.tombstones (
    id uuid NOT NULL,
    entity text NOT NULL,
    deleted_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    email text NOT NULL,
    email_key text NOT NULL,
    name text NOT NULL,
    role text NOT NULL,
    territory_ids jsonb NOT NULL,
    active boolean NOT NULL,
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['rep'::text, 'manager'::text])))
);
INSERT INTO public.attempts (key, count, ends_at) VALUES ('65a90bd944493348df914a2c95c8f4c440d332bbe8fffb641325e97f0655d116', 1, '2027-01-08 00:48:51.692+00');
INSERT INTO public.catalogs (id, updated_at, title, pages, product_ids, active) VALUES ('4559afa8-bb72-4852-a0a9-baf2ea652a9d', '2020-01-01 00:00:00+00', 'Spring', '[{"hotspots": [{"h": 0.4, "w": 0.5, "x": 0, "y": 0.1, "productId": "c122733c-bfd2-452d-a2d3-7ca29c8aa182"}, {"h": 0.4, "w": 0.5, "x": 0.5, "y": 0.1, "productId": "1d36693e-5420-49bb-a78b-6a7047c7dcb5"}], "imageUrl": "/media/a7dca70f-3753-449e-a687-e1e9ab751e59"}]', '{c122733c-bfd2-452d-a2d3-7ca29c8aa182,1d36693e-5420-49bb-a78b-6a7047c7dcb5}', true);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('users', '35310a13-994b-4b14-85f3-5ab6561bf912', '35310a13-994b-4b14-85f3-5ab6561bf912', 1799368430514000);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('users', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 1799368430859000);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('users', '0f80746a-775b-4d73-acad-b3f88dc82416', '0f80746a-775b-4d73-acad-b3f88dc82416', 1799368430969000);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('paymentTerms', 'a51cd331-0678-4bb3-bed6-c2751beafbf7', 'everyone', 1799368431199000);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('productLines', 'c434a2e8-6037-4a10-86a0-a01a4e521022', 'everyone', 1799368431199001);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('products', 'c122733c-bfd2-452d-a2d3-7ca29c8aa182', 'everyone', 1799368431199002);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('products', '1d36693e-5420-49bb-a78b-6a7047c7dcb5', 'everyone', 1799368431199003);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('customers', '460e90f9-b0c8-48ef-b773-a1d91cefb9c4', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 1799368431199004);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('contacts', '7d16e969-f198-4582-9fd1-21a8f6c96c20', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 1799368431199005);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('company', '00000000-0000-4000-8000-000000000001', 'everyone', 1799368431458000);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('priceTiers', '6dc5e16a-bd96-4fc3-87ba-4d96f045dfad', 'everyone', 1799368431458001);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('promotions', 'e391f90a-953d-4d7f-b11e-3e95f02e9975', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 1799368431458002);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('catalogs', '4559afa8-bb72-4852-a0a9-baf2ea652a9d', 'everyone', 1799368431458003);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('orders', '6e344df5-0e16-4253-be11-21ff525eaf9d', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 1799368431458004);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('orders', 'f9dd4d6b-3a0f-4d3a-8778-e0b3033eff40', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 1799368431702000);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('shares', '5318dfcb-5a2d-4c1e-8ffd-7b355258eaa9', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 1799368431702001);
INSERT INTO public.change_log (entity, record_id, audience, stamp) VALUES ('orders', 'ea5078f1-e5db-41fd-8b68-05a043e151c4', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 1799368432044000);
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '97ccd7ec-14f3-41f1-a158-c16eed93b062', '{"id":"97ccd7ec-14f3-41f1-a158-c16eed93b062","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', 'f780e252-552a-4827-a6fd-1f5e4fa8d014', '{"id":"f780e252-552a-4827-a6fd-1f5e4fa8d014","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', 'a3c2161f-eb21-478a-97f0-4f7cb43cdb4d', '{"id":"a3c2161f-eb21-478a-97f0-4f7cb43cdb4d","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', 'f2765e91-47b0-4c02-8ae0-2ca4a0d6fa7f', '{"id":"f2765e91-47b0-4c02-8ae0-2ca4a0d6fa7f","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '21060b27-14bb-4f74-8c6d-dc38d97af665', '{"id":"21060b27-14bb-4f74-8c6d-dc38d97af665","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '487bc251-994b-48a0-ad04-c611c4a7c791', '{"id":"487bc251-994b-48a0-ad04-c611c4a7c791","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', 'eeb4abfb-8eb1-4043-a8bc-49deb5a52dc4', '{"id":"eeb4abfb-8eb1-4043-a8bc-49deb5a52dc4","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '498c80fd-b3e7-414f-bb03-e98ef33b5e1c', '{"id":"498c80fd-b3e7-414f-bb03-e98ef33b5e1c","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '71589708-cb79-4d17-b2aa-eef0bddc6c18', '{"id":"71589708-cb79-4d17-b2aa-eef0bddc6c18","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '28fee46b-20e5-4b5b-a082-b2c51e886b4a', '{"id":"28fee46b-20e5-4b5b-a082-b2c51e886b4a","status":"accepted"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '48450b79-4f05-4270-985c-17c6261ed221', '{"id":"48450b79-4f05-4270-985c-17c6261ed221","status":"accepted","number":"SO-00001"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '3aa2fed8-2df3-4f6d-8d56-2752dcb1aeff', '{"id":"3aa2fed8-2df3-4f6d-8d56-2752dcb1aeff","status":"accepted","number":"SO-00001"}');
INSERT INTO public.change_results (user_id, change_id, result) VALUES ('b7ec45c8-f288-4689-bdba-8d5e31926afb', 'ce4aed3e-b8e3-4c05-a075-7934c2ae837c', '{"id":"ce4aed3e-b8e3-4c05-a075-7934c2ae837c","status":"accepted","number":"SO-00002"}');
INSERT INTO public.company (id, updated_at, name, address, currency, time_zone, order_prefix, logo_url) VALUES ('00000000-0000-4000-8000-000000000001', '2020-01-01 00:00:00+00', 'Test Wholesale', '{"city": "", "line1": "", "region": "", "country": "", "postalCode": ""}', 'USD', 'UTC', 'SO-', '/media/a7dca70f-3753-449e-a687-e1e9ab751e59');
INSERT INTO public.contacts (id, updated_at, customer_id, name, role, email, phone, active) VALUES ('7d16e969-f198-4582-9fd1-21a8f6c96c20', '2020-01-01 00:00:00+00', '460e90f9-b0c8-48ef-b773-a1d91cefb9c4', 'Pat Buyer', '', 'pat@example.com', '555-0100', true);
INSERT INTO public.customers (id, updated_at, name, account_no, account_key, bill_address, ship_addresses, lat, lng, payment_term_id, assigned_rep_id, active) VALUES ('460e90f9-b0c8-48ef-b773-a1d91cefb9c4', '2020-01-01 00:00:00+00', 'Corner Gifts', 'CG-1', 'cg-1', '{"city": "Austin", "line1": "12 Elm Street", "region": "TX", "country": "USA", "postalCode": "78701"}', '[{"city": "Austin", "line1": "3 Dock Road", "region": "TX", "country": "USA", "postalCode": "78701"}]', 30.271, -97.743, 'a51cd331-0678-4bb3-bed6-c2751beafbf7', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', true);
INSERT INTO public.export_batches (id, number, created_at, created_by, order_count, total) VALUES ('7e93b71f-4f7e-4591-84ef-94388e999819', 1, '2027-01-08 00:33:51.591+00', 'Morgan Manager', 1, 20.00);
INSERT INTO public.exported_orders (order_id, batch_id) VALUES ('6e344df5-0e16-4253-be11-21ff525eaf9d', '7e93b71f-4f7e-4591-84ef-94388e999819');
INSERT INTO public.kysely_migration (name, "timestamp") VALUES ('001-records', '2027-01-08T00:33:49.656Z');
INSERT INTO public.kysely_migration (name, "timestamp") VALUES ('002-export-batches', '2027-01-08T00:33:49.676Z');
INSERT INTO public.kysely_migration (name, "timestamp") VALUES ('003-media', '2027-01-08T00:33:49.688Z');
INSERT INTO public.kysely_migration (name, "timestamp") VALUES ('005-sales-facts', '2027-01-08T00:33:49.713Z');
INSERT INTO public.kysely_migration (name, "timestamp") VALUES ('006-sharing', '2027-01-08T00:33:49.723Z');
INSERT INTO public.kysely_migration (name, "timestamp") VALUES ('009-attempts', '2027-01-08T00:33:49.753Z');
INSERT INTO public.kysely_migration_lock (id, is_locked) VALUES ('migration_lock', 0);
INSERT INTO public.media (id, created_at, kind, types) VALUES ('a7dca70f-3753-449e-a687-e1e9ab751e59', '2027-01-08 00:33:51.405+00', 'image', '{"full": "image/jpeg", "thumb": "image/jpeg", "display": "image/jpeg"}');
INSERT INTO public.order_lines (order_id, "position", product_id, qty, unit_price, promotion_id, percent_off, line_total, note, sku, name, line_id, line_name) VALUES ('6e344df5-0e16-4253-be11-21ff525eaf9d', 0, 'c122733c-bfd2-452d-a2d3-7ca29c8aa182', 2, 10.00, NULL, NULL, 20.00, NULL, 'TEA-1', 'Teapot', 'c434a2e8-6037-4a10-86a0-a01a4e521022', 'Tableware');
INSERT INTO public.order_lines (order_id, "position", product_id, qty, unit_price, promotion_id, percent_off, line_total, note, sku, name, line_id, line_name) VALUES ('f9dd4d6b-3a0f-4d3a-8778-e0b3033eff40', 0, '1d36693e-5420-49bb-a78b-6a7047c7dcb5', 6, 4.00, 'e391f90a-953d-4d7f-b11e-3e95f02e9975', 25, 18.00, NULL, 'MUG-6', 'Mug', 'c434a2e8-6037-4a10-86a0-a01a4e521022', 'Tableware');
INSERT INTO public.order_lines (order_id, "position", product_id, qty, unit_price, promotion_id, percent_off, line_total, note, sku, name, line_id, line_name) VALUES ('ea5078f1-e5db-41fd-8b68-05a043e151c4', 0, 'c122733c-bfd2-452d-a2d3-7ca29c8aa182', 12, 9.00, NULL, NULL, 108.00, NULL, 'TEA-1', 'Teapot', 'c434a2e8-6037-4a10-86a0-a01a4e521022', 'Tableware');
INSERT INTO public.orders (id, updated_at, created_at, number, number_key, type, status, source, customer_id, rep_id, assigned_rep_id, ship_to_index, order_date, ship_date, cancel_date, payment_term_id, po_number, notes, subtotal, discount_total, total, source_quote_id, converted_order_id, share_id, signature, confirmation, customer_name, account_no, bill_address, ship_address, terms, rep_name, return_reason, reject_reason, imported, recovered) VALUES ('6e344df5-0e16-4253-be11-21ff525eaf9d', '2027-01-08 00:33:51.458+00', '2020-01-01 00:00:00+00', 'SO-00001', 'so-00001', 'order', 'accepted', 'rep', '460e90f9-b0c8-48ef-b773-a1d91cefb9c4', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 0, '2027-01-08', NULL, NULL, 'a51cd331-0678-4bb3-bed6-c2751beafbf7', '', '', 20.00, 0.00, 20.00, NULL, NULL, NULL, NULL, NULL, 'Corner Gifts', 'CG-1', '{"city": "Austin", "line1": "12 Elm Street", "region": "TX", "country": "USA", "postalCode": "78701"}', '{"city": "Austin", "line1": "3 Dock Road", "region": "TX", "country": "USA", "postalCode": "78701"}', '{"label": "Net 30", "netDays": 30, "depositPercent": "0"}', 'Riley Rep', NULL, NULL, NULL, NULL);
INSERT INTO public.orders (id, updated_at, created_at, number, number_key, type, status, source, customer_id, rep_id, assigned_rep_id, ship_to_index, order_date, ship_date, cancel_date, payment_term_id, po_number, notes, subtotal, discount_total, total, source_quote_id, converted_order_id, share_id, signature, confirmation, customer_name, account_no, bill_address, ship_address, terms, rep_name, return_reason, reject_reason, imported, recovered) VALUES ('f9dd4d6b-3a0f-4d3a-8778-e0b3033eff40', '2027-01-08 00:33:51.702+00', '2027-01-08 00:33:51.702+00', 'Q-00001', 'q-00001', 'quote', 'submitted', 'buyerCatalog', '460e90f9-b0c8-48ef-b773-a1d91cefb9c4', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 0, '2027-01-08', NULL, NULL, 'a51cd331-0678-4bb3-bed6-c2751beafbf7', '', '', 24.00, 6.00, 18.00, NULL, NULL, '5318dfcb-5a2d-4c1e-8ffd-7b355258eaa9', NULL, NULL, 'Corner Gifts', 'CG-1', '{"city": "Austin", "line1": "12 Elm Street", "region": "TX", "country": "USA", "postalCode": "78701"}', '{"city": "Austin", "line1": "3 Dock Road", "region": "TX", "country": "USA", "postalCode": "78701"}', '{"label": "Net 30", "netDays": 30, "depositPercent": "0"}', 'Riley Rep', NULL, NULL, NULL, NULL);
INSERT INTO public.orders (id, updated_at, created_at, number, number_key, type, status, source, customer_id, rep_id, assigned_rep_id, ship_to_index, order_date, ship_date, cancel_date, payment_term_id, po_number, notes, subtotal, discount_total, total, source_quote_id, converted_order_id, share_id, signature, confirmation, customer_name, account_no, bill_address, ship_address, terms, rep_name, return_reason, reject_reason, imported, recovered) VALUES ('ea5078f1-e5db-41fd-8b68-05a043e151c4', '2027-01-08 00:33:52.044+00', '2027-01-08 00:33:51.99+00', 'SO-00002', 'so-00002', 'order', 'submitted', 'rep', '460e90f9-b0c8-48ef-b773-a1d91cefb9c4', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', 0, '2027-01-08', NULL, NULL, 'a51cd331-0678-4bb3-bed6-c2751beafbf7', '', '', 108.00, 0.00, 108.00, NULL, NULL, NULL, NULL, NULL, 'Corner Gifts', 'CG-1', '{"city": "Austin", "line1": "12 Elm Street", "region": "TX", "country": "USA", "postalCode": "78701"}', '{"city": "Austin", "line1": "3 Dock Road", "region": "TX", "country": "USA", "postalCode": "78701"}', '{"label": "Net 30", "netDays": 30, "depositPercent": "0"}', 'Riley Rep', NULL, NULL, NULL, NULL);
INSERT INTO public.passwords (user_id, password_hash) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '$argon2id$v=19$m=19456,t=2,p=1$ifTaSz3p1Lp2eEOCWGUihA$WkdDcUkH9hTkIY4U5Id/5c3HbCrhUnbPjmKNnJI1rpM');
INSERT INTO public.passwords (user_id, password_hash) VALUES ('b7ec45c8-f288-4689-bdba-8d5e31926afb', '$argon2id$v=19$m=19456,t=2,p=1$xDn0BcRdfI16DDTObZjhIw$t29Z/SUhkUywTqKe4OZyP4BfTMayYXpAmNSbU+2fxuc');
INSERT INTO public.passwords (user_id, password_hash) VALUES ('0f80746a-775b-4d73-acad-b3f88dc82416', '$argon2id$v=19$m=19456,t=2,p=1$EXnRrB5TPBpwtI+EDEFFsQ$la1MEtwKwvM04SlWXEmB768GpfkfPjmkBxlr4qVfRxk');
INSERT INTO public.payment_terms (id, updated_at, label, net_days, deposit_percent, active) VALUES ('a51cd331-0678-4bb3-bed6-c2751beafbf7', '2020-01-01 00:00:00+00', 'Net 30', 30, 0, true);
INSERT INTO public.price_tiers (id, updated_at, product_id, customer_id, min_qty, unit_price, tier_key) VALUES ('6dc5e16a-bd96-4fc3-87ba-4d96f045dfad', '2020-01-01 00:00:00+00', 'c122733c-bfd2-452d-a2d3-7ca29c8aa182', NULL, 12, 9.00, 'c122733c-bfd2-452d-a2d3-7ca29c8aa182 12 ');
INSERT INTO public.product_lines (id, updated_at, name, min_order_amount, min_order_qty, active) VALUES ('c434a2e8-6037-4a10-86a0-a01a4e521022', '2020-01-01 00:00:00+00', 'Tableware', NULL, NULL, true);
INSERT INTO public.products (id, updated_at, line_id, sku, sku_key, barcode, barcode_key, name, description, image_urls, video_url, base_price, case_pack, stock_qty, active) VALUES ('c122733c-bfd2-452d-a2d3-7ca29c8aa182', '2020-01-01 00:00:00+00', 'c434a2e8-6037-4a10-86a0-a01a4e521022', 'TEA-1', 'tea-1', '012345678905', '0012345678905', 'Teapot', '', '[]', NULL, 10.00, 1, 1000, true);
INSERT INTO public.products (id, updated_at, line_id, sku, sku_key, barcode, barcode_key, name, description, image_urls, video_url, base_price, case_pack, stock_qty, active) VALUES ('1d36693e-5420-49bb-a78b-6a7047c7dcb5', '2020-01-01 00:00:00+00', 'c434a2e8-6037-4a10-86a0-a01a4e521022', 'MUG-6', 'mug-6', NULL, NULL, 'Mug', '', '[]', NULL, 4.00, 6, 1000, true);
INSERT INTO public.promotions (id, updated_at, name, product_ids, percent_off, starts_at, ends_at, customer_ids, active) VALUES ('e391f90a-953d-4d7f-b11e-3e95f02e9975', '2020-01-01 00:00:00+00', 'Show special', '{1d36693e-5420-49bb-a78b-6a7047c7dcb5}', 25, '2000-01-01', '2999-12-31', '{460e90f9-b0c8-48ef-b773-a1d91cefb9c4}', true);
INSERT INTO public.sales_facts (rep_id, customer_id, line_id, product_id, order_id, month, qty, amount) VALUES ('b7ec45c8-f288-4689-bdba-8d5e31926afb', '460e90f9-b0c8-48ef-b773-a1d91cefb9c4', 'c434a2e8-6037-4a10-86a0-a01a4e521022', 'c122733c-bfd2-452d-a2d3-7ca29c8aa182', '6e344df5-0e16-4253-be11-21ff525eaf9d', '2027-01-01', 2, 20.00);
INSERT INTO public.sales_facts (rep_id, customer_id, line_id, product_id, order_id, month, qty, amount) VALUES ('b7ec45c8-f288-4689-bdba-8d5e31926afb', '460e90f9-b0c8-48ef-b773-a1d91cefb9c4', 'c434a2e8-6037-4a10-86a0-a01a4e521022', 'c122733c-bfd2-452d-a2d3-7ca29c8aa182', 'ea5078f1-e5db-41fd-8b68-05a043e151c4', '2027-01-01', 12, 108.00);
INSERT INTO public.sales_versions (rep_id, version) VALUES ('b7ec45c8-f288-4689-bdba-8d5e31926afb', '4ac0201d-4f72-4a07-aa8a-5931085b9bff');
INSERT INTO public.sessions (token_hash, user_id, last_used_at) VALUES ('7d960ed2904d47b98aa664c28c6c1bd702b7daf98def298f88d6658088dab0c5', '35310a13-994b-4b14-85f3-5ab6561bf912', '2027-01-08 00:33:50.612+00');
INSERT INTO public.sessions (token_hash, user_id, last_used_at) VALUES ('a30ab6afc2c0829d8f343c58b1a54e761b119da76a7f60e3b227e7f386c464e8', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', '2027-01-08 00:33:50.912+00');
INSERT INTO public.sessions (token_hash, user_id, last_used_at) VALUES ('dc85b49d49997ebead9aebc9c3e6255742d42970ec9a9f8b0469587d0c4f37a5', '0f80746a-775b-4d73-acad-b3f88dc82416', '2027-01-08 00:33:51.165+00');
INSERT INTO public.sessions (token_hash, user_id, last_used_at) VALUES ('170c514963faf81da5ea8ed24deb3da55ba5c89fb2cbafdf3a9e002852ceb45e', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', '2027-01-08 00:33:51.892+00');
INSERT INTO public.shares (id, updated_at, customer_id, contact_id, catalog_id, promotion_id, message, token, sent_at, expires_at, email_to, revoked_at, origin, sent_by_id, mail_status, mail_failure, answered_at) VALUES ('5318dfcb-5a2d-4c1e-8ffd-7b355258eaa9', '2027-01-08 00:33:51.63+00', '460e90f9-b0c8-48ef-b773-a1d91cefb9c4', '7d16e969-f198-4582-9fd1-21a8f6c96c20', '4559afa8-bb72-4852-a0a9-baf2ea652a9d', NULL, '', '-_izeO29NvAM2M3UxiOrGBg6bNeB9c0MD8eBbhyR5DI', '2027-01-08 00:33:51.63+00', '2027-02-07 00:33:51.63+00', NULL, NULL, 'http://linefolio.test:443', 'b7ec45c8-f288-4689-bdba-8d5e31926afb', NULL, NULL, '2027-01-08 00:33:51.702+00');
INSERT INTO public.sync_state (is_only_row, epoch, identity, restored_at, last_order, last_quote, last_account) VALUES (true, '7d43f816-45b5-40f3-823e-b4edfff36551', NULL, NULL, 2, 1, 0);
INSERT INTO public.users (id, updated_at, email, email_key, name, role, territory_ids, active) VALUES ('35310a13-994b-4b14-85f3-5ab6561bf912', '2027-01-08 00:33:50.514+00', 'manager@example.com', 'manager@example.com', 'Morgan Manager', 'manager', '[]', true);
INSERT INTO public.users (id, updated_at, email, email_key, name, role, territory_ids, active) VALUES ('b7ec45c8-f288-4689-bdba-8d5e31926afb', '2027-01-08 00:33:50.859+00', 'riley.rep@example.com', 'riley.rep@example.com', 'Riley Rep', 'rep', '[]', true);
INSERT INTO public.users (id, updated_at, email, email_key, name, role, territory_ids, active) VALUES ('0f80746a-775b-4d73-acad-b3f88dc82416', '2027-01-08 00:33:50.969+00', 'blake.other@example.com', 'blake.other@example.com', 'Blake Other', 'rep', '[]', true);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.catalogs
    ADD CONSTRAINT catalogs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.change_log
    ADD CONSTRAINT change_log_pkey PRIMARY KEY (record_id, entity, audience);
ALTER TABLE ONLY public.change_log
    ADD CONSTRAINT change_log_stamp_key UNIQUE (stamp);
ALTER TABLE ONLY public.change_results
    ADD CONSTRAINT change_results_pkey PRIMARY KEY (user_id, change_id);
ALTER TABLE ONLY public.company
    ADD CONSTRAINT company_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_account_key_key UNIQUE (account_key) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.export_batches
    ADD CONSTRAINT export_batches_number_key UNIQUE (number);
ALTER TABLE ONLY public.export_batches
    ADD CONSTRAINT export_batches_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.exported_orders
    ADD CONSTRAINT exported_orders_pkey PRIMARY KEY (order_id);
ALTER TABLE ONLY public.handovers
    ADD CONSTRAINT handovers_pkey PRIMARY KEY (rep_id, record_id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.mail_queue
    ADD CONSTRAINT mail_queue_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_pkey PRIMARY KEY (order_id, "position");
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_number_key_key UNIQUE (number_key);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.passwords
    ADD CONSTRAINT passwords_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.payment_terms
    ADD CONSTRAINT payment_terms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.price_tiers
    ADD CONSTRAINT price_tiers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.price_tiers
    ADD CONSTRAINT price_tiers_tier_key_key UNIQUE (tier_key) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.product_lines
    ADD CONSTRAINT product_lines_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_barcode_key_key UNIQUE (barcode_key) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_sku_key_key UNIQUE (sku_key) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.promotions
    ADD CONSTRAINT promotions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sales_versions
    ADD CONSTRAINT sales_versions_pkey PRIMARY KEY (rep_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_token_key UNIQUE (token);
ALTER TABLE ONLY public.sync_state
    ADD CONSTRAINT sync_state_pkey PRIMARY KEY (is_only_row);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_pkey PRIMARY KEY (id, entity);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key_key UNIQUE (email_key) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX attempts_ends_at_idx ON public.attempts USING btree (ends_at);
CREATE INDEX change_log_audience_stamp_entity_idx ON public.change_log USING btree (audience, stamp) INCLUDE (entity);
CREATE INDEX contacts_customer_id_idx ON public.contacts USING btree (customer_id);
CREATE INDEX customers_assigned_rep_id_idx ON public.customers USING btree (assigned_rep_id);
CREATE INDEX exported_orders_batch_id_idx ON public.exported_orders USING btree (batch_id);
CREATE INDEX mail_queue_is_settled_due_at_idx ON public.mail_queue USING btree (is_settled, due_at);
CREATE INDEX order_lines_product_id_idx ON public.order_lines USING btree (product_id);
CREATE INDEX order_lines_promotion_id_idx ON public.order_lines USING btree (promotion_id) WHERE (promotion_id IS NOT NULL);
CREATE INDEX orders_customer_id_idx ON public.orders USING btree (customer_id);
CREATE INDEX orders_sold ON public.orders USING btree (order_date, rep_id) INCLUDE (customer_id, total) WHERE ((type = 'order'::text) AND (status = ANY (ARRAY['submitted'::text, 'accepted'::text])));
CREATE INDEX orders_source_quote_id_idx ON public.orders USING btree (source_quote_id) WHERE (source_quote_id IS NOT NULL);
CREATE INDEX price_tiers_customer_id_idx ON public.price_tiers USING btree (customer_id) WHERE (customer_id IS NOT NULL);
CREATE INDEX price_tiers_product_id_idx ON public.price_tiers USING btree (product_id);
CREATE INDEX products_line_id_idx ON public.products USING btree (line_id);
CREATE INDEX sales_facts_month_rep_id_idx ON public.sales_facts USING btree (month, rep_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX shares_customer_id_idx ON public.shares USING btree (customer_id);
ALTER TABLE ONLY public.change_results
    ADD CONSTRAINT change_results_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_assigned_rep_id_fkey FOREIGN KEY (assigned_rep_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_payment_term_id_fkey FOREIGN KEY (payment_term_id) REFERENCES public.payment_terms(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.exported_orders
    ADD CONSTRAINT exported_orders_batch_id_fkey FOREIGN KEY (batch_id) REFERENCES public.export_batches(id);
ALTER TABLE ONLY public.exported_orders
    ADD CONSTRAINT exported_orders_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_product_id_fkey FOREIGN KEY (product_id) REFERENCES public.products(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_promotion_id_fkey FOREIGN KEY (promotion_id) REFERENCES public.promotions(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_assigned_rep_id_fkey FOREIGN KEY (assigned_rep_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_payment_term_id_fkey FOREIGN KEY (payment_term_id) REFERENCES public.payment_terms(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_rep_id_fkey FOREIGN KEY (rep_id) REFERENCES public.users(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_source_quote_id_fkey FOREIGN KEY (source_quote_id) REFERENCES public.orders(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.passwords
    ADD CONSTRAINT passwords_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.price_tiers
    ADD CONSTRAINT price_tiers_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.price_tiers
    ADD CONSTRAINT price_tiers_product_id_fkey FOREIGN KEY (product_id) REFERENCES public.products(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_line_id_fkey FOREIGN KEY (line_id) REFERENCES public.product_lines(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_catalog_id_fkey FOREIGN KEY (catalog_id) REFERENCES public.catalogs(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_contact_id_fkey FOREIGN KEY (contact_id) REFERENCES public.contacts(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_promotion_id_fkey FOREIGN KEY (promotion_id) REFERENCES public.promotions(id) DEFERRABLE INITIALLY DEFERRED;
