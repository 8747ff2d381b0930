CREATE TABLE tasks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('task', 'assignment')),
  title text NOT NULL,
  description text NOT NULL,
  assignee_id uuid NOT NULL,
  creator_id uuid NOT NULL,
  due_date date,
  -- Sorts a task without a due date last. A keyset comparison cannot use NULL.
  due_sort_date date NOT NULL GENERATED ALWAYS AS (coalesce(due_date, 'infinity')) STORED,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done', 'cancelled')),
  priority text CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
  source_message_id uuid,
  source_excerpt text,
  -- The lexemes of title, description and source_excerpt.
  search_vector tsvector NOT NULL,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  status_changed_at timestamptz NOT NULL,
  UNIQUE (workspace_id, id),
  UNIQUE (creator_id, idempotency_key),
  FOREIGN KEY (workspace_id, assignee_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, creator_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, source_message_id) REFERENCES messages (workspace_id, id),
  CHECK (kind = 'task' OR (due_date IS NOT NULL AND assignee_id <> creator_id))
);
CREATE INDEX ON tasks (assignee_id, due_sort_date, created_at, id) WHERE status = 'open';
CREATE INDEX ON tasks (creator_id, due_sort_date, created_at, id) WHERE status = 'open';
CREATE INDEX ON tasks (assignee_id, status, status_changed_at, id);
CREATE INDEX ON tasks (creator_id, status, status_changed_at, id);
CREATE INDEX ON tasks (workspace_id, created_at, id);
CREATE INDEX ON tasks USING gin (search_vector);

CREATE TABLE task_attachments (
  workspace_id uuid NOT NULL,
  task_id uuid NOT NULL,
  position smallint NOT NULL,
  attachment_id uuid NOT NULL,
  PRIMARY KEY (task_id, position),
  FOREIGN KEY (workspace_id, task_id) REFERENCES tasks (workspace_id, id),
  FOREIGN KEY (workspace_id, attachment_id) REFERENCES attachments (workspace_id, id)
);
CREATE INDEX ON task_attachments (attachment_id);

-- The assignee's managers, the creator and the assignee. A pair can occur more than once.
CREATE VIEW visible_tasks AS
  SELECT member_managers.manager_id AS viewer_id, tasks.id AS task_id
  FROM tasks JOIN member_managers ON member_managers.member_id = tasks.assignee_id
  UNION ALL
  SELECT creator_id, id FROM tasks
  UNION ALL
  SELECT assignee_id, id FROM tasks;

-- DISTINCT keeps the subquery lateral. Flattened into a join, it would list every task that viewer_id sees.
CREATE VIEW task_attachment_readers AS
  SELECT readers.viewer_id, task_attachments.attachment_id
  FROM task_attachments,
    LATERAL (SELECT DISTINCT viewer_id FROM visible_tasks WHERE task_id = task_attachments.task_id) readers;

CREATE OR REPLACE VIEW readable_attachments AS
  SELECT * FROM uploader_attachment_readers
  UNION ALL
  SELECT * FROM message_attachment_readers
  UNION ALL
  SELECT * FROM document_attachment_readers
  UNION ALL
  SELECT * FROM task_attachment_readers;
