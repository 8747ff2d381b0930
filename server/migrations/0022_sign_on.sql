CREATE TABLE sign_on_providers (
  workspace_id uuid PRIMARY KEY REFERENCES workspaces,
  name text NOT NULL UNIQUE,
  issuer text NOT NULL,
  client_id text NOT NULL,
  encrypted_client_secret bytea NOT NULL,
  UNIQUE (workspace_id, issuer)
);

-- A provider with another issuer is a new row, so the cascades below end everything that the old one vouched for.
ALTER TABLE sessions ADD COLUMN sign_on_workspace_id uuid REFERENCES sign_on_providers ON DELETE CASCADE;
CREATE INDEX ON sessions (sign_on_workspace_id) WHERE sign_on_workspace_id IS NOT NULL;

CREATE TABLE sign_on_identities (
  workspace_id uuid NOT NULL,
  issuer text NOT NULL,
  subject text NOT NULL,
  member_id uuid NOT NULL UNIQUE,
  PRIMARY KEY (workspace_id, issuer, subject),
  FOREIGN KEY (workspace_id, issuer) REFERENCES sign_on_providers (workspace_id, issuer) ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members (workspace_id, id)
);

-- The single-use secrets of sign-ons in progress.
CREATE TABLE sign_on_tickets (
  token_hash bytea PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('state', 'code', 'link')),
  workspace_id uuid NOT NULL,
  issuer text NOT NULL,
  payload json NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (workspace_id, issuer) REFERENCES sign_on_providers (workspace_id, issuer) ON DELETE CASCADE
);
CREATE INDEX ON sign_on_tickets (expires_at);
