CREATE TABLE "code_deliveries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "code_deliveries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"channel" text NOT NULL,
	"outcome" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE INDEX "code_deliveries_user" ON "code_deliveries" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "audit_events" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_events" ADD COLUMN "actor" text;--> statement-breakpoint
CREATE TYPE "public"."message_channel" AS ENUM('sms', 'mail');--> statement-breakpoint
CREATE TYPE "public"."message_rank" AS ENUM('essential', 'alert');--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"channel" "message_channel" NOT NULL,
	"rank" "message_rank" NOT NULL,
	"to" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE INDEX "outbox_due" ON "outbox" USING btree ("channel","rank","due_at");--> statement-breakpoint
ALTER TYPE "public"."book" ADD VALUE 'postings';--> statement-breakpoint
ALTER TYPE "public"."entry_kind" ADD VALUE 'posting';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'posted' BEFORE 'new_device';--> statement-breakpoint
ALTER TYPE "public"."transfer_kind" ADD VALUE 'posting';--> statement-breakpoint
CREATE TABLE "feed_batches" (
	"batch" bigint PRIMARY KEY NOT NULL,
	"position" bigint,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL
);--> statement-breakpoint
CREATE TABLE "postings" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"content" text NOT NULL,
	"forced" boolean NOT NULL,
	"outcome" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE UNIQUE INDEX "feed_batches_in_order" ON "feed_batches" USING btree ("position") WHERE "feed_batches"."position" is not null;--> statement-breakpoint
