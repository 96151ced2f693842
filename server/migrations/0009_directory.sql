ALTER TABLE "aliases" DROP CONSTRAINT "aliases_step_is_due";--> statement-breakpoint
DROP INDEX "accounts_address_due";--> statement-breakpoint
DROP INDEX "aliases_due";--> statement-breakpoint
ALTER TABLE "accounts" DROP COLUMN "address_due_at";--> statement-breakpoint
ALTER TABLE "aliases" DROP COLUMN "network_step";--> statement-breakpoint
ALTER TABLE "aliases" DROP COLUMN "due_at";--> statement-breakpoint
DROP TYPE "public"."alias_step";