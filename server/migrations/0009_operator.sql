ALTER TABLE "users" ADD COLUMN "own_limits" jsonb;--> statement-breakpoint
ALTER TABLE "incoming_transfers" ADD COLUMN "rejected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "incoming_transfers" ADD COLUMN "reason_code" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "payee_account" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "sent_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "released_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "reason_code" text;