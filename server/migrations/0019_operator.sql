CREATE TABLE "acknowledgements" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "logged_warnings" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"message" text collate "C" NOT NULL
);
--> statement-breakpoint
CREATE INDEX "contradictions_open" ON "contradictions" USING btree ("created_at") WHERE "contradictions"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "returns_pending" ON "returns" USING btree ("created_at") WHERE "returns"."status" = 'pending';