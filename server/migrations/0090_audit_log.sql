CREATE TABLE audit_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  workspace_id uuid NOT NULL,
  actor_id uuid NOT NULL,
  -- An AuditChange.
  change jsonb NOT NULL,
  category text NOT NULL GENERATED ALWAYS AS (split_part(change ->> 'action', '.', 1)) STORED,
  at timestamptz NOT NULL,
  FOREIGN KEY (workspace_id, actor_id) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON audit_events (workspace_id, sequence_number);
CREATE INDEX ON audit_events (workspace_id, category, sequence_number);

CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
