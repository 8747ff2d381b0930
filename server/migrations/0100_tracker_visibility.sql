-- The tracker shows the items whose finished_at is after its age limit, which is one range of an index. The value is
-- 'infinity' while an item is unfinished.
ALTER TABLE documents ADD COLUMN finished_at timestamptz NOT NULL GENERATED ALWAYS AS (
  CASE WHEN state IN ('draft', 'registered', 'in_approval', 'returned', 'signing') THEN 'infinity' ELSE updated_at END
) STORED;
ALTER TABLE tasks ADD COLUMN finished_at timestamptz NOT NULL GENERATED ALWAYS AS (
  CASE status WHEN 'open' THEN 'infinity' ELSE status_changed_at END
) STORED;

DROP VIEW tracker_items;
DROP INDEX documents_unfinished_idx, tasks_open_support_idx, tasks_support_idx;

-- Documents and support requests. A process that has a document is that document's row.
CREATE VIEW tracker_items AS
  SELECT id, workspace_id, kind::text AS type, title, state::text, owner_id, updated_at AS changed_at, finished_at
  FROM documents
  UNION ALL
  SELECT id, workspace_id, 'support', title, CASE status WHEN 'open' THEN 'in_progress' ELSE status END, creator_id,
    status_changed_at, finished_at
  FROM tasks WHERE priority IS NOT NULL;

-- The included columns are those that tracker_items and the visibility views read.
CREATE INDEX documents_tracker_idx ON documents (workspace_id, finished_at)
  INCLUDE (id, kind, state, owner_id, created_by, conversation_id, updated_at);
CREATE INDEX tasks_tracker_idx ON tasks (workspace_id, finished_at) WHERE priority IS NOT NULL;

DROP INDEX conversation_members_member_id_idx;
CREATE INDEX conversation_members_member_id_idx ON conversation_members (member_id) INCLUDE (conversation_id, is_partner);

-- The staff who see a document with all its versions, steps and history. A pair can occur more than once.
-- A check of one pair stops at its first match, so the managers, who see the most documents, come first.
-- A condition on workspace_id and finished_at narrows each branch. Without one, the planner removes each LEFT JOIN.
CREATE OR REPLACE VIEW visible_documents AS
  SELECT member_managers.manager_id AS viewer_id, documents.id AS document_id, workspace_id, finished_at
  FROM documents JOIN member_managers ON member_managers.member_id = documents.owner_id
  UNION ALL
  SELECT owner_id, id, workspace_id, finished_at FROM documents
  UNION ALL
  SELECT created_by, id, workspace_id, finished_at FROM documents
  UNION ALL
  SELECT approver_id, document_id, documents.workspace_id, finished_at
  FROM approval_steps LEFT JOIN documents ON documents.id = document_id
  UNION ALL
  SELECT members.id, document_id, documents.workspace_id, finished_at
  FROM signature_requests
  JOIN members ON members.id = signature_requests.signer_member_id
  LEFT JOIN documents ON documents.id = document_id
  WHERE members.role <> 'partner'
  UNION ALL
  SELECT conversation_members.member_id, documents.id, documents.workspace_id, finished_at
  FROM documents JOIN conversation_members ON conversation_members.conversation_id = documents.conversation_id
  WHERE documents.kind <> 'leave' AND NOT conversation_members.is_partner;

-- The assignee's managers, the creator and the assignee. A pair can occur more than once.
CREATE OR REPLACE VIEW visible_tasks AS
  SELECT member_managers.manager_id AS viewer_id, tasks.id AS task_id, workspace_id, finished_at, priority
  FROM tasks JOIN member_managers ON member_managers.member_id = tasks.assignee_id
  UNION ALL
  SELECT creator_id, id, workspace_id, finished_at, priority FROM tasks
  UNION ALL
  SELECT assignee_id, id, workspace_id, finished_at, priority FROM tasks;
