CREATE DOMAIN document_kind AS text
  CHECK (VALUE IN ('contract', 'letter', 'request', 'invoice', 'leave', 'other'));
CREATE DOMAIN document_state AS text
  CHECK (VALUE IN ('draft', 'registered', 'in_approval', 'returned', 'approved', 'signing', 'signed', 'sent', 'archived'));

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  kind document_kind NOT NULL,
  title text NOT NULL,
  -- A Money value in the API's format.
  amount jsonb,
  registration_number text,
  owner_id uuid NOT NULL,
  state document_state NOT NULL,
  restore_state document_state,
  current_version integer NOT NULL DEFAULT 1,
  cycle_number integer NOT NULL DEFAULT 0,
  source_message_id uuid,
  -- The discussion: the thread under discussion_root_id, or without one, a group created for this document.
  conversation_id uuid,
  discussion_root_id uuid,
  created_by uuid NOT NULL,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  -- The time of the last history event.
  updated_at timestamptz NOT NULL,
  UNIQUE (workspace_id, id),
  UNIQUE (workspace_id, registration_number),
  UNIQUE (created_by, idempotency_key),
  FOREIGN KEY (workspace_id, owner_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, created_by) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, source_message_id) REFERENCES messages (workspace_id, id),
  FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id),
  FOREIGN KEY (workspace_id, discussion_root_id) REFERENCES messages (workspace_id, id),
  CHECK ((state = 'archived') = (restore_state IS NOT NULL))
);
-- The first two hold id, so that visible_documents lists a viewer's documents without reading them.
CREATE INDEX ON documents (owner_id, updated_at, id);
CREATE INDEX ON documents (conversation_id) INCLUDE (id, kind) WHERE conversation_id IS NOT NULL;
CREATE INDEX ON documents (workspace_id, updated_at, id);
CREATE INDEX ON documents (source_message_id) WHERE source_message_id IS NOT NULL;

CREATE TABLE registration_counters (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  year integer NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (workspace_id, year)
);

CREATE TABLE document_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  document_id uuid NOT NULL,
  number integer NOT NULL,
  attachment_id uuid NOT NULL,
  sha256 text NOT NULL,
  comment text,
  -- A VersionChanges value that compares this version with the one before it.
  changes jsonb,
  created_by uuid NOT NULL,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (document_id, number),
  UNIQUE (document_id, idempotency_key),
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id),
  FOREIGN KEY (workspace_id, attachment_id) REFERENCES attachments (workspace_id, id),
  FOREIGN KEY (workspace_id, created_by) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON document_versions (attachment_id);

-- Kept apart from documents, where every change of state would insert all lexemes into the GIN index again.
CREATE TABLE document_search_entries (
  document_id uuid PRIMARY KEY REFERENCES documents,
  -- The title and the registration number.
  title_vector tsvector NOT NULL,
  -- The text of the current version.
  content_vector tsvector NOT NULL DEFAULT '',
  search_vector tsvector NOT NULL GENERATED ALWAYS AS (title_vector || content_vector) STORED
);
CREATE INDEX ON document_search_entries USING gin (search_vector);
CREATE INDEX ON document_search_entries USING gin (title_vector);

CREATE TABLE approval_steps (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  document_id uuid NOT NULL,
  version_number integer NOT NULL,
  cycle_number integer NOT NULL,
  step_order integer NOT NULL,
  approver_id uuid NOT NULL,
  delegator_id uuid,
  is_from_template boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'pending', 'approved', 'returned', 'rejected', 'skipped')),
  comment text,
  pending_since timestamptz,
  decided_at timestamptz,
  UNIQUE (document_id, cycle_number, step_order),
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id),
  -- Deferred, because a version is inserted after the transition that permits it.
  FOREIGN KEY (document_id, version_number) REFERENCES document_versions (document_id, number) INITIALLY DEFERRED,
  FOREIGN KEY (workspace_id, approver_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, delegator_id) REFERENCES members (workspace_id, id)
);
CREATE UNIQUE INDEX approval_steps_pending_idx ON approval_steps (document_id) WHERE status = 'pending';
CREATE INDEX approval_steps_waiting_idx ON approval_steps (approver_id, pending_since, document_id) WHERE status = 'pending';
CREATE INDEX ON approval_steps (approver_id, document_id);

-- The requests with one document_id and envelope_number form an envelope.
CREATE TABLE signature_requests (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL,
  document_id uuid NOT NULL,
  version_number integer NOT NULL,
  envelope_number integer NOT NULL,
  sign_order integer NOT NULL,
  signer_member_id uuid,
  signer_name text NOT NULL,
  signer_email text NOT NULL,
  signer_country char(2) NOT NULL,
  is_counterparty boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'signed', 'declined', 'expired')),
  expiry_reason text CHECK (expiry_reason IN ('timeout', 'superseded', 'cancelled', 'envelope_closed')),
  decline_comment text,
  requested_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  -- NULL until it is this signer's turn.
  activated_at timestamptz,
  closed_at timestamptz,
  UNIQUE (workspace_id, id),
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id),
  FOREIGN KEY (document_id, version_number) REFERENCES document_versions (document_id, number),
  FOREIGN KEY (workspace_id, signer_member_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, requested_by) REFERENCES members (workspace_id, id),
  CHECK ((status = 'expired') = (expiry_reason IS NOT NULL)),
  CHECK ((status = 'requested') = (closed_at IS NULL))
);
CREATE INDEX ON signature_requests (document_id, envelope_number);
CREATE INDEX ON signature_requests (signer_member_id, status);

CREATE TABLE history_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  document_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  actor_kind text NOT NULL CHECK (actor_kind IN ('member', 'link_signer', 'system')),
  actor_id uuid,
  actor_name text,
  action text NOT NULL,
  target_member_id uuid,
  comment text,
  detail text,
  version_number integer NOT NULL,
  from_state document_state,
  to_state document_state NOT NULL,
  at timestamptz NOT NULL,
  UNIQUE (document_id, sequence_number),
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id),
  FOREIGN KEY (workspace_id, actor_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, target_member_id) REFERENCES members (workspace_id, id),
  CHECK ((actor_kind = 'member') = (actor_id IS NOT NULL))
);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;

CREATE TRIGGER history_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON history_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
