ALTER TABLE "codes" DROP CONSTRAINT "codes_subject";--> statement-breakpoint
ALTER TABLE "code_deliveries" DROP CONSTRAINT "code_deliveries_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "devices" ALTER COLUMN "pin_key" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "code_deliveries" ADD COLUMN "milliseconds" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "number" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "used_keys" ADD COLUMN "device_id" uuid;--> statement-breakpoint
CREATE INDEX "code_deliveries_channel" ON "code_deliveries" USING btree ("channel","id");--> statement-breakpoint
CREATE INDEX "devices_to_erase" ON "devices" USING btree ("id") WHERE "devices"."revoked" is not null and "devices"."pin_key" is not null;--> statement-breakpoint
CREATE INDEX "used_keys_device" ON "used_keys" USING btree ("device_id") WHERE "used_keys"."device_id" is not null;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_number" UNIQUE("purpose","subject","number");