CREATE TABLE assistant_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  member_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  idempotency_key text NOT NULL,
  text text NOT NULL,
  -- StoredAnswer values. They refer to records by id, and each read checks that the member still sees those.
  answers jsonb NOT NULL,
  model_status text NOT NULL CHECK (model_status IN ('unused', 'used', 'failed')),
  created_at timestamptz NOT NULL,
  UNIQUE (member_id, idempotency_key),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON assistant_messages (member_id, sequence_number);