CREATE INDEX "feed_batches_waiting" ON "feed_batches" USING btree ("batch") WHERE "feed_batches"."position" is null;--> statement-breakpoint
INSERT INTO feed_batches (batch) SELECT DISTINCT batch FROM entries;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "own_limits" jsonb;--> statement-breakpoint
ALTER TABLE "incoming_transfers" ADD COLUMN "rejected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "incoming_transfers" ADD COLUMN "reason_code" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "payee_account" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "sent_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "released_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "reason_code" text;--> statement-breakpoint
CREATE TABLE "restores" (
	"held_at" timestamp (3) with time zone NOT NULL,
	"lifted_at" timestamp (3) with time zone
);--> statement-breakpoint
CREATE TABLE "secret_checks" (
	"setting" text PRIMARY KEY NOT NULL,
	"check_value" text,
	"created_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "sign_ins" DROP CONSTRAINT "sign_ins_user_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "lookups" DROP CONSTRAINT "lookups_user_id_users_id_fk";--> statement-breakpoint
CREATE UNIQUE INDEX "restores_one_hold" ON "restores" USING btree (("lifted_at" is null)) WHERE "restores"."lifted_at" is null;--> statement-breakpoint
CREATE TABLE "alert_counts" (
	"user_id" uuid NOT NULL,
	"cap" text NOT NULL,
	"day" date NOT NULL,
	"total" integer NOT NULL,
	CONSTRAINT "alert_counts_id" PRIMARY KEY("user_id","cap")
);--> statement-breakpoint
CREATE TABLE "alert_opt_outs" (
	"user_id" uuid PRIMARY KEY NOT NULL
);--> statement-breakpoint
CREATE TABLE "notification_receipts" (
	"user_id" uuid NOT NULL,
	"app_version" text NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "notification_receipts_id" PRIMARY KEY("user_id","app_version")
);--> statement-breakpoint
CREATE TABLE "pending_alerts" (
	"due_at" timestamp (3) with time zone NOT NULL,
	"id" uuid NOT NULL,
	"user_ids" uuid[] NOT NULL,
	"sequences" integer[] NOT NULL,
	CONSTRAINT "pending_alerts_due" PRIMARY KEY("due_at","id")
);--> statement-breakpoint
ALTER TABLE "alert_opt_outs" ADD CONSTRAINT "alert_opt_outs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_uncounted" ON "notifications" USING btree ("user_id","sequence") WHERE not read and not (type in ('transfer_in', 'transfer_out') and event = 'settled');--> statement-breakpoint
ALTER TABLE "codes" DROP CONSTRAINT "codes_subject";--> statement-breakpoint
ALTER TABLE "devices" ALTER COLUMN "pin_key" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "code_deliveries" ADD COLUMN "milliseconds" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "number" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "used_keys" ADD COLUMN "device_id" uuid;--> statement-breakpoint
CREATE INDEX "code_deliveries_channel" ON "code_deliveries" USING btree ("channel","id");--> statement-breakpoint
CREATE INDEX "devices_to_erase" ON "devices" USING btree ("id") WHERE "devices"."revoked" is not null and "devices"."pin_key" is not null;--> statement-breakpoint
CREATE INDEX "used_keys_device" ON "used_keys" USING btree ("device_id") WHERE "used_keys"."device_id" is not null;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_number" UNIQUE("purpose","subject","number");--> statement-breakpoint
CREATE TABLE "report_requests" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"member_code" text NOT NULL,
	"day" date NOT NULL,
	"wanted_at" timestamp (3) with time zone NOT NULL,
	"tries" integer NOT NULL,
	"due_at" timestamp (3) with time zone
);--> statement-breakpoint
CREATE TABLE "day_totals" (
	"day" date NOT NULL,
	"country" text NOT NULL,
	"book" "book" NOT NULL,
	"kind" "entry_kind" NOT NULL,
	"lines" bigint NOT NULL,
	"debits" bigint NOT NULL,
	"credits" bigint NOT NULL,
	"last_position" bigint NOT NULL,
	CONSTRAINT "day_totals_id" PRIMARY KEY("day","country","book","kind")
);--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "routine" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "member_code" text;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "period_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "period_to" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "report_requests_due" ON "report_requests" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "notices_reference" ON "notices" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "notices_period" ON "notices" USING btree ("kind","period_to");--> statement-breakpoint
CREATE TYPE "public"."account_status" AS ENUM('open', 'frozen', 'closed');--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "status" "account_status" DEFAULT 'open' NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_closed_empty" CHECK ("accounts"."status" <> 'closed' or ("accounts"."balance" = 0 and "accounts"."held" = 0));--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'request_cancelled' BEFORE 'scheduled_run';--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "app_version" text DEFAULT '1.0.0' NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "transfer_id" uuid;--> statement-breakpoint
-- History is searched without apostrophes, and by alias as well as by name.
UPDATE "transfers" SET "search_name" = "searched"."text"
FROM (
  SELECT "id", translate("search_name" || CASE
    WHEN "counterparty_id" ~ '^[a-z0-9._@+%''-]+$' AND "counterparty_id" !~ '^[a-z0-9]{8}(-[a-z0-9]{4}){3}-[a-z0-9]{12}$'
    THEN ' ' || "counterparty_id" ELSE '' END, '''‘`´', '') AS "text"
  FROM "transfers"
) "searched"
WHERE "searched"."id" = "transfers"."id" AND "searched"."text" <> "search_name";--> statement-breakpoint
UPDATE "notifications" SET "transfer_id" = "transfers"."id"
FROM "transfers"
WHERE "notifications"."type" = 'scheduled_run' AND "transfers"."schedule_id" = "notifications"."payload_id"
  AND "transfers"."settled_at" = "notifications"."created_at";--> statement-breakpoint
ALTER TYPE "public"."id_kind" ADD VALUE 'consular_card';--> statement-breakpoint
ALTER TYPE "public"."id_kind" ADD VALUE 'residence_card';--> statement-breakpoint
CREATE TABLE "acknowledgements" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "logged_warnings" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"message" text collate "C" NOT NULL
);--> statement-breakpoint
CREATE INDEX "contradictions_open" ON "contradictions" USING btree ("created_at") WHERE "contradictions"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "returns_pending" ON "returns" USING btree ("created_at") WHERE "returns"."status" = 'pending';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'schedule_created';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'schedule_changed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'schedules_paused';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'request_maybe_paid' BEFORE 'scheduled_run';--> statement-breakpoint
CREATE TABLE "removed_notifications" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"total" integer NOT NULL
);--> statement-breakpoint
CREATE TABLE "blocked_requesters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"keys" jsonb NOT NULL,
	"name" text NOT NULL,
	"institution" text,
	"created_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "possible_payments" jsonb;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "returns_on" date;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "delay" jsonb;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "suspect" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "superseded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "blocked_requesters" ADD CONSTRAINT "blocked_requesters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocked_requesters_user" ON "blocked_requesters" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "schedules_due_by_institution" ON "schedules" USING btree (("known" -> 'payee' ->> 'institution'),"due_at") WHERE "schedules"."due_at" is not null;--> statement-breakpoint
-- The audit trail names the device of each authorisation. A refused one has its error code in the note.
UPDATE "schedules" SET "device_id" = latest."device_id"
FROM (
	SELECT DISTINCT ON ("subject_id") "subject_id", "device_id" FROM "audit_events"
	WHERE "action" IN ('createSchedule', 'editSchedule', 'resumeSchedule') AND "note" IN ('pin', 'biometric')
	ORDER BY "subject_id", "created_at" DESC
) latest
WHERE latest."subject_id" = "schedules"."id";--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'recall_sent' BEFORE 'scheduled_run';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'recall_received' BEFORE 'scheduled_run';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'recall_refused' BEFORE 'scheduled_run';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'recall_unanswered' BEFORE 'scheduled_run';--> statement-breakpoint
CREATE TABLE "recalls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"end_to_end_id" text collate "C" NOT NULL,
	"number" integer NOT NULL,
	"reason" text,
	"status" text NOT NULL,
	"payer_user_id" uuid,
	"payee_user_id" uuid,
	"payee_account_id" uuid,
	"payer_key" text,
	"returned_before" bigint NOT NULL,
	"refusal" text,
	"unseen" boolean NOT NULL,
	"exchange" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"lapsed_at" timestamp (3) with time zone,
	"refused_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "recalls_in_order" UNIQUE("end_to_end_id","number"),
	CONSTRAINT "recalls_never_stranded" CHECK ("recalls"."status" <> 'open' or "recalls"."due_at" is not null)
);--> statement-breakpoint
ALTER TABLE "returns" ADD COLUMN "in_doubt" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "story" jsonb;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "between_own_accounts" boolean;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "payee_participant" text;--> statement-breakpoint
ALTER TABLE "recalls" ADD CONSTRAINT "recalls_payer_user_id_users_id_fk" FOREIGN KEY ("payer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recalls" ADD CONSTRAINT "recalls_payee_user_id_users_id_fk" FOREIGN KEY ("payee_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recalls" ADD CONSTRAINT "recalls_payee_account_id_accounts_id_fk" FOREIGN KEY ("payee_account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "recalls_awaited" ON "recalls" USING btree ("payee_user_id") WHERE "recalls"."status" in ('open', 'unanswered');--> statement-breakpoint
CREATE INDEX "recalls_due" ON "recalls" USING btree ("due_at") WHERE "recalls"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "recalls_for_fraud" ON "recalls" USING btree ("created_at") WHERE "recalls"."reason" = 'fraud';--> statement-breakpoint
UPDATE transfers payment SET story = jsonb_build_object('returns', returned.list)
FROM (
  SELECT original_id, jsonb_agg(jsonb_build_object(
    'id', id, 'amount', amount, 'settledAt', to_char(settled_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) ORDER BY created_at, id) AS list
  FROM transfers WHERE id IN (SELECT transfer_id FROM returns WHERE status = 'settled') GROUP BY original_id
) returned
WHERE payment.id = returned.original_id;--> statement-breakpoint
UPDATE transfers side SET between_own_accounts = true FROM transfers other
WHERE other.end_to_end_id = side.end_to_end_id AND other.user_id = side.user_id AND other.direction <> side.direction
  AND side.kind::text = 'payment' AND other.kind::text = 'payment' AND NOT side.over_network AND NOT other.over_network;--> statement-breakpoint
CREATE TYPE "public"."claim_direction" AS ENUM('internal', 'outgoing', 'incoming');--> statement-breakpoint
CREATE TYPE "public"."claim_status" AS ENUM('requested', 'open', 'kept', 'conceded', 'lapsed', 'withdrawn');--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'alias_moved' BEFORE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'alias_off_record' BEFORE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'alias_claimed' BEFORE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'alias_suspended' BEFORE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'alias_kept' BEFORE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'alias_lost' BEFORE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'claim_refused' BEFORE 'delayed';--> statement-breakpoint
CREATE TABLE "alias_claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"value" text NOT NULL,
	"direction" "claim_direction" NOT NULL,
	"status" "claim_status" NOT NULL,
	"network_id" text,
	"opened_by" uuid,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"tries" integer NOT NULL,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "alias_claims_network_id" UNIQUE("network_id")
);--> statement-breakpoint
CREATE TABLE "alias_offers" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"value" text NOT NULL,
	"alias_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
DROP INDEX "aliases_one_owner";--> statement-breakpoint
ALTER TABLE "aliases" ADD COLUMN "claiming" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "aliases" ADD COLUMN "suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "aliases" ADD COLUMN "refusal" text;--> statement-breakpoint
ALTER TABLE "alias_claims" ADD CONSTRAINT "alias_claims_opened_by_users_id_fk" FOREIGN KEY ("opened_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alias_claims_one_open" ON "alias_claims" USING btree ("value") WHERE "alias_claims"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "alias_claims_value" ON "alias_claims" USING btree ("value");--> statement-breakpoint
CREATE INDEX "alias_claims_opened_by" ON "alias_claims" USING btree ("opened_by");--> statement-breakpoint
CREATE INDEX "alias_claims_due" ON "alias_claims" USING btree ("due_at") WHERE "alias_claims"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "aliases_one_owner" ON "aliases" USING btree ("value") WHERE "aliases"."verified_at" is not null and "aliases"."status" <> 'removed' and not "aliases"."claiming";--> statement-breakpoint
ALTER TABLE "early_callbacks" ADD COLUMN "ended_transfer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
DROP INDEX "transfers_one_payment";--> statement-breakpoint
DROP INDEX "transfers_history";--> statement-breakpoint
DROP INDEX "transfers_to_payee";--> statement-breakpoint
DROP INDEX "transfers_search";--> statement-breakpoint
ALTER TABLE "entries" DROP CONSTRAINT "entries_id";--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "search_indexed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX "entries_batch" ON "entries" USING btree ("batch");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_payment" ON "transfers" USING btree ("end_to_end_id",(case when "kind" = 'payment' then "direction" end));--> statement-breakpoint
CREATE INDEX "transfers_history" ON "transfers" USING btree ("account_id","direction","search_indexed","created_at");--> statement-breakpoint
CREATE INDEX "transfers_to_payee" ON "transfers" USING btree (left(md5("user_id"::text || ("payee_key" collate "C")), 7),"created_at") WHERE "transfers"."payee_key" is not null;--> statement-breakpoint
CREATE INDEX "transfers_search" ON "transfers" USING gin ("account_id","search_name" gin_trgm_ops,string_to_array(regexp_replace("search_name", '.', '\& \& \&', 'g'), ' ')) WITH (gin_pending_list_limit=1024) WHERE "transfers"."search_indexed";--> statement-breakpoint
-- The planner keeps no statistics of a partial index's expression, and needs them to tell a rare letter from a common one.
CREATE STATISTICS transfers_short_words ON (string_to_array(regexp_replace(search_name, '.', '\& \& \&', 'g'), ' ')) FROM transfers;--> statement-breakpoint
-- Without these the planner takes each payer and payee to have one in 200 of all transfers.
CREATE STATISTICS transfers_pairs ON (left(md5(user_id::text || (payee_key collate "C")), 7)) FROM transfers;--> statement-breakpoint
ANALYZE transfers;
