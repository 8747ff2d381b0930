CREATE DOMAIN delivery_status AS text CHECK (VALUE IN ('pending', 'sent', 'failed'));

CREATE TABLE certificate_authorities (
  workspace_id uuid PRIMARY KEY REFERENCES workspaces,
  certificate bytea NOT NULL,
  encrypted_private_key bytea NOT NULL,
  created_at timestamptz NOT NULL
);

-- The e-mail that asks for a signature. expires_at is set when it is sent.
CREATE TABLE signature_invitations (
  signature_request_id uuid PRIMARY KEY REFERENCES signature_requests,
  message text,
  idempotency_key text,
  delivery_status delivery_status NOT NULL DEFAULT 'pending',
  delivery_error text,
  expires_at timestamptz
);

-- The expiry job reads the open requests only.
CREATE INDEX signature_requests_open_idx ON signature_requests (id) WHERE status = 'requested';

-- A revoked link is kept, so that its page can say that a newer one exists.
CREATE TABLE signing_links (
  token_hash bytea PRIMARY KEY,
  signature_request_id uuid NOT NULL REFERENCES signature_invitations,
  is_revoked boolean NOT NULL DEFAULT false,
  code_hash bytea,
  code_expires_at timestamptz,
  code_attempt_count integer NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX ON signing_links (signature_request_id) WHERE NOT is_revoked;

CREATE TABLE signature_evidence (
  signature_request_id uuid PRIMARY KEY REFERENCES signature_requests,
  file_sha256 text NOT NULL,
  -- A SignatureMark value in the API's format.
  mark jsonb NOT NULL,
  consent_text text NOT NULL,
  authentication_method text NOT NULL CHECK (authentication_method IN ('session', 'link_and_code')),
  ip_address text NOT NULL,
  user_agent text NOT NULL,
  certificate_ref text NOT NULL,
  cms_signature bytea NOT NULL,
  signed_at timestamptz NOT NULL
);
CREATE TRIGGER signature_evidence_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON signature_evidence
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- Inserted with the last signature of an envelope. The seal job sets the nullable columns.
CREATE TABLE sealed_copies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  document_id uuid NOT NULL,
  version_number integer NOT NULL,
  envelope_number integer NOT NULL,
  status text NOT NULL DEFAULT 'sealing' CHECK (status IN ('sealing', 'failed', 'sealed')),
  attachment_id uuid UNIQUE,
  certificate_ref text UNIQUE,
  has_original_pages boolean,
  sealed_at timestamptz,
  UNIQUE (document_id, envelope_number),
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id),
  FOREIGN KEY (document_id, version_number) REFERENCES document_versions (document_id, number),
  FOREIGN KEY (workspace_id, attachment_id) REFERENCES attachments (workspace_id, id),
  CHECK ((status = 'sealed') = (attachment_id IS NOT NULL))
);

CREATE TABLE sealed_copy_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sealed_copy_id uuid NOT NULL REFERENCES sealed_copies,
  recipient_name text NOT NULL,
  recipient_email text NOT NULL,
  -- False for a recipient whom the owner added after signing.
  is_party boolean NOT NULL,
  is_counterparty boolean NOT NULL,
  message text,
  idempotency_key text,
  delivery_status delivery_status NOT NULL DEFAULT 'pending',
  delivery_error text,
  -- Set when the copy was too large to attach.
  download_token_hash bytea UNIQUE,
  download_expires_at timestamptz,
  UNIQUE (sealed_copy_id, recipient_email)
);

-- The staff who see the document, and the partners who signed that version. A sealed copy holds each signer's e-mail
-- address, IP address and signature, so a partner whose request was declined or expired does not see it.
CREATE VIEW visible_sealed_copies AS
  SELECT readers.viewer_id, sealed_copies.*
  FROM sealed_copies,
    LATERAL (
      SELECT viewer_id FROM visible_documents WHERE document_id = sealed_copies.document_id
      UNION
      SELECT signer_member_id FROM signature_requests
      WHERE document_id = sealed_copies.document_id AND version_number = sealed_copies.version_number
        AND status = 'signed' AND signer_member_id IS NOT NULL
    ) readers;

CREATE VIEW sealed_copy_attachment_readers AS
  SELECT viewer_id, attachment_id FROM visible_sealed_copies;

CREATE OR REPLACE VIEW readable_attachments AS
  SELECT * FROM uploader_attachment_readers
  UNION ALL
  SELECT * FROM message_attachment_readers
  UNION ALL
  SELECT * FROM document_attachment_readers
  UNION ALL
  SELECT * FROM task_attachment_readers
  UNION ALL
  SELECT * FROM sealed_copy_attachment_readers;
