-- pg_dump of a small test business after migration 005_auth. Do not edit or regenerate.
CREATE EXTENSION IF NOT EXISTS btree_gin WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE FUNCTION public.assert_no_conflict(is_valid boolean, description text) RETURNS void
    LANGUAGE plpgsql
    AS $$
begin
  if not is_valid then raise serialization_failure using message = description; end if;
end $$;
CREATE FUNCTION public.check_postings_balance() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  if exists (select from inserted_entries group by posting_id, currency having sum(amount) <> 0) then
    raise exception 'the entries of a posting do not add up to zero';
  end if;
  return null;
end $$;
CREATE FUNCTION public.reject_modification() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  raise exception 'table % is append-only', tg_table_name;
end $$;
CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    sequence bigint NOT NULL,
    name text NOT NULL,
    iban text NOT NULL,
    currency text NOT NULL,
    booked bigint DEFAULT 0 NOT NULL,
    held bigint DEFAULT 0 NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT accounts_held_check CHECK ((held >= 0))
)
WITH (fillfactor='70');
ALTER TABLE public.accounts ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.accounts_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.api_keys (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    business_id uuid,
    name text NOT NULL,
    key_hash bytea NOT NULL,
    created_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone,
    CONSTRAINT api_keys_check CHECK (((kind = 'bank'::text) = (business_id IS NULL))),
    CONSTRAINT api_keys_kind_check CHECK ((kind = ANY (ARRAY['supplier'::text, 'bank'::text])))
);
CREATE TABLE public.audit_events (
    id bigint NOT NULL,
    business_id uuid NOT NULL,
    subject_id uuid NOT NULL,
    type text NOT NULL,
    user_id uuid,
    details json NOT NULL,
    occurred_at timestamp with time zone NOT NULL
);
ALTER TABLE public.audit_events ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_events_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.bank_bookings (
    booking_id text NOT NULL,
    business_id uuid NOT NULL,
    type text NOT NULL,
    payment_id uuid,
    content_hash text NOT NULL
);
CREATE TABLE public.businesses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    time_zone text NOT NULL,
    street text NOT NULL,
    postal_code text NOT NULL,
    town text NOT NULL,
    country text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT businesses_country_check CHECK ((country ~ '^[A-Z]{2}$'::text))
);
CREATE TABLE public.contradicting_results (
    payment_id uuid NOT NULL,
    business_id uuid NOT NULL,
    payment_status text NOT NULL,
    reported_status text NOT NULL,
    result json NOT NULL,
    received_at timestamp with time zone NOT NULL
);
CREATE TABLE public.credit_applications (
    id bigint NOT NULL,
    business_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    amount bigint NOT NULL,
    currency text NOT NULL,
    applied_at timestamp with time zone NOT NULL,
    CONSTRAINT credit_applications_amount_check CHECK ((amount >= 0))
);
ALTER TABLE public.credit_applications ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.credit_applications_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.credit_notes (
    business_id uuid NOT NULL,
    number text NOT NULL COLLATE pg_catalog."C",
    issue_date date NOT NULL,
    amount bigint NOT NULL,
    currency text NOT NULL,
    is_negative_invoice boolean NOT NULL,
    referenced_number text COLLATE pg_catalog."C",
    invoice_id uuid,
    content_hash text NOT NULL,
    received_at timestamp with time zone NOT NULL,
    CONSTRAINT credit_notes_amount_check CHECK ((amount >= 0))
);
CREATE TABLE public.devices (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    public_key text NOT NULL,
    secret_hash bytea NOT NULL,
    linked_at timestamp with time zone NOT NULL,
    last_sign_in_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone
);
CREATE TABLE public.discount_daily_totals (
    business_id uuid NOT NULL,
    date date NOT NULL,
    currency text NOT NULL,
    type text NOT NULL,
    amount bigint NOT NULL,
    CONSTRAINT discount_daily_totals_type_check CHECK ((type = ANY (ARRAY['line'::text, 'early_payment'::text, 'volume'::text, 'missed'::text])))
);
CREATE TABLE public.discount_reminders (
    business_id uuid NOT NULL,
    date date NOT NULL
);
CREATE TABLE public.discounts (
    id bigint NOT NULL,
    business_id uuid NOT NULL,
    invoice_id uuid,
    type text NOT NULL,
    amount bigint NOT NULL,
    currency text NOT NULL,
    earned_at date NOT NULL,
    description text NOT NULL,
    CONSTRAINT discounts_amount_check CHECK ((amount <> 0)),
    CONSTRAINT discounts_type_check CHECK ((type = ANY (ARRAY['line'::text, 'early_payment'::text, 'volume'::text])))
);
ALTER TABLE public.discounts ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.discounts_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.exchange_rates (
    currency text NOT NULL,
    date date NOT NULL,
    rate numeric NOT NULL,
    CONSTRAINT exchange_rates_rate_check CHECK ((rate > (0)::numeric))
);
CREATE TABLE public.feed_events (
    business_id uuid NOT NULL,
    event_id text NOT NULL,
    content_hash text NOT NULL
);
CREATE TABLE public.holds (
    payment_id uuid NOT NULL,
    business_id uuid NOT NULL,
    account_id uuid NOT NULL,
    amount bigint NOT NULL,
    status text DEFAULT 'active'::text NOT NULL,
    CONSTRAINT holds_amount_check CHECK ((amount > 0)),
    CONSTRAINT holds_status_check CHECK ((status = ANY (ARRAY['active'::text, 'posted'::text, 'voided'::text])))
);
CREATE TABLE public.invoice_allocations (
    business_id uuid NOT NULL,
    payment_id uuid NOT NULL,
    "position" integer NOT NULL,
    invoice_id uuid NOT NULL,
    invoice_number text NOT NULL,
    amount bigint NOT NULL,
    discount bigint NOT NULL,
    currency text NOT NULL,
    execution_date date NOT NULL,
    status text NOT NULL,
    CONSTRAINT invoice_allocations_amount_check CHECK ((amount > 0)),
    CONSTRAINT invoice_allocations_discount_check CHECK ((discount >= 0)),
    CONSTRAINT invoice_allocations_status_check CHECK ((status = ANY (ARRAY['reserved'::text, 'dispatched'::text, 'settled'::text, 'released'::text, 'reversed'::text])))
);
CREATE TABLE public.invoice_details (
    business_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    is_due_date_assumed boolean NOT NULL,
    payment_terms_text text,
    stated_accounts json NOT NULL,
    lines json NOT NULL
);
CREATE TABLE public.invoice_prices (
    business_id uuid NOT NULL,
    sku text NOT NULL COLLATE pg_catalog."C",
    issue_date date NOT NULL,
    invoice_number text NOT NULL COLLATE pg_catalog."C",
    currency text NOT NULL,
    unit text,
    unit_price numeric NOT NULL,
    base_quantity numeric NOT NULL
);
CREATE TABLE public.invoice_queries (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sequence bigint NOT NULL,
    invoice_id uuid NOT NULL,
    user_id uuid NOT NULL,
    author text NOT NULL,
    reason text NOT NULL,
    line json,
    message text NOT NULL,
    status text NOT NULL,
    replies json NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT invoice_queries_reason_check CHECK ((reason = ANY (ARRAY['price'::text, 'quantity'::text, 'not_received'::text, 'other'::text]))),
    CONSTRAINT invoice_queries_status_check CHECK ((status = ANY (ARRAY['open'::text, 'answered'::text, 'closed'::text])))
);
ALTER TABLE public.invoice_queries ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.invoice_queries_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.invoices (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    number text NOT NULL COLLATE pg_catalog."C",
    search_key text GENERATED ALWAYS AS (lower(translate((number COLLATE "default"), ' -_/.'::text, ''::text))) STORED NOT NULL,
    issue_date date NOT NULL,
    due_date date NOT NULL,
    currency text NOT NULL,
    net bigint NOT NULL,
    vat bigint NOT NULL,
    gross bigint NOT NULL,
    prepaid bigint NOT NULL,
    rounding bigint NOT NULL,
    payable_amount bigint NOT NULL,
    discount_tiers json NOT NULL,
    collection_method text,
    line_discount bigint NOT NULL,
    content_hash text NOT NULL,
    paid_cash bigint DEFAULT 0 NOT NULL,
    paid_discount bigint DEFAULT 0 NOT NULL,
    paid_elsewhere bigint DEFAULT 0 NOT NULL,
    credit_note_total bigint DEFAULT 0 NOT NULL,
    applied_credit bigint DEFAULT 0 NOT NULL,
    excess bigint DEFAULT 0 NOT NULL,
    discount_date date,
    missed_discount bigint DEFAULT 0 NOT NULL,
    missed_on date,
    outstanding bigint NOT NULL,
    last_discount_date date,
    is_voided boolean DEFAULT false NOT NULL,
    has_open_query boolean DEFAULT false NOT NULL,
    is_correction boolean NOT NULL,
    superseded_number text COLLATE pg_catalog."C",
    superseded_by uuid,
    CONSTRAINT invoices_applied_credit_check CHECK ((applied_credit >= 0)),
    CONSTRAINT invoices_collection_method_check CHECK ((collection_method = ANY (ARRAY['direct_debit'::text, 'card'::text]))),
    CONSTRAINT invoices_credit_note_total_check CHECK ((credit_note_total >= 0)),
    CONSTRAINT invoices_excess_check CHECK ((excess >= 0)),
    CONSTRAINT invoices_outstanding_check CHECK ((outstanding >= 0)),
    CONSTRAINT invoices_paid_cash_check CHECK ((paid_cash >= 0)),
    CONSTRAINT invoices_paid_discount_check CHECK ((paid_discount >= 0)),
    CONSTRAINT invoices_paid_elsewhere_check CHECK ((paid_elsewhere >= 0)),
    CONSTRAINT invoices_payable_amount_check CHECK ((payable_amount >= 0))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.ledger_entries (
    id bigint NOT NULL,
    business_id uuid NOT NULL,
    posting_id bigint NOT NULL,
    account_id uuid,
    bank_account text,
    kind text NOT NULL,
    amount bigint NOT NULL,
    currency text NOT NULL,
    booking_date date NOT NULL,
    CONSTRAINT ledger_entries_amount_check CHECK ((amount <> 0)),
    CONSTRAINT ledger_entries_bank_account_check CHECK ((bank_account = ANY (ARRAY['settlement'::text, 'fees'::text]))),
    CONSTRAINT ledger_entries_check CHECK ((num_nonnulls(account_id, bank_account) = 1))
);
ALTER TABLE public.ledger_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.ledger_postings (
    id bigint NOT NULL,
    business_id uuid NOT NULL,
    idempotency_key text NOT NULL,
    payment_id uuid,
    counterparty text NOT NULL,
    counterparty_iban text,
    reference text NOT NULL,
    booked_at timestamp with time zone NOT NULL
);
ALTER TABLE public.ledger_postings ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_postings_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.original_documents (
    business_id uuid NOT NULL,
    document_type text NOT NULL,
    number text NOT NULL COLLATE pg_catalog."C",
    media_type text NOT NULL,
    file_name text NOT NULL,
    content bytea NOT NULL,
    content_hash text NOT NULL,
    CONSTRAINT original_documents_document_type_check CHECK ((document_type = ANY (ARRAY['invoice'::text, 'credit_note'::text])))
);
CREATE TABLE public.password_setup_codes (
    user_id uuid NOT NULL,
    business_id uuid NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.payee_verifications (
    business_id uuid NOT NULL,
    order_id uuid NOT NULL,
    name text NOT NULL,
    iban text NOT NULL,
    result text NOT NULL,
    account_holder_name text,
    verified_at timestamp with time zone NOT NULL,
    CONSTRAINT payee_verifications_result_check CHECK ((result = ANY (ARRAY['match'::text, 'close_match'::text, 'no_match'::text, 'not_possible'::text])))
);
CREATE TABLE public.payees (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    iban text,
    account_number text,
    bic text,
    clearing_code text,
    town text,
    country text NOT NULL,
    currency text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT payees_check CHECK ((num_nonnulls(iban, account_number) = 1))
);
CREATE TABLE public.payments (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sequence bigint NOT NULL,
    order_id uuid NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    type text NOT NULL,
    status text NOT NULL,
    instruction json NOT NULL,
    source_account_id uuid NOT NULL,
    source_currency text NOT NULL,
    payee_id uuid,
    destination json NOT NULL,
    destination_key text NOT NULL,
    amount bigint NOT NULL,
    currency text NOT NULL,
    discount bigint NOT NULL,
    invoice_count integer NOT NULL,
    fee bigint NOT NULL,
    debit bigint,
    is_debit_final boolean DEFAULT false NOT NULL,
    fx_rate numeric,
    execution_date date NOT NULL,
    reference text NOT NULL,
    content_hash text,
    is_approval_required boolean DEFAULT false NOT NULL,
    abandoned_attempt_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    approved_by uuid,
    is_scheduled boolean DEFAULT false NOT NULL,
    dispatched_at timestamp with time zone,
    next_attempt_at timestamp with time zone,
    processor_ref text,
    failure_code text,
    failure_detail text,
    is_returned boolean DEFAULT false NOT NULL,
    CONSTRAINT payments_amount_check CHECK ((amount >= 0)),
    CONSTRAINT payments_check CHECK (((status = ANY (ARRAY['draft'::text, 'cancelled'::text])) OR ((amount > 0) AND (debit IS NOT NULL) AND (content_hash IS NOT NULL)))),
    CONSTRAINT payments_check1 CHECK (((dispatched_at IS NULL) OR (status = ANY (ARRAY['submitted'::text, 'executed'::text, 'failed'::text])))),
    CONSTRAINT payments_check2 CHECK (((next_attempt_at IS NOT NULL) = (status = 'submitted'::text))),
    CONSTRAINT payments_check3 CHECK ((approved_by <> created_by)),
    CONSTRAINT payments_debit_check CHECK ((debit > 0)),
    CONSTRAINT payments_discount_check CHECK ((discount >= 0)),
    CONSTRAINT payments_fee_check CHECK ((fee >= 0)),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'pending_approval'::text, 'submitted'::text, 'executed'::text, 'rejected'::text, 'failed'::text, 'cancelled'::text]))),
    CONSTRAINT payments_type_check CHECK ((type = ANY (ARRAY['invoice'::text, 'eu'::text, 'international'::text])))
);
ALTER TABLE public.payments ALTER COLUMN sequence ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.payments_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.preferences (
    user_id uuid NOT NULL,
    business_id uuid NOT NULL,
    settings jsonb NOT NULL
);
CREATE TABLE public.qr_codes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    code_hash bytea NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    business_id uuid,
    order_id uuid,
    browser text,
    browser_secret_hash bytea,
    scanning_session_id uuid,
    desktop_session_id uuid,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT qr_codes_check CHECK (((kind <> 'login'::text) OR (num_nonnulls(browser, browser_secret_hash) = 2))),
    CONSTRAINT qr_codes_check1 CHECK (((kind <> 'approve'::text) OR (num_nonnulls(business_id, order_id) = 2))),
    CONSTRAINT qr_codes_kind_check CHECK ((kind = ANY (ARRAY['login'::text, 'approve'::text]))),
    CONSTRAINT qr_codes_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'scanned'::text, 'approved'::text, 'rejected'::text])))
);
CREATE TABLE public.rate_limit_counters (
    key text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    request_count integer NOT NULL
);
CREATE TABLE public.session_tokens (
    access_token_hash bytea NOT NULL,
    refresh_token_hash bytea,
    business_id uuid NOT NULL,
    session_id uuid NOT NULL,
    issued_at timestamp with time zone NOT NULL,
    refresh_request_id uuid,
    successor_seed text,
    CONSTRAINT session_tokens_check CHECK (((refresh_request_id IS NULL) = (successor_seed IS NULL)))
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    user_id uuid NOT NULL,
    device_id uuid NOT NULL,
    browser text,
    is_rooted boolean NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_active_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone
)
WITH (fillfactor='80');
CREATE TABLE public.sign_in_attempts (
    username_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    last_attempt_at timestamp with time zone NOT NULL,
    CONSTRAINT sign_in_attempts_attempt_count_check CHECK ((attempt_count >= 0))
);
CREATE TABLE public.sign_in_nonces (
    nonce_hash bytea NOT NULL,
    device_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sms_challenges (
    user_id uuid NOT NULL,
    business_id uuid NOT NULL,
    challenge_hash bytea NOT NULL,
    purpose text NOT NULL,
    credential_fingerprint bytea NOT NULL,
    code_hash bytea NOT NULL,
    created_at timestamp with time zone NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    CONSTRAINT sms_challenges_purpose_check CHECK ((purpose = ANY (ARRAY['link_device'::text, 'set_password'::text])))
);
CREATE TABLE public.supplier_accounts (
    business_id uuid NOT NULL,
    currency text,
    destination json NOT NULL,
    payment_term_days integer NOT NULL,
    CONSTRAINT supplier_accounts_payment_term_days_check CHECK ((payment_term_days >= 0))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    username text NOT NULL,
    display_name text NOT NULL,
    phone text NOT NULL,
    roles text[] NOT NULL,
    approval_limit bigint NOT NULL,
    password_hash text,
    is_active boolean DEFAULT true NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT users_approval_limit_check CHECK ((approval_limit >= 0)),
    CONSTRAINT users_roles_check CHECK ((roles <@ ARRAY['payer'::text, 'approver'::text]))
);
INSERT INTO public.accounts (id, business_id, sequence, name, iban, currency, booked, held, updated_at) OVERRIDING SYSTEM VALUE VALUES
	('3b46b7b6-08c6-4ab9-8f45-721e3febcd87', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 1, 'EUR account', 'DE97165488804848916818', 'EUR', 9902000, 0, '2027-01-04 09:00:01.367+00');
INSERT INTO public.api_keys (id, kind, business_id, name, key_hash, created_at, revoked_at) VALUES
	('ee9ceb23-9ec7-4b10-8e82-9368c418cdc7', 'supplier', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'Billing system', '\xb1e9f45e9e3a9cc5244778e3681de4eb14aa302f6cdfa52aa5c39390fc7a36db', '2027-01-04 09:00:00.487+00', NULL);
INSERT INTO public.audit_events (id, business_id, subject_id, type, user_id, details, occurred_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'business.created', NULL, '{"name":"Keller Bau GmbH","timeZone":"Europe/Berlin","street":"Hafenstrasse 12","postalCode":"20457","town":"Hamburg","country":"DE"}', '2027-01-04 09:00:00.426+00'),
	(2, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '3b46b7b6-08c6-4ab9-8f45-721e3febcd87', 'account.created', NULL, '{}', '2027-01-04 09:00:00.449+00'),
	(3, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'supplier_account.saved', NULL, '{"currency":null,"destination":{"name":"Nordbau Baustoffe GmbH","iban":"DE02120300000000202051","accountNumber":null,"bic":"BYLADEM1001","clearingCode":null,"town":"Hamburg","country":"DE"},"paymentTermDays":30}', '2027-01-04 09:00:00.475+00'),
	(4, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'ee9ceb23-9ec7-4b10-8e82-9368c418cdc7', 'api_key.created', NULL, '{"kind":"supplier","name":"Billing system"}', '2027-01-04 09:00:00.487+00'),
	(5, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'user.created', NULL, '{"displayName":"Anna Keller","phone":"+4915176964888","roles":["payer","approver"],"approvalLimit":500000,"username":"user-0e04d621886f"}', '2027-01-04 09:00:00.495+00'),
	(6, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '3a5978e2-1fd9-4a5f-8588-a5439f278684', 'user.created', NULL, '{"displayName":"Ben Vogel","phone":"+4915111407625","roles":["payer"],"approvalLimit":500000,"username":"user-f3faa65fe692"}', '2027-01-04 09:00:00.496+00'),
	(7, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'ca7d0d4d-89e9-4bcc-b7d6-49a6c2c419ad', 'user.created', NULL, '{"displayName":"Clara Roth","phone":"+4915126184753","roles":["approver"],"approvalLimit":500000,"username":"user-ff35112687f5"}', '2027-01-04 09:00:00.496+00'),
	(8, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'user.sms_code_issued', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"purpose":"link_device"}', '2027-01-04 09:00:00.792+00'),
	(9, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'device.linked', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"deviceId":"a22dbc99-7ced-4271-af3a-0de673253336","deviceName":"Test phone"}', '2027-01-04 09:00:00.919+00'),
	(10, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'session.created', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"sessionId":"6c883d61-ccdd-4730-95fc-23fed1faf523","deviceId":"a22dbc99-7ced-4271-af3a-0de673253336","isRooted":false,"method":"sms_code","address":"127.0.0.1"}', '2027-01-04 09:00:00.919+00'),
	(11, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '31b66308-3638-4da2-ac49-83822c7fa5bb', 'user.created', NULL, '{"displayName":"Dora Lenz","phone":"+4915167907511","roles":["payer","approver"],"approvalLimit":500000,"username":"snapshot"}', '2027-01-04 09:00:00.981+00'),
	(12, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'feed.imported', NULL, '{"invoices":[["PAID",100000,"EUR"],["PENDING",600000,"EUR"],["QUERIED",100000,"EUR"]],"creditNotes":[["CREDIT",10000,"EUR"]]}', '2027-01-04 09:00:01.085+00'),
	(13, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '2a55a274-e06f-48ee-b8e6-5ac20bcdc837', 'payment.submitted', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"deviceId":"a22dbc99-7ced-4271-af3a-0de673253336","signedPayload":"[\"payment/1\",\"submit\",[[\"2a55a274-e06f-48ee-b8e6-5ac20bcdc837\",\"3b46b7b6-08c6-4ab9-8f45-721e3febcd87\",[\"Nordbau Baustoffe GmbH\",\"DE02120300000000202051\",null,\"BYLADEM1001\",null,\"Hamburg\",\"DE\"],[98000,\"EUR\"],[0,\"EUR\"],\"2027-01-04\",\"PAID\",[[\"3279148f-559f-4dc5-8d64-65ba2ddaf92e\",98000,2000]]]]]","signature":"MEUCIQDpPj3MKqkS7+q1Fy53LSwx9kvcFRN2u3zDRFinQojCLwIgJZe689M4mx9p7OCUJag+mADAdtlbBq5IaNwVjKIZHhg="}', '2027-01-04 09:00:01.25+00'),
	(14, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '2a55a274-e06f-48ee-b8e6-5ac20bcdc837', 'payment.dispatched', NULL, '{}', '2027-01-04 09:00:01.337+00'),
	(15, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '2a55a274-e06f-48ee-b8e6-5ac20bcdc837', 'payment.executed', NULL, '{}', '2027-01-04 09:00:01.367+00'),
	(16, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'd3ae5291-5cdb-46bd-9a29-4ab06e66514a', 'payment.sent_for_approval', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"deviceId":"a22dbc99-7ced-4271-af3a-0de673253336","signedPayload":"[\"payment/1\",\"submit\",[[\"d3ae5291-5cdb-46bd-9a29-4ab06e66514a\",\"3b46b7b6-08c6-4ab9-8f45-721e3febcd87\",[\"Nordbau Baustoffe GmbH\",\"DE02120300000000202051\",null,\"BYLADEM1001\",null,\"Hamburg\",\"DE\"],[588000,\"EUR\"],[0,\"EUR\"],\"2027-01-04\",\"PENDING\",[[\"0838cadd-4066-48a0-8d70-7a8bbf62393d\",588000,12000]]]]]","signature":"MEQCIFgqJQvf98Ewmf2d5EERH9xqBuIGZ4L2C+X9KqR+DuBUAiBeZW7jhRG2iXx0MplXBy3m3g9RB8ofATJW7KLahcc+Rg=="}', '2027-01-04 09:00:01.422+00'),
	(17, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '7b67a0e4-3049-4551-b35a-84b32d3e2d20', 'invoice.credit_applied', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"minorUnits":10000}', '2027-01-04 09:00:01.459+00'),
	(18, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '6c909e4d-6108-46e7-aad5-f5b582648eee', 'query.created', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"invoiceId":"7b67a0e4-3049-4551-b35a-84b32d3e2d20"}', '2027-01-04 09:00:01.491+00'),
	(19, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'c958a55e-f764-4730-ab93-5ca8e85cb92e', 'payee.saved', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"name":"Holzhandel Brandt","iban":"DE89370400440532013000","accountNumber":null,"bic":null,"clearingCode":null,"town":null,"country":"DE","currency":"EUR"}', '2027-01-04 09:00:01.522+00'),
	(20, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '085a5776-fd25-4ad5-95de-48bca7cea47b', 'payment.submitted', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{"deviceId":"a22dbc99-7ced-4271-af3a-0de673253336","signedPayload":"[\"payment/1\",\"submit\",[[\"085a5776-fd25-4ad5-95de-48bca7cea47b\",\"3b46b7b6-08c6-4ab9-8f45-721e3febcd87\",[\"Holzhandel Brandt\",\"DE89370400440532013000\",null,null,null,null,\"DE\"],[25000,\"EUR\"],[0,\"EUR\"],\"2027-02-01\",\"Order 1042\",[]]]]","signature":"MEUCID4a3f84kmHSe+Zfnz7BXlEbjGq+6FZraS5BLMLydYO/AiEAk/RYiCWzY3JexaH8Ifk7WJ0ITVijC9sVHXws6V8gBVY="}', '2027-01-04 09:00:01.568+00'),
	(21, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '41aaafaf-3191-45ba-bdfd-27b2c93230ee', 'payment.drafted', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '{}', '2027-01-04 09:00:01.607+00');
INSERT INTO public.businesses (id, name, time_zone, street, postal_code, town, country, created_at) VALUES
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'Keller Bau GmbH', 'Europe/Berlin', 'Hafenstrasse 12', '20457', 'Hamburg', 'DE', '2027-01-04 09:00:00.426+00');
INSERT INTO public.credit_applications (id, business_id, invoice_id, amount, currency, applied_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '7b67a0e4-3049-4551-b35a-84b32d3e2d20', 10000, 'EUR', '2027-01-04 09:00:01.459+00');
INSERT INTO public.credit_notes (business_id, number, issue_date, amount, currency, is_negative_invoice, referenced_number, invoice_id, content_hash, received_at) VALUES
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'CREDIT', '2026-12-30', 10000, 'EUR', false, NULL, NULL, '3WJMaz7akza1o3_Vy114a9JGeX2W2thQsxVt7FPDdQk', '2027-01-04 09:00:01.085+00');
INSERT INTO public.devices (id, business_id, user_id, name, public_key, secret_hash, linked_at, last_sign_in_at, revoked_at) VALUES
	('a22dbc99-7ced-4271-af3a-0de673253336', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'Test phone', 'MFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDQgAEA9PqFpjTujThD6xKtULm90bZQK/UoxnVwOMbwFY8ebVtaS6UNacuatDOJmr+hxvI1CzlF/q+0wclbmbaVNRF0Q==', '\x93ce0b4ebc88df8b138047a8c256aec0d8f6c9c5ef64fff7473da706895330bf', '2027-01-04 09:00:00.919+00', '2027-01-04 09:00:00.919+00', NULL);
