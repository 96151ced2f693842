ALTER TYPE "public"."book" ADD VALUE 'postings';--> statement-breakpoint
ALTER TYPE "public"."entry_kind" ADD VALUE 'posting';--> statement-breakpoint
ALTER TYPE "public"."notification_event" ADD VALUE 'posted' BEFORE 'new_device';--> statement-breakpoint
ALTER TYPE "public"."transfer_kind" ADD VALUE 'posting';--> statement-breakpoint
CREATE TABLE "feed_batches" (
	"batch" bigint PRIMARY KEY NOT NULL,
	"position" bigint,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"content" text NOT NULL,
	"forced" boolean NOT NULL,
	"outcome" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX "feed_batches_in_order" ON "feed_batches" USING btree ("position") WHERE "feed_batches"."position" is not null;--> statement-breakpoint
CREATE INDEX "feed_batches_waiting" ON "feed_batches" USING btree ("batch") WHERE "feed_batches"."position" is null;
--> statement-breakpoint
INSERT INTO feed_batches (batch) SELECT DISTINCT batch FROM entries;
