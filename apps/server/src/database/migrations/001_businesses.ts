export const businessesSql = `
create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception 'table % is append-only', tg_table_name;
end $$;

-- Lets one statement undo itself when the rows that it was computed from have changed.
create function assert_no_conflict(is_valid boolean, description text) returns void language plpgsql as $$
begin
  if not is_valid then raise serialization_failure using message = description; end if;
end $$;

create table businesses (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  street text not null,
  postal_code text not null,
  town text not null,
  country text not null check (country ~ '^[A-Z]{2}$'),
  created_at timestamptz not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses,
  username text not null unique,
  display_name text not null,
  phone text not null,
  roles text[] not null check (roles <@ array['payer', 'approver']),
  approval_limit bigint not null check (approval_limit >= 0),
  password_hash text,
  is_active boolean not null default true,
  created_at timestamptz not null,
  unique (business_id, id)
);

-- No foreign keys: an audit event outlives its subject, and is written on every hot path.
create table audit_events (
  id bigint generated always as identity,
  business_id uuid not null,
  subject_id uuid not null,
  type text not null,
  user_id uuid,
  details json not null,
  occurred_at timestamptz not null,
  primary key (subject_id, id)
);
create trigger audit_events_append_only before update or delete or truncate on audit_events
  for each statement execute function reject_modification();
`;
