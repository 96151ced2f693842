CREATE TABLE "report_requests" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"member_code" text NOT NULL,
	"day" date NOT NULL,
	"wanted_at" timestamp (3) with time zone NOT NULL,
	"tries" integer NOT NULL,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "day_totals" (
	"day" date NOT NULL,
	"country" text NOT NULL,
	"book" "book" NOT NULL,
	"kind" "entry_kind" NOT NULL,
	"lines" bigint NOT NULL,
	"debits" bigint NOT NULL,
	"credits" bigint NOT NULL,
	"last_position" bigint NOT NULL,
	CONSTRAINT "day_totals_id" PRIMARY KEY("day","country","book","kind")
);
--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "routine" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "member_code" text;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "period_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "period_to" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "report_requests_due" ON "report_requests" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "notices_reference" ON "notices" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "notices_period" ON "notices" USING btree ("kind","period_to");