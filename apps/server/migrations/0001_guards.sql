CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '%', TG_ARGV[0] USING ERRCODE = 'integrity_constraint_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger
  EXECUTE FUNCTION refuse_change('The ledger is append-only');
--> statement-breakpoint
CREATE TRIGGER tags_cancelled_is_final BEFORE UPDATE OF status ON tags
  FOR EACH ROW WHEN (OLD.status = 'cancelled' AND NEW.status <> 'cancelled')
  EXECUTE FUNCTION refuse_change('A cancelled tag stays cancelled');
--> statement-breakpoint
CREATE TRIGGER bank_items_one_file BEFORE UPDATE OF file_id ON bank_items
  FOR EACH ROW WHEN (OLD.file_id IS NOT NULL AND NEW.file_id IS DISTINCT FROM OLD.file_id)
  EXECUTE FUNCTION refuse_change('An item belongs to one bank file for good');
--> statement-breakpoint
-- Every purchase rewrites a row of each. Room on the page lets it do so without touching an index.
ALTER TABLE accounts SET (fillfactor = 50);
--> statement-breakpoint
ALTER TABLE daily_spending SET (fillfactor = 70);
--> statement-breakpoint
ALTER TABLE vendor_points SET (fillfactor = 70);
