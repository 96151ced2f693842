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
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "address_refused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "listed_as" jsonb;--> statement-breakpoint
ALTER TABLE "directory_entries" ADD CONSTRAINT "directory_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "directory_entries" ADD CONSTRAINT "directory_entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "directory_entries_user" ON "directory_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "directory_entries_account" ON "directory_entries" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "directory_entries_value" ON "directory_entries" USING btree ("value");--> statement-breakpoint
CREATE INDEX "directory_entries_due" ON "directory_entries" USING btree ("due_at") WHERE "directory_entries"."due_at" is not null;
--> statement-breakpoint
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
) AS known JOIN listed USING (user_id);
