CREATE TABLE policies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  title text NOT NULL,
  attachment_id uuid NOT NULL,
  active boolean NOT NULL DEFAULT true,
  status text NOT NULL DEFAULT 'reading' CHECK (status IN ('reading', 'ready', 'unreadable')),
  unreadable_cause text,
  is_truncated boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (created_by, idempotency_key),
  CHECK ((status = 'unreadable') = (unreadable_cause IS NOT NULL)),
  CHECK (NOT (active AND status = 'unreadable')),
  FOREIGN KEY (workspace_id, attachment_id) REFERENCES attachments (workspace_id, id),
  FOREIGN KEY (workspace_id, created_by) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON policies (workspace_id, created_at);
CREATE INDEX ON policies (attachment_id);

CREATE TABLE policy_passages (
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  number integer NOT NULL,
  section_title text,
  text text NOT NULL,
  page_number integer NOT NULL,
  is_partly_derived boolean NOT NULL,
  PRIMARY KEY (policy_id, number)
);

CREATE TABLE policy_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  -- Orders the rules of one passage.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  passage_number integer,
  category text NOT NULL,
  -- A RuleCondition in the API's format.
  condition jsonb NOT NULL,
  severity text NOT NULL CHECK (severity IN ('low', 'medium', 'high')),
  idempotency_key text,
  UNIQUE (policy_id, idempotency_key),
  FOREIGN KEY (policy_id, passage_number) REFERENCES policy_passages
);

CREATE VIEW visible_policies AS
  SELECT members.id AS viewer_id, policies.*
  FROM policies JOIN members USING (workspace_id)
  WHERE members.status = 'active' AND members.role <> 'partner';

CREATE VIEW policy_attachment_readers AS
  SELECT viewer_id, attachment_id FROM visible_policies;

CREATE OR REPLACE VIEW readable_attachments AS
  SELECT * FROM uploader_attachment_readers
  UNION ALL
  SELECT * FROM message_attachment_readers
  UNION ALL
  SELECT * FROM document_attachment_readers
  UNION ALL
  SELECT * FROM task_attachment_readers
  UNION ALL
  SELECT * FROM sealed_copy_attachment_readers
  UNION ALL
  SELECT * FROM policy_attachment_readers;
