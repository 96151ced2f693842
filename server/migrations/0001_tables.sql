CREATE TYPE "public"."account_type" AS ENUM('current', 'savings', 'wallet');--> statement-breakpoint
CREATE TYPE "public"."alias_status" AS ENUM('pending', 'active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."alias_step" AS ENUM('create', 'remove');--> statement-breakpoint
CREATE TYPE "public"."alias_type" AS ENUM('phone', 'email', 'custom');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('sign_in', 'recovery', 'alias');--> statement-breakpoint
CREATE TYPE "public"."id_kind" AS ENUM('national_id', 'passport');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('fr', 'en', 'pt');--> statement-breakpoint
CREATE TYPE "public"."platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."revocation" AS ENUM('SESSION_REVOKED', 'PIN_TRIES_EXHAUSTED', 'CUSTOMER_BLOCKED');--> statement-breakpoint
CREATE TYPE "public"."sign_in_stage" AS ENUM('match', 'first_pin', 'pin', 'recovery', 'new_pin');--> statement-breakpoint
CREATE TYPE "public"."book" AS ENUM('customer', 'fees', 'settlement', 'opening', 'receivable');--> statement-breakpoint
CREATE TYPE "public"."notification_event" AS ENUM('settled', 'rejected', 'failed', 'returned', 'corrected', 'new_device', 'device_revoked', 'pin_changed', 'pin_reset', 'alias_added', 'alias_refused', 'alias_removed', 'unusual_sign_in', 'unusual_transfer');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('transfer_in', 'transfer_out', 'request_received', 'request_accepted', 'request_declined', 'scheduled_run', 'security');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('pending', 'accepted', 'declined', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."schedule_repeat" AS ENUM('none', 'weekly', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."schedule_status" AS ENUM('active', 'paused', 'completed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('pending', 'settled', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."transfer_direction" AS ENUM('out', 'in');--> statement-breakpoint
CREATE TYPE "public"."transfer_error" AS ENUM('PAYEE_NOT_FOUND', 'PAYEE_BLOCKED', 'PAYEE_LIMIT', 'INSTITUTION_UNAVAILABLE', 'NETWORK_UNAVAILABLE', 'TRANSFER_DECLINED');--> statement-breakpoint
CREATE TYPE "public"."transfer_kind" AS ENUM('payment', 'return');--> statement-breakpoint
CREATE TYPE "public"."transfer_method" AS ENUM('alias', 'iban', 'qr', 'request', 'scheduled');--> statement-breakpoint
CREATE TYPE "public"."transfer_status" AS ENUM('initiated', 'pending', 'settled', 'rejected', 'failed');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"iban" text NOT NULL,
	"type" "account_type" NOT NULL,
	"is_default" boolean NOT NULL,
	"opened_on" date NOT NULL,
	"balance" bigint NOT NULL,
	"held" bigint NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"payment_address" text,
	"address_due_at" timestamp (3) with time zone,
	CONSTRAINT "accounts_iban" UNIQUE("iban"),
	CONSTRAINT "accounts_payment_address" UNIQUE("payment_address"),
	CONSTRAINT "accounts_no_overdraft" CHECK ("accounts"."held" between 0 and "accounts"."balance")
);
--> statement-breakpoint
CREATE TABLE "aliases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"type" "alias_type" NOT NULL,
	"value" text NOT NULL,
	"contact_hash" text,
	"status" "alias_status" NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	"network_step" "alias_step",
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "aliases_step_is_due" CHECK (("aliases"."network_step" is null) = ("aliases"."due_at" is null))
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"subject" text NOT NULL,
	"hash" text NOT NULL,
	"tries_left" smallint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "codes_subject" UNIQUE("purpose","subject")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text collate "C" NOT NULL,
	"session_hash" text NOT NULL,
	"pin_key" text NOT NULL,
	"biometric_key" text,
	"push_token" text,
	"platform" "platform" NOT NULL,
	"model" text NOT NULL,
	"revoked" "revocation",
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "quota_use" (
	"key" text collate "C" PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"ticket_hash" text PRIMARY KEY NOT NULL,
	"contact" text NOT NULL,
	"stage" "sign_in_stage" NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"customer_no" text NOT NULL,
	"name" text NOT NULL,
	"birth_date" date NOT NULL,
	"phone" text NOT NULL,
	"email" text,
	"country" text NOT NULL,
	"city" text NOT NULL,
	"id_kind" "id_kind" NOT NULL,
	"id_number" text NOT NULL,
	"language" "language" NOT NULL,
	"pin_hash" text,
	"wrong_pins" integer NOT NULL,
	"pin_retry_at" timestamp (3) with time zone,
	"blocked_at" timestamp (3) with time zone,
	"recovery" jsonb,
	"limit_day" date,
	"limit_used" bigint NOT NULL,
	"last_position" jsonb,
	"sequence" integer NOT NULL,
	"unread" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_customer_no" UNIQUE("customer_no"),
	CONSTRAINT "users_phone" UNIQUE("phone"),
	CONSTRAINT "users_email" UNIQUE("email"),
	CONSTRAINT "users_counts" CHECK ("users"."limit_used" >= 0 and "users"."unread" >= 0)
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"created_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid,
	"action" text NOT NULL,
	"subject_id" uuid,
	"note" text,
	"fraud_score" smallint
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"movement_id" uuid NOT NULL,
	"book" "book" NOT NULL,
	"account_id" uuid,
	"amount" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entries_well_formed" CHECK ("entries"."amount" <> 0 and ("entries"."book" = 'customer') = ("entries"."account_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "used_keys" (
	"key" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"content" text,
	"result_id" uuid,
	"refusal" jsonb,
	CONSTRAINT "used_keys_once" PRIMARY KEY("key","user_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"type" "notification_type" NOT NULL,
	"event" "notification_event",
	"payload_id" uuid NOT NULL,
	"name" text,
	"amount" bigint,
	"account_id" uuid,
	"read" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_in_order" PRIMARY KEY("user_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "beneficiaries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"alias_or_iban" text collate "C" NOT NULL,
	"known" json NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "beneficiaries_handle" UNIQUE("user_id","alias_or_iban")
);
--> statement-breakpoint
CREATE TABLE "lookup_answers" (
	"end_to_end_id" text PRIMARY KEY NOT NULL,
	"message" json NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lookups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"recipient" json NOT NULL,
	"terms" json NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"end_to_end_id" text,
	"reference" text NOT NULL,
	"amount" bigint NOT NULL,
	"reason" text,
	"status" "request_status" NOT NULL,
	"being_paid" boolean NOT NULL,
	"institution" text,
	"requester_id" uuid,
	"requester_name" text NOT NULL,
	"requester_handle" jsonb NOT NULL,
	"to_account_id" uuid,
	"credit_id" uuid,
	"payer_user_id" uuid,
	"payer_name" text,
	"payer_alias" text NOT NULL,
	"payer_key" text,
	"debit_id" uuid,
	"delivered" boolean,
	"share_token" text,
	"message_id" text,
	"refusal_due_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requests_once" UNIQUE("end_to_end_id"),
	CONSTRAINT "requests_share_token" UNIQUE("share_token"),
	CONSTRAINT "requests_amount" CHECK ("requests"."amount" > 0),
	CONSTRAINT "requests_locked_while_pending" CHECK ("requests"."status" = 'pending' or not "requests"."being_paid")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"beneficiary_id" uuid NOT NULL,
	"known" jsonb NOT NULL,
	"terms" jsonb NOT NULL,
	"corridor" text NOT NULL,
	"amount" bigint NOT NULL,
	"fee" bigint NOT NULL,
	"reason" text,
	"repeat" "schedule_repeat" NOT NULL,
	"anchor_day" smallint NOT NULL,
	"country" text NOT NULL,
	"next_run_on" date NOT NULL,
	"last_run_on" date,
	"status" "schedule_status" NOT NULL,
	"error_code" text,
	"last_transfer_id" uuid,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "schedules_amounts" CHECK ("schedules"."amount" > 0 and "schedules"."fee" >= 0),
	CONSTRAINT "schedules_due_while_active" CHECK (("schedules"."status" = 'active') = ("schedules"."due_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "contradictions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"end_to_end_id" text collate "C" NOT NULL,
	"recorded" text NOT NULL,
	"claimed" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"reason" text,
	CONSTRAINT "contradictions_once" UNIQUE("end_to_end_id","recorded","claimed")
);
--> statement-breakpoint
CREATE TABLE "early_callbacks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"end_to_end_id" text collate "C" NOT NULL,
	"message" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "early_callbacks_once" UNIQUE("end_to_end_id","message")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"message" jsonb NOT NULL,
	"user_id" uuid,
	"account_id" uuid,
	"request_id" uuid,
	"refusal" text,
	"status" "offer_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "offers_never_stranded" CHECK (("offers"."status" = 'pending') = ("offers"."due_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lookup_id" uuid NOT NULL,
	"order" json NOT NULL,
	"schedule" jsonb,
	"warnings" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"direction" "transfer_direction" NOT NULL,
	"kind" "transfer_kind" NOT NULL,
	"method" "transfer_method" NOT NULL,
	"status" "transfer_status" NOT NULL,
	"error_code" "transfer_error",
	"end_to_end_id" text collate "C" NOT NULL,
	"over_network" boolean NOT NULL,
	"amount" bigint NOT NULL,
	"fee" bigint NOT NULL,
	"reason" text,
	"counterparty_name" text NOT NULL,
	"counterparty_id" text NOT NULL,
	"institution" text NOT NULL,
	"search_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"payee_key" text collate "C",
	"limit_day" date,
	"daily_limit" bigint,
	"sale_key" text,
	"request_id" uuid,
	"schedule_id" uuid,
	"routing" json,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "transfers_once" UNIQUE("end_to_end_id","direction"),
	CONSTRAINT "transfers_amounts" CHECK ("transfers"."amount" > 0 and "transfers"."fee" >= 0),
	CONSTRAINT "transfers_settled_at" CHECK (("transfers"."status" = 'settled') = ("transfers"."settled_at" is not null)),
	CONSTRAINT "transfers_never_stranded" CHECK (("transfers"."status" in ('initiated', 'pending')) = ("transfers"."due_at" is not null))
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aliases" ADD CONSTRAINT "aliases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "aliases" ADD CONSTRAINT "aliases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "beneficiaries" ADD CONSTRAINT "beneficiaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lookups" ADD CONSTRAINT "lookups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_to_account_id_accounts_id_fk" FOREIGN KEY ("to_account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_credit_id_transfers_id_fk" FOREIGN KEY ("credit_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_payer_user_id_users_id_fk" FOREIGN KEY ("payer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_debit_id_transfers_id_fk" FOREIGN KEY ("debit_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_beneficiary_id_beneficiaries_id_fk" FOREIGN KEY ("beneficiary_id") REFERENCES "public"."beneficiaries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_last_transfer_id_transfers_id_fk" FOREIGN KEY ("last_transfer_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_user" ON "accounts" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_one_default" ON "accounts" USING btree ("user_id") WHERE "accounts"."is_default";--> statement-breakpoint
CREATE INDEX "accounts_address_due" ON "accounts" USING btree ("address_due_at") WHERE "accounts"."address_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "aliases_one_owner" ON "aliases" USING btree ("value") WHERE "aliases"."verified_at" is not null and "aliases"."status" <> 'removed';--> statement-breakpoint
CREATE INDEX "aliases_value" ON "aliases" USING btree ("value");--> statement-breakpoint
CREATE INDEX "aliases_contact" ON "aliases" USING btree ("contact_hash");--> statement-breakpoint
CREATE INDEX "aliases_unverified" ON "aliases" USING btree ("created_at") WHERE "aliases"."verified_at" is null;--> statement-breakpoint
CREATE INDEX "aliases_user" ON "aliases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "aliases_due" ON "aliases" USING btree ("due_at") WHERE "aliases"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "devices_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "quota_use_expiry" ON "quota_use" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "audit_events_time" ON "audit_events" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "entries_receivable" ON "entries" USING btree ("movement_id") WHERE "entries"."book" = 'receivable';--> statement-breakpoint
CREATE INDEX "lookups_expiry" ON "lookups" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "requests_sent" ON "requests" USING btree ("requester_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_received" ON "requests" USING btree ("payer_user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_reference" ON "requests" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "requests_open" ON "requests" USING btree ("to_account_id") WHERE "requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "requests_expiry" ON "requests" USING btree ("expires_at") WHERE "requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "requests_refusal_due" ON "requests" USING btree ("refusal_due_at") WHERE "requests"."refusal_due_at" is not null;--> statement-breakpoint
CREATE INDEX "schedules_user" ON "schedules" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "schedules_due" ON "schedules" USING btree ("due_at") WHERE "schedules"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "offers_due" ON "offers" USING btree ("due_at") WHERE "offers"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "quotes_expiry" ON "quotes" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_per_sale" ON "transfers" USING btree ("sale_key") WHERE "transfers"."sale_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_per_run" ON "transfers" USING btree ("schedule_id","limit_day") WHERE "transfers"."schedule_id" is not null;--> statement-breakpoint
CREATE INDEX "transfers_history" ON "transfers" USING btree ("account_id","direction","created_at","id");--> statement-breakpoint
CREATE INDEX "transfers_unsettled" ON "transfers" USING btree ("account_id","status","created_at","id") WHERE "transfers"."status" <> 'settled';--> statement-breakpoint
CREATE INDEX "transfers_to_payee" ON "transfers" USING btree ("user_id","payee_key","created_at") WHERE "transfers"."payee_key" is not null;--> statement-breakpoint
CREATE INDEX "transfers_search" ON "transfers" USING gin ("account_id","search_name" gin_trgm_ops) WITH (gin_pending_list_limit=1024);--> statement-breakpoint
CREATE INDEX "transfers_due" ON "transfers" USING btree ("due_at") WHERE "transfers"."due_at" is not null;