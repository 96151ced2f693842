CREATE TABLE "restores" (
	"held_at" timestamp (3) with time zone NOT NULL,
	"lifted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "secret_checks" (
	"setting" text PRIMARY KEY NOT NULL,
	"check_value" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_ins" DROP CONSTRAINT "sign_ins_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "lookups" DROP CONSTRAINT "lookups_user_id_users_id_fk";
--> statement-breakpoint
CREATE UNIQUE INDEX "restores_one_hold" ON "restores" USING btree (("lifted_at" is null)) WHERE "restores"."lifted_at" is null;