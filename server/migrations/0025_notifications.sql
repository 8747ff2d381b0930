-- A repeated event replaces the recipient's earlier notification of the same type about the same record.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  type text NOT NULL,
  category text NOT NULL,
  record_id uuid NOT NULL,
  actor_id uuid,
  subject text,
  detail text,
  path text NOT NULL,
  created_at timestamptz NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  -- NULL once the notification is read or its e-mail is queued.
  email_due_at timestamptz,
  is_email_queued boolean NOT NULL DEFAULT false,
  UNIQUE (record_id, recipient_id, type),
  FOREIGN KEY (workspace_id, recipient_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, actor_id) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON notifications (recipient_id, created_at, id);
CREATE INDEX ON notifications (recipient_id) WHERE NOT is_read;
CREATE INDEX ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;

CREATE TABLE notification_opt_outs (
  member_id uuid NOT NULL REFERENCES members,
  category text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('push', 'email')),
  PRIMARY KEY (member_id, category, channel)
);

-- The time zone of the phone on which the member last opened the workspace.
CREATE TABLE member_time_zones (
  member_id uuid PRIMARY KEY REFERENCES members,
  time_zone text NOT NULL
);