INSERT INTO public.discount_daily_totals (business_id, date, currency, type, amount) VALUES
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '2026-12-30', 'EUR', 'line', 5000),
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '2027-01-04', 'EUR', 'early_payment', 2000);
INSERT INTO public.discounts (id, business_id, invoice_id, type, amount, currency, earned_at, description) OVERRIDING SYSTEM VALUE VALUES
	(1, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '7b67a0e4-3049-4551-b35a-84b32d3e2d20', 'line', 5000, 'EUR', '2026-12-30', 'QUERIED'),
	(2, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '3279148f-559f-4dc5-8d64-65ba2ddaf92e', 'early_payment', 2000, 'EUR', '2027-01-04', 'PAID');
INSERT INTO public.holds (payment_id, business_id, account_id, amount, status) VALUES
	('2a55a274-e06f-48ee-b8e6-5ac20bcdc837', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '3b46b7b6-08c6-4ab9-8f45-721e3febcd87', 98000, 'posted');
INSERT INTO public.invoice_allocations (business_id, payment_id, "position", invoice_id, invoice_number, amount, discount, currency, execution_date, status) VALUES
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '2a55a274-e06f-48ee-b8e6-5ac20bcdc837', 0, '3279148f-559f-4dc5-8d64-65ba2ddaf92e', 'PAID', 98000, 2000, 'EUR', '2027-01-04', 'settled'),
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'd3ae5291-5cdb-46bd-9a29-4ab06e66514a', 0, '0838cadd-4066-48a0-8d70-7a8bbf62393d', 'PENDING', 588000, 12000, 'EUR', '2027-01-04', 'reserved');
INSERT INTO public.invoice_details (business_id, invoice_id, is_due_date_assumed, payment_terms_text, stated_accounts, lines) VALUES
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '3279148f-559f-4dc5-8d64-65ba2ddaf92e', false, NULL, '[]', '[{"sku":null,"description":"Portland cement 25 kg","qty":"1","unit":null,"unitPrice":"1000.00","baseQuantity":"1","lineDiscount":0,"total":100000}]'),
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '0838cadd-4066-48a0-8d70-7a8bbf62393d', false, NULL, '[]', '[{"sku":null,"description":"Portland cement 25 kg","qty":"1","unit":null,"unitPrice":"6000.00","baseQuantity":"1","lineDiscount":0,"total":600000}]'),
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '7b67a0e4-3049-4551-b35a-84b32d3e2d20', false, NULL, '[]', '[{"sku":"CEM-25","description":"Cement","qty":"100","unit":null,"unitPrice":"10.50","baseQuantity":"1","lineDiscount":5000,"total":100000}]');
INSERT INTO public.invoice_prices (business_id, sku, issue_date, invoice_number, currency, unit, unit_price, base_quantity) VALUES
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'CEM-25', '2026-12-30', 'QUERIED', 'EUR', NULL, 10.50, 1);
INSERT INTO public.invoice_queries (id, business_id, sequence, invoice_id, user_id, author, reason, line, message, status, replies, created_at) OVERRIDING SYSTEM VALUE VALUES
	('6c909e4d-6108-46e7-aad5-f5b582648eee', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 1, '7b67a0e4-3049-4551-b35a-84b32d3e2d20', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'Anna Keller', 'price', '{"index":0,"sku":"CEM-25","description":"Cement"}', 'We agreed on 9.50.', 'open', '[]', '2027-01-04 09:00:01.491+00');
