CREATE TABLE mailboxes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  member_id uuid NOT NULL UNIQUE,
  -- A MailSettings value.
  settings jsonb NOT NULL,
  encrypted_password bytea NOT NULL,
  -- Increases with each saved sync and each change of settings. A sync that started at another revision is discarded.
  revision integer NOT NULL DEFAULT 0,
  uid_validity bigint,
  -- The inbox's state at the last complete sync, for servers with CONDSTORE.
  sync_token text,
  synced_count integer NOT NULL DEFAULT 0,
  total_count integer NOT NULL DEFAULT 0,
  synced_at timestamptz,
  failure_message text,
  -- NULL after a refused password, because further attempts could lock the account.
  next_sync_at timestamptz,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON mailboxes (next_sync_at);

CREATE TABLE mail_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  mailbox_id uuid NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  uid bigint NOT NULL,
  -- The same for every copy of a message, in any mailbox and after any resync.
  identity_key text NOT NULL,
  subject text,
  sender jsonb,
  received_at timestamptz NOT NULL,
  snippet text NOT NULL,
  size_bytes bigint NOT NULL,
  is_read boolean NOT NULL,
  is_answered boolean NOT NULL,
  has_attachments boolean NOT NULL,
  -- Has no GIN index: a search scans one mailbox, whose size is limited, where the index would span all of them.
  search_vector tsvector NOT NULL,
  UNIQUE (mailbox_id, uid)
);
CREATE INDEX ON mail_items (mailbox_id, received_at, uid);
CREATE INDEX ON mail_items (mailbox_id, received_at, uid) WHERE NOT is_read;

-- Filled when a mail is first opened. content holds a MailContent value.
CREATE TABLE mail_contents (
  mail_item_id uuid PRIMARY KEY REFERENCES mail_items ON DELETE CASCADE,
  content jsonb NOT NULL
);

-- The mailbox's owner is the uploader of each attachment, and so finds it in readable_attachments.
CREATE TABLE mail_files (
  mail_item_id uuid NOT NULL REFERENCES mail_contents ON DELETE CASCADE,
  file_index integer NOT NULL,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  -- Set for an image that the body shows.
  content_id text,
  attachment_id uuid REFERENCES attachments,
  PRIMARY KEY (mail_item_id, file_index)
);
CREATE INDEX ON mail_files (attachment_id);

-- The attachment of a deleted mail is deleted too, unless another record references it.
CREATE FUNCTION expire_mail_attachment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE attachments SET expires_at = created_at WHERE id = OLD.attachment_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER expire_mail_attachment AFTER DELETE ON mail_files
  FOR EACH ROW EXECUTE FUNCTION expire_mail_attachment();

CREATE TABLE mail_replies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  mail_item_id uuid NOT NULL REFERENCES mail_items ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  text text NOT NULL,
  recipients jsonb NOT NULL,
  rejected_addresses text[] NOT NULL DEFAULT '{}',
  message_id text NOT NULL,
  -- The MIME message, until it has been copied to the Sent mailbox.
  source bytea,
  -- NULL while the SMTP exchange is in progress.
  sent_at timestamptz,
  UNIQUE (mail_item_id, idempotency_key)
);

CREATE VIEW visible_mail_items AS
  SELECT mailboxes.member_id AS viewer_id, mailboxes.uid_validity, mail_items.*
  FROM mail_items JOIN mailboxes ON mailboxes.id = mail_items.mailbox_id;
