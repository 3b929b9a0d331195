CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  entry_id uuid NOT NULL REFERENCES entries,
  -- Orders the attempts of one entry, whose created_at values can be equal.
  attempt_number integer NOT NULL,
  order_id text NOT NULL UNIQUE,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  status text NOT NULL CHECK (status IN ('created', 'success', 'failed', 'refunded')),
  provider_txn_id text,
  checkout_url text CHECK (checkout_url IS NULL OR status = 'created'),
  -- When a job next asks the provider about the open order. Until then it is the lease of the last caller.
  reconcile_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  paid_at timestamptz(3),
  UNIQUE (entry_id, attempt_number),
  CHECK ((status IN ('success', 'refunded')) = (paid_at IS NOT NULL)),
  CHECK ((status = 'created') = (reconcile_at IS NOT NULL))
);
CREATE UNIQUE INDEX payments_open_order_key ON payments (entry_id) WHERE status = 'created';
CREATE INDEX ON payments (reconcile_at) WHERE reconcile_at IS NOT NULL;

ALTER TABLE entries ADD FOREIGN KEY (payment_id) REFERENCES payments;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'processing', 'refunded')),
  provider_refund_id text,
  bank_reference text,
  -- When a job repeats the provider call. Until then it is the lease of the last caller.
  reconcile_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  refunded_at timestamptz(3),
  CHECK ((status = 'processing') = (reconcile_at IS NOT NULL)),
  CHECK ((status = 'refunded') = (refunded_at IS NOT NULL)),
  CHECK (num_nonnulls(provider_refund_id, bank_reference) = (status = 'refunded')::integer)
);
CREATE INDEX ON refunds (created_at, id) WHERE status <> 'refunded';
CREATE INDEX ON refunds (reconcile_at) WHERE reconcile_at IS NOT NULL;
