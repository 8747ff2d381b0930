CREATE TABLE approval_template_steps (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  kind document_kind NOT NULL,
  step_order integer NOT NULL,
  -- NULL stands for the owner's manager.
  approver_id uuid,
  -- A Money value in the API's format.
  above_amount jsonb,
  PRIMARY KEY (workspace_id, kind, step_order),
  FOREIGN KEY (workspace_id, approver_id) REFERENCES members (workspace_id, id)
);

CREATE TABLE delegations (
  member_id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  delegate_id uuid NOT NULL,
  first_day date NOT NULL,
  last_day date NOT NULL,
  -- The start of first_day and the end of last_day in the member's time zone.
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, delegate_id) REFERENCES members (workspace_id, id),
  CHECK (member_id <> delegate_id)
);
CREATE INDEX ON delegations (workspace_id, ends_at);

-- Every transition reads the workspace's admins, who take the steps that resolve to nobody.
CREATE INDEX members_active_admins_idx ON members (workspace_id, created_at) WHERE role = 'admin' AND status = 'active';