INSERT INTO public.invoices (id, business_id, number, issue_date, due_date, currency, net, vat, gross, prepaid, rounding, payable_amount, discount_tiers, collection_method, line_discount, content_hash, paid_cash, paid_discount, paid_elsewhere, credit_note_total, applied_credit, excess, discount_date, missed_discount, missed_on, outstanding, last_discount_date, is_voided, has_open_query, is_correction, superseded_number, superseded_by) VALUES
	('0838cadd-4066-48a0-8d70-7a8bbf62393d', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'PENDING', '2026-12-30', '2027-01-29', 'EUR', 600000, 0, 600000, 0, 0, 600000, '[{"percent":"2","until":"2027-01-05","baseAmount":null}]', NULL, 0, '5yxZjWT5n81Fg7k1KSyLJ5olAR9dOgX5uoKQZzB9-co', 0, 0, 0, 0, 0, 0, NULL, 0, NULL, 600000, '2027-01-05', false, false, false, NULL, NULL),
	('3279148f-559f-4dc5-8d64-65ba2ddaf92e', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'PAID', '2026-12-30', '2027-01-29', 'EUR', 100000, 0, 100000, 0, 0, 100000, '[{"percent":"2","until":"2027-01-05","baseAmount":null}]', NULL, 0, 'JRgUfGfrg4EHnevBkOeUjuLzuly5yIN1a-93X8h8qd8', 98000, 2000, 0, 0, 0, 0, '2027-01-04', 0, NULL, 0, '2027-01-05', false, false, false, NULL, NULL),
	('7b67a0e4-3049-4551-b35a-84b32d3e2d20', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'QUERIED', '2026-12-30', '2027-01-29', 'EUR', 100000, 0, 100000, 0, 0, 100000, '[]', NULL, 5000, 'bf5x7jEEKIer6HIMdcWzNz9JhOtNhDjivmVWPqTWKU0', 0, 0, 0, 0, 10000, 0, NULL, 0, NULL, 90000, NULL, false, true, false, NULL, NULL);
