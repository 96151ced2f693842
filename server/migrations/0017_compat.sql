ALTER TYPE "public"."notification_type" ADD VALUE 'request_cancelled' BEFORE 'scheduled_run';--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "app_version" text DEFAULT '1.0.0' NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "transfer_id" uuid;
--> statement-breakpoint
-- History is searched without apostrophes, and by alias as well as by name.
UPDATE "transfers" SET "search_name" = "searched"."text"
FROM (
  SELECT "id", translate("search_name" || CASE
    WHEN "counterparty_id" ~ '^[a-z0-9._@+%''-]+$' AND "counterparty_id" !~ '^[a-z0-9]{8}(-[a-z0-9]{4}){3}-[a-z0-9]{12}$'
    THEN ' ' || "counterparty_id" ELSE '' END, '''‘`´', '') AS "text"
  FROM "transfers"
) "searched"
WHERE "searched"."id" = "transfers"."id" AND "searched"."text" <> "search_name";
--> statement-breakpoint
UPDATE "notifications" SET "transfer_id" = "transfers"."id"
FROM "transfers"
WHERE "notifications"."type" = 'scheduled_run' AND "transfers"."schedule_id" = "notifications"."payload_id"
  AND "transfers"."settled_at" = "notifications"."created_at";
