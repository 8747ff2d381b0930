-- Where a document that was registered from a proposal came from. It outlives the cached mail.
CREATE TABLE registrations (
  workspace_id uuid NOT NULL,
  -- The identity_key of a mail, or the id of an attachment.
  source_key text NOT NULL,
  document_id uuid NOT NULL,
  sender_address text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, source_key),
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id)
);
CREATE INDEX ON registrations (workspace_id, sender_address, created_at);

-- The document that a mail was registered as, if the mailbox's owner sees it.
CREATE VIEW mail_documents AS
  SELECT mailboxes.id AS mailbox_id, source_key, document_id
  FROM mailboxes JOIN registrations USING (workspace_id)
  WHERE EXISTS (
    SELECT FROM visible_documents
    WHERE viewer_id = mailboxes.member_id AND document_id = registrations.document_id
    OFFSET 0);
