ALTER TYPE "public"."id_kind" ADD VALUE 'consular_card';--> statement-breakpoint
ALTER TYPE "public"."id_kind" ADD VALUE 'residence_card';