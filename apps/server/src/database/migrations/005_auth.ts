export const authSql = `
create table devices (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  user_id uuid not null,
  name text not null,
  public_key text not null,
  secret_hash bytea not null,
  linked_at timestamptz not null,
  last_sign_in_at timestamptz not null,
  revoked_at timestamptz,
  unique (business_id, user_id, id),
  foreign key (business_id, user_id) references users (business_id, id)
);

-- A desktop session has a browser, and its device is the phone that confirmed the sign-in.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null,
  user_id uuid not null,
  device_id uuid not null,
  browser text,
  is_rooted boolean not null,
  created_at timestamptz not null,
  last_active_at timestamptz not null,
  revoked_at timestamptz,
  unique (id, business_id),
  foreign key (business_id, user_id, device_id) references devices (business_id, user_id, id)
) with (fillfactor = 80);
create index sessions_by_user on sessions (user_id);

-- One row per rotation. Replaced rows remain, so that the reuse of any earlier refresh token is detected.
create table session_tokens (
  access_token_hash bytea primary key,
  refresh_token_hash bytea unique,
  business_id uuid not null,
  session_id uuid not null,
  issued_at timestamptz not null,
  refresh_request_id uuid,
  successor_seed text,
  check ((refresh_request_id is null) = (successor_seed is null)),
  foreign key (session_id, business_id) references sessions (id, business_id) on delete cascade
);
create index session_tokens_by_session on session_tokens (session_id);

create table sms_challenges (
  user_id uuid primary key,
  business_id uuid not null,
  challenge_hash bytea not null unique,
  purpose text not null check (purpose in ('link_device', 'set_password')),
  credential_fingerprint bytea not null,
  code_hash bytea not null,
  created_at timestamptz not null,
  sent_at timestamptz not null,
  foreign key (business_id, user_id) references users (business_id, id)
);

create table password_setup_codes (
  user_id uuid primary key,
  business_id uuid not null,
  code_hash text not null,
  expires_at timestamptz not null,
  foreign key (business_id, user_id) references users (business_id, id)
);

create table sign_in_nonces (
  nonce_hash bytea primary key,
  device_id uuid not null references devices,
  expires_at timestamptz not null
);

-- The key is a hash of the typed username, which may be unknown or a password typed into the wrong field.
create table sign_in_attempts (
  username_hash bytea primary key,
  attempt_count integer not null check (attempt_count >= 0),
  last_attempt_at timestamptz not null
);

create table rate_limit_counters (
  key text not null,
  expires_at timestamptz not null,
  request_count integer not null,
  primary key (key, expires_at)
);

create table api_keys (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('supplier', 'bank')),
  business_id uuid references businesses,
  name text not null,
  key_hash bytea not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz,
  check ((kind = 'bank') = (business_id is null))
);

-- A sign-in code has no business until a phone scans it. order_id has no foreign key: a draft can be discarded.
create table qr_codes (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('login', 'approve')),
  code_hash bytea not null unique,
  status text not null default 'pending' check (status in ('pending', 'scanned', 'approved', 'rejected')),
  business_id uuid references businesses,
  order_id uuid,
  browser text,
  browser_secret_hash bytea,
  scanning_session_id uuid,
  desktop_session_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  check (kind <> 'login' or num_nonnulls(browser, browser_secret_hash) = 2),
  check (kind <> 'approve' or num_nonnulls(business_id, order_id) = 2),
  foreign key (scanning_session_id, business_id) references sessions (id, business_id) on delete cascade,
  foreign key (desktop_session_id, business_id) references sessions (id, business_id) on delete cascade
);

-- settings holds only what the user has chosen.
create table preferences (
  user_id uuid primary key,
  business_id uuid not null,
  settings jsonb not null,
  foreign key (business_id, user_id) references users (business_id, id)
);
`;
