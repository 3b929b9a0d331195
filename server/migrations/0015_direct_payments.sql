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

ALTER TABLE refunds
  ADD COLUMN reason text
    CHECK (reason IN ('rejected', 'withdrawn', 'cancelled', 'expired', 'late_payment', 'duplicate_payment')),
  ADD COLUMN method text CHECK (method IN ('provider', 'bank_transfer', 'cash')),
  -- Where the payer wants the money. It is erased when the refund is finished.
  ADD COLUMN payer_upi_id text CHECK (payer_upi_id IS NULL OR status <> 'refunded'),
  -- Who recorded the refund or sent it to the provider: the actor of the audit record of the provider's answer.
  ADD COLUMN requested_by uuid REFERENCES users,
  -- The provider calls that ended without a result, and the last of them. http_status is NULL without a response.
  ADD COLUMN failed_call_count integer NOT NULL DEFAULT 0,
  ADD COLUMN last_failure_at timestamptz(3),
  ADD COLUMN last_failure_http_status integer,
  -- Set from the start of a provider call until it fails; reconcile_at is its lease.
  ADD COLUMN is_call_open boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT refunds_check2;

UPDATE refunds SET
  reason = CASE
    WHEN entries.payment_id IS NULL THEN 'late_payment'
    WHEN entries.payment_id <> payments.id THEN 'duplicate_payment'
    WHEN entries.status_before_cancellation IN ('rejected', 'withdrawn') THEN entries.status_before_cancellation
    ELSE entries.status
  END,
  method = CASE WHEN provider_refund_id IS NOT NULL THEN 'provider' WHEN bank_reference IS NOT NULL THEN 'bank_transfer' END
FROM payments JOIN entries ON entries.id = payments.entry_id
WHERE payments.id = refunds.payment_id;

ALTER TABLE refunds
  ALTER COLUMN reason SET NOT NULL,
  ADD CONSTRAINT refunds_method_details_check CHECK (
    (method IS NOT NULL) = (status = 'refunded')
    AND (provider_refund_id IS NOT NULL) = (method IS NOT DISTINCT FROM 'provider')
    AND (bank_reference IS NOT NULL) = (method IS NOT DISTINCT FROM 'bank_transfer')
  );

-- Makes the spellings of one reference equal: "UTR: 4123 4567 8901" and "412345678901".
CREATE FUNCTION normalize_reference(reference text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN nullif(regexp_replace(upper(reference), '^UTR|[[:space:][:punct:]]', '', 'g'), '');

CREATE INDEX ON refunds (normalize_reference(bank_reference)) WHERE bank_reference IS NOT NULL;
CREATE INDEX ON refunds (refunded_at, id) WHERE refunded_at IS NOT NULL;

-- A refund concerns the organizers of its event and the skater's owner. A staff signal reaches state admins too.
CREATE FUNCTION insert_refund_signals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id, subject)
  SELECT DISTINCT signals.audience, signals.scope_id, 'entries'
  FROM changed_refunds
  JOIN payments ON payments.id = changed_refunds.payment_id
  JOIN entries ON entries.id = payments.entry_id
  JOIN events ON events.id = entries.event_id
  JOIN skaters ON skaters.id = entries.skater_id,
  LATERAL (VALUES ('staff', events.district_id), ('user', skaters.owner_user_id)) AS signals (audience, scope_id)
  -- A new refund reaches the owner as a notification.
  WHERE signals.audience = 'staff' OR TG_OP = 'UPDATE';
  RETURN NULL;
END
$$;

DROP TRIGGER signal_state_admins ON refunds;
CREATE TRIGGER signal_insert AFTER INSERT ON refunds REFERENCING NEW TABLE AS changed_refunds
  FOR EACH STATEMENT EXECUTE FUNCTION insert_refund_signals();
CREATE TRIGGER signal_update AFTER UPDATE ON refunds REFERENCING NEW TABLE AS changed_refunds
  FOR EACH STATEMENT EXECUTE FUNCTION insert_refund_signals();
