CREATE TABLE "alert_counts" (
	"user_id" uuid NOT NULL,
	"cap" text NOT NULL,
	"day" date NOT NULL,
	"total" integer NOT NULL,
	CONSTRAINT "alert_counts_id" PRIMARY KEY("user_id","cap")
);
--> statement-breakpoint
CREATE TABLE "alert_opt_outs" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_receipts" (
	"user_id" uuid NOT NULL,
	"app_version" text NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "notification_receipts_id" PRIMARY KEY("user_id","app_version")
);
--> statement-breakpoint
CREATE TABLE "pending_alerts" (
	"due_at" timestamp (3) with time zone NOT NULL,
	"id" uuid NOT NULL,
	"user_ids" uuid[] NOT NULL,
	"sequences" integer[] NOT NULL,
	CONSTRAINT "pending_alerts_due" PRIMARY KEY("due_at","id")
);
--> statement-breakpoint
ALTER TABLE "alert_opt_outs" ADD CONSTRAINT "alert_opt_outs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;