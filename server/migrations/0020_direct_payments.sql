-- An event with a payee collects its fee by UPI into that account; one without uses the gateway.
ALTER TABLE events
  ADD COLUMN payee_name text,
  ADD COLUMN payee_upi_id text,
  ADD CONSTRAINT events_payee_check CHECK ((payee_name IS NULL) = (payee_upi_id IS NULL));

-- A UPI payment that its payer reported. It has one payments row per entry, and amount_paise is their sum.
-- Neither the entries nor the amount ever change.
CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  payer_user_id uuid NOT NULL REFERENCES users,
  reference text NOT NULL CHECK (reference ~ '^[0-9]{12}$'),
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  status text NOT NULL CHECK (status IN ('reported', 'received', 'not_received')),
  reject_reason text,
  decided_by uuid REFERENCES users,
  decided_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK ((status = 'reported') = (decided_at IS NULL))
);
CREATE UNIQUE INDEX transfers_reference_key ON transfers (reference) WHERE status <> 'not_received';
CREATE INDEX ON transfers (event_id, status, created_at, id);
CREATE INDEX ON transfers (event_id) WHERE status = 'reported';
CREATE INDEX ON transfers (payer_user_id);

-- The last reminder that an event's organizers got about its waiting transfers.
CREATE TABLE transfer_reminders (
  event_id uuid PRIMARY KEY REFERENCES events,
  reminded_on date NOT NULL
);

-- A upi payment is created while its transfer is reported, and its provider_txn_id is the transfer's reference.
-- Only a gateway payment's order_id is known to the gateway.
ALTER TABLE payments
  ADD COLUMN method text NOT NULL DEFAULT 'gateway' CHECK (method IN ('gateway', 'upi', 'cash')),
  ADD COLUMN transfer_id uuid REFERENCES transfers,
  -- A reversed payment keeps its number, so that no two receipts ever share one.
  ADD COLUMN receipt_number integer UNIQUE,
  ADD CONSTRAINT payments_transfer_check CHECK ((method = 'upi') = (transfer_id IS NOT NULL)),
  DROP CONSTRAINT payments_check2,
  ADD CONSTRAINT payments_reconcile_check
    CHECK ((method = 'gateway' AND status = 'created') = (reconcile_at IS NOT NULL));
CREATE INDEX ON payments (transfer_id) WHERE transfer_id IS NOT NULL;
DROP INDEX payments_open_order_key;
CREATE UNIQUE INDEX payments_open_order_key ON payments (entry_id, method) WHERE status = 'created';

CREATE SEQUENCE receipt_numbers AS integer;

UPDATE payments SET receipt_number = numbered_payments.receipt_number
FROM (
  SELECT id, row_number() OVER (ORDER BY paid_at, id) AS receipt_number FROM payments WHERE paid_at IS NOT NULL
) AS numbered_payments
WHERE payments.id = numbered_payments.id;
SELECT setval('receipt_numbers', coalesce(max(receipt_number), 0) + 1, false) FROM payments;

CREATE FUNCTION assign_receipt_number() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.receipt_number := nextval('receipt_numbers');
  RETURN NEW;
END
$$;

CREATE TRIGGER assign_receipt_number BEFORE INSERT OR UPDATE OF paid_at ON payments
  FOR EACH ROW WHEN (NEW.paid_at IS NOT NULL AND NEW.receipt_number IS NULL)
  EXECUTE FUNCTION assign_receipt_number();

-- Reporting a transfer clears payment_deadline, which stops the entry's clock.
ALTER TABLE entries
  DROP CONSTRAINT entries_check1,
  ADD CONSTRAINT entries_payment_deadline_check CHECK (fee_paise > 0 OR payment_deadline IS NULL);

CREATE FUNCTION insert_transfer_signals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id, subject)
  SELECT 'staff', events.district_id, 'entries'
  FROM changed_transfers JOIN events ON events.id = changed_transfers.event_id
  UNION
  SELECT 'user', payer_user_id, 'entries' FROM changed_transfers;
  RETURN NULL;
END
$$;

CREATE TRIGGER signal_insert AFTER INSERT ON transfers REFERENCING NEW TABLE AS changed_transfers
  FOR EACH STATEMENT EXECUTE FUNCTION insert_transfer_signals();
CREATE TRIGGER signal_update AFTER UPDATE ON transfers REFERENCING NEW TABLE AS changed_transfers
  FOR EACH STATEMENT EXECUTE FUNCTION insert_transfer_signals();
