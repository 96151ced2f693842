ALTER TYPE "public"."notification_event" ADD VALUE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'schedule_created';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'schedule_changed';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'schedules_paused';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'request_maybe_paid' BEFORE 'scheduled_run';--> statement-breakpoint
CREATE TABLE "removed_notifications" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"total" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocked_requesters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"keys" jsonb NOT NULL,
	"name" text NOT NULL,
	"institution" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "possible_payments" jsonb;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "returns_on" date;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "delay" jsonb;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "suspect" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "superseded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "blocked_requesters" ADD CONSTRAINT "blocked_requesters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocked_requesters_user" ON "blocked_requesters" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "schedules_due_by_institution" ON "schedules" USING btree (("known" -> 'payee' ->> 'institution'),"due_at") WHERE "schedules"."due_at" is not null;
--> statement-breakpoint
-- The audit trail names the device of each authorisation. A refused one has its error code in the note.
UPDATE "schedules" SET "device_id" = latest."device_id"
FROM (
	SELECT DISTINCT ON ("subject_id") "subject_id", "device_id" FROM "audit_events"
	WHERE "action" IN ('createSchedule', 'editSchedule', 'resumeSchedule') AND "note" IN ('pin', 'biometric')
	ORDER BY "subject_id", "created_at" DESC
) latest
WHERE latest."subject_id" = "schedules"."id";
