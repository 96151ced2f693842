SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
CREATE EXTENSION IF NOT EXISTS btree_gin WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE TYPE public.account_type AS ENUM (
    'current',
    'savings',
    'wallet'
);
CREATE TYPE public.alias_status AS ENUM (
    'pending',
    'active',
    'removed'
);
CREATE TYPE public.alias_step AS ENUM (
    'create',
    'remove'
);
CREATE TYPE public.alias_type AS ENUM (
    'phone',
    'email',
    'custom'
);
CREATE TYPE public.book AS ENUM (
    'customer',
    'fees',
    'settlement',
    'opening',
    'receivable'
);
CREATE TYPE public.code_purpose AS ENUM (
    'sign_in',
    'recovery',
    'alias'
);
CREATE TYPE public.id_kind AS ENUM (
    'national_id',
    'passport'
);
CREATE TYPE public.language AS ENUM (
    'fr',
    'en',
    'pt'
);
CREATE TYPE public.notification_event AS ENUM (
    'settled',
    'rejected',
    'failed',
    'returned',
    'corrected',
    'new_device',
    'device_revoked',
    'pin_changed',
    'pin_reset',
    'alias_added',
    'alias_refused',
    'alias_removed',
    'unusual_sign_in',
    'unusual_transfer'
);
CREATE TYPE public.notification_type AS ENUM (
    'transfer_in',
    'transfer_out',
    'request_received',
    'request_accepted',
    'request_declined',
    'scheduled_run',
    'security'
);
CREATE TYPE public.offer_status AS ENUM (
    'pending',
    'settled',
    'rejected'
);
CREATE TYPE public.platform AS ENUM (
    'ios',
    'android'
);
CREATE TYPE public.request_status AS ENUM (
    'pending',
    'accepted',
    'declined',
    'cancelled',
    'expired'
);
CREATE TYPE public.revocation AS ENUM (
    'SESSION_REVOKED',
    'PIN_TRIES_EXHAUSTED',
    'CUSTOMER_BLOCKED'
);
CREATE TYPE public.schedule_repeat AS ENUM (
    'none',
    'weekly',
    'monthly'
);
CREATE TYPE public.schedule_status AS ENUM (
    'active',
    'paused',
    'completed',
    'failed'
);
CREATE TYPE public.sign_in_stage AS ENUM (
    'match',
    'first_pin',
    'pin',
    'recovery',
    'new_pin'
);
CREATE TYPE public.transfer_direction AS ENUM (
    'out',
    'in'
);
CREATE TYPE public.transfer_error AS ENUM (
    'PAYEE_NOT_FOUND',
    'PAYEE_BLOCKED',
    'PAYEE_LIMIT',
    'INSTITUTION_UNAVAILABLE',
    'NETWORK_UNAVAILABLE',
    'TRANSFER_DECLINED'
);
CREATE TYPE public.transfer_kind AS ENUM (
    'payment',
    'return'
);
CREATE TYPE public.transfer_method AS ENUM (
    'alias',
    'iban',
    'qr',
    'request',
    'scheduled'
);
CREATE TYPE public.transfer_status AS ENUM (
    'initiated',
    'pending',
    'settled',
    'rejected',
    'failed'
);
CREATE FUNCTION public.refuse_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
  RAISE EXCEPTION '% is append only', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END $$;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.accounts (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    label text NOT NULL,
    iban text NOT NULL,
    type public.account_type NOT NULL,
    is_default boolean NOT NULL,
    opened_on date NOT NULL,
    balance bigint NOT NULL,
    held bigint NOT NULL,
    version bigint NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    payment_address text,
    address_due_at timestamp(3) with time zone,
    CONSTRAINT accounts_no_overdraft CHECK (((held >= 0) AND (held <= balance)))
)
WITH (fillfactor='70');
CREATE TABLE public.aliases (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    account_id uuid NOT NULL,
    type public.alias_type NOT NULL,
    value text NOT NULL,
    contact_hash text,
    status public.alias_status NOT NULL,
    verified_at timestamp(3) with time zone,
    removed_at timestamp(3) with time zone,
    network_step public.alias_step,
    due_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT aliases_step_is_due CHECK (((network_step IS NULL) = (due_at IS NULL)))
);
CREATE TABLE public.audit_events (
    created_at timestamp(3) with time zone NOT NULL,
    user_id uuid NOT NULL,
    device_id uuid,
    action text NOT NULL,
    subject_id uuid,
    note text,
    fraud_score smallint
);
CREATE TABLE public.beneficiaries (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    alias_or_iban text NOT NULL COLLATE pg_catalog."C",
    known json NOT NULL,
    last_used_at timestamp(3) with time zone
);
CREATE TABLE public.codes (
    id uuid NOT NULL,
    purpose public.code_purpose NOT NULL,
    subject text NOT NULL,
    hash text NOT NULL,
    tries_left smallint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.contradictions (
    id uuid NOT NULL,
    end_to_end_id text NOT NULL COLLATE pg_catalog."C",
    recorded text NOT NULL,
    claimed text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    resolved_at timestamp(3) with time zone,
    reason text
);
CREATE TABLE public.devices (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    token_hash text NOT NULL COLLATE pg_catalog."C",
    session_hash text NOT NULL,
    pin_key text NOT NULL,
    biometric_key text,
    push_token text,
    platform public.platform NOT NULL,
    model text NOT NULL,
    revoked public.revocation,
    last_seen_at timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
)
WITH (fillfactor='80');
CREATE TABLE public.early_callbacks (
    id uuid NOT NULL,
    end_to_end_id text NOT NULL COLLATE pg_catalog."C",
    message jsonb NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.entries (
    movement_id uuid NOT NULL,
    book public.book NOT NULL,
    account_id uuid,
    amount bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT entries_well_formed CHECK (((amount <> 0) AND ((book = 'customer'::public.book) = (account_id IS NOT NULL))))
);
CREATE TABLE public.lookup_answers (
    end_to_end_id text NOT NULL,
    message json NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.lookups (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    recipient json NOT NULL,
    terms json NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.notifications (
    user_id uuid NOT NULL,
    sequence integer NOT NULL,
    type public.notification_type NOT NULL,
    event public.notification_event,
    payload_id uuid NOT NULL,
    name text,
    amount bigint,
    account_id uuid,
    read boolean NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.offers (
    id text NOT NULL COLLATE pg_catalog."C",
    message jsonb NOT NULL,
    user_id uuid,
    account_id uuid,
    request_id uuid,
    refusal text,
    status public.offer_status NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    due_at timestamp(3) with time zone,
    CONSTRAINT offers_never_stranded CHECK (((status = 'pending'::public.offer_status) = (due_at IS NOT NULL)))
);
CREATE TABLE public.quota_use (
    key text NOT NULL COLLATE pg_catalog."C",
    used integer NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.quotes (
    id uuid NOT NULL,
    lookup_id uuid NOT NULL,
    "order" json NOT NULL,
    schedule jsonb,
    warnings jsonb NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.requests (
    id uuid NOT NULL,
    end_to_end_id text,
    reference text NOT NULL,
    amount bigint NOT NULL,
    reason text,
    status public.request_status NOT NULL,
    being_paid boolean NOT NULL,
    institution text,
    requester_id uuid,
    requester_name text NOT NULL,
    requester_handle jsonb NOT NULL,
    to_account_id uuid,
    credit_id uuid,
    payer_user_id uuid,
    payer_name text,
    payer_alias text NOT NULL,
    payer_key text,
    debit_id uuid,
    delivered boolean,
    share_token text,
    message_id text,
    refusal_due_at timestamp(3) with time zone,
    expires_at timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT requests_amount CHECK ((amount > 0)),
    CONSTRAINT requests_locked_while_pending CHECK (((status = 'pending'::public.request_status) OR (NOT being_paid)))
);
CREATE TABLE public.schedules (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    account_id uuid NOT NULL,
    beneficiary_id uuid NOT NULL,
    known jsonb NOT NULL,
    terms jsonb NOT NULL,
    corridor text NOT NULL,
    amount bigint NOT NULL,
    fee bigint NOT NULL,
    reason text,
    repeat public.schedule_repeat NOT NULL,
    anchor_day smallint NOT NULL,
    country text NOT NULL,
    next_run_on date NOT NULL,
    last_run_on date,
    status public.schedule_status NOT NULL,
    error_code text,
    last_transfer_id uuid,
    due_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT schedules_amounts CHECK (((amount > 0) AND (fee >= 0))),
    CONSTRAINT schedules_due_while_active CHECK (((status = 'active'::public.schedule_status) = (due_at IS NOT NULL)))
);
CREATE TABLE public.sign_ins (
    ticket_hash text NOT NULL,
    contact text NOT NULL,
    stage public.sign_in_stage NOT NULL,
    user_id uuid,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.transfers (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    account_id uuid NOT NULL,
    direction public.transfer_direction NOT NULL,
    kind public.transfer_kind NOT NULL,
    method public.transfer_method NOT NULL,
    status public.transfer_status NOT NULL,
    error_code public.transfer_error,
    end_to_end_id text NOT NULL COLLATE pg_catalog."C",
    over_network boolean NOT NULL,
    amount bigint NOT NULL,
    fee bigint NOT NULL,
    reason text,
    counterparty_name text NOT NULL,
    counterparty_id text NOT NULL,
    institution text NOT NULL,
    search_name text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    settled_at timestamp(3) with time zone,
    payee_key text COLLATE pg_catalog."C",
    limit_day date,
    daily_limit bigint,
    sale_key text,
    request_id uuid,
    schedule_id uuid,
    routing json,
    due_at timestamp(3) with time zone,
    CONSTRAINT transfers_amounts CHECK (((amount > 0) AND (fee >= 0))),
    CONSTRAINT transfers_never_stranded CHECK (((status = ANY (ARRAY['initiated'::public.transfer_status, 'pending'::public.transfer_status])) = (due_at IS NOT NULL))),
    CONSTRAINT transfers_settled_at CHECK (((status = 'settled'::public.transfer_status) = (settled_at IS NOT NULL)))
);
CREATE TABLE public.used_keys (
    key uuid NOT NULL,
    user_id uuid NOT NULL,
    content text,
    result_id uuid,
    refusal jsonb
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    customer_no text NOT NULL,
    name text NOT NULL,
    birth_date date NOT NULL,
    phone text NOT NULL,
    email text,
    country text NOT NULL,
    city text NOT NULL,
    id_kind public.id_kind NOT NULL,
    id_number text NOT NULL,
    language public.language NOT NULL,
    pin_hash text,
    wrong_pins integer NOT NULL,
    pin_retry_at timestamp(3) with time zone,
    blocked_at timestamp(3) with time zone,
    recovery jsonb,
    limit_day date,
    limit_used bigint NOT NULL,
    last_position jsonb,
    sequence integer NOT NULL,
    unread integer NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT users_counts CHECK (((limit_used >= 0) AND (unread >= 0)))
)
WITH (fillfactor='70');
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, '006bd3e477e85541014b23e462be1c8216121f4fa548ccfc9163cdc52fce14da', 1799354945332),
	(2, '3cfd3dc89ed5e4d148912194c881c46e45aec53b2daa69b8aeccdf8d48a72959', 1799354946971),
	(3, '045bc1f626c4c8d47cbbb0d00621d8c2378bbe37f2a141c71df962c874510179', 1799354948464);
INSERT INTO public.accounts VALUES
	('1c61e174-3c78-4742-926d-bcd7c7232f12', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN04SN0010100100000000000309', 'current', false, '2009-03-01', 0, 0, 3, '2027-01-12 09:47:21.341+00', 'bc36beae-9ddb-4410-8626-235f7f0f5f9e', NULL),
	('dc4b896a-f6b3-4f66-85f5-5afeec627570', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', '', 'BJ79BJ0010100100000000000200', 'current', true, '2000-03-01', 215000, 0, 3, '2027-01-12 09:47:21.708+00', '8e1464e9-cab5-409b-8f0c-beacf52c7bd0', NULL),
	('3f43c68c-b8c9-42f6-aa71-91beee526084', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN53SN0010100100000000000300', 'current', true, '2000-03-01', 50000, 0, 5, '2027-01-12 09:47:00.84+00', 'be96c4da-ecfc-48d4-86a1-179663d99e35', NULL),
	('144a771d-415a-4bef-b401-6f8cf239aa9e', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN74SN0010100100000000000310', 'current', false, '2010-03-01', 0, 0, 2, '2027-01-12 09:47:21.388+00', '3778d09b-b590-4ffd-8200-fd871b5dfc3f', NULL),
	('a0e5e8db-414e-41d0-a758-f38d103fe686', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN42SN0010100100000000000304', 'current', false, '2004-03-01', 6000, 0, 6, '2027-01-12 09:47:01.129+00', '730fbb70-8c8f-43dd-8135-4e8c5cb94bb1', NULL),
	('57fa4483-d63a-4fb9-8655-9d97e295a42e', '25ffcc75-f4f2-4155-8366-ce15926939e3', '', 'SN91SN0010100100000000000101', 'current', false, '2001-03-01', 87500, 0, 7, '2027-01-12 09:47:21.708+00', 'fa8df0c3-3b70-43ef-8dce-a3d17a747261', NULL),
	('8124e65e-ed20-49ff-819a-a04bd2211489', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN26SN0010100100000000000301', 'current', false, '2001-03-01', 29900, 0, 6, '2027-01-12 09:47:00.933+00', '4831ed71-b1a3-44c4-834c-c799be08e6be', NULL),
	('9b2aaf1a-8b9b-47df-911d-07dc4b3e1e3d', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN85SN0010100100000000000306', 'current', false, '2006-03-01', 0, 0, 2, '2027-01-12 09:47:21.207+00', 'b9acefca-8228-41b0-8619-20959ca54c21', NULL),
	('896b8e76-a494-4918-bd67-32c417e17c94', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN96SN0010100100000000000302', 'current', false, '2002-03-01', 29900, 0, 4, '2027-01-12 09:47:00.984+00', 'd35333f8-f340-470b-8142-c0dced748ae8', NULL),
	('7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN58SN0010100100000000000307', 'current', false, '2007-03-01', 20000, 0, 3, '2027-01-12 09:47:21.232+00', '190c9e2b-8a76-4f41-8055-8688ad7ad8c4', NULL),
	('6ea9279b-ae69-4d49-8cb4-84ad90db7606', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN69SN0010100100000000000303', 'current', false, '2003-03-01', 0, 0, 5, '2027-01-12 09:47:01.054+00', 'b513006c-633d-4049-8191-f35be963a63a', NULL),
	('981d4d93-12dd-4d70-89c0-4fd66976f9ca', '25ffcc75-f4f2-4155-8366-ce15926939e3', '', 'SN21SN0010100100000000000100', 'current', true, '2000-03-01', 866810, 28130, 14, '2027-01-12 09:58:00.136+00', '54d5a360-c0b0-4a34-86af-21d0edcb17b9', NULL),
	('87ab22bb-ef95-4a16-b219-6c0dbb630515', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN31SN0010100100000000000308', 'current', false, '2008-03-01', 0, 0, 3, '2027-01-12 09:47:21.273+00', 'd8c01a22-8ce4-4640-84d9-eb32bac11579', NULL),
	('b7a5aa96-de51-412d-a34a-007dc40f6ad2', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN15SN0010100100000000000305', 'current', false, '2005-03-01', 20000, 0, 1, '2027-01-12 09:47:21.192+00', 'b8b6291e-99d3-43e6-8d89-077ed2eb0ed2', NULL),
	('6929b8ff-fbfa-4557-bebf-c5237aaab3e1', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '', 'SN47SN0010100100000000000311', 'current', false, '2011-03-01', 14000, 0, 4, '2027-01-12 09:47:21.463+00', '9fc0cb7e-b67f-44b7-8ba3-c173ec285c44', NULL);
INSERT INTO public.aliases VALUES
	('436ed54c-e5d9-4425-bdfc-c2e2b18978ad', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'phone', '+221770000001', '6798de37a8e8dd0bf38dad27570babadb515a0c6351508a6cdfdb6afb4278860', 'active', '2027-01-12 09:47:00.695+00', NULL, NULL, NULL, '2027-01-12 09:47:00.654+00'),
	('2394f0bc-bd24-4476-b073-f9af1ad52735', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'custom', 'awa.sy', NULL, 'active', '2027-01-12 09:47:00.764+00', NULL, NULL, NULL, '2027-01-12 09:47:00.737+00');
INSERT INTO public.audit_events VALUES
	('2027-01-12 09:47:00.144+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'firstSignIn', NULL, 'newDevice', 25),
	('2027-01-12 09:47:00.308+00', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', '9c7f9b96-fdd1-4cd5-add4-93740ee67d40', 'firstSignIn', NULL, 'newDevice', 25),
	('2027-01-12 09:47:00.451+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'firstSignIn', NULL, 'newDevice', 25),
	('2027-01-12 09:47:00.654+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'addAlias', NULL, 'pin', NULL),
	('2027-01-12 09:47:00.737+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'addAlias', NULL, 'pin', NULL),
	('2027-01-12 09:47:00.809+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ed41-7334-8a62-6e007310565c', 'pin newDevice newPayee', 45),
	('2027-01-12 09:47:00.84+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-ed41-7334-8a62-6e007310565c', 'ESNB0012027011209470021SNFCEERCXPGP rejected: Report', NULL),
	('2027-01-12 09:47:00.888+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'pin newDevice newPayee', 45),
	('2027-01-12 09:47:00.927+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'ESNB00120270112094700ZV4ETCPF36VDT4 rejected: Report', NULL),
	('2027-01-12 09:47:00.933+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'ESNB00120270112094700ZV4ETCPF36VDT4 settled: Report', NULL),
	('2027-01-12 09:47:00.965+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', 'pin newDevice', 25),
	('2027-01-12 09:47:00.984+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', 'ESNB00120270112094700FH8M4SN5P9WWF8 settled: Report', NULL),
	('2027-01-12 09:47:01.014+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', 'pin newDevice', 25),
	('2027-01-12 09:47:01.048+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ee2f-761d-a8b9-e5764d99e971', 'pin newDevice newPayee', 45),
	('2027-01-12 09:47:01.054+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', 'ESNB00120270112094700WHEW0417Q1YXJ4 settled: Report', NULL),
	('2027-01-12 09:47:01.072+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'pin newDevice', 25),
	('2027-01-12 09:47:01.105+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ee69-70d8-befb-f2b64bbbbb5d', 'pin newDevice', 25),
	('2027-01-12 09:47:01.122+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'ESNB001202701120947011DKD0JC43E90GH settled: Report', NULL),
	('2027-01-12 09:47:01.129+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'ESNB001202701120947011DKD0JC43E90GH rejected: Report', NULL),
	('2027-01-12 09:47:21.192+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-eebf-7012-b3c8-35961e4aa743', 'ECIB832202701120947012C1C28BD84ECD2 settled: Report', NULL),
	('2027-01-12 09:47:21.207+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-eec9-700f-a15a-c2c8c85e4f10', 'ECIB83220270112094721707064958A762C rejected: Report', NULL),
	('2027-01-12 09:47:21.225+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'ECIB83220270112094721476330134187D4 rejected: Report', NULL),
	('2027-01-12 09:47:21.232+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'ECIB83220270112094721476330134187D4 settled: Report', NULL),
	('2027-01-12 09:47:21.265+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ef09-7779-a750-99719ca2ee99', 'pin newDevice', 25),
	('2027-01-12 09:47:21.273+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', 'ECIB83220270112094721D8B5DAA592C113 rejected: Report', NULL),
	('2027-01-12 09:47:21.332+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ef4c-75ae-9f06-b45a8bb79555', 'pin newDevice', 25),
	('2027-01-12 09:47:21.341+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', 'ECIB8322027011209472166858A7A997B85 rejected: Report', NULL),
	('2027-01-12 09:47:21.388+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-ef83-74c9-8eca-c4f3764b2824', 'pin newDevice', 25),
	('2027-01-12 09:47:21.402+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-ef65-77af-b526-d6765fc4285b', 'ECIB83220270112094721E163A7D19B5769 rejected: Report', NULL),
	('2027-01-12 09:47:21.448+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a847450-8ca7-4225-8f21-ef1b4adc5ec3', 'pay', '01a2f2b4-efbf-7509-bc33-dc08fc1b380c', 'pin newDevice', 25),
	('2027-01-12 09:47:21.454+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'ECIB83220270112094721CE409C3A088E61 rejected: Report', NULL),
	('2027-01-12 09:47:21.463+00', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', NULL, 'resolve', '01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'ECIB83220270112094721CE409C3A088E61 settled: Report', NULL),
	('2027-01-12 09:47:21.485+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'pay', '01a2f2b4-efe5-7362-b4be-3e22f59d6d47', 'pin newDevice newPayee', 45),
	('2027-01-12 09:47:21.553+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'pay', '01a2f2b4-f028-771a-9b8b-d07a65fa7429', 'pin newDevice newPayee', 45),
	('2027-01-12 09:47:21.588+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'pay', '01a2f2b4-f04b-7651-93de-63767561441d', 'pin newDevice', 25),
	('2027-01-12 09:47:21.61+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'pay', '01a2f2b4-f061-72d2-a4e7-92f6e89e0bae', 'pin newDevice', 25),
	('2027-01-12 09:47:21.642+00', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', '9c7f9b96-fdd1-4cd5-add4-93740ee67d40', 'deviceRevoked', NULL, 'SESSION_REVOKED', NULL),
	('2027-01-12 09:47:21.642+00', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'b16f62c9-551f-4069-8494-56b9af589aa1', 'pinReset', NULL, 'newDevice', 25),
	('2027-01-12 09:47:21.708+00', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'b16f62c9-551f-4069-8494-56b9af589aa1', 'pay', '01a2f2b4-f0c3-758d-9118-0c53218803cf', 'pin newDevice newPayee', 45),
	('2027-01-12 09:47:21.728+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'createSchedule', '01a2f2b4-f0d8-756f-bae6-e7570a80c032', 'pin', NULL),
	('2027-01-12 09:47:21.753+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'createSchedule', '01a2f2b4-f0f1-7040-8301-2bb803b0bc73', 'pin', NULL),
	('2027-01-12 09:47:21.77+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'createSchedule', '01a2f2b4-f102-74bc-8fee-1eaa7a1a6f93', 'pin', NULL),
	('2027-01-12 09:47:21.775+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'pauseSchedule', '01a2f2b4-f102-74bc-8fee-1eaa7a1a6f93', NULL, NULL),
	('2027-01-12 09:58:00.074+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'pay', '01a2f2b4-f171-7669-be19-2e3b0cd4aeb3', 'pin newDevice', 25),
	('2027-01-12 09:58:00.101+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'pay', '01a2f2b4-f18d-71bd-9bdf-4216d901ff79', 'pin newDevice', 25),
	('2027-01-12 09:58:00.136+00', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'dc6c8952-2c67-440d-9f79-589ee72f76b0', 'pay', '01a2f2b4-f1af-75dd-ad70-4d3066334869', 'pin newDevice newPayee', 45);
INSERT INTO public.beneficiaries VALUES
	('01a2f2b4-ed57-728c-bb67-830d8d57e26c', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '+221775550201', '{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"}', '2027-01-12 09:47:00.913+00'),
	('01a2f2b4-ee2f-761d-a8b9-ecc87b142cae', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'SN91SN0010100100000000000101', '{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"}', '2027-01-12 09:47:21.448+00'),
	('01a2f2b4-f0c3-758d-9118-1614d572aa61', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'SN91SN0010100100000000000101', '{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"}', '2027-01-12 09:47:21.708+00'),
	('01a2f2b4-efe5-7362-b4be-4406dbf4e790', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'BJ79BJ0010100100000000000200', '{"handle":{"type":"iban","value":"BJ79BJ0010100100000000000200"},"shownAs":"BJ79BJ0010100100000000000200","payee":{"name":"Bio Tchané","institution":"Kinkeli","country":"BJ"},"accountKey":"_1hQAL5KBZ6v-lDEMhWUs-","holderKey":"RHvnBFAsWegvrvTYT5a9Rb"}', '2027-01-12 09:47:21.485+00'),
	('01a2f2b4-f0f0-7299-8223-838a6b95ed69', '25ffcc75-f4f2-4155-8366-ce15926939e3', '+221785550202', '{"handle":{"type":"phone","value":"+221785550202"},"shownAs":"+221785550202","payee":{"name":"Mariama Sow","institution":"Pirogue Money","country":"SN"},"accountKey":"-lcEpVs6di0RD67eaiGLxM","holderKey":"Cs30y-c3KWILJpFBO2Wkjc"}', NULL),
	('01a2f2b4-f02f-706f-8e6b-d49a0e3ca9da', '25ffcc75-f4f2-4155-8366-ce15926939e3', '+221775550201', '{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"}', '2027-01-12 09:47:21.56+00');
INSERT INTO public.devices VALUES
	('9c7f9b96-fdd1-4cd5-add4-93740ee67d40', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', '5990938c9a0e96a9822eeff5b65612d71eff9ce94c65336ea0739d5e21a64b61', '451be110401a88c62f388094fb57b217f19cb7e0277ec253f397802ecbe0d1de', 'qkBTBU2iJAf7vP5XuDYrH00EwuEqs9IxJnyfkK/cmkcsWvauNhvR9ErkUcy4El3UJNRGv2pQN5Abhb3S', NULL, NULL, 'android', 'Itel A60', 'SESSION_REVOKED', '2027-01-12 09:47:00.308+00', '2027-01-12 09:47:00.308+00'),
	('dc6c8952-2c67-440d-9f79-589ee72f76b0', '25ffcc75-f4f2-4155-8366-ce15926939e3', '6e5bcdfe98921d045a2c17b6cc2d4f26ceafaafbab6b1de18010293a21260113', '06459a380b2ee14f7c2703a583c349f040c749c570c74bf9040b69b8c1dea4a9', '7UeuM2LtxnFZH3D7t/8xxwPuJjliGVElcwYtApc6h8hMH+CBM7Pid5rsxOnwF+ipfhGvI17ClulTZ9K4', NULL, NULL, 'android', 'Itel A60', NULL, '2027-01-12 09:58:00.053+00', '2027-01-12 09:47:00.144+00'),
	('b16f62c9-551f-4069-8494-56b9af589aa1', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', '6a3932da29508c24b06b27d1c75b9e21e738596f70b568eaac28e6e0febd14e5', 'a5e4f1493facf6e8b22ccdd53f999df2601ccbb60e3ef67bc725d1857505698b', 'g6g5ooT/+1qGkDaXFzqSUSAwkMB0sovzQLpwdWfJI7aHQBW1V67U38cvKvbzHd0qkhkVxN6NCyw7179f', NULL, NULL, 'android', 'Itel A60', NULL, '2027-01-12 09:58:00.212+00', '2027-01-12 09:47:21.642+00'),
	('7a847450-8ca7-4225-8f21-ef1b4adc5ec3', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'ca0789e783d32f67315979b6d5023b28cb1591a79c69fb3cd5708763dcada385', '47a57848a728505ab7b1bdcfbc62171db4303ec656fc1a5e2096a5e911d1c0fd', 'NhNVxGG5gyfxjtb1gCHYO46Assh/ylYoraMoFd91zvlPJbObdEndD1rfBtw7Dwpz36BAH7BceBIKwaIH', NULL, NULL, 'android', 'Itel A60', NULL, '2027-01-12 09:58:00.244+00', '2027-01-12 09:47:00.451+00');
INSERT INTO public.early_callbacks VALUES
	('01a2f2b4-f193-7726-8757-c946b4991a30', 'ESNB00120270112095800CFQNNGKFVHWMCH', '{"type": "moneyReturned", "amount": 2000, "endToEndId": "ESNB00120270112095800CFQNNGKFVHWMCH"}', '2027-01-12 09:58:00.108+00');
INSERT INTO public.entries VALUES
	('981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'customer', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 900000, '2027-01-12 09:47:00.033+00'),
	('981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'opening', NULL, -900000, '2027-01-12 09:47:00.033+00'),
	('dc4b896a-f6b3-4f66-85f5-5afeec627570', 'customer', 'dc4b896a-f6b3-4f66-85f5-5afeec627570', 200000, '2027-01-12 09:47:00.267+00'),
	('dc4b896a-f6b3-4f66-85f5-5afeec627570', 'opening', NULL, -200000, '2027-01-12 09:47:00.267+00'),
	('3f43c68c-b8c9-42f6-aa71-91beee526084', 'customer', '3f43c68c-b8c9-42f6-aa71-91beee526084', 50000, '2027-01-12 09:47:00.395+00'),
	('3f43c68c-b8c9-42f6-aa71-91beee526084', 'opening', NULL, -50000, '2027-01-12 09:47:00.395+00'),
	('8124e65e-ed20-49ff-819a-a04bd2211489', 'customer', '8124e65e-ed20-49ff-819a-a04bd2211489', 50000, '2027-01-12 09:47:00.395+00'),
	('8124e65e-ed20-49ff-819a-a04bd2211489', 'opening', NULL, -50000, '2027-01-12 09:47:00.395+00'),
	('896b8e76-a494-4918-bd67-32c417e17c94', 'customer', '896b8e76-a494-4918-bd67-32c417e17c94', 50000, '2027-01-12 09:47:00.395+00'),
	('896b8e76-a494-4918-bd67-32c417e17c94', 'opening', NULL, -50000, '2027-01-12 09:47:00.395+00'),
	('6ea9279b-ae69-4d49-8cb4-84ad90db7606', 'customer', '6ea9279b-ae69-4d49-8cb4-84ad90db7606', 21000, '2027-01-12 09:47:00.395+00'),
	('6ea9279b-ae69-4d49-8cb4-84ad90db7606', 'opening', NULL, -21000, '2027-01-12 09:47:00.395+00'),
	('a0e5e8db-414e-41d0-a758-f38d103fe686', 'customer', 'a0e5e8db-414e-41d0-a758-f38d103fe686', 21000, '2027-01-12 09:47:00.395+00'),
	('a0e5e8db-414e-41d0-a758-f38d103fe686', 'opening', NULL, -21000, '2027-01-12 09:47:00.395+00'),
	('01a2f2b4-ed41-7334-8a62-6e007310565c', 'customer', '3f43c68c-b8c9-42f6-aa71-91beee526084', -20100, '2027-01-12 09:47:00.831+00'),
	('01a2f2b4-ed41-7334-8a62-6e007310565c', 'settlement', NULL, 20000, '2027-01-12 09:47:00.831+00'),
	('01a2f2b4-ed41-7334-8a62-6e007310565c', 'fees', NULL, 100, '2027-01-12 09:47:00.831+00'),
	('01a2f2b4-ed41-7334-8a62-6e007310565c', 'customer', '3f43c68c-b8c9-42f6-aa71-91beee526084', 20100, '2027-01-12 09:47:00.84+00'),
	('01a2f2b4-ed41-7334-8a62-6e007310565c', 'settlement', NULL, -20000, '2027-01-12 09:47:00.84+00'),
	('01a2f2b4-ed41-7334-8a62-6e007310565c', 'fees', NULL, -100, '2027-01-12 09:47:00.84+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'customer', '8124e65e-ed20-49ff-819a-a04bd2211489', -20100, '2027-01-12 09:47:00.913+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'settlement', NULL, 20000, '2027-01-12 09:47:00.913+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'fees', NULL, 100, '2027-01-12 09:47:00.913+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'customer', '8124e65e-ed20-49ff-819a-a04bd2211489', 20100, '2027-01-12 09:47:00.927+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'settlement', NULL, -20000, '2027-01-12 09:47:00.927+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'fees', NULL, -100, '2027-01-12 09:47:00.927+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'customer', '8124e65e-ed20-49ff-819a-a04bd2211489', -20100, '2027-01-12 09:47:00.933+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'settlement', NULL, 20000, '2027-01-12 09:47:00.933+00'),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'fees', NULL, 100, '2027-01-12 09:47:00.933+00'),
	('01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', 'customer', '896b8e76-a494-4918-bd67-32c417e17c94', -20100, '2027-01-12 09:47:00.984+00'),
	('01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', 'settlement', NULL, 20000, '2027-01-12 09:47:00.984+00'),
	('01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', 'fees', NULL, 100, '2027-01-12 09:47:00.984+00'),
	('01a2f2b4-ee2f-761d-a8b9-e5764d99e971', 'customer', '6ea9279b-ae69-4d49-8cb4-84ad90db7606', -15000, '2027-01-12 09:47:01.048+00'),
	('01a2f2b4-ee2f-761d-a8b9-e5764d99e971', 'customer', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 15000, '2027-01-12 09:47:01.048+00'),
	('01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', 'customer', '6ea9279b-ae69-4d49-8cb4-84ad90db7606', -6000, '2027-01-12 09:47:01.054+00'),
	('01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', 'receivable', NULL, -14100, '2027-01-12 09:47:01.054+00'),
	('01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', 'settlement', NULL, 20000, '2027-01-12 09:47:01.054+00'),
	('01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', 'fees', NULL, 100, '2027-01-12 09:47:01.054+00'),
	('01a2f2b4-ee69-70d8-befb-f2b64bbbbb5d', 'customer', 'a0e5e8db-414e-41d0-a758-f38d103fe686', -15000, '2027-01-12 09:47:01.105+00'),
	('01a2f2b4-ee69-70d8-befb-f2b64bbbbb5d', 'customer', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 15000, '2027-01-12 09:47:01.105+00'),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'customer', 'a0e5e8db-414e-41d0-a758-f38d103fe686', -6000, '2027-01-12 09:47:01.122+00'),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'receivable', NULL, -14100, '2027-01-12 09:47:01.122+00'),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'settlement', NULL, 20000, '2027-01-12 09:47:01.122+00'),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'fees', NULL, 100, '2027-01-12 09:47:01.122+00'),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'customer', 'a0e5e8db-414e-41d0-a758-f38d103fe686', 6000, '2027-01-12 09:47:01.129+00'),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'receivable', NULL, 14100, '2027-01-12 09:47:01.129+00'),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'settlement', NULL, -20000, '2027-01-12 09:47:01.129+00'),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'fees', NULL, -100, '2027-01-12 09:47:01.129+00'),
	('01a2f2b4-eebf-7012-b3c8-35961e4aa743', 'customer', 'b7a5aa96-de51-412d-a34a-007dc40f6ad2', 20000, '2027-01-12 09:47:21.192+00'),
	('01a2f2b4-eebf-7012-b3c8-35961e4aa743', 'settlement', NULL, -20000, '2027-01-12 09:47:21.192+00'),
	('01a2f2b4-eec9-700f-a15a-c2c8c85e4f10', 'customer', '9b2aaf1a-8b9b-47df-911d-07dc4b3e1e3d', 20000, '2027-01-12 09:47:21.202+00'),
	('01a2f2b4-eec9-700f-a15a-c2c8c85e4f10', 'settlement', NULL, -20000, '2027-01-12 09:47:21.202+00'),
	('01a2f2b4-eec9-700f-a15a-c2c8c85e4f10', 'customer', '9b2aaf1a-8b9b-47df-911d-07dc4b3e1e3d', -20000, '2027-01-12 09:47:21.207+00'),
	('01a2f2b4-eec9-700f-a15a-c2c8c85e4f10', 'settlement', NULL, 20000, '2027-01-12 09:47:21.207+00'),
	('01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'customer', '7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', 20000, '2027-01-12 09:47:21.218+00'),
	('01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'settlement', NULL, -20000, '2027-01-12 09:47:21.218+00'),
	('01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'customer', '7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', -20000, '2027-01-12 09:47:21.225+00'),
	('01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'settlement', NULL, 20000, '2027-01-12 09:47:21.225+00'),
	('01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'customer', '7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', 20000, '2027-01-12 09:47:21.232+00'),
	('01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'settlement', NULL, -20000, '2027-01-12 09:47:21.232+00'),
	('01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', 'customer', '87ab22bb-ef95-4a16-b219-6c0dbb630515', 20000, '2027-01-12 09:47:21.243+00'),
	('01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', 'settlement', NULL, -20000, '2027-01-12 09:47:21.243+00'),
	('01a2f2b4-ef09-7779-a750-99719ca2ee99', 'customer', '87ab22bb-ef95-4a16-b219-6c0dbb630515', -6000, '2027-01-12 09:47:21.265+00'),
	('01a2f2b4-ef09-7779-a750-99719ca2ee99', 'customer', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 6000, '2027-01-12 09:47:21.265+00'),
	('01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', 'customer', '87ab22bb-ef95-4a16-b219-6c0dbb630515', -14000, '2027-01-12 09:47:21.273+00'),
	('01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', 'receivable', NULL, -6000, '2027-01-12 09:47:21.273+00'),
	('01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', 'settlement', NULL, 20000, '2027-01-12 09:47:21.273+00'),
	('01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', 'customer', '1c61e174-3c78-4742-926d-bcd7c7232f12', 20000, '2027-01-12 09:47:21.291+00'),
	('01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', 'settlement', NULL, -20000, '2027-01-12 09:47:21.291+00'),
	('01a2f2b4-ef4c-75ae-9f06-b45a8bb79555', 'customer', '1c61e174-3c78-4742-926d-bcd7c7232f12', -500, '2027-01-12 09:47:21.332+00'),
	('01a2f2b4-ef4c-75ae-9f06-b45a8bb79555', 'customer', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 500, '2027-01-12 09:47:21.332+00'),
	('01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', 'customer', '1c61e174-3c78-4742-926d-bcd7c7232f12', -19500, '2027-01-12 09:47:21.341+00'),
	('01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', 'receivable', NULL, -500, '2027-01-12 09:47:21.341+00'),
	('01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', 'settlement', NULL, 20000, '2027-01-12 09:47:21.341+00'),
	('01a2f2b4-ef65-77af-b526-d6765fc4285b', 'customer', '144a771d-415a-4bef-b401-6f8cf239aa9e', 20000, '2027-01-12 09:47:21.358+00'),
	('01a2f2b4-ef65-77af-b526-d6765fc4285b', 'settlement', NULL, -20000, '2027-01-12 09:47:21.358+00'),
	('01a2f2b4-ef83-74c9-8eca-c4f3764b2824', 'customer', '144a771d-415a-4bef-b401-6f8cf239aa9e', -20000, '2027-01-12 09:47:21.388+00'),
	('01a2f2b4-ef83-74c9-8eca-c4f3764b2824', 'customer', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 20000, '2027-01-12 09:47:21.388+00'),
	('01a2f2b4-ef65-77af-b526-d6765fc4285b', 'receivable', NULL, -20000, '2027-01-12 09:47:21.402+00'),
	('01a2f2b4-ef65-77af-b526-d6765fc4285b', 'settlement', NULL, 20000, '2027-01-12 09:47:21.402+00'),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'customer', '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', 20000, '2027-01-12 09:47:21.421+00'),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'settlement', NULL, -20000, '2027-01-12 09:47:21.421+00'),
	('01a2f2b4-efbf-7509-bc33-dc08fc1b380c', 'customer', '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', -6000, '2027-01-12 09:47:21.448+00'),
	('01a2f2b4-efbf-7509-bc33-dc08fc1b380c', 'customer', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 6000, '2027-01-12 09:47:21.448+00'),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'customer', '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', -14000, '2027-01-12 09:47:21.454+00'),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'receivable', NULL, -6000, '2027-01-12 09:47:21.454+00'),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'settlement', NULL, 20000, '2027-01-12 09:47:21.454+00'),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'customer', '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', 14000, '2027-01-12 09:47:21.463+00'),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'receivable', NULL, 6000, '2027-01-12 09:47:21.463+00'),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'settlement', NULL, -20000, '2027-01-12 09:47:21.463+00'),
	('01a2f2b4-efe5-7362-b4be-3e22f59d6d47', 'customer', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', -40040, '2027-01-12 09:47:21.485+00'),
	('01a2f2b4-efe5-7362-b4be-3e22f59d6d47', 'customer', 'dc4b896a-f6b3-4f66-85f5-5afeec627570', 40000, '2027-01-12 09:47:21.485+00'),
	('01a2f2b4-efe5-7362-b4be-3e22f59d6d47', 'fees', NULL, 40, '2027-01-12 09:47:21.485+00'),
	('01a2f2b4-f028-771a-9b8b-d07a65fa7429', 'customer', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', -30150, '2027-01-12 09:47:21.56+00'),
	('01a2f2b4-f028-771a-9b8b-d07a65fa7429', 'settlement', NULL, 30000, '2027-01-12 09:47:21.56+00'),
	('01a2f2b4-f028-771a-9b8b-d07a65fa7429', 'fees', NULL, 150, '2027-01-12 09:47:21.56+00'),
	('01a2f2b4-f037-7399-9f3e-221192d884ed', 'customer', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 30000, '2027-01-12 09:47:21.568+00'),
	('01a2f2b4-f037-7399-9f3e-221192d884ed', 'settlement', NULL, -30000, '2027-01-12 09:47:21.568+00'),
	('01a2f2b4-f06d-721c-94bb-f53d17d26019', 'customer', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 7000, '2027-01-12 09:47:21.622+00'),
	('01a2f2b4-f06d-721c-94bb-f53d17d26019', 'settlement', NULL, -7000, '2027-01-12 09:47:21.622+00'),
	('01a2f2b4-f0c3-758d-9118-0c53218803cf', 'customer', 'dc4b896a-f6b3-4f66-85f5-5afeec627570', -25000, '2027-01-12 09:47:21.708+00'),
	('01a2f2b4-f0c3-758d-9118-0c53218803cf', 'customer', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 25000, '2027-01-12 09:47:21.708+00');
INSERT INTO public.lookup_answers VALUES
	('ESNB001202701120958002M42MTDN1VC969', '{"type":"lookupAnswered","endToEndId":"ESNB001202701120958002M42MTDN1VC969","answer":{"name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","alias":"+221775550201","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}', '2027-01-12 09:59:00.058+00'),
	('ESNB00120270112095800CFQNNGKFVHWMCH', '{"type":"lookupAnswered","endToEndId":"ESNB00120270112095800CFQNNGKFVHWMCH","answer":{"name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","alias":"+221775550201","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}', '2027-01-12 09:59:00.092+00'),
	('ESNB00120270112095800SBM9GN07Z7VRQW', '{"type":"lookupAnswered","endToEndId":"ESNB00120270112095800SBM9GN07Z7VRQW","answer":{"name":"Mariama Sow","participant":"SNE821","country":"SN","account":"221785550202","alias":"+221785550202","idNumber":"SN195550202","details":{"typeClient":"P","typeCompteClient":"TRAN","otherClient":"221785550202","villeClient":"Kaolack","systemeIdentificationClient":"NIDN"}}}', '2027-01-12 09:59:00.126+00'),
	('ESNB001202701120958001SDQ7K9RNN5JMV', '{"type":"lookupAnswered","endToEndId":"ESNB001202701120958001SDQ7K9RNN5JMV","answer":{"name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","alias":"+221775550201","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}', '2027-01-12 09:59:00.15+00'),
	('ESNB00120270112095800QAWZ90FGDFP82P', '{"type":"lookupAnswered","endToEndId":"ESNB00120270112095800QAWZ90FGDFP82P","answer":{"name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","alias":"+221775550201","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}', '2027-01-12 09:59:00.163+00');
INSERT INTO public.lookups VALUES
	('01a2f2b4-ed29-76c1-a967-979788535537', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB0012027011209470021SNFCEERCXPGP","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:00.787+00'),
	('01a2f2b4-ed7d-74c4-8ffa-93a122c209d9', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB00120270112094700ZV4ETCPF36VDT4","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:00.87+00'),
	('01a2f2b4-edce-77fd-b728-0d36725b6c8b', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB00120270112094700FH8M4SN5P9WWF8","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:00.951+00'),
	('01a2f2b4-ee02-7239-92d9-19ee9b26e1ba', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB00120270112094700WHEW0417Q1YXJ4","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:01.003+00'),
	('01a2f2b4-ee22-727d-8079-b6d3f560aba0', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB00120270112094701E1WA71H8W15J1Q","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:01.035+00'),
	('01a2f2b4-ee3e-724d-b58c-d840e00a7545', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB001202701120947011DKD0JC43E90GH","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:01.063+00'),
	('01a2f2b4-ee53-71b9-84db-528fd0ba54a2', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB0012027011209470130XFZ8D7F8KKH4","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:01.084+00'),
	('01a2f2b4-eef8-73cd-a111-1245b1cc81fb', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB00120270112094721DMTHDQNEV0QMZQ","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:21.249+00'),
	('01a2f2b4-ef35-7398-9e7a-a0c1bc52fc04', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB00120270112094721NMZS8K73PSBCYT","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:21.31+00'),
	('01a2f2b4-ef6c-71cb-86ac-02ad048ca4fa', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB00120270112094721DR1QVYHVXYY13S","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:21.365+00'),
	('01a2f2b4-efae-763c-bd52-c4fefd6fd0e5', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '{"endToEndId":"ESNB0012027011209472100VZ8HATR8TGED","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:21.431+00'),
	('01a2f2b4-efda-727a-8599-ff8bc11638f1', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112094721W2FGTHQR0G2CYC","known":{"handle":{"type":"iban","value":"BJ79BJ0010100100000000000200"},"shownAs":"BJ79BJ0010100100000000000200","payee":{"name":"Bio Tchané","institution":"Kinkeli","country":"BJ"},"accountKey":"_1hQAL5KBZ6v-lDEMhWUs-","holderKey":"RHvnBFAsWegvrvTYT5a9Rb"},"route":{"via":"bank","userId":"7eeaa279-0ef9-4c1a-af26-26901883e3a9","accountId":"dc4b896a-f6b3-4f66-85f5-5afeec627570"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:21.475+00'),
	('01a2f2b4-f0bb-7709-b441-556ca8a0d871', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', '{"endToEndId":"EBJB00120270112094721X0096HMN367KWT","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:21.7+00'),
	('01a2f2b4-f016-76a8-b97a-861ea22fae70', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112094721ETQA8WV6W8XDD1","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:21.535+00'),
	('01a2f2b4-f042-73b8-9189-355f63d6aa04', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112094721FRPE1WV14J3MW9","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:21.579+00'),
	('01a2f2b4-f058-714d-a6b6-6ef70125e150', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112094721X661V8QJEGC9NS","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:21.601+00'),
	('01a2f2b4-f0cb-76ce-985b-03c98ab5a8ce', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112094721JMQW9DQETPASKV","known":{"handle":{"type":"iban","value":"BJ79BJ0010100100000000000200"},"shownAs":"BJ79BJ0010100100000000000200","payee":{"name":"Bio Tchané","institution":"Kinkeli","country":"BJ"},"accountKey":"_1hQAL5KBZ6v-lDEMhWUs-","holderKey":"RHvnBFAsWegvrvTYT5a9Rb"},"route":{"via":"bank","userId":"7eeaa279-0ef9-4c1a-af26-26901883e3a9","accountId":"dc4b896a-f6b3-4f66-85f5-5afeec627570"}}', '{"method":"iban","channel":"633"}', '2027-01-12 10:02:21.716+00'),
	('01a2f2b4-f0e6-7468-a025-9386f51c42ec', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112094721552HHV9Q3REHZ9","known":{"handle":{"type":"phone","value":"+221785550202"},"shownAs":"+221785550202","payee":{"name":"Mariama Sow","institution":"Pirogue Money","country":"SN"},"accountKey":"-lcEpVs6di0RD67eaiGLxM","holderKey":"Cs30y-c3KWILJpFBO2Wkjc"},"route":{"via":"network","party":{"alias":"+221785550202","name":"Mariama Sow","participant":"SNE821","country":"SN","account":"221785550202","idNumber":"SN195550202","details":{"typeClient":"P","typeCompteClient":"TRAN","otherClient":"221785550202","villeClient":"Kaolack","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:21.743+00'),
	('01a2f2b4-f0f8-706d-9d55-e2446ea363d1', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB001202701120947210STE3MHHQG8Q1M","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:02:21.761+00'),
	('01a2f2b4-f163-751f-9589-fcf808b041f0', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB001202701120958002M42MTDN1VC969","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:13:00.06+00'),
	('01a2f2b4-f184-7072-a9db-b1fec20d503f', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112095800CFQNNGKFVHWMCH","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:13:00.093+00'),
	('01a2f2b4-f1a7-772e-9648-62d238b6a09f', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112095800SBM9GN07Z7VRQW","known":{"handle":{"type":"phone","value":"+221785550202"},"shownAs":"+221785550202","payee":{"name":"Mariama Sow","institution":"Pirogue Money","country":"SN"},"accountKey":"-lcEpVs6di0RD67eaiGLxM","holderKey":"Cs30y-c3KWILJpFBO2Wkjc"},"route":{"via":"network","party":{"alias":"+221785550202","name":"Mariama Sow","participant":"SNE821","country":"SN","account":"221785550202","idNumber":"SN195550202","details":{"typeClient":"P","typeCompteClient":"TRAN","otherClient":"221785550202","villeClient":"Kaolack","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:13:00.128+00'),
	('01a2f2b4-f1bf-70a8-8eea-3c0ba958d196', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB001202701120958001SDQ7K9RNN5JMV","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:13:00.152+00'),
	('01a2f2b4-f1cb-769e-88f6-42d9735a2fd6', '25ffcc75-f4f2-4155-8366-ce15926939e3', '{"endToEndId":"ESNB00120270112095800QAWZ90FGDFP82P","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}}', '{"method":"alias","channel":"633"}', '2027-01-12 10:13:00.164+00');
INSERT INTO public.notifications VALUES
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 1, 'security', 'alias_added', '436ed54c-e5d9-4425-bdfc-c2e2b18978ad', '+221770000001', NULL, NULL, false, '2027-01-12 09:47:00.715+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 2, 'security', 'alias_added', '2394f0bc-bd24-4476-b073-f9af1ad52735', 'awa.sy', NULL, NULL, false, '2027-01-12 09:47:00.764+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 1, 'transfer_out', 'settled', '01a2f2b4-ed41-7334-8a62-6e007310565c', 'Cheikh Fall', 20000, '3f43c68c-b8c9-42f6-aa71-91beee526084', false, '2027-01-12 09:47:00.831+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 2, 'transfer_out', 'corrected', '01a2f2b4-ed41-7334-8a62-6e007310565c', 'Cheikh Fall', 20000, '3f43c68c-b8c9-42f6-aa71-91beee526084', false, '2027-01-12 09:47:00.84+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 3, 'transfer_out', 'settled', '01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'Cheikh Fall', 20000, '8124e65e-ed20-49ff-819a-a04bd2211489', false, '2027-01-12 09:47:00.913+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 4, 'transfer_out', 'corrected', '01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'Cheikh Fall', 20000, '8124e65e-ed20-49ff-819a-a04bd2211489', false, '2027-01-12 09:47:00.927+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 5, 'transfer_out', 'corrected', '01a2f2b4-ed8f-753e-8426-95e6aa5ea829', 'Cheikh Fall', 20000, '8124e65e-ed20-49ff-819a-a04bd2211489', false, '2027-01-12 09:47:00.933+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 6, 'transfer_out', 'rejected', '01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', 'Cheikh Fall', 20000, '896b8e76-a494-4918-bd67-32c417e17c94', false, '2027-01-12 09:47:00.978+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 7, 'transfer_out', 'corrected', '01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', 'Cheikh Fall', 20000, '896b8e76-a494-4918-bd67-32c417e17c94', false, '2027-01-12 09:47:00.984+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 8, 'transfer_out', 'rejected', '01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', 'Cheikh Fall', 20000, '6ea9279b-ae69-4d49-8cb4-84ad90db7606', false, '2027-01-12 09:47:01.026+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 9, 'transfer_out', 'settled', '01a2f2b4-ee2f-761d-a8b9-e5764d99e971', 'Awa Sy', 15000, '6ea9279b-ae69-4d49-8cb4-84ad90db7606', false, '2027-01-12 09:47:01.048+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 3, 'transfer_in', 'settled', '01a2f2b4-ee2f-761d-a8b9-e98a6c69e20d', 'Coumba Ndao', 15000, '57fa4483-d63a-4fb9-8655-9d97e295a42e', false, '2027-01-12 09:47:01.048+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 10, 'transfer_out', 'corrected', '01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', 'Cheikh Fall', 20000, '6ea9279b-ae69-4d49-8cb4-84ad90db7606', false, '2027-01-12 09:47:01.054+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 11, 'transfer_out', 'rejected', '01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'Cheikh Fall', 20000, 'a0e5e8db-414e-41d0-a758-f38d103fe686', false, '2027-01-12 09:47:01.08+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 12, 'transfer_out', 'settled', '01a2f2b4-ee69-70d8-befb-f2b64bbbbb5d', 'Awa Sy', 15000, 'a0e5e8db-414e-41d0-a758-f38d103fe686', false, '2027-01-12 09:47:01.105+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 4, 'transfer_in', 'settled', '01a2f2b4-ee69-70d8-befb-f784887636ce', 'Coumba Ndao', 15000, '57fa4483-d63a-4fb9-8655-9d97e295a42e', false, '2027-01-12 09:47:01.105+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 13, 'transfer_out', 'corrected', '01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'Cheikh Fall', 20000, 'a0e5e8db-414e-41d0-a758-f38d103fe686', false, '2027-01-12 09:47:01.122+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 14, 'transfer_out', 'corrected', '01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', 'Cheikh Fall', 20000, 'a0e5e8db-414e-41d0-a758-f38d103fe686', false, '2027-01-12 09:47:01.129+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 15, 'transfer_in', 'settled', '01a2f2b4-eebf-7012-b3c8-35961e4aa743', 'Kouassi N’Guessan', 20000, 'b7a5aa96-de51-412d-a34a-007dc40f6ad2', false, '2027-01-12 09:47:21.192+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 16, 'transfer_in', 'settled', '01a2f2b4-eec9-700f-a15a-c2c8c85e4f10', 'Kouassi N’Guessan', 20000, '9b2aaf1a-8b9b-47df-911d-07dc4b3e1e3d', false, '2027-01-12 09:47:21.202+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 17, 'transfer_in', 'corrected', '01a2f2b4-eec9-700f-a15a-c2c8c85e4f10', 'Kouassi N’Guessan', 20000, '9b2aaf1a-8b9b-47df-911d-07dc4b3e1e3d', false, '2027-01-12 09:47:21.207+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 18, 'transfer_in', 'settled', '01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'Kouassi N’Guessan', 20000, '7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', false, '2027-01-12 09:47:21.218+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 19, 'transfer_in', 'corrected', '01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'Kouassi N’Guessan', 20000, '7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', false, '2027-01-12 09:47:21.225+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 20, 'transfer_in', 'corrected', '01a2f2b4-eed9-751c-99ea-c2c25a11e92b', 'Kouassi N’Guessan', 20000, '7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', false, '2027-01-12 09:47:21.232+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 21, 'transfer_in', 'settled', '01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', 'Kouassi N’Guessan', 20000, '87ab22bb-ef95-4a16-b219-6c0dbb630515', false, '2027-01-12 09:47:21.243+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 22, 'transfer_out', 'settled', '01a2f2b4-ef09-7779-a750-99719ca2ee99', 'Awa Sy', 6000, '87ab22bb-ef95-4a16-b219-6c0dbb630515', false, '2027-01-12 09:47:21.265+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 5, 'transfer_in', 'settled', '01a2f2b4-ef09-7779-a750-9eab9a2f7443', 'Coumba Ndao', 6000, '57fa4483-d63a-4fb9-8655-9d97e295a42e', false, '2027-01-12 09:47:21.265+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 23, 'transfer_in', 'corrected', '01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', 'Kouassi N’Guessan', 20000, '87ab22bb-ef95-4a16-b219-6c0dbb630515', false, '2027-01-12 09:47:21.273+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 24, 'transfer_in', 'settled', '01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', 'Kouassi N’Guessan', 20000, '1c61e174-3c78-4742-926d-bcd7c7232f12', false, '2027-01-12 09:47:21.291+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 25, 'transfer_out', 'settled', '01a2f2b4-ef4c-75ae-9f06-b45a8bb79555', 'Awa Sy', 500, '1c61e174-3c78-4742-926d-bcd7c7232f12', false, '2027-01-12 09:47:21.332+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 6, 'transfer_in', 'settled', '01a2f2b4-ef4c-75ae-9f06-b92aba1afbb0', 'Coumba Ndao', 500, '57fa4483-d63a-4fb9-8655-9d97e295a42e', false, '2027-01-12 09:47:21.332+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 26, 'transfer_in', 'corrected', '01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', 'Kouassi N’Guessan', 20000, '1c61e174-3c78-4742-926d-bcd7c7232f12', false, '2027-01-12 09:47:21.341+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 27, 'transfer_in', 'settled', '01a2f2b4-ef65-77af-b526-d6765fc4285b', 'Kouassi N’Guessan', 20000, '144a771d-415a-4bef-b401-6f8cf239aa9e', false, '2027-01-12 09:47:21.358+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 28, 'transfer_out', 'settled', '01a2f2b4-ef83-74c9-8eca-c4f3764b2824', 'Awa Sy', 20000, '144a771d-415a-4bef-b401-6f8cf239aa9e', false, '2027-01-12 09:47:21.388+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 7, 'transfer_in', 'settled', '01a2f2b4-ef83-74c9-8eca-c94d30cdd0e8', 'Coumba Ndao', 20000, '57fa4483-d63a-4fb9-8655-9d97e295a42e', false, '2027-01-12 09:47:21.388+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 29, 'transfer_in', 'corrected', '01a2f2b4-ef65-77af-b526-d6765fc4285b', 'Kouassi N’Guessan', 20000, '144a771d-415a-4bef-b401-6f8cf239aa9e', false, '2027-01-12 09:47:21.402+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 30, 'transfer_in', 'settled', '01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'Kouassi N’Guessan', 20000, '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', false, '2027-01-12 09:47:21.421+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 31, 'transfer_out', 'settled', '01a2f2b4-efbf-7509-bc33-dc08fc1b380c', 'Awa Sy', 6000, '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', false, '2027-01-12 09:47:21.448+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 8, 'transfer_in', 'settled', '01a2f2b4-efbf-7509-bc33-e3db81bf606d', 'Coumba Ndao', 6000, '57fa4483-d63a-4fb9-8655-9d97e295a42e', false, '2027-01-12 09:47:21.448+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 32, 'transfer_in', 'corrected', '01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'Kouassi N’Guessan', 20000, '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', false, '2027-01-12 09:47:21.454+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 33, 'transfer_in', 'corrected', '01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', 'Kouassi N’Guessan', 20000, '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', false, '2027-01-12 09:47:21.463+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 9, 'transfer_out', 'settled', '01a2f2b4-efe5-7362-b4be-3e22f59d6d47', 'Bio Tchané', 40000, '981d4d93-12dd-4d70-89c0-4fd66976f9ca', false, '2027-01-12 09:47:21.485+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 10, 'transfer_out', 'settled', '01a2f2b4-f028-771a-9b8b-d07a65fa7429', 'Cheikh Fall', 30000, '981d4d93-12dd-4d70-89c0-4fd66976f9ca', false, '2027-01-12 09:47:21.56+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 11, 'transfer_in', 'returned', '01a2f2b4-f037-7399-9f3e-221192d884ed', 'Cheikh Fall', 30000, '981d4d93-12dd-4d70-89c0-4fd66976f9ca', false, '2027-01-12 09:47:21.568+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 12, 'transfer_out', 'rejected', '01a2f2b4-f04b-7651-93de-63767561441d', 'Cheikh Fall', 9000, '981d4d93-12dd-4d70-89c0-4fd66976f9ca', false, '2027-01-12 09:47:21.594+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 13, 'transfer_out', 'failed', '01a2f2b4-f061-72d2-a4e7-92f6e89e0bae', 'Cheikh Fall', 9500, '981d4d93-12dd-4d70-89c0-4fd66976f9ca', false, '2027-01-12 09:47:21.614+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 14, 'transfer_in', 'settled', '01a2f2b4-f06d-721c-94bb-f53d17d26019', 'Kouassi N’Guessan', 7000, '981d4d93-12dd-4d70-89c0-4fd66976f9ca', false, '2027-01-12 09:47:21.622+00'),
	('7eeaa279-0ef9-4c1a-af26-26901883e3a9', 1, 'transfer_in', 'settled', '01a2f2b4-efe5-7362-b4be-40a9f2b347fc', 'Awa Sy', 40000, 'dc4b896a-f6b3-4f66-85f5-5afeec627570', true, '2027-01-12 09:47:21.485+00'),
	('7eeaa279-0ef9-4c1a-af26-26901883e3a9', 2, 'security', 'pin_reset', 'b16f62c9-551f-4069-8494-56b9af589aa1', 'Itel A60', NULL, NULL, true, '2027-01-12 09:47:21.642+00'),
	('7eeaa279-0ef9-4c1a-af26-26901883e3a9', 3, 'transfer_out', 'settled', '01a2f2b4-f0c3-758d-9118-0c53218803cf', 'Awa Sy', 25000, 'dc4b896a-f6b3-4f66-85f5-5afeec627570', false, '2027-01-12 09:47:21.708+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 15, 'transfer_in', 'settled', '01a2f2b4-f0c3-758d-9118-103bd8492c3a', 'Bio Tchané', 25000, '57fa4483-d63a-4fb9-8655-9d97e295a42e', false, '2027-01-12 09:47:21.708+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 16, 'request_received', NULL, '01a2f2b4-f10d-7203-b3ce-e0740b56a106', 'Bio Tchané', 3000, NULL, false, '2027-01-12 09:47:21.782+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 17, 'request_received', NULL, '01a2f2b4-f125-716f-8bc9-b3ec0e0a1aa3', 'Mariama Sow', 2500, NULL, false, '2027-01-12 09:47:21.806+00');
INSERT INTO public.offers VALUES
	('ECIB832202701120947012C1C28BD84ECD2', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 20000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOAa123d4d346058a6ce35e7926e3fa", "payeeIban": "SN15SN0010100100000000000305", "reference": null, "endToEndId": "ECIB832202701120947012C1C28BD84ECD2"}', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'b7a5aa96-de51-412d-a34a-007dc40f6ad2', NULL, NULL, 'settled', '2027-01-12 09:47:01.139+00', NULL),
	('ECIB83220270112094721707064958A762C', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 20000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOAd769620b487c814067cade3576a3", "payeeIban": "SN85SN0010100100000000000306", "reference": null, "endToEndId": "ECIB83220270112094721707064958A762C"}', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '9b2aaf1a-8b9b-47df-911d-07dc4b3e1e3d', NULL, NULL, 'rejected', '2027-01-12 09:47:21.197+00', NULL),
	('ECIB83220270112094721476330134187D4', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 20000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOAea75a9e84c118f3b1d787e52d9b6", "payeeIban": "SN58SN0010100100000000000307", "reference": null, "endToEndId": "ECIB83220270112094721476330134187D4"}', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', NULL, NULL, 'settled', '2027-01-12 09:47:21.213+00', NULL),
	('ECIB83220270112094721D8B5DAA592C113', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 20000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOA115f6ea2475590754a1d4c98af0f", "payeeIban": "SN31SN0010100100000000000308", "reference": null, "endToEndId": "ECIB83220270112094721D8B5DAA592C113"}', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '87ab22bb-ef95-4a16-b219-6c0dbb630515', NULL, NULL, 'rejected', '2027-01-12 09:47:21.238+00', NULL),
	('ECIB8322027011209472166858A7A997B85', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 20000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOA38bbc4ee4312be4dfca7cb7b9633", "payeeIban": "SN04SN0010100100000000000309", "reference": null, "endToEndId": "ECIB8322027011209472166858A7A997B85"}', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '1c61e174-3c78-4742-926d-bcd7c7232f12', NULL, NULL, 'rejected', '2027-01-12 09:47:21.285+00', NULL),
	('ECIB83220270112094721E163A7D19B5769', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 20000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOA85cc92244c7a9a1bdb4fb1b0945e", "payeeIban": "SN74SN0010100100000000000310", "reference": null, "endToEndId": "ECIB83220270112094721E163A7D19B5769"}', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '144a771d-415a-4bef-b401-6f8cf239aa9e', NULL, NULL, 'rejected', '2027-01-12 09:47:21.349+00', NULL),
	('ECIB83220270112094721CE409C3A088E61', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 20000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOA899a7b7f4230a21040cac30661f0", "payeeIban": "SN47SN0010100100000000000311", "reference": null, "endToEndId": "ECIB83220270112094721CE409C3A088E61"}', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', NULL, NULL, 'settled', '2027-01-12 09:47:21.415+00', NULL),
	('ECIB83220270112094721D7528A9FB74C21', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 7000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOA6df1ab1d49919ddb45fed00272f3", "payeeIban": "SN21SN0010100100000000000100", "reference": null, "endToEndId": "ECIB83220270112094721D7528A9FB74C21"}', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', NULL, NULL, 'settled', '2027-01-12 09:47:21.618+00', NULL),
	('ECIB83220270112095800E3C09D2BAD06DA', '{"type": "transferOffered", "payer": {"name": "Kouassi N’Guessan", "alias": "5be09c38-71fa-4d26-b4c8-9a7d21e6f303", "account": "CI20CI8320100101184930276534", "country": "CI", "details": {"ibanClient": "CI20CI8320100101184930276534", "typeClient": "P", "villeClient": "Abidjan", "typeCompteClient": "CACC", "systemeIdentificationClient": "NIDN"}, "idNumber": "CI197550203", "participant": "CIB832"}, "amount": 11000, "method": "alias", "reason": "Loyer", "messageId": "MPIUMOA980b31c7447db50b9addc3d224b9", "payeeIban": "SN21SN0010100100000000000100", "reference": null, "endToEndId": "ECIB83220270112095800E3C09D2BAD06DA"}', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', NULL, NULL, 'pending', '2027-01-12 09:58:00.048+00', '2027-01-12 09:59:00.048+00');
INSERT INTO public.quota_use VALUES
	('688e30b8ccfbfc106c2ef3303f942ed49c5494485ba8506ebc57e829e319c42b', 0, '2027-01-13 09:47:00.126+00'),
	('3d8acc9d17333ec43526ace1efa406312889d818d1f32dc0797aa8bd01f7d0ca', 1, '2027-01-13 09:47:00.404+00'),
	('3ee0f9e445a55a57b209a615ab6c504840c3f6dfc73d3c44e6236a183d05b874', 0, '2027-01-13 09:47:00.428+00'),
	('bcc41a316fa00bbb1a05df3f0cc528de48a3d2647b2710671e8c4f9f6e0f0e36', 3, '2027-01-13 09:47:00.095+00'),
	('de07d6d0d1127ea97fe85acbae4b2555068f4f3680e84bbaf9abec80aa38c1b5', 11, '2027-01-12 10:47:00.777+00'),
	('7eacb3c7ad92c7ae1aa7150e69db054762c0a8bf84f9adc6905e19a8fa4c567d', 6, '2027-01-13 09:47:00.092+00'),
	('e1d911ce9fbc036cc8651f1b79935946ed18a7ce9516f61eaf32796b3caaa2af', 2, '2027-01-13 09:47:00.281+00'),
	('9c8b9929eb5281a89adcb3e5870ce964e3a9dfd4f1e93f1321a19d7e1b10f03c', 0, '2027-01-13 09:47:00.293+00'),
	('29021d0df0b29c81fa5006ae1d09e9f8ece89c49f4b3ce28e6b3c1d981253ecb', 1, '2027-01-12 10:47:21.699+00'),
	('0828ca8b12cf168531ae0f371cc6dbc5e17777d12588d23a447eaf5c6b104a52', 1, '2027-01-13 09:47:21.78+00'),
	('6bc26de30eb037add481404b05ea460c00ea88da3c2f9f159359f797c91b6ef8', 1, '2027-01-13 09:47:21.79+00'),
	('fecbb036a2f4445502a5574135e3ebcfa728b0b3c081a20679b82748eb7b4a68', 12, '2027-01-12 10:47:21.471+00');
INSERT INTO public.quotes VALUES
	('01a2f2b4-ed36-73bf-8c59-05024ced8ee1', '01a2f2b4-ed29-76c1-a967-979788535537', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"3f43c68c-b8c9-42f6-aa71-91beee526084","recipient":{"endToEndId":"ESNB0012027011209470021SNFCEERCXPGP","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":20000,"fee":100,"reason":null}', NULL, '["first_payment"]', '2027-01-12 09:52:00.796+00'),
	('01a2f2b4-ed83-767a-9bc5-3da2b13b97ff', '01a2f2b4-ed7d-74c4-8ffa-93a122c209d9', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"8124e65e-ed20-49ff-819a-a04bd2211489","recipient":{"endToEndId":"ESNB00120270112094700ZV4ETCPF36VDT4","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":20000,"fee":100,"reason":null}', NULL, '["first_payment"]', '2027-01-12 09:52:00.875+00'),
	('01a2f2b4-edd5-7429-a23b-302496180c39', '01a2f2b4-edce-77fd-b728-0d36725b6c8b', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"896b8e76-a494-4918-bd67-32c417e17c94","recipient":{"endToEndId":"ESNB00120270112094700FH8M4SN5P9WWF8","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":20000,"fee":100,"reason":null}', NULL, '["possible_duplicate"]', '2027-01-12 09:52:00.957+00'),
	('01a2f2b4-ee08-750b-80f9-1858b4a8fabb', '01a2f2b4-ee02-7239-92d9-19ee9b26e1ba', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"6ea9279b-ae69-4d49-8cb4-84ad90db7606","recipient":{"endToEndId":"ESNB00120270112094700WHEW0417Q1YXJ4","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":20000,"fee":100,"reason":null}', NULL, '["possible_duplicate"]', '2027-01-12 09:52:01.008+00'),
	('01a2f2b4-ee26-748f-92fd-789d11061a28', '01a2f2b4-ee22-727d-8079-b6d3f560aba0', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"6ea9279b-ae69-4d49-8cb4-84ad90db7606","recipient":{"endToEndId":"ESNB00120270112094701E1WA71H8W15J1Q","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}},"terms":{"method":"iban","channel":"633"},"amount":15000,"fee":0,"reason":null}', NULL, '["first_payment"]', '2027-01-12 09:52:01.038+00'),
	('01a2f2b4-ee42-76ae-8b72-b3af0159d906', '01a2f2b4-ee3e-724d-b58c-d840e00a7545', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"a0e5e8db-414e-41d0-a758-f38d103fe686","recipient":{"endToEndId":"ESNB001202701120947011DKD0JC43E90GH","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":20000,"fee":100,"reason":null}', NULL, '["possible_duplicate"]', '2027-01-12 09:52:01.067+00'),
	('01a2f2b4-ee5f-7418-9f41-881038d7673f', '01a2f2b4-ee53-71b9-84db-528fd0ba54a2', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"a0e5e8db-414e-41d0-a758-f38d103fe686","recipient":{"endToEndId":"ESNB0012027011209470130XFZ8D7F8KKH4","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}},"terms":{"method":"iban","channel":"633"},"amount":15000,"fee":0,"reason":null}', NULL, '["possible_duplicate"]', '2027-01-12 09:52:01.095+00'),
	('01a2f2b4-eefe-7321-8a77-8df26971f2d2', '01a2f2b4-eef8-73cd-a111-1245b1cc81fb', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"87ab22bb-ef95-4a16-b219-6c0dbb630515","recipient":{"endToEndId":"ESNB00120270112094721DMTHDQNEV0QMZQ","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}},"terms":{"method":"iban","channel":"633"},"amount":6000,"fee":0,"reason":null}', NULL, '[]', '2027-01-12 09:52:21.253+00'),
	('01a2f2b4-ef3b-74c8-9023-b0c1707a74db', '01a2f2b4-ef35-7398-9e7a-a0c1bc52fc04', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"1c61e174-3c78-4742-926d-bcd7c7232f12","recipient":{"endToEndId":"ESNB00120270112094721NMZS8K73PSBCYT","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}},"terms":{"method":"iban","channel":"633"},"amount":500,"fee":0,"reason":null}', NULL, '[]', '2027-01-12 09:52:21.316+00'),
	('01a2f2b4-ef77-70be-a042-a7af569ac274', '01a2f2b4-ef6c-71cb-86ac-02ad048ca4fa', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"144a771d-415a-4bef-b401-6f8cf239aa9e","recipient":{"endToEndId":"ESNB00120270112094721DR1QVYHVXYY13S","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}},"terms":{"method":"iban","channel":"633"},"amount":20000,"fee":0,"reason":null}', NULL, '[]', '2027-01-12 09:52:21.375+00'),
	('01a2f2b4-efde-73ad-89c6-26811a054fb0', '01a2f2b4-efda-727a-8599-ff8bc11638f1', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB00120270112094721W2FGTHQR0G2CYC","known":{"handle":{"type":"iban","value":"BJ79BJ0010100100000000000200"},"shownAs":"BJ79BJ0010100100000000000200","payee":{"name":"Bio Tchané","institution":"Kinkeli","country":"BJ"},"accountKey":"_1hQAL5KBZ6v-lDEMhWUs-","holderKey":"RHvnBFAsWegvrvTYT5a9Rb"},"route":{"via":"bank","userId":"7eeaa279-0ef9-4c1a-af26-26901883e3a9","accountId":"dc4b896a-f6b3-4f66-85f5-5afeec627570"}},"terms":{"method":"iban","channel":"633"},"amount":40000,"fee":40,"reason":"Scolarité d’été"}', NULL, '["first_payment"]', '2027-01-12 09:52:21.479+00'),
	('01a2f2b4-f01f-73c1-ad14-82dd2848170a', '01a2f2b4-f016-76a8-b97a-861ea22fae70', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB00120270112094721ETQA8WV6W8XDD1","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":30000,"fee":150,"reason":null}', NULL, '["first_payment"]', '2027-01-12 09:52:21.544+00'),
	('01a2f2b4-f047-751a-a0c4-53d70f343cf6', '01a2f2b4-f042-73b8-9189-355f63d6aa04', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB00120270112094721FRPE1WV14J3MW9","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":9000,"fee":45,"reason":null}', NULL, '[]', '2027-01-12 09:52:21.583+00'),
	('01a2f2b4-f05d-703a-babc-3906bd4ec6e8', '01a2f2b4-f058-714d-a6b6-6ef70125e150', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB00120270112094721X661V8QJEGC9NS","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":9500,"fee":47,"reason":null}', NULL, '[]', '2027-01-12 09:52:21.606+00'),
	('01a2f2b4-f0cf-7320-bec5-b07928511def', '01a2f2b4-f0cb-76ce-985b-03c98ab5a8ce', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB00120270112094721JMQW9DQETPASKV","known":{"handle":{"type":"iban","value":"BJ79BJ0010100100000000000200"},"shownAs":"BJ79BJ0010100100000000000200","payee":{"name":"Bio Tchané","institution":"Kinkeli","country":"BJ"},"accountKey":"_1hQAL5KBZ6v-lDEMhWUs-","holderKey":"RHvnBFAsWegvrvTYT5a9Rb"},"route":{"via":"bank","userId":"7eeaa279-0ef9-4c1a-af26-26901883e3a9","accountId":"dc4b896a-f6b3-4f66-85f5-5afeec627570"}},"terms":{"method":"iban","channel":"633"},"amount":5000,"fee":0,"reason":null}', '{"date": "2027-01-31", "repeat": "monthly"}', '[]', '2027-01-12 09:52:21.719+00'),
	('01a2f2b4-f0ec-7239-8a65-f2ed2b356e6b', '01a2f2b4-f0e6-7468-a025-9386f51c42ec', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB00120270112094721552HHV9Q3REHZ9","known":{"handle":{"type":"phone","value":"+221785550202"},"shownAs":"+221785550202","payee":{"name":"Mariama Sow","institution":"Pirogue Money","country":"SN"},"accountKey":"-lcEpVs6di0RD67eaiGLxM","holderKey":"Cs30y-c3KWILJpFBO2Wkjc"},"route":{"via":"network","party":{"alias":"+221785550202","name":"Mariama Sow","participant":"SNE821","country":"SN","account":"221785550202","idNumber":"SN195550202","details":{"typeClient":"P","typeCompteClient":"TRAN","otherClient":"221785550202","villeClient":"Kaolack","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":12000,"fee":60,"reason":null}', '{"date": "2027-01-31", "repeat": "none"}', '["first_payment"]', '2027-01-12 09:52:21.747+00'),
	('01a2f2b4-f0fc-772d-a871-c87a65aba48d', '01a2f2b4-f0f8-706d-9d55-e2446ea363d1', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB001202701120947210STE3MHHQG8Q1M","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":1000,"fee":0,"reason":null}', '{"date": "2027-01-31", "repeat": "weekly"}', '[]', '2027-01-12 09:52:21.765+00'),
	('01a2f2b4-efba-7043-9496-8b8a19b24b3f', '01a2f2b4-efae-763c-bd52-c4fefd6fd0e5', '{"userId":"8620ce89-7b54-4c5f-9d82-f8e60ca04a82","accountId":"6929b8ff-fbfa-4557-bebf-c5237aaab3e1","recipient":{"endToEndId":"ESNB0012027011209472100VZ8HATR8TGED","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}},"terms":{"method":"iban","channel":"633"},"amount":6000,"fee":0,"reason":null}', NULL, '["possible_duplicate"]', '2027-01-12 09:52:21.437+00'),
	('01a2f2b4-f0bf-72bf-9b88-fb79b1aee258', '01a2f2b4-f0bb-7709-b441-556ca8a0d871', '{"userId":"7eeaa279-0ef9-4c1a-af26-26901883e3a9","accountId":"dc4b896a-f6b3-4f66-85f5-5afeec627570","recipient":{"endToEndId":"EBJB00120270112094721X0096HMN367KWT","known":{"handle":{"type":"iban","value":"SN91SN0010100100000000000101"},"shownAs":"SN91SN0010100100000000000101","payee":{"name":"Awa Sy","institution":"Kinkeli","country":"SN"},"accountKey":"QOX034nRBUlUaq1MKV2Vtb","holderKey":"84aoSPTQ4wUfI98htSkEkJ"},"route":{"via":"bank","userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"57fa4483-d63a-4fb9-8655-9d97e295a42e"}},"terms":{"method":"iban","channel":"633"},"amount":25000,"fee":0,"reason":null}', NULL, '["first_payment"]', '2027-01-12 09:52:21.703+00'),
	('01a2f2b4-f169-72f3-a5ec-ac8fcd7f9811', '01a2f2b4-f163-751f-9589-fcf808b041f0', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB001202701120958002M42MTDN1VC969","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":10000,"fee":50,"reason":null}', NULL, '[]', '2027-01-12 10:03:00.065+00'),
	('01a2f2b4-f189-7124-9165-36ceb4036348', '01a2f2b4-f184-7072-a9db-b1fec20d503f', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB00120270112095800CFQNNGKFVHWMCH","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":2000,"fee":0,"reason":null}', NULL, '[]', '2027-01-12 10:03:00.097+00'),
	('01a2f2b4-f1ab-7788-8173-740754cb7ca9', '01a2f2b4-f1a7-772e-9648-62d238b6a09f', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB00120270112095800SBM9GN07Z7VRQW","known":{"handle":{"type":"phone","value":"+221785550202"},"shownAs":"+221785550202","payee":{"name":"Mariama Sow","institution":"Pirogue Money","country":"SN"},"accountKey":"-lcEpVs6di0RD67eaiGLxM","holderKey":"Cs30y-c3KWILJpFBO2Wkjc"},"route":{"via":"network","party":{"alias":"+221785550202","name":"Mariama Sow","participant":"SNE821","country":"SN","account":"221785550202","idNumber":"SN195550202","details":{"typeClient":"P","typeCompteClient":"TRAN","otherClient":"221785550202","villeClient":"Kaolack","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":16000,"fee":80,"reason":null}', NULL, '["first_payment"]', '2027-01-12 10:03:00.131+00'),
	('01a2f2b4-f1c5-72ad-b5ae-7f23dad1f156', '01a2f2b4-f1bf-70a8-8eea-3c0ba958d196', '{"userId":"25ffcc75-f4f2-4155-8366-ce15926939e3","accountId":"981d4d93-12dd-4d70-89c0-4fd66976f9ca","recipient":{"endToEndId":"ESNB001202701120958001SDQ7K9RNN5JMV","known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"route":{"via":"network","party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}}}},"terms":{"method":"alias","channel":"633"},"amount":1500,"fee":0,"reason":null}', NULL, '[]', '2027-01-12 10:03:00.157+00');
INSERT INTO public.requests VALUES
	('01a2f2b4-f10d-7203-b3ce-e0740b56a106', 'EBJB00120270112094721TGGE9DYS9PZKH7', '5VJN72K1G97DWNWPAESC', 3000, NULL, 'pending', false, NULL, '7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'Bio Tchané', '{"type": "iban", "value": "BJ79BJ0010100100000000000200"}', 'dc4b896a-f6b3-4f66-85f5-5afeec627570', NULL, '25ffcc75-f4f2-4155-8366-ce15926939e3', 'Awa Sy', '+221770000001', 'Dcb_Xv6_U16YrCB81jL2d-', NULL, true, NULL, NULL, NULL, '2027-01-14 09:47:21.782+00', '2027-01-12 09:47:21.782+00'),
	('01a2f2b4-f11a-71bc-8843-6d4edafdeb5a', 'ESNB001202701120947213S60X5GJVR3NFK', '4B0QZV19S75DA34W5D1K', 4000, NULL, 'pending', false, 'Banque du Fromager', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'Awa Sy', '{"type": "iban", "value": "SN21SN0010100100000000000100"}', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', NULL, NULL, 'Cheikh Fall', '+221775550201', 'kEoGghvPIoLrneaNFyL4yI', NULL, true, '8oWz3kGjlM6fBTBM5oHzWgt39UUsGxRh', NULL, NULL, '2027-01-14 09:47:21.795+00', '2027-01-12 09:47:21.795+00'),
	('01a2f2b4-f125-716f-8bc9-b3ec0e0a1aa3', 'ESNE821202701120947214A3D12EBB1C564', '4c49ab6c9e1a993b1a49', 2500, NULL, 'pending', false, 'Pirogue Money', NULL, 'Mariama Sow', '{"type": "address", "value": "a81d4e07-2c95-47f3-8b6a-0e19f3c4d202"}', NULL, NULL, '25ffcc75-f4f2-4155-8366-ce15926939e3', 'Awa Sy', '54d5a360-c0b0-4a34-86af-21d0edcb17b9', NULL, NULL, true, NULL, 'MPIUMOA51a959cc4c3c82aec4480aa480b8', NULL, '2027-01-14 09:47:21.8+00', '2027-01-12 09:47:21.806+00');
INSERT INTO public.schedules VALUES
	('01a2f2b4-f0d8-756f-bae6-e7570a80c032', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', '01a2f2b4-efe5-7362-b4be-4406dbf4e790', '{"payee": {"name": "Bio Tchané", "country": "BJ", "institution": "Kinkeli"}, "handle": {"type": "iban", "value": "BJ79BJ0010100100000000000200"}, "shownAs": "BJ79BJ0010100100000000000200", "holderKey": "RHvnBFAsWegvrvTYT5a9Rb", "accountKey": "_1hQAL5KBZ6v-lDEMhWUs-"}', '{"method": "iban", "channel": "633"}', 'inBank', 5000, 0, NULL, 'monthly', 31, 'SN', '2027-01-31', NULL, 'active', NULL, NULL, '2027-01-31 08:00:00+00', '2027-01-12 09:47:21.728+00'),
	('01a2f2b4-f0f1-7040-8301-2bb803b0bc73', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', '01a2f2b4-f0f0-7299-8223-838a6b95ed69', '{"payee": {"name": "Mariama Sow", "country": "SN", "institution": "Pirogue Money"}, "handle": {"type": "phone", "value": "+221785550202"}, "shownAs": "+221785550202", "holderKey": "Cs30y-c3KWILJpFBO2Wkjc", "accountKey": "-lcEpVs6di0RD67eaiGLxM"}', '{"method": "alias", "channel": "633"}', 'domestic', 12000, 60, NULL, 'none', 31, 'SN', '2027-01-31', NULL, 'active', NULL, NULL, '2027-01-31 08:00:00+00', '2027-01-12 09:47:21.753+00'),
	('01a2f2b4-f102-74bc-8fee-1eaa7a1a6f93', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', '01a2f2b4-f02f-706f-8e6b-d49a0e3ca9da', '{"payee": {"name": "Cheikh Fall", "country": "SN", "institution": "Banque du Fromager"}, "handle": {"type": "phone", "value": "+221775550201"}, "shownAs": "+221775550201", "holderKey": "KHTFjmAv2pB9MD2LVtWp4R", "accountKey": "kEoGghvPIoLrneaNFyL4yI"}', '{"method": "alias", "channel": "633"}', 'domestic', 1000, 0, NULL, 'weekly', 31, 'SN', '2027-01-31', NULL, 'paused', NULL, NULL, NULL, '2027-01-12 09:47:21.77+00');
INSERT INTO public.transfers VALUES
	('01a2f2b4-ed41-7334-8a62-6e007310565c', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '3f43c68c-b8c9-42f6-aa71-91beee526084', 'out', 'payment', 'alias', 'rejected', 'TRANSFER_DECLINED', 'ESNB0012027011209470021SNFCEERCXPGP', true, 20000, 100, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:00.809+00', NULL, 'kEoGghvPIoLrneaNFyL4yI', NULL, 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ed8f-753e-8426-95e6aa5ea829', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '8124e65e-ed20-49ff-819a-a04bd2211489', 'out', 'payment', 'alias', 'settled', NULL, 'ESNB00120270112094700ZV4ETCPF36VDT4', true, 20000, 100, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:00.888+00', '2027-01-12 09:47:00.933+00', 'kEoGghvPIoLrneaNFyL4yI', NULL, 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '896b8e76-a494-4918-bd67-32c417e17c94', 'out', 'payment', 'alias', 'settled', NULL, 'ESNB00120270112094700FH8M4SN5P9WWF8', true, 20000, 100, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:00.965+00', '2027-01-12 09:47:00.984+00', 'kEoGghvPIoLrneaNFyL4yI', NULL, 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ee2f-761d-a8b9-e5764d99e971', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '6ea9279b-ae69-4d49-8cb4-84ad90db7606', 'out', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094701E1WA71H8W15J1Q', false, 15000, 0, NULL, 'Awa Sy', 'SN91SN0010100100000000000101', 'Kinkeli', 'awa sy', '2027-01-12 09:47:01.048+00', '2027-01-12 09:47:01.048+00', 'QOX034nRBUlUaq1MKV2Vtb', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ee2f-761d-a8b9-e98a6c69e20d', '25ffcc75-f4f2-4155-8366-ce15926939e3', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 'in', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094701E1WA71H8W15J1Q', false, 15000, 0, NULL, 'Coumba Ndao', 'SN69 •••• 0303', 'Kinkeli', 'coumba ndao', '2027-01-12 09:47:01.048+00', '2027-01-12 09:47:01.048+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '6ea9279b-ae69-4d49-8cb4-84ad90db7606', 'out', 'payment', 'alias', 'settled', NULL, 'ESNB00120270112094700WHEW0417Q1YXJ4', true, 20000, 100, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:01.014+00', '2027-01-12 09:47:01.054+00', 'kEoGghvPIoLrneaNFyL4yI', NULL, 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ee69-70d8-befb-f2b64bbbbb5d', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'a0e5e8db-414e-41d0-a758-f38d103fe686', 'out', 'payment', 'iban', 'settled', NULL, 'ESNB0012027011209470130XFZ8D7F8KKH4', false, 15000, 0, NULL, 'Awa Sy', 'SN91SN0010100100000000000101', 'Kinkeli', 'awa sy', '2027-01-12 09:47:01.105+00', '2027-01-12 09:47:01.105+00', 'QOX034nRBUlUaq1MKV2Vtb', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ee69-70d8-befb-f784887636ce', '25ffcc75-f4f2-4155-8366-ce15926939e3', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 'in', 'payment', 'iban', 'settled', NULL, 'ESNB0012027011209470130XFZ8D7F8KKH4', false, 15000, 0, NULL, 'Coumba Ndao', 'SN42 •••• 0304', 'Kinkeli', 'coumba ndao', '2027-01-12 09:47:01.105+00', '2027-01-12 09:47:01.105+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'a0e5e8db-414e-41d0-a758-f38d103fe686', 'out', 'payment', 'alias', 'rejected', 'TRANSFER_DECLINED', 'ESNB001202701120947011DKD0JC43E90GH', true, 20000, 100, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:01.072+00', NULL, 'kEoGghvPIoLrneaNFyL4yI', NULL, 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-eebf-7012-b3c8-35961e4aa743', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'b7a5aa96-de51-412d-a34a-007dc40f6ad2', 'in', 'payment', 'alias', 'settled', NULL, 'ECIB832202701120947012C1C28BD84ECD2', true, 20000, 0, 'Loyer', 'Kouassi N’Guessan', 'CI20 •••• 6534', 'Banque des Trois Lagunes', 'kouassi n''guessan', '2027-01-12 09:47:21.192+00', '2027-01-12 09:47:21.192+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-eec9-700f-a15a-c2c8c85e4f10', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '9b2aaf1a-8b9b-47df-911d-07dc4b3e1e3d', 'in', 'payment', 'alias', 'rejected', 'TRANSFER_DECLINED', 'ECIB83220270112094721707064958A762C', true, 20000, 0, 'Loyer', 'Kouassi N’Guessan', 'CI20 •••• 6534', 'Banque des Trois Lagunes', 'kouassi n''guessan', '2027-01-12 09:47:21.202+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-eed9-751c-99ea-c2c25a11e92b', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '7a3244e7-ab1a-4b3e-b964-eb6545fa35a1', 'in', 'payment', 'alias', 'settled', NULL, 'ECIB83220270112094721476330134187D4', true, 20000, 0, 'Loyer', 'Kouassi N’Guessan', 'CI20 •••• 6534', 'Banque des Trois Lagunes', 'kouassi n''guessan', '2027-01-12 09:47:21.218+00', '2027-01-12 09:47:21.232+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ef09-7779-a750-99719ca2ee99', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '87ab22bb-ef95-4a16-b219-6c0dbb630515', 'out', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094721DMTHDQNEV0QMZQ', false, 6000, 0, NULL, 'Awa Sy', 'SN91SN0010100100000000000101', 'Kinkeli', 'awa sy', '2027-01-12 09:47:21.265+00', '2027-01-12 09:47:21.265+00', 'QOX034nRBUlUaq1MKV2Vtb', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ef09-7779-a750-9eab9a2f7443', '25ffcc75-f4f2-4155-8366-ce15926939e3', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 'in', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094721DMTHDQNEV0QMZQ', false, 6000, 0, NULL, 'Coumba Ndao', 'SN31 •••• 0308', 'Kinkeli', 'coumba ndao', '2027-01-12 09:47:21.265+00', '2027-01-12 09:47:21.265+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-eef2-71ff-bfc2-db51ed7aa7cd', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '87ab22bb-ef95-4a16-b219-6c0dbb630515', 'in', 'payment', 'alias', 'rejected', 'TRANSFER_DECLINED', 'ECIB83220270112094721D8B5DAA592C113', true, 20000, 0, 'Loyer', 'Kouassi N’Guessan', 'CI20 •••• 6534', 'Banque des Trois Lagunes', 'kouassi n''guessan', '2027-01-12 09:47:21.243+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ef4c-75ae-9f06-b45a8bb79555', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '1c61e174-3c78-4742-926d-bcd7c7232f12', 'out', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094721NMZS8K73PSBCYT', false, 500, 0, NULL, 'Awa Sy', 'SN91SN0010100100000000000101', 'Kinkeli', 'awa sy', '2027-01-12 09:47:21.332+00', '2027-01-12 09:47:21.332+00', 'QOX034nRBUlUaq1MKV2Vtb', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ef4c-75ae-9f06-b92aba1afbb0', '25ffcc75-f4f2-4155-8366-ce15926939e3', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 'in', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094721NMZS8K73PSBCYT', false, 500, 0, NULL, 'Coumba Ndao', 'SN04 •••• 0309', 'Kinkeli', 'coumba ndao', '2027-01-12 09:47:21.332+00', '2027-01-12 09:47:21.332+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ef23-77d2-bbc1-03db50b1cce0', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '1c61e174-3c78-4742-926d-bcd7c7232f12', 'in', 'payment', 'alias', 'rejected', 'TRANSFER_DECLINED', 'ECIB8322027011209472166858A7A997B85', true, 20000, 0, 'Loyer', 'Kouassi N’Guessan', 'CI20 •••• 6534', 'Banque des Trois Lagunes', 'kouassi n''guessan', '2027-01-12 09:47:21.291+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ef83-74c9-8eca-c4f3764b2824', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '144a771d-415a-4bef-b401-6f8cf239aa9e', 'out', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094721DR1QVYHVXYY13S', false, 20000, 0, NULL, 'Awa Sy', 'SN91SN0010100100000000000101', 'Kinkeli', 'awa sy', '2027-01-12 09:47:21.388+00', '2027-01-12 09:47:21.388+00', 'QOX034nRBUlUaq1MKV2Vtb', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ef83-74c9-8eca-c94d30cdd0e8', '25ffcc75-f4f2-4155-8366-ce15926939e3', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 'in', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094721DR1QVYHVXYY13S', false, 20000, 0, NULL, 'Coumba Ndao', 'SN74 •••• 0310', 'Kinkeli', 'coumba ndao', '2027-01-12 09:47:21.388+00', '2027-01-12 09:47:21.388+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-ef65-77af-b526-d6765fc4285b', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '144a771d-415a-4bef-b401-6f8cf239aa9e', 'in', 'payment', 'alias', 'rejected', 'TRANSFER_DECLINED', 'ECIB83220270112094721E163A7D19B5769', true, 20000, 0, 'Loyer', 'Kouassi N’Guessan', 'CI20 •••• 6534', 'Banque des Trois Lagunes', 'kouassi n''guessan', '2027-01-12 09:47:21.358+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-efbf-7509-bc33-dc08fc1b380c', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', 'out', 'payment', 'iban', 'settled', NULL, 'ESNB0012027011209472100VZ8HATR8TGED', false, 6000, 0, NULL, 'Awa Sy', 'SN91SN0010100100000000000101', 'Kinkeli', 'awa sy', '2027-01-12 09:47:21.448+00', '2027-01-12 09:47:21.448+00', 'QOX034nRBUlUaq1MKV2Vtb', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-efbf-7509-bc33-e3db81bf606d', '25ffcc75-f4f2-4155-8366-ce15926939e3', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 'in', 'payment', 'iban', 'settled', NULL, 'ESNB0012027011209472100VZ8HATR8TGED', false, 6000, 0, NULL, 'Coumba Ndao', 'SN47 •••• 0311', 'Kinkeli', 'coumba ndao', '2027-01-12 09:47:21.448+00', '2027-01-12 09:47:21.448+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-efa4-7192-b05f-e5f3a51d04ed', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', '6929b8ff-fbfa-4557-bebf-c5237aaab3e1', 'in', 'payment', 'alias', 'settled', NULL, 'ECIB83220270112094721CE409C3A088E61', true, 20000, 0, 'Loyer', 'Kouassi N’Guessan', 'CI20 •••• 6534', 'Banque des Trois Lagunes', 'kouassi n''guessan', '2027-01-12 09:47:21.421+00', '2027-01-12 09:47:21.463+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-efe5-7362-b4be-3e22f59d6d47', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'out', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094721W2FGTHQR0G2CYC', false, 40000, 40, 'Scolarité d’été', 'Bio Tchané', 'BJ79BJ0010100100000000000200', 'Kinkeli', 'bio tchane', '2027-01-12 09:47:21.485+00', '2027-01-12 09:47:21.485+00', '_1hQAL5KBZ6v-lDEMhWUs-', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-efe5-7362-b4be-40a9f2b347fc', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'dc4b896a-f6b3-4f66-85f5-5afeec627570', 'in', 'payment', 'iban', 'settled', NULL, 'ESNB00120270112094721W2FGTHQR0G2CYC', false, 40000, 0, 'Scolarité d’été', 'Awa Sy', 'SN21 •••• 0100', 'Kinkeli', 'awa sy', '2027-01-12 09:47:21.485+00', '2027-01-12 09:47:21.485+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-f0c3-758d-9118-0c53218803cf', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'dc4b896a-f6b3-4f66-85f5-5afeec627570', 'out', 'payment', 'iban', 'settled', NULL, 'EBJB00120270112094721X0096HMN367KWT', false, 25000, 0, NULL, 'Awa Sy', 'SN91SN0010100100000000000101', 'Kinkeli', 'awa sy', '2027-01-12 09:47:21.708+00', '2027-01-12 09:47:21.708+00', 'QOX034nRBUlUaq1MKV2Vtb', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-f0c3-758d-9118-103bd8492c3a', '25ffcc75-f4f2-4155-8366-ce15926939e3', '57fa4483-d63a-4fb9-8655-9d97e295a42e', 'in', 'payment', 'iban', 'settled', NULL, 'EBJB00120270112094721X0096HMN367KWT', false, 25000, 0, NULL, 'Bio Tchané', 'BJ79 •••• 0200', 'Kinkeli', 'bio tchane', '2027-01-12 09:47:21.708+00', '2027-01-12 09:47:21.708+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-f028-771a-9b8b-d07a65fa7429', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'out', 'payment', 'alias', 'settled', NULL, 'ESNB00120270112094721ETQA8WV6W8XDD1', true, 30000, 150, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:21.553+00', '2027-01-12 09:47:21.56+00', 'kEoGghvPIoLrneaNFyL4yI', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-f037-7399-9f3e-221192d884ed', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'in', 'return', 'alias', 'settled', NULL, 'ESNB00120270112094721ETQA8WV6W8XDD1', true, 30000, 0, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:21.568+00', '2027-01-12 09:47:21.568+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-f04b-7651-93de-63767561441d', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'out', 'payment', 'alias', 'rejected', 'PAYEE_BLOCKED', 'ESNB00120270112094721FRPE1WV14J3MW9', true, 9000, 45, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:21.588+00', NULL, 'kEoGghvPIoLrneaNFyL4yI', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-f061-72d2-a4e7-92f6e89e0bae', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'out', 'payment', 'alias', 'failed', 'NETWORK_UNAVAILABLE', 'ESNB00120270112094721X661V8QJEGC9NS', true, 9500, 47, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:47:21.61+00', NULL, 'kEoGghvPIoLrneaNFyL4yI', '2027-01-12', 5000000, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-f06d-721c-94bb-f53d17d26019', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'in', 'payment', 'alias', 'settled', NULL, 'ECIB83220270112094721D7528A9FB74C21', true, 7000, 0, 'Loyer', 'Kouassi N’Guessan', 'CI20 •••• 6534', 'Banque des Trois Lagunes', 'kouassi n''guessan', '2027-01-12 09:47:21.622+00', '2027-01-12 09:47:21.622+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('01a2f2b4-f171-7669-be19-2e3b0cd4aeb3', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'out', 'payment', 'alias', 'pending', NULL, 'ESNB001202701120958002M42MTDN1VC969', true, 10000, 50, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:58:00.074+00', NULL, 'kEoGghvPIoLrneaNFyL4yI', '2027-01-12', 5000000, NULL, NULL, NULL, '{"party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}},"known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"channel":"633"}', '2027-01-12 09:59:00.079+00'),
	('01a2f2b4-f18d-71bd-9bdf-4216d901ff79', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'out', 'payment', 'alias', 'pending', NULL, 'ESNB00120270112095800CFQNNGKFVHWMCH', true, 2000, 0, NULL, 'Cheikh Fall', '+221775550201', 'Banque du Fromager', 'cheikh fall', '2027-01-12 09:58:00.101+00', NULL, 'kEoGghvPIoLrneaNFyL4yI', '2027-01-12', 5000000, NULL, NULL, NULL, '{"party":{"alias":"+221775550201","name":"Cheikh Fall","participant":"SNB814","country":"SN","account":"SN51SN8140100103601827450912","idNumber":"SN195550201","details":{"typeClient":"P","typeCompteClient":"CACC","ibanClient":"SN51SN8140100103601827450912","villeClient":"Dakar","systemeIdentificationClient":"NIDN"}},"known":{"handle":{"type":"phone","value":"+221775550201"},"shownAs":"+221775550201","payee":{"name":"Cheikh Fall","institution":"Banque du Fromager","country":"SN"},"accountKey":"kEoGghvPIoLrneaNFyL4yI","holderKey":"KHTFjmAv2pB9MD2LVtWp4R"},"channel":"633"}', '2027-01-12 09:59:00.103+00'),
	('01a2f2b4-f1af-75dd-ad70-4d3066334869', '25ffcc75-f4f2-4155-8366-ce15926939e3', '981d4d93-12dd-4d70-89c0-4fd66976f9ca', 'out', 'payment', 'alias', 'initiated', NULL, 'ESNB00120270112095800SBM9GN07Z7VRQW', true, 16000, 80, NULL, 'Mariama Sow', '+221785550202', 'Pirogue Money', 'mariama sow', '2027-01-12 09:58:00.136+00', NULL, '-lcEpVs6di0RD67eaiGLxM', '2027-01-12', 5000000, NULL, NULL, NULL, '{"party":{"alias":"+221785550202","name":"Mariama Sow","participant":"SNE821","country":"SN","account":"221785550202","idNumber":"SN195550202","details":{"typeClient":"P","typeCompteClient":"TRAN","otherClient":"221785550202","villeClient":"Kaolack","systemeIdentificationClient":"NIDN"}},"known":{"handle":{"type":"phone","value":"+221785550202"},"shownAs":"+221785550202","payee":{"name":"Mariama Sow","institution":"Pirogue Money","country":"SN"},"accountKey":"-lcEpVs6di0RD67eaiGLxM","holderKey":"Cs30y-c3KWILJpFBO2Wkjc"},"channel":"633"}', '2027-01-12 09:58:00.136+00');
INSERT INTO public.used_keys VALUES
	('72cc965e-940f-45ff-81c8-568ca5541117', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'addAlias', NULL, NULL),
	('1dc3ba5d-9e07-42f8-b0e5-9cf4e3d27cf0', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'addAlias', NULL, NULL),
	('5f954011-fc49-4bca-be35-188384e51e5b', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-ed36-73bf-8c59-05024ced8ee1', '01a2f2b4-ed41-7334-8a62-6e007310565c', NULL),
	('1d56f5ce-a947-4468-9dd2-77254b50976b', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-ed83-767a-9bc5-3da2b13b97ff', '01a2f2b4-ed8f-753e-8426-95e6aa5ea829', NULL),
	('0c46bfba-1245-4941-ba58-ac5b025e5c98', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-edd5-7429-a23b-302496180c39', '01a2f2b4-eddc-72c0-a8a5-6125ee8d989d', NULL),
	('da532daf-9237-401e-aace-4b6eb5a77a71', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-ee08-750b-80f9-1858b4a8fabb', '01a2f2b4-ee0d-7672-8f22-da0822f6a2ce', NULL),
	('3700fe49-c838-4063-8484-197ea7fb36ec', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-ee26-748f-92fd-789d11061a28', '01a2f2b4-ee2f-761d-a8b9-e5764d99e971', NULL),
	('9054a384-b319-428c-9a95-9f61e279c41c', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-ee42-76ae-8b72-b3af0159d906', '01a2f2b4-ee47-747a-bdc6-2ac58f6c508d', NULL),
	('55f03569-be8a-449e-82cf-e89117676caa', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-ee5f-7418-9f41-881038d7673f', '01a2f2b4-ee69-70d8-befb-f2b64bbbbb5d', NULL),
	('a96bf0f9-175b-4260-9172-ca63d76ca069', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-eefe-7321-8a77-8df26971f2d2', '01a2f2b4-ef09-7779-a750-99719ca2ee99', NULL),
	('42eff064-84c6-48aa-93a3-71150298efe8', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-ef3b-74c8-9023-b0c1707a74db', '01a2f2b4-ef4c-75ae-9f06-b45a8bb79555', NULL),
	('ef46d894-7f4c-4a36-9fa1-5422df61bbf8', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-ef77-70be-a042-a7af569ac274', '01a2f2b4-ef83-74c9-8eca-c4f3764b2824', NULL),
	('2299fa8c-c79f-49e3-aeb5-991cf86f23d1', '8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'transfer 01a2f2b4-efba-7043-9496-8b8a19b24b3f', '01a2f2b4-efbf-7509-bc33-dc08fc1b380c', NULL),
	('003b7d72-8593-4e02-8083-8941e2ee0ffc', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'transfer 01a2f2b4-efde-73ad-89c6-26811a054fb0', '01a2f2b4-efe5-7362-b4be-3e22f59d6d47', NULL),
	('965c2db7-705c-480a-ac15-c136419602d1', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'transfer 01a2f2b4-efde-73ad-89c6-26811a054fb0', NULL, '{"errorCode": "QUOTE_USED", "transferId": "01a2f2b4-efe5-7362-b4be-3e22f59d6d47"}'),
	('3f851e32-9999-48e9-900d-2491cb073c27', '25ffcc75-f4f2-4155-8366-ce15926939e3', NULL, NULL, NULL),
	('13835d64-d1bf-48d3-a034-e84c0f80c915', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'transfer 01a2f2b4-f01f-73c1-ad14-82dd2848170a', '01a2f2b4-f028-771a-9b8b-d07a65fa7429', NULL),
	('15d9d450-9e46-4e64-af2f-cad1542582cc', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'transfer 01a2f2b4-f047-751a-a0c4-53d70f343cf6', '01a2f2b4-f04b-7651-93de-63767561441d', NULL),
	('7684be06-16e7-4921-8b74-1316fdc89494', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'transfer 01a2f2b4-f05d-703a-babc-3906bd4ec6e8', '01a2f2b4-f061-72d2-a4e7-92f6e89e0bae', NULL),
	('37d800d1-c02f-44dc-bf79-cc2d51bd29f9', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'transfer 01a2f2b4-f0bf-72bf-9b88-fb79b1aee258', '01a2f2b4-f0c3-758d-9118-0c53218803cf', NULL),
	('01a2f2b4-f0cb-76ce-985b-03c98ab5a8ce', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'lookup', NULL, NULL),
	('b9fae9ba-1538-435c-a9e2-de7e1dd1c279', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'schedule 01a2f2b4-f0cf-7320-bec5-b07928511def', '01a2f2b4-f0d8-756f-bae6-e7570a80c032', NULL),
	('01a2f2b4-f0e6-7468-a025-9386f51c42ec', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'lookup', NULL, NULL),
	('98bf91d7-a258-49be-b27f-749dfcb14551', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'schedule 01a2f2b4-f0ec-7239-8a65-f2ed2b356e6b', '01a2f2b4-f0f1-7040-8301-2bb803b0bc73', NULL),
	('01a2f2b4-f0f8-706d-9d55-e2446ea363d1', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'lookup', NULL, NULL),
	('ac03cba4-bb82-4f7e-acf5-ff7fafe3a92a', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'schedule 01a2f2b4-f0fc-772d-a871-c87a65aba48d', '01a2f2b4-f102-74bc-8fee-1eaa7a1a6f93', NULL),
	('8b491164-1cc5-4c9c-9b7b-406f0d1fe5bd', '7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'request XrGvITaFZF_X3UXuSC_qNF', '01a2f2b4-f10d-7203-b3ce-e0740b56a106', NULL),
	('ca49f42b-9410-4783-8675-7c36f4b9d1a1', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'request 1pCJsk1DQUyzcTxsLKPqJJ', '01a2f2b4-f11a-71bc-8843-6d4edafdeb5a', NULL),
	('d98c95a8-12f1-4694-a937-f87df8f1cd7c', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'transfer 01a2f2b4-f169-72f3-a5ec-ac8fcd7f9811', '01a2f2b4-f171-7669-be19-2e3b0cd4aeb3', NULL),
	('fc5b0a7e-cf7b-4cc7-971d-fe1cb177cd0c', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'transfer 01a2f2b4-f189-7124-9165-36ceb4036348', '01a2f2b4-f18d-71bd-9bdf-4216d901ff79', NULL),
	('02732a50-8306-4bc5-9a97-f23fa4f1f33e', '25ffcc75-f4f2-4155-8366-ce15926939e3', 'transfer 01a2f2b4-f1ab-7788-8173-740754cb7ca9', '01a2f2b4-f1af-75dd-ad70-4d3066334869', NULL);
INSERT INTO public.users VALUES
	('7eeaa279-0ef9-4c1a-af26-26901883e3a9', 'C2', 'Bio Tchané', '1984-09-17', '+2290197000002', NULL, 'BJ', 'Capital', 'passport', 'P2', 'en', '$argon2id$v=19$m=19456,t=2,p=1$LMaHL76B/ayllT3jsJMhMg$EdiheVnr7+EAwiwUap87ojBW9tEdFuKn9uRRne4EXAk', 0, NULL, NULL, '{"from": 1799747241642, "used": 25000, "until": 1799833641642}', '2027-01-12', 25000, NULL, 3, 1, '2027-01-12 09:47:00.267+00'),
	('25ffcc75-f4f2-4155-8366-ce15926939e3', 'C1', 'Awa Sy', '1984-09-17', '+221770000001', NULL, 'SN', 'Capital', 'passport', 'P1', 'en', '$argon2id$v=19$m=19456,t=2,p=1$lebVn5M+KzIdGUzABI15fQ$oPd8jLKGLEGkPozGwyzWU/os7/uehBzBnTOc7nlu06M', 0, NULL, NULL, NULL, '2027-01-12', 98000, NULL, 17, 17, '2027-01-12 09:47:00.033+00'),
	('8620ce89-7b54-4c5f-9d82-f8e60ca04a82', 'C3', 'Coumba Ndao', '1984-09-17', '+221770000003', NULL, 'SN', 'Capital', 'passport', 'P3', 'en', '$argon2id$v=19$m=19456,t=2,p=1$BoY6rsQKWYaL/zAS/WUVPw$+gO0ASaxsaS/tbPJT5DRfwfK7sMVHLufZKCv0S4+P9M', 0, NULL, NULL, NULL, '2027-01-12', 62500, NULL, 33, 33, '2027-01-12 09:47:00.395+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 3, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_iban UNIQUE (iban);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_payment_address UNIQUE (payment_address);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.aliases
    ADD CONSTRAINT aliases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.beneficiaries
    ADD CONSTRAINT beneficiaries_handle UNIQUE (user_id, alias_or_iban);
ALTER TABLE ONLY public.beneficiaries
    ADD CONSTRAINT beneficiaries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_subject UNIQUE (purpose, subject);
ALTER TABLE ONLY public.contradictions
    ADD CONSTRAINT contradictions_once UNIQUE (end_to_end_id, recorded, claimed);
ALTER TABLE ONLY public.contradictions
    ADD CONSTRAINT contradictions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_token UNIQUE (token_hash);
ALTER TABLE ONLY public.early_callbacks
    ADD CONSTRAINT early_callbacks_once UNIQUE (end_to_end_id, message);
ALTER TABLE ONLY public.early_callbacks
    ADD CONSTRAINT early_callbacks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.lookup_answers
    ADD CONSTRAINT lookup_answers_pkey PRIMARY KEY (end_to_end_id);
ALTER TABLE ONLY public.lookups
    ADD CONSTRAINT lookups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_in_order PRIMARY KEY (user_id, sequence);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.quota_use
    ADD CONSTRAINT quota_use_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT quotes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_once UNIQUE (end_to_end_id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_share_token UNIQUE (share_token);
ALTER TABLE ONLY public.schedules
    ADD CONSTRAINT schedules_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (ticket_hash);
ALTER TABLE ONLY public.transfers
    ADD CONSTRAINT transfers_once UNIQUE (end_to_end_id, direction);
ALTER TABLE ONLY public.transfers
    ADD CONSTRAINT transfers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.used_keys
    ADD CONSTRAINT used_keys_once PRIMARY KEY (key, user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_customer_no UNIQUE (customer_no);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX accounts_address_due ON public.accounts USING btree (address_due_at) WHERE (address_due_at IS NOT NULL);
CREATE UNIQUE INDEX accounts_one_default ON public.accounts USING btree (user_id) WHERE is_default;
CREATE INDEX accounts_user ON public.accounts USING btree (user_id);
CREATE INDEX aliases_contact ON public.aliases USING btree (contact_hash);
CREATE INDEX aliases_due ON public.aliases USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE UNIQUE INDEX aliases_one_owner ON public.aliases USING btree (value) WHERE ((verified_at IS NOT NULL) AND (status <> 'removed'::public.alias_status));
CREATE INDEX aliases_unverified ON public.aliases USING btree (created_at) WHERE (verified_at IS NULL);
CREATE INDEX aliases_user ON public.aliases USING btree (user_id);
CREATE INDEX aliases_value ON public.aliases USING btree (value);
CREATE INDEX audit_events_time ON public.audit_events USING brin (created_at);
CREATE INDEX devices_user ON public.devices USING btree (user_id);
CREATE INDEX entries_receivable ON public.entries USING btree (movement_id) WHERE (book = 'receivable'::public.book);
CREATE INDEX lookups_expiry ON public.lookups USING btree (expires_at);
CREATE INDEX offers_due ON public.offers USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX quota_use_expiry ON public.quota_use USING btree (expires_at);
CREATE INDEX quotes_expiry ON public.quotes USING btree (expires_at);
CREATE INDEX requests_expiry ON public.requests USING btree (expires_at) WHERE (status = 'pending'::public.request_status);
CREATE INDEX requests_open ON public.requests USING btree (to_account_id) WHERE (status = 'pending'::public.request_status);
CREATE INDEX requests_received ON public.requests USING btree (payer_user_id, created_at, id);
CREATE INDEX requests_reference ON public.requests USING btree (reference);
CREATE INDEX requests_refusal_due ON public.requests USING btree (refusal_due_at) WHERE (refusal_due_at IS NOT NULL);
CREATE INDEX requests_sent ON public.requests USING btree (requester_id, created_at, id);
CREATE INDEX schedules_due ON public.schedules USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX schedules_user ON public.schedules USING btree (user_id);
CREATE INDEX transfers_due ON public.transfers USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX transfers_history ON public.transfers USING btree (account_id, direction, created_at, id);
CREATE UNIQUE INDEX transfers_one_per_run ON public.transfers USING btree (schedule_id, limit_day) WHERE (schedule_id IS NOT NULL);
CREATE UNIQUE INDEX transfers_one_per_sale ON public.transfers USING btree (sale_key) WHERE (sale_key IS NOT NULL);
CREATE INDEX transfers_search ON public.transfers USING gin (account_id, search_name public.gin_trgm_ops) WITH (gin_pending_list_limit='1024');
CREATE INDEX transfers_to_payee ON public.transfers USING btree (user_id, payee_key, created_at) WHERE (payee_key IS NOT NULL);
CREATE INDEX transfers_unsettled ON public.transfers USING btree (account_id, status, created_at, id) WHERE (status <> 'settled'::public.transfer_status);
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON public.audit_events FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE ON public.entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.aliases
    ADD CONSTRAINT aliases_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.aliases
    ADD CONSTRAINT aliases_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.beneficiaries
    ADD CONSTRAINT beneficiaries_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.lookups
    ADD CONSTRAINT lookups_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_credit_id_transfers_id_fk FOREIGN KEY (credit_id) REFERENCES public.transfers(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_debit_id_transfers_id_fk FOREIGN KEY (debit_id) REFERENCES public.transfers(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_payer_user_id_users_id_fk FOREIGN KEY (payer_user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_requester_id_users_id_fk FOREIGN KEY (requester_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_to_account_id_accounts_id_fk FOREIGN KEY (to_account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.schedules
    ADD CONSTRAINT schedules_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.schedules
    ADD CONSTRAINT schedules_beneficiary_id_beneficiaries_id_fk FOREIGN KEY (beneficiary_id) REFERENCES public.beneficiaries(id);
ALTER TABLE ONLY public.schedules
    ADD CONSTRAINT schedules_last_transfer_id_transfers_id_fk FOREIGN KEY (last_transfer_id) REFERENCES public.transfers(id);
ALTER TABLE ONLY public.schedules
    ADD CONSTRAINT schedules_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.transfers
    ADD CONSTRAINT transfers_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id);
