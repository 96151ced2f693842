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
);
--> statement-breakpoint
ALTER TABLE "returns" ADD COLUMN "in_doubt" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "story" jsonb;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "between_own_accounts" boolean;--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "payee_participant" text;--> statement-breakpoint
ALTER TABLE "recalls" ADD CONSTRAINT "recalls_payer_user_id_users_id_fk" FOREIGN KEY ("payer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recalls" ADD CONSTRAINT "recalls_payee_user_id_users_id_fk" FOREIGN KEY ("payee_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recalls" ADD CONSTRAINT "recalls_payee_account_id_accounts_id_fk" FOREIGN KEY ("payee_account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "recalls_awaited" ON "recalls" USING btree ("payee_user_id") WHERE "recalls"."status" in ('open', 'unanswered');--> statement-breakpoint
CREATE INDEX "recalls_due" ON "recalls" USING btree ("due_at") WHERE "recalls"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "recalls_for_fraud" ON "recalls" USING btree ("created_at") WHERE "recalls"."reason" = 'fraud';
--> statement-breakpoint
UPDATE transfers payment SET story = jsonb_build_object('returns', returned.list)
FROM (
  SELECT original_id, jsonb_agg(jsonb_build_object(
    'id', id, 'amount', amount, 'settledAt', to_char(settled_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) ORDER BY created_at, id) AS list
  FROM transfers WHERE id IN (SELECT transfer_id FROM returns WHERE status = 'settled') GROUP BY original_id
) returned
WHERE payment.id = returned.original_id;
--> statement-breakpoint
UPDATE transfers side SET between_own_accounts = true FROM transfers other
WHERE other.end_to_end_id = side.end_to_end_id AND other.user_id = side.user_id AND other.direction <> side.direction
  AND side.kind::text = 'payment' AND other.kind::text = 'payment' AND NOT side.over_network AND NOT other.over_network;