INSERT INTO public.kysely_migration (name, "timestamp") VALUES
	('001_businesses', '2027-01-07T23:33:21.592Z'),
	('002_ledger', '2027-01-07T23:33:21.618Z'),
	('003_payments', '2027-01-07T23:33:21.654Z'),
	('004_invoices', '2027-01-07T23:33:21.793Z'),
	('005_auth', '2027-01-07T23:33:21.920Z');
INSERT INTO public.kysely_migration_lock (id, is_locked) VALUES
	('migration_lock', 0);
INSERT INTO public.ledger_entries (id, business_id, posting_id, account_id, bank_account, kind, amount, currency, booking_date) OVERRIDING SYSTEM VALUE VALUES
	(1, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 1, '3b46b7b6-08c6-4ab9-8f45-721e3febcd87', NULL, 'opening_balance', 10000000, 'EUR', '2027-01-04'),
	(2, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 1, NULL, 'settlement', 'opening_balance', -10000000, 'EUR', '2027-01-04'),
	(3, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 2, '3b46b7b6-08c6-4ab9-8f45-721e3febcd87', NULL, 'payment', -98000, 'EUR', '2027-01-04'),
	(4, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 2, NULL, 'settlement', 'payment', 98000, 'EUR', '2027-01-04');
INSERT INTO public.ledger_postings (id, business_id, idempotency_key, payment_id, counterparty, counterparty_iban, reference, booked_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'opening:3b46b7b6-08c6-4ab9-8f45-721e3febcd87', NULL, '', NULL, '', '2027-01-04 09:00:00.449+00'),
	(2, 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'debit:2a55a274-e06f-48ee-b8e6-5ac20bcdc837', '2a55a274-e06f-48ee-b8e6-5ac20bcdc837', 'Nordbau Baustoffe GmbH', 'DE02120300000000202051', 'PAID', '2027-01-04 09:00:01.367+00');
