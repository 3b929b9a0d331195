ALTER TABLE refunds
  ADD COLUMN reason text
    CHECK (reason IN ('rejected', 'withdrawn', 'cancelled', 'expired', 'late_payment', 'duplicate_payment')),
  ADD COLUMN method text CHECK (method IN ('provider', 'bank_transfer', 'cash')),
  -- Where the payer wants the money. It is erased when the refund is finished.
  ADD COLUMN payer_upi_id text CHECK (payer_upi_id IS NULL OR status <> 'refunded'),
  -- Who sent the refund to the provider: the actor of the audit record of the provider's answer.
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
