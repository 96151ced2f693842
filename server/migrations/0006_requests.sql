ALTER TABLE "requests" ADD COLUMN "refusal_reason" text;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "received" json;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "requester" json;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "attempts" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "requests_unseen" ON "requests" USING btree ("expires_at") WHERE "requests"."requester_id" is null and "requests"."payer_user_id" is null and "requests"."refusal_due_at" is null;