export const ledgerSql = `
create table accounts (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  sequence bigint generated always as identity,
  name text not null,
  iban text not null unique,
  currency text not null,
  booked bigint not null default 0,
  held bigint not null default 0 check (held >= 0),
  updated_at timestamptz not null,
  unique (business_id, id, currency),
  unique (business_id, id)
) with (fillfactor = 70);

create table ledger_postings (
  id bigint generated always as identity primary key,
  business_id uuid not null references businesses,
  idempotency_key text not null unique,
  payment_id uuid,
  counterparty text not null,
  counterparty_iban text,
  reference text not null,
  booked_at timestamptz not null,
  unique (business_id, id)
);

-- An entry is on a customer account or on one of the bank's own accounts.
create table ledger_entries (
  id bigint generated always as identity primary key,
  business_id uuid not null,
  posting_id bigint not null,
  account_id uuid,
  bank_account text check (bank_account in ('settlement', 'fees')),
  kind text not null,
  amount bigint not null check (amount <> 0),
  currency text not null,
  booking_date date not null,
  check (num_nonnulls(account_id, bank_account) = 1),
  foreign key (business_id, posting_id) references ledger_postings (business_id, id),
  foreign key (business_id, account_id, currency) references accounts (business_id, id, currency)
);
create index ledger_entries_by_account on ledger_entries (account_id, booking_date, id) where account_id is not null;

create function check_postings_balance() returns trigger language plpgsql as $$
begin
  if exists (select from inserted_entries group by posting_id, currency having sum(amount) <> 0) then
    raise exception 'the entries of a posting do not add up to zero';
  end if;
  return null;
end $$;
create trigger ledger_entries_balance after insert on ledger_entries
  referencing new table as inserted_entries for each statement execute function check_postings_balance();
create trigger ledger_entries_append_only before update or delete or truncate on ledger_entries
  for each statement execute function reject_modification();
create trigger ledger_postings_append_only before update or delete or truncate on ledger_postings
  for each statement execute function reject_modification();

create table holds (
  payment_id uuid primary key,
  business_id uuid not null,
  account_id uuid not null,
  amount bigint not null check (amount > 0),
  status text not null default 'active' check (status in ('active', 'posted', 'voided')),
  foreign key (business_id, account_id) references accounts (business_id, id)
);
`;
