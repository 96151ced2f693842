CREATE TABLE "notices" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"path" text NOT NULL,
	"reference" text collate "C",
	"summary" text NOT NULL,
	"body" text,
	"received_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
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
);
--> statement-breakpoint
ALTER TABLE "transfers" DROP CONSTRAINT "transfers_once";--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "refused_ids" jsonb;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_line_id_transfers_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_received" ON "notices" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "notices_expiry" ON "notices" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "returns_of_transfer" ON "returns" USING btree ("end_to_end_id");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_payment" ON "transfers" USING btree ("end_to_end_id","direction",(case when "kind" = 'payment' then true end));
--> statement-breakpoint
-- Returns used to be credited on arrival, one for each transfer, and their message ids were not kept.
INSERT INTO returns (id, id_known, direction, end_to_end_id, amount, status, line_id, created_at)
SELECT 'R' || replace(id::text, '-', ''), false, direction, end_to_end_id, amount, 'settled', id, created_at
FROM transfers WHERE kind = 'return';
--> statement-breakpoint
-- Those that were still waiting are left to the operator, but for one that had been credited a moment before.
WITH waiting AS (DELETE FROM early_callbacks WHERE message ->> 'type' = 'moneyReturned' RETURNING *)
INSERT INTO returns (id, id_known, direction, end_to_end_id, amount, status, created_at)
SELECT 'R' || replace(id::text, '-', ''), false, 'in', end_to_end_id, (message ->> 'amount')::bigint, 'pending', created_at
FROM waiting
WHERE NOT EXISTS (
  SELECT FROM returns
  WHERE returns.end_to_end_id = waiting.end_to_end_id AND returns.amount = (waiting.message ->> 'amount')::bigint
);
