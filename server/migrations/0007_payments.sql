CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  entry_id uuid NOT NULL REFERENCES entries,
  order_id text NOT NULL UNIQUE,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  status text NOT NULL CHECK (status IN ('created', 'success', 'failed', 'refunded')),
  provider_txn_id text,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX payments_open_order_key ON payments (entry_id) WHERE status = 'created';
CREATE INDEX ON payments (entry_id);

ALTER TABLE entries ADD FOREIGN KEY (payment_id) REFERENCES payments;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'processing', 'refunded')),
  created_at timestamptz(3) NOT NULL,
  refunded_at timestamptz(3),
  CHECK ((status = 'refunded') = (refunded_at IS NOT NULL))
);
CREATE INDEX ON refunds (created_at, id) WHERE status <> 'refunded';
