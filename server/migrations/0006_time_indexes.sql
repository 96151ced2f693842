ALTER INDEX "audit_events_time" SET (autosummarize = on);--> statement-breakpoint
ALTER INDEX "entries_time" SET (autosummarize = on);
