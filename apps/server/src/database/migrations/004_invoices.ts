export const invoicesSql = `
create extension if not exists pg_trgm;
create extension if not exists btree_gin;

create table supplier_accounts (
  business_id uuid not null references businesses,
  currency text,
  destination json not null,
  payment_term_days integer not null check (payment_term_days >= 0)
);
create unique index supplier_accounts_by_currency on supplier_accounts (business_id, coalesce(currency, ''));

create table invoices (
  id uuid not null,
  business_id uuid not null references businesses,
  number text collate "C" not null,
  search_key text not null generated always as (lower(translate(number collate "default", ' -_/.', ''))) stored,
  issue_date date not null,
  due_date date not null,
  currency text not null,
  net bigint not null,
  vat bigint not null,
  gross bigint not null,
  prepaid bigint not null,
  rounding bigint not null,
  payable_amount bigint not null check (payable_amount >= 0),
  discount_tiers json not null,
  collection_method text check (collection_method in ('direct_debit', 'card')),
  line_discount bigint not null,
  content_hash text not null,
  paid_cash bigint not null default 0 check (paid_cash >= 0),
  paid_discount bigint not null default 0 check (paid_discount >= 0),
  paid_elsewhere bigint not null default 0 check (paid_elsewhere >= 0),
  credit_note_total bigint not null default 0 check (credit_note_total >= 0),
  applied_credit bigint not null default 0 check (applied_credit >= 0),
  excess bigint not null default 0 check (excess >= 0),
  discount_date date,
  missed_discount bigint not null default 0,
  missed_on date,
  outstanding bigint not null check (outstanding >= 0),
  last_discount_date date,
  is_voided boolean not null default false,
  has_open_query boolean not null default false,
  is_correction boolean not null,
  superseded_number text collate "C",
  superseded_by uuid,
  primary key (business_id, id),
  unique (business_id, number),
  foreign key (business_id, superseded_by) references invoices (business_id, id)
);
create index invoices_unpaid on invoices (business_id, due_date, number) where outstanding > 0;
create index invoices_paid_by_due_date on invoices (business_id, due_date, number) where outstanding = 0;
create index invoices_paid_by_gross on invoices (business_id, gross, number) where outstanding = 0;
create index invoices_queried on invoices (business_id, due_date, number) where has_open_query;
create index invoices_by_issue_date on invoices (business_id, issue_date, number) include (search_key);
create index invoices_with_excess on invoices (business_id) where excess > 0;
create index invoices_by_superseded_number on invoices (business_id, superseded_number) where superseded_number is not null;
create index invoices_by_number_trigram on invoices using gin (business_id, search_key gin_trgm_ops);

-- Kept apart from invoices so that lists and balance updates touch narrow rows.
create table invoice_details (
  business_id uuid not null,
  invoice_id uuid not null,
  is_due_date_assumed boolean not null,
  payment_terms_text text,
  stated_accounts json not null,
  lines json not null,
  primary key (business_id, invoice_id),
  foreign key (business_id, invoice_id) references invoices (business_id, id)
);

-- An index over invoice_details.lines, to find the previous price of a SKU. It is rewritten with its invoice.
create table invoice_prices (
  business_id uuid not null,
  sku text collate "C" not null,
  issue_date date not null,
  invoice_number text collate "C" not null,
  currency text not null,
  unit text,
  unit_price numeric not null,
  base_quantity numeric not null,
  primary key (business_id, sku, issue_date, invoice_number)
);

create table original_documents (
  business_id uuid not null references businesses,
  document_type text not null check (document_type in ('invoice', 'credit_note')),
  number text collate "C" not null,
  media_type text not null,
  file_name text not null,
  content bytea not null,
  content_hash text not null,
  primary key (business_id, document_type, number, media_type)
);

create table invoice_allocations (
  business_id uuid not null,
  payment_id uuid not null,
  position integer not null,
  invoice_id uuid not null,
  invoice_number text not null,
  amount bigint not null check (amount > 0),
  discount bigint not null check (discount >= 0),
  currency text not null,
  execution_date date not null,
  status text not null check (status in ('reserved', 'dispatched', 'settled', 'released', 'reversed')),
  primary key (payment_id, position),
  foreign key (payment_id, business_id) references payments (id, business_id),
  foreign key (business_id, invoice_id) references invoices (business_id, id)
);
create unique index one_active_reservation_per_invoice on invoice_allocations (invoice_id)
  where status in ('reserved', 'dispatched');
create index invoice_allocations_completed on invoice_allocations (invoice_id) where status in ('settled', 'reversed');

create table credit_notes (
  business_id uuid not null references businesses,
  number text collate "C" not null,
  issue_date date not null,
  amount bigint not null check (amount >= 0),
  currency text not null,
  is_negative_invoice boolean not null,
  referenced_number text collate "C",
  invoice_id uuid,
  content_hash text not null,
  received_at timestamptz not null,
  primary key (business_id, number),
  foreign key (business_id, invoice_id) references invoices (business_id, id)
);
create index credit_notes_by_invoice on credit_notes (business_id, invoice_id);

create table credit_applications (
  id bigint generated always as identity primary key,
  business_id uuid not null,
  invoice_id uuid not null,
  amount bigint not null check (amount >= 0),
  currency text not null,
  applied_at timestamptz not null,
  foreign key (business_id, invoice_id) references invoices (business_id, id)
);
create index credit_applications_by_invoice on credit_applications (business_id, invoice_id);

create table feed_events (
  business_id uuid not null references businesses,
  event_id text not null,
  content_hash text not null,
  primary key (business_id, event_id)
);

create table invoice_queries (
  id uuid not null,
  business_id uuid not null,
  sequence bigint generated always as identity,
  invoice_id uuid not null,
  user_id uuid not null,
  author text not null,
  reason text not null check (reason in ('price', 'quantity', 'not_received', 'other')),
  line json,
  message text not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  replies json not null,
  created_at timestamptz not null,
  primary key (business_id, id),
  foreign key (business_id, invoice_id) references invoices (business_id, id),
  foreign key (business_id, user_id) references users (business_id, id)
);
create index invoice_queries_by_invoice on invoice_queries (business_id, invoice_id);
create index invoice_queries_by_sequence on invoice_queries (business_id, sequence);

create table discounts (
  id bigint generated always as identity,
  business_id uuid not null,
  invoice_id uuid,
  type text not null check (type in ('line', 'early_payment', 'volume')),
  amount bigint not null check (amount <> 0),
  currency text not null,
  earned_at date not null,
  description text not null,
  primary key (business_id, earned_at, id),
  foreign key (business_id, invoice_id) references invoices (business_id, id)
);
create trigger discounts_append_only before update or delete or truncate on discounts
  for each statement execute function reject_modification();

create table discount_reminders (
  business_id uuid not null references businesses,
  date date not null,
  primary key (business_id, date)
);

-- Makes the cost of a report depend on its period, not on the number of invoices.
create table discount_daily_totals (
  business_id uuid not null references businesses,
  date date not null,
  currency text not null,
  type text not null check (type in ('line', 'early_payment', 'volume', 'missed')),
  amount bigint not null,
  primary key (business_id, date, currency, type)
);
`;
