-- What Drizzle's schema cannot express.

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append only', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON entries EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON audit_events EXECUTE FUNCTION refuse_change();
--> statement-breakpoint

-- Every transfer rewrites rows of these tables. Room in the page lets it do so without touching their indexes.
ALTER TABLE users SET (fillfactor = 70);
--> statement-breakpoint
ALTER TABLE accounts SET (fillfactor = 70);
--> statement-breakpoint
ALTER TABLE devices SET (fillfactor = 80);
