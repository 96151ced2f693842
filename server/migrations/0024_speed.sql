DROP INDEX "transfers_one_payment";--> statement-breakpoint
DROP INDEX "transfers_history";--> statement-breakpoint
DROP INDEX "transfers_to_payee";--> statement-breakpoint
DROP INDEX "transfers_search";--> statement-breakpoint
ALTER TABLE "entries" DROP CONSTRAINT "entries_id";--> statement-breakpoint
ALTER TABLE "transfers" ADD COLUMN "search_indexed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
CREATE INDEX "entries_batch" ON "entries" USING btree ("batch");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_payment" ON "transfers" USING btree ("end_to_end_id",(case when "kind" = 'payment' then "direction" end));--> statement-breakpoint
CREATE INDEX "transfers_history" ON "transfers" USING btree ("account_id","direction","search_indexed","created_at");--> statement-breakpoint
CREATE INDEX "transfers_to_payee" ON "transfers" USING btree (left(md5("user_id"::text || ("payee_key" collate "C")), 7),"created_at") WHERE "transfers"."payee_key" is not null;--> statement-breakpoint
CREATE INDEX "transfers_search" ON "transfers" USING gin ("account_id","search_name" gin_trgm_ops,string_to_array(regexp_replace("search_name", '.', '\& \& \&', 'g'), ' ')) WITH (gin_pending_list_limit=1024) WHERE "transfers"."search_indexed";
--> statement-breakpoint
-- The planner keeps no statistics of a partial index's expression, and needs them to tell a rare letter from a common one.
CREATE STATISTICS transfers_short_words ON (string_to_array(regexp_replace(search_name, '.', '\& \& \&', 'g'), ' ')) FROM transfers;
--> statement-breakpoint
ANALYZE transfers;
