CREATE TYPE "public"."sex" AS ENUM('M', 'F');--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "sex" "sex";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "nationality" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "birthplace" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "birth_country" text;