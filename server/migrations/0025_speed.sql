-- Custom SQL migration file, put your code below! --
--> statement-breakpoint
-- Without these the planner takes each payer and payee to have one in 200 of all transfers.
CREATE STATISTICS transfers_pairs ON (left(md5(user_id::text || (payee_key collate "C")), 7)) FROM transfers;
--> statement-breakpoint
ANALYZE transfers;
