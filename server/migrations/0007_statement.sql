CREATE TYPE "public"."message_channel" AS ENUM('sms', 'mail');--> statement-breakpoint
CREATE TYPE "public"."message_rank" AS ENUM('essential', 'alert');--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"channel" "message_channel" NOT NULL,
	"rank" "message_rank" NOT NULL,
	"to" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"unanswered" boolean NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "outbox_due" ON "outbox" USING btree ("channel","rank","due_at");