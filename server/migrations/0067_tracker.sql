-- Documents and support requests. A process that has a document is that document's row.
CREATE VIEW tracker_items AS
  SELECT id, workspace_id, kind::text AS type, title, state::text, owner_id, updated_at AS changed_at,
    state IN ('draft', 'registered', 'in_approval', 'returned', 'signing') AS is_unfinished
  FROM documents
  UNION ALL
  SELECT id, workspace_id, 'support', title, CASE status WHEN 'open' THEN 'in_progress' ELSE status END, creator_id,
    status_changed_at, status = 'open'
  FROM tasks WHERE priority IS NOT NULL;

-- With these, the tracker reads unfinished and recently changed rows only, however many have been finished before.
CREATE INDEX documents_unfinished_idx ON documents (workspace_id)
  WHERE state IN ('draft', 'registered', 'in_approval', 'returned', 'signing');
CREATE INDEX tasks_open_support_idx ON tasks (workspace_id) WHERE priority IS NOT NULL AND status = 'open';
CREATE INDEX tasks_support_idx ON tasks (workspace_id, status_changed_at) WHERE priority IS NOT NULL;

-- Who has to act on an item. A counterparty who signs through a link has signer_name and no member_id.
CREATE VIEW tracker_holders AS
  SELECT id AS item_id, owner_id AS member_id, NULL::text AS signer_name
  FROM documents WHERE state IN ('draft', 'registered', 'returned')
  UNION ALL
  SELECT document_id, approver_id, NULL FROM approval_steps WHERE status = 'pending'
  UNION ALL
  SELECT document_id, signer_member_id, signer_name
  FROM signature_requests WHERE status = 'requested' AND activated_at IS NOT NULL
  UNION ALL
  SELECT id, assignee_id, NULL FROM tasks WHERE status = 'open';

-- The latest Remind that each member received about an item.
CREATE TABLE tracker_reminders (
  item_id uuid NOT NULL,
  recipient_id uuid NOT NULL REFERENCES members,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (item_id, recipient_id)
);
