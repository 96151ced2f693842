CREATE TABLE "availability_tests" (
	"end_to_end_id" text collate "C" PRIMARY KEY NOT NULL,
	"member_code" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "participant_list" (
	"id" boolean PRIMARY KEY NOT NULL,
	"version" uuid NOT NULL,
	"participants" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "periodic_tasks" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "institution" text;--> statement-breakpoint
CREATE INDEX "availability_tests_age" ON "availability_tests" USING btree ("created_at");