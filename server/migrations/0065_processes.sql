CREATE TABLE processes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('hr_leave', 'finance_invoice', 'support', 'approval')),
  -- In the API's format, as last submitted.
  form_data jsonb NOT NULL,
  document_id uuid UNIQUE,
  task_id uuid UNIQUE,
  conversation_id uuid,
  started_by uuid NOT NULL,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (started_by, idempotency_key),
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id),
  FOREIGN KEY (workspace_id, task_id) REFERENCES tasks (workspace_id, id),
  FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id),
  FOREIGN KEY (workspace_id, started_by) REFERENCES members (workspace_id, id),
  CHECK ((type = 'support') = (task_id IS NOT NULL)),
  CHECK ((type = 'support') = (document_id IS NULL))
);
CREATE INDEX processes_leave_idx ON processes (started_by, (form_data ->> 'lastDay')) WHERE type = 'hr_leave';

-- What identifies an invoice, normalized so that differently typed copies compare equal.
CREATE TABLE invoice_keys (
  document_id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  supplier_key text NOT NULL,
  number_key text NOT NULL,
  iban text,
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id)
);
CREATE INDEX ON invoice_keys (workspace_id, supplier_key, number_key);
CREATE INDEX ON invoice_keys (workspace_id, number_key);
CREATE INDEX ON invoice_keys (workspace_id, iban);

-- A process with the state, title and holder that follow from its document or task.
CREATE VIEW process_details AS
  SELECT processes.*, derived.state,
    coalesce(documents.title, tasks.title) AS title,
    coalesce(documents.source_message_id, tasks.source_message_id) AS source_message_id,
    CASE WHEN derived.state IN ('open', 'waiting')
      THEN coalesce(tasks.assignee_id, pending_step.approver_id, documents.owner_id)
    END AS holder_id
  FROM processes
  LEFT JOIN tasks ON tasks.id = processes.task_id
  LEFT JOIN documents ON documents.id = processes.document_id
  LEFT JOIN approval_steps pending_step ON pending_step.document_id = documents.id AND pending_step.status = 'pending',
  LATERAL (
    SELECT CASE
      WHEN tasks.status = 'done' THEN 'done'
      WHEN tasks.status = 'cancelled' THEN 'rejected'
      WHEN tasks.assignee_id <> processes.started_by THEN 'waiting'
      WHEN coalesce(documents.restore_state, documents.state) IN ('approved', 'signing', 'signed', 'sent') THEN 'done'
      WHEN documents.state = 'archived' THEN 'rejected'
      WHEN documents.state = 'in_approval' THEN 'waiting'
      ELSE 'open'
    END AS state
  ) derived;
