CREATE TYPE "public"."sex" AS ENUM('M', 'F');--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "sex" "sex";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "nationality" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "birthplace" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "birth_country" text;--> statement-breakpoint
CREATE TABLE "availability_tests" (
	"end_to_end_id" text collate "C" PRIMARY KEY NOT NULL,
	"member_code" text,
	"created_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "participant_list" (
	"id" boolean PRIMARY KEY NOT NULL,
	"version" uuid NOT NULL,
	"participants" json NOT NULL
);--> statement-breakpoint
CREATE TABLE "periodic_tasks" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "institution" text;--> statement-breakpoint
CREATE INDEX "availability_tests_age" ON "availability_tests" USING btree ("created_at");--> statement-breakpoint
CREATE TABLE "notices" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"path" text NOT NULL,
	"reference" text collate "C",
	"summary" text NOT NULL,
	"body" text,
	"received_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "returns" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"id_known" boolean NOT NULL,
	"direction" "transfer_direction" NOT NULL,
	"end_to_end_id" text collate "C" NOT NULL,
	"amount" bigint NOT NULL,
	"reason_code" text,
	"refusal" text,
	"status" "offer_status" NOT NULL,
	"line_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "returns_amount" CHECK ("returns"."amount" > 0)
);--> statement-breakpoint
ALTER TABLE "transfers" DROP CONSTRAINT "transfers_once";--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "refused_ids" jsonb;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_line_id_transfers_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_received" ON "notices" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "notices_expiry" ON "notices" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "returns_of_transfer" ON "returns" USING btree ("end_to_end_id");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_payment" ON "transfers" USING btree ("end_to_end_id","direction",(case when "kind" = 'payment' then true end));--> statement-breakpoint
-- Returns used to be credited on arrival, one for each transfer, and their message ids were not kept.
INSERT INTO returns (id, id_known, direction, end_to_end_id, amount, status, line_id, created_at)
SELECT 'R' || replace(id::text, '-', ''), false, direction, end_to_end_id, amount, 'settled', id, created_at
FROM transfers WHERE kind = 'return';--> statement-breakpoint
-- Those that were still waiting are left to the operator, but for one that had been credited a moment before.
WITH waiting AS (DELETE FROM early_callbacks WHERE message ->> 'type' = 'moneyReturned' RETURNING *)
INSERT INTO returns (id, id_known, direction, end_to_end_id, amount, status, created_at)
SELECT 'R' || replace(id::text, '-', ''), false, 'in', end_to_end_id, (message ->> 'amount')::bigint, 'pending', created_at
FROM waiting
WHERE NOT EXISTS (
  SELECT FROM returns
  WHERE returns.end_to_end_id = waiting.end_to_end_id AND returns.amount = (waiting.message ->> 'amount')::bigint
);--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "refusal_reason" text;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "received" json;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "requester" json;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "attempts" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "requests_unseen" ON "requests" USING btree ("expires_at") WHERE "requests"."requester_id" is null and "requests"."payer_user_id" is null and "requests"."refusal_due_at" is null;--> statement-breakpoint
CREATE TYPE "public"."directory_change" AS ENUM('create', 'modify', 'remove', 'read');--> statement-breakpoint
CREATE TYPE "public"."directory_entry_kind" AS ENUM('address', 'phone');--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'record_incomplete';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'address_changed';--> statement-breakpoint
ALTER TYPE "public"."transfer_error" ADD VALUE 'RECORD_INCOMPLETE';--> statement-breakpoint
CREATE TABLE "directory_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "directory_entry_kind" NOT NULL,
	"account_id" uuid NOT NULL,
	"value" text,
	"wanted" boolean NOT NULL,
	"renew" boolean NOT NULL,
	"holds" jsonb,
	"change" "directory_change",
	"change_id" uuid,
	"sent" jsonb,
	"repeated" boolean NOT NULL,
	"refusal" text,
	"since" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "directory_entries_change" UNIQUE("change_id"),
	CONSTRAINT "directory_entries_change_has_id" CHECK (("directory_entries"."change" is null) = ("directory_entries"."change_id" is null))
);--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "address_refused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "listed_as" jsonb;--> statement-breakpoint
ALTER TABLE "directory_entries" ADD CONSTRAINT "directory_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "directory_entries" ADD CONSTRAINT "directory_entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "directory_entries_user" ON "directory_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "directory_entries_account" ON "directory_entries" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "directory_entries_value" ON "directory_entries" USING btree ("value");--> statement-breakpoint
CREATE INDEX "directory_entries_due" ON "directory_entries" USING btree ("due_at") WHERE "directory_entries"."due_at" is not null;--> statement-breakpoint
-- The directory holds each record as it was when its entries were made. Where an import has changed a fact, what was
-- sent is unknown: it is left null, and a null name makes the server read the entry back.
CREATE TEMPORARY TABLE listed ON COMMIT DROP AS
WITH changed AS (
  SELECT user_id, jsonb_object_agg(fact, NULL::text) || '{"name": null}' AS unknown
  FROM audit_events, unnest(string_to_array(note, ' ')) AS fact
  WHERE action = 'updateRecord' AND fact <> 'email'
    AND created_at >= (SELECT min(devices.created_at) FROM devices WHERE devices.user_id = audit_events.user_id)
  GROUP BY user_id
)
SELECT users.id AS user_id, jsonb_build_object(
  'name', name, 'birthDate', birth_date, 'phone', phone, 'city', city, 'idKind', id_kind, 'idNumber', id_number,
  'sex', sex, 'nationality', nationality, 'birthplace', birthplace, 'birthCountry', birth_country
) || coalesce(unknown, '{}') AS identity
FROM users LEFT JOIN changed ON changed.user_id = users.id
WHERE pin_hash IS NOT NULL;--> statement-breakpoint
-- A creation that is still awaited was sent under the id of its account or alias, perhaps many times.
INSERT INTO directory_entries
  (id, user_id, account_id, kind, value, wanted, renew, holds, change, change_id, sent, repeated, since, due_at)
SELECT id, user_id, account_id, kind::directory_entry_kind, value, wanted, false,
  CASE WHEN step IS DISTINCT FROM 'create' THEN identity END,
  step::directory_change,
  CASE WHEN step IS NOT NULL THEN id END,
  CASE WHEN step = 'create' THEN identity END,
  step IS NOT NULL,
  coalesce(due_at, now()),
  CASE WHEN step IS NOT NULL THEN due_at WHEN identity ->> 'name' IS NULL THEN now() END
FROM (
  SELECT id, user_id, id AS account_id, 'address' AS kind, payment_address AS value, true AS wanted,
    CASE WHEN payment_address IS NULL THEN 'create' END AS step, address_due_at AS due_at
  FROM accounts WHERE payment_address IS NOT NULL OR address_due_at IS NOT NULL
  UNION ALL
  SELECT id, user_id, account_id, 'phone', value, status <> 'removed', network_step::text, due_at
  FROM aliases WHERE type = 'phone' AND (status = 'active' OR network_step IS NOT NULL)
) AS known JOIN listed USING (user_id);--> statement-breakpoint
ALTER TABLE "aliases" DROP CONSTRAINT "aliases_step_is_due";--> statement-breakpoint
DROP INDEX "accounts_address_due";--> statement-breakpoint
DROP INDEX "aliases_due";--> statement-breakpoint
ALTER TABLE "accounts" DROP COLUMN "address_due_at";--> statement-breakpoint
ALTER TABLE "aliases" DROP COLUMN "network_step";--> statement-breakpoint
ALTER TABLE "aliases" DROP COLUMN "due_at";--> statement-breakpoint
DROP TYPE "public"."alias_step";