INSERT INTO public.payee_verifications (business_id, order_id, name, iban, result, account_holder_name, verified_at) VALUES
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '085a5776-fd25-4ad5-95de-48bca7cea47b', 'Holzhandel Brandt', 'DE89370400440532013000', 'match', NULL, '2027-01-04 09:00:01.543+00');
INSERT INTO public.payees (id, business_id, user_id, name, iban, account_number, bic, clearing_code, town, country, currency, created_at, deleted_at) VALUES
	('c958a55e-f764-4730-ab93-5ca8e85cb92e', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'Holzhandel Brandt', 'DE89370400440532013000', NULL, NULL, NULL, NULL, 'DE', 'EUR', '2027-01-04 09:00:01.522+00', NULL);
INSERT INTO public.payments (id, business_id, sequence, order_id, created_by, created_at, type, status, instruction, source_account_id, source_currency, payee_id, destination, destination_key, amount, currency, discount, invoice_count, fee, debit, is_debit_final, fx_rate, execution_date, reference, content_hash, is_approval_required, abandoned_attempt_ids, approved_by, is_scheduled, dispatched_at, next_attempt_at, processor_ref, failure_code, failure_detail, is_returned) VALUES
	('2a55a274-e06f-48ee-b8e6-5ac20bcdc837', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 1, '2a55a274-e06f-48ee-b8e6-5ac20bcdc837', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '2027-01-04 09:00:01.25+00', 'invoice', 'executed', '{"kind":"invoices","sourceAccountId":"3b46b7b6-08c6-4ab9-8f45-721e3febcd87","executionDate":"2027-01-04","items":[{"invoiceId":"3279148f-559f-4dc5-8d64-65ba2ddaf92e","amount":null}]}', '3b46b7b6-08c6-4ab9-8f45-721e3febcd87', 'EUR', NULL, '{"name":"Nordbau Baustoffe GmbH","iban":"DE02120300000000202051","accountNumber":null,"bic":"BYLADEM1001","clearingCode":null,"town":"Hamburg","country":"DE"}', 'DE02120300000000202051', 98000, 'EUR', 2000, 1, 0, 98000, false, NULL, '2027-01-04', 'PAID', 'bLySXpCeETGY5yoSMlMK8j6Re3mSW3fD4PsWJJ9M54I', false, '{}', NULL, false, '2027-01-04 09:00:01.337+00', NULL, 'DEMO-5AC20BCDC837', NULL, NULL, false),
	('d3ae5291-5cdb-46bd-9a29-4ab06e66514a', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 2, 'd3ae5291-5cdb-46bd-9a29-4ab06e66514a', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '2027-01-04 09:00:01.422+00', 'invoice', 'pending_approval', '{"kind":"invoices","sourceAccountId":"3b46b7b6-08c6-4ab9-8f45-721e3febcd87","executionDate":"2027-01-04","items":[{"invoiceId":"0838cadd-4066-48a0-8d70-7a8bbf62393d","amount":null}]}', '3b46b7b6-08c6-4ab9-8f45-721e3febcd87', 'EUR', NULL, '{"name":"Nordbau Baustoffe GmbH","iban":"DE02120300000000202051","accountNumber":null,"bic":"BYLADEM1001","clearingCode":null,"town":"Hamburg","country":"DE"}', 'DE02120300000000202051', 588000, 'EUR', 12000, 1, 0, 588000, false, NULL, '2027-01-04', 'PENDING', '4ssr8YwXqmJNfI4uTVVQMV9BA07yQLPImVzpzC1Q2AQ', true, '{}', NULL, false, NULL, NULL, NULL, NULL, NULL, false),
	('085a5776-fd25-4ad5-95de-48bca7cea47b', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 3, '085a5776-fd25-4ad5-95de-48bca7cea47b', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '2027-01-04 09:00:01.568+00', 'eu', 'submitted', '{"kind":"transfer","sourceAccountId":"3b46b7b6-08c6-4ab9-8f45-721e3febcd87","executionDate":"2027-02-01","payeeId":"c958a55e-f764-4730-ab93-5ca8e85cb92e","amount":{"minorUnits":25000,"currency":"EUR"},"reference":"Order 1042"}', '3b46b7b6-08c6-4ab9-8f45-721e3febcd87', 'EUR', 'c958a55e-f764-4730-ab93-5ca8e85cb92e', '{"name":"Holzhandel Brandt","iban":"DE89370400440532013000","accountNumber":null,"bic":null,"clearingCode":null,"town":null,"country":"DE"}', 'DE89370400440532013000', 25000, 'EUR', 0, 0, 0, 25000, false, NULL, '2027-02-01', 'Order 1042', 'GILTK3HQ6NJdRLi-d90iF15Wdc9eTzt7WaciU9tv5JQ', false, '{}', NULL, true, NULL, '2027-01-31 23:00:00+00', NULL, NULL, NULL, false),
	('41aaafaf-3191-45ba-bdfd-27b2c93230ee', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 4, '41aaafaf-3191-45ba-bdfd-27b2c93230ee', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', '2027-01-04 09:00:01.607+00', 'eu', 'draft', '{"kind":"transfer","sourceAccountId":"3b46b7b6-08c6-4ab9-8f45-721e3febcd87","executionDate":"2027-01-04","payeeId":"c958a55e-f764-4730-ab93-5ca8e85cb92e","amount":{"minorUnits":100,"currency":"EUR"},"reference":"Order 1042"}', '3b46b7b6-08c6-4ab9-8f45-721e3febcd87', 'EUR', 'c958a55e-f764-4730-ab93-5ca8e85cb92e', '{"name":"Holzhandel Brandt","iban":"DE89370400440532013000","accountNumber":null,"bic":null,"clearingCode":null,"town":null,"country":"DE"}', 'DE89370400440532013000', 100, 'EUR', 0, 0, 0, NULL, false, NULL, '2027-01-04', 'Order 1042', NULL, false, '{}', NULL, false, NULL, NULL, NULL, NULL, NULL, false);
INSERT INTO public.preferences (user_id, business_id, settings) VALUES
	('984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '{"theme": "dark"}');
INSERT INTO public.rate_limit_counters (key, expires_at, request_count) VALUES
	('failedSignInsPerAddress 127.0.0.1', '2027-01-04 09:15:00+00', 0),
	('unconfirmedSmsCodesPerUser 984eaa6f-cef1-4db7-a82c-9cc1017807e3', '2027-01-04 10:00:00+00', 0);
INSERT INTO public.session_tokens (access_token_hash, refresh_token_hash, business_id, session_id, issued_at, refresh_request_id, successor_seed) VALUES
	('\x6897718786cd3be6187061abfa4ded410a3c41bf295fb396f295d14cb069a996', '\x17a4aef9fe6a5f9d4abf425927f389f7a1fdf72960053e8f078e9ae273c9dd42', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '6c883d61-ccdd-4730-95fc-23fed1faf523', '2027-01-04 09:00:00.919+00', NULL, NULL);
INSERT INTO public.sessions (id, business_id, user_id, device_id, browser, is_rooted, created_at, last_active_at, revoked_at) VALUES
	('6c883d61-ccdd-4730-95fc-23fed1faf523', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', '984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'a22dbc99-7ced-4271-af3a-0de673253336', NULL, false, '2027-01-04 09:00:00.919+00', '2027-01-04 09:00:00.919+00', NULL);
INSERT INTO public.supplier_accounts (business_id, currency, destination, payment_term_days) VALUES
	('faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', NULL, '{"name":"Nordbau Baustoffe GmbH","iban":"DE02120300000000202051","accountNumber":null,"bic":"BYLADEM1001","clearingCode":null,"town":"Hamburg","country":"DE"}', 30);
INSERT INTO public.users (id, business_id, username, display_name, phone, roles, approval_limit, password_hash, is_active, created_at) VALUES
	('984eaa6f-cef1-4db7-a82c-9cc1017807e3', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'user-0e04d621886f', 'Anna Keller', '+4915176964888', '{payer,approver}', 500000, '$argon2id$v=19$m=19456,t=2,p=1$XepMvNYKUtBxJIquemdlLw$s9D8DBvqfCkZLZlvx7pfvBtECX33ZyZsIE3Zv/cpEEw', true, '2027-01-04 09:00:00.495+00'),
	('3a5978e2-1fd9-4a5f-8588-a5439f278684', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'user-f3faa65fe692', 'Ben Vogel', '+4915111407625', '{payer}', 500000, '$argon2id$v=19$m=19456,t=2,p=1$LfBJYebjbmzZvyDCsm3sVg$2NQXTGMORPZGcjteSti9lCp+dJm7tQnKKfnGX9hDgMk', true, '2027-01-04 09:00:00.496+00'),
	('ca7d0d4d-89e9-4bcc-b7d6-49a6c2c419ad', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'user-ff35112687f5', 'Clara Roth', '+4915126184753', '{approver}', 500000, '$argon2id$v=19$m=19456,t=2,p=1$iUrW6pLHvv1gvwc4at26jw$X53rMjaWufiQ7WfITbyUCRe1mT1+Z5UEkQCMXR1cwc0', true, '2027-01-04 09:00:00.496+00'),
	('31b66308-3638-4da2-ac49-83822c7fa5bb', 'faa31f83-0aaa-4bb8-ab12-a76f0b86ba67', 'snapshot', 'Dora Lenz', '+4915167907511', '{payer,approver}', 500000, '$argon2id$v=19$m=19456,t=2,p=1$hfOdg7MbtOYlout0yBV8vg$YafCvkt3KSwI9eTECRI80OnUgc0/6nuHB174NRnPEYM', true, '2027-01-04 09:00:00.981+00');
SELECT pg_catalog.setval('public.accounts_sequence_seq', 1, true);
SELECT pg_catalog.setval('public.audit_events_id_seq', 21, true);
SELECT pg_catalog.setval('public.credit_applications_id_seq', 1, true);
SELECT pg_catalog.setval('public.discounts_id_seq', 2, true);
SELECT pg_catalog.setval('public.invoice_queries_sequence_seq', 1, true);
SELECT pg_catalog.setval('public.ledger_entries_id_seq', 4, true);
SELECT pg_catalog.setval('public.ledger_postings_id_seq', 2, true);
SELECT pg_catalog.setval('public.payments_sequence_seq', 4, true);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_business_id_id_currency_key UNIQUE (business_id, id, currency);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_business_id_id_key UNIQUE (business_id, id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_iban_key UNIQUE (iban);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.api_keys
    ADD CONSTRAINT api_keys_key_hash_key UNIQUE (key_hash);
ALTER TABLE ONLY public.api_keys
    ADD CONSTRAINT api_keys_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_events
    ADD CONSTRAINT audit_events_pkey PRIMARY KEY (subject_id, id);
ALTER TABLE ONLY public.bank_bookings
    ADD CONSTRAINT bank_bookings_payment_id_type_key UNIQUE (payment_id, type);
ALTER TABLE ONLY public.bank_bookings
    ADD CONSTRAINT bank_bookings_pkey PRIMARY KEY (booking_id);
ALTER TABLE ONLY public.businesses
    ADD CONSTRAINT businesses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.contradicting_results
    ADD CONSTRAINT contradicting_results_pkey PRIMARY KEY (payment_id, payment_status, reported_status);
ALTER TABLE ONLY public.credit_applications
    ADD CONSTRAINT credit_applications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.credit_notes
    ADD CONSTRAINT credit_notes_pkey PRIMARY KEY (business_id, number);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_business_id_user_id_id_key UNIQUE (business_id, user_id, id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.discount_daily_totals
    ADD CONSTRAINT discount_daily_totals_pkey PRIMARY KEY (business_id, date, currency, type);
ALTER TABLE ONLY public.discount_reminders
    ADD CONSTRAINT discount_reminders_pkey PRIMARY KEY (business_id, date);
ALTER TABLE ONLY public.discounts
    ADD CONSTRAINT discounts_pkey PRIMARY KEY (business_id, earned_at, id);
ALTER TABLE ONLY public.exchange_rates
    ADD CONSTRAINT exchange_rates_pkey PRIMARY KEY (currency);
ALTER TABLE ONLY public.feed_events
    ADD CONSTRAINT feed_events_pkey PRIMARY KEY (business_id, event_id);
ALTER TABLE ONLY public.holds
    ADD CONSTRAINT holds_pkey PRIMARY KEY (payment_id);
ALTER TABLE ONLY public.invoice_allocations
    ADD CONSTRAINT invoice_allocations_pkey PRIMARY KEY (payment_id, "position");
ALTER TABLE ONLY public.invoice_details
    ADD CONSTRAINT invoice_details_pkey PRIMARY KEY (business_id, invoice_id);
ALTER TABLE ONLY public.invoice_prices
    ADD CONSTRAINT invoice_prices_pkey PRIMARY KEY (business_id, sku, issue_date, invoice_number);
ALTER TABLE ONLY public.invoice_queries
    ADD CONSTRAINT invoice_queries_pkey PRIMARY KEY (business_id, id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_business_id_number_key UNIQUE (business_id, number);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_pkey PRIMARY KEY (business_id, id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ledger_postings
    ADD CONSTRAINT ledger_postings_business_id_id_key UNIQUE (business_id, id);
ALTER TABLE ONLY public.ledger_postings
    ADD CONSTRAINT ledger_postings_idempotency_key_key UNIQUE (idempotency_key);
ALTER TABLE ONLY public.ledger_postings
    ADD CONSTRAINT ledger_postings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.original_documents
    ADD CONSTRAINT original_documents_pkey PRIMARY KEY (business_id, document_type, number, media_type);
ALTER TABLE ONLY public.password_setup_codes
    ADD CONSTRAINT password_setup_codes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.payee_verifications
    ADD CONSTRAINT payee_verifications_pkey PRIMARY KEY (business_id, order_id, iban, name);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_business_id_id_key UNIQUE (business_id, id);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_id_business_id_key UNIQUE (id, business_id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.preferences
    ADD CONSTRAINT preferences_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.qr_codes
    ADD CONSTRAINT qr_codes_code_hash_key UNIQUE (code_hash);
ALTER TABLE ONLY public.qr_codes
    ADD CONSTRAINT qr_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limit_counters
    ADD CONSTRAINT rate_limit_counters_pkey PRIMARY KEY (key, expires_at);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_pkey PRIMARY KEY (access_token_hash);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_refresh_token_hash_key UNIQUE (refresh_token_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_id_business_id_key UNIQUE (id, business_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (username_hash);
ALTER TABLE ONLY public.sign_in_nonces
    ADD CONSTRAINT sign_in_nonces_pkey PRIMARY KEY (nonce_hash);
ALTER TABLE ONLY public.sms_challenges
    ADD CONSTRAINT sms_challenges_challenge_hash_key UNIQUE (challenge_hash);
ALTER TABLE ONLY public.sms_challenges
    ADD CONSTRAINT sms_challenges_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_business_id_id_key UNIQUE (business_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_username_key UNIQUE (username);
CREATE INDEX credit_applications_by_invoice ON public.credit_applications USING btree (business_id, invoice_id);
CREATE INDEX credit_notes_by_invoice ON public.credit_notes USING btree (business_id, invoice_id);
CREATE INDEX invoice_allocations_completed ON public.invoice_allocations USING btree (invoice_id) WHERE (status = ANY (ARRAY['settled'::text, 'reversed'::text]));
CREATE INDEX invoice_queries_by_invoice ON public.invoice_queries USING btree (business_id, invoice_id);
CREATE INDEX invoice_queries_by_sequence ON public.invoice_queries USING btree (business_id, sequence);
CREATE INDEX invoices_by_issue_date ON public.invoices USING btree (business_id, issue_date, number) INCLUDE (search_key);
CREATE INDEX invoices_by_number_trigram ON public.invoices USING gin (business_id, search_key public.gin_trgm_ops);
CREATE INDEX invoices_by_superseded_number ON public.invoices USING btree (business_id, superseded_number) WHERE (superseded_number IS NOT NULL);
CREATE INDEX invoices_paid_by_due_date ON public.invoices USING btree (business_id, due_date, number) WHERE (outstanding = 0);
CREATE INDEX invoices_paid_by_gross ON public.invoices USING btree (business_id, gross, number) WHERE (outstanding = 0);
CREATE INDEX invoices_queried ON public.invoices USING btree (business_id, due_date, number) WHERE has_open_query;
CREATE INDEX invoices_unpaid ON public.invoices USING btree (business_id, due_date, number) WHERE (outstanding > 0);
CREATE INDEX invoices_with_excess ON public.invoices USING btree (business_id) WHERE (excess > 0);
CREATE INDEX ledger_entries_by_account ON public.ledger_entries USING btree (account_id, booking_date, id) WHERE (account_id IS NOT NULL);
CREATE UNIQUE INDEX one_active_reservation_per_invoice ON public.invoice_allocations USING btree (invoice_id) WHERE (status = ANY (ARRAY['reserved'::text, 'dispatched'::text]));
CREATE INDEX payments_by_destination ON public.payments USING btree (business_id, destination_key) WHERE (status = 'executed'::text);
CREATE INDEX payments_by_next_attempt ON public.payments USING btree (next_attempt_at) WHERE (next_attempt_at IS NOT NULL);
CREATE INDEX payments_by_order ON public.payments USING btree (order_id) WHERE (order_id <> id);
CREATE INDEX payments_by_status ON public.payments USING btree (business_id, status, sequence);
CREATE INDEX session_tokens_by_session ON public.session_tokens USING btree (session_id);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE UNIQUE INDEX supplier_accounts_by_currency ON public.supplier_accounts USING btree (business_id, COALESCE(currency, ''::text));
CREATE TRIGGER audit_events_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.audit_events FOR EACH STATEMENT EXECUTE FUNCTION public.reject_modification();
CREATE TRIGGER discounts_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.discounts FOR EACH STATEMENT EXECUTE FUNCTION public.reject_modification();
CREATE TRIGGER ledger_entries_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION public.reject_modification();
CREATE TRIGGER ledger_entries_balance AFTER INSERT ON public.ledger_entries REFERENCING NEW TABLE AS inserted_entries FOR EACH STATEMENT EXECUTE FUNCTION public.check_postings_balance();
CREATE TRIGGER ledger_postings_append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.ledger_postings FOR EACH STATEMENT EXECUTE FUNCTION public.reject_modification();
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.api_keys
    ADD CONSTRAINT api_keys_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.bank_bookings
    ADD CONSTRAINT bank_bookings_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.bank_bookings
    ADD CONSTRAINT bank_bookings_payment_id_business_id_fkey FOREIGN KEY (payment_id, business_id) REFERENCES public.payments(id, business_id);
ALTER TABLE ONLY public.contradicting_results
    ADD CONSTRAINT contradicting_results_payment_id_business_id_fkey FOREIGN KEY (payment_id, business_id) REFERENCES public.payments(id, business_id);
ALTER TABLE ONLY public.credit_applications
    ADD CONSTRAINT credit_applications_business_id_invoice_id_fkey FOREIGN KEY (business_id, invoice_id) REFERENCES public.invoices(business_id, id);
ALTER TABLE ONLY public.credit_notes
    ADD CONSTRAINT credit_notes_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.credit_notes
    ADD CONSTRAINT credit_notes_business_id_invoice_id_fkey FOREIGN KEY (business_id, invoice_id) REFERENCES public.invoices(business_id, id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_business_id_user_id_fkey FOREIGN KEY (business_id, user_id) REFERENCES public.users(business_id, id);
ALTER TABLE ONLY public.discount_daily_totals
    ADD CONSTRAINT discount_daily_totals_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.discount_reminders
    ADD CONSTRAINT discount_reminders_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.discounts
    ADD CONSTRAINT discounts_business_id_invoice_id_fkey FOREIGN KEY (business_id, invoice_id) REFERENCES public.invoices(business_id, id);
ALTER TABLE ONLY public.feed_events
    ADD CONSTRAINT feed_events_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.holds
    ADD CONSTRAINT holds_business_id_account_id_fkey FOREIGN KEY (business_id, account_id) REFERENCES public.accounts(business_id, id);
ALTER TABLE ONLY public.holds
    ADD CONSTRAINT holds_payment_id_business_id_fkey FOREIGN KEY (payment_id, business_id) REFERENCES public.payments(id, business_id);
ALTER TABLE ONLY public.invoice_allocations
    ADD CONSTRAINT invoice_allocations_business_id_invoice_id_fkey FOREIGN KEY (business_id, invoice_id) REFERENCES public.invoices(business_id, id);
ALTER TABLE ONLY public.invoice_allocations
    ADD CONSTRAINT invoice_allocations_payment_id_business_id_fkey FOREIGN KEY (payment_id, business_id) REFERENCES public.payments(id, business_id);
ALTER TABLE ONLY public.invoice_details
    ADD CONSTRAINT invoice_details_business_id_invoice_id_fkey FOREIGN KEY (business_id, invoice_id) REFERENCES public.invoices(business_id, id);
ALTER TABLE ONLY public.invoice_queries
    ADD CONSTRAINT invoice_queries_business_id_invoice_id_fkey FOREIGN KEY (business_id, invoice_id) REFERENCES public.invoices(business_id, id);
ALTER TABLE ONLY public.invoice_queries
    ADD CONSTRAINT invoice_queries_business_id_user_id_fkey FOREIGN KEY (business_id, user_id) REFERENCES public.users(business_id, id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_business_id_superseded_by_fkey FOREIGN KEY (business_id, superseded_by) REFERENCES public.invoices(business_id, id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_business_id_account_id_currency_fkey FOREIGN KEY (business_id, account_id, currency) REFERENCES public.accounts(business_id, id, currency);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_business_id_posting_id_fkey FOREIGN KEY (business_id, posting_id) REFERENCES public.ledger_postings(business_id, id);
ALTER TABLE ONLY public.ledger_postings
    ADD CONSTRAINT ledger_postings_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.ledger_postings
    ADD CONSTRAINT ledger_postings_payment_id_business_id_fkey FOREIGN KEY (payment_id, business_id) REFERENCES public.payments(id, business_id);
ALTER TABLE ONLY public.original_documents
    ADD CONSTRAINT original_documents_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.password_setup_codes
    ADD CONSTRAINT password_setup_codes_business_id_user_id_fkey FOREIGN KEY (business_id, user_id) REFERENCES public.users(business_id, id);
ALTER TABLE ONLY public.payee_verifications
    ADD CONSTRAINT payee_verifications_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_business_id_user_id_fkey FOREIGN KEY (business_id, user_id) REFERENCES public.users(business_id, id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_business_id_approved_by_fkey FOREIGN KEY (business_id, approved_by) REFERENCES public.users(business_id, id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_business_id_created_by_fkey FOREIGN KEY (business_id, created_by) REFERENCES public.users(business_id, id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_business_id_payee_id_fkey FOREIGN KEY (business_id, payee_id) REFERENCES public.payees(business_id, id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_business_id_source_account_id_source_currency_fkey FOREIGN KEY (business_id, source_account_id, source_currency) REFERENCES public.accounts(business_id, id, currency);
ALTER TABLE ONLY public.preferences
    ADD CONSTRAINT preferences_business_id_user_id_fkey FOREIGN KEY (business_id, user_id) REFERENCES public.users(business_id, id);
ALTER TABLE ONLY public.qr_codes
    ADD CONSTRAINT qr_codes_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.qr_codes
    ADD CONSTRAINT qr_codes_desktop_session_id_business_id_fkey FOREIGN KEY (desktop_session_id, business_id) REFERENCES public.sessions(id, business_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.qr_codes
    ADD CONSTRAINT qr_codes_scanning_session_id_business_id_fkey FOREIGN KEY (scanning_session_id, business_id) REFERENCES public.sessions(id, business_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_session_id_business_id_fkey FOREIGN KEY (session_id, business_id) REFERENCES public.sessions(id, business_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_business_id_user_id_device_id_fkey FOREIGN KEY (business_id, user_id, device_id) REFERENCES public.devices(business_id, user_id, id);
ALTER TABLE ONLY public.sign_in_nonces
    ADD CONSTRAINT sign_in_nonces_device_id_fkey FOREIGN KEY (device_id) REFERENCES public.devices(id);
ALTER TABLE ONLY public.sms_challenges
    ADD CONSTRAINT sms_challenges_business_id_user_id_fkey FOREIGN KEY (business_id, user_id) REFERENCES public.users(business_id, id);
ALTER TABLE ONLY public.supplier_accounts
    ADD CONSTRAINT supplier_accounts_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
