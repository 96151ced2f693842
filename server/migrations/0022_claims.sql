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
);
--> statement-breakpoint
CREATE TABLE "alias_offers" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"value" text NOT NULL,
	"alias_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "aliases_one_owner";--> statement-breakpoint
ALTER TABLE "aliases" ADD COLUMN "claiming" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "aliases" ADD COLUMN "suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "aliases" ADD COLUMN "refusal" text;--> statement-breakpoint
ALTER TABLE "alias_claims" ADD CONSTRAINT "alias_claims_opened_by_users_id_fk" FOREIGN KEY ("opened_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alias_claims_one_open" ON "alias_claims" USING btree ("value") WHERE "alias_claims"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "alias_claims_value" ON "alias_claims" USING btree ("value");--> statement-breakpoint
CREATE INDEX "alias_claims_opened_by" ON "alias_claims" USING btree ("opened_by");--> statement-breakpoint
CREATE INDEX "alias_claims_due" ON "alias_claims" USING btree ("due_at") WHERE "alias_claims"."due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "aliases_one_owner" ON "aliases" USING btree ("value") WHERE "aliases"."verified_at" is not null and "aliases"."status" <> 'removed' and not "aliases"."claiming";