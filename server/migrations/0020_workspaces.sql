CREATE TABLE workspaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  country char(2) NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (created_by, idempotency_key)
);

-- An invitation is a member whose status is 'invited'. Inviting a removed person again adds a new row, so they do not
-- regain the conversations and documents of the old one.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces,
  user_id uuid NOT NULL REFERENCES users,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('employee', 'manager', 'admin', 'partner')),
  manager_id uuid,
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invited_by uuid,
  invitation_expires_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (workspace_id, id),
  FOREIGN KEY (workspace_id, manager_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, invited_by) REFERENCES members (workspace_id, id),
  CHECK ((status = 'invited') = (invitation_expires_at IS NOT NULL))
);
CREATE UNIQUE INDEX ON members (user_id, workspace_id) WHERE status <> 'removed';
CREATE INDEX ON members (manager_id);

-- The direct and indirect reports of root_manager_id.
CREATE FUNCTION team_member_ids(root_manager_id uuid) RETURNS SETOF uuid LANGUAGE sql STABLE AS $$
  WITH RECURSIVE team AS (
    SELECT id FROM members WHERE manager_id = root_manager_id
    UNION
    SELECT members.id FROM members JOIN team ON members.manager_id = team.id
  )
  SELECT id FROM team
$$;

-- Staff see every member of their workspace. The chat migration adds the people whom a partner sees.
CREATE VIEW visible_members AS
  SELECT viewer.id AS viewer_id, member.id AS member_id
  FROM members viewer
  JOIN members member ON member.workspace_id = viewer.workspace_id
  WHERE viewer.role <> 'partner' OR member.id = viewer.id;
