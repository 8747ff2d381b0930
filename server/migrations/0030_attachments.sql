CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  object_key text NOT NULL,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  sha256 text NOT NULL,
  page_count integer,
  width integer,
  height integer,
  -- The UnreadableCause of a failed thumbnail, so that the file is not parsed again for every viewer.
  thumbnail_failure text,
  created_at timestamptz NOT NULL,
  -- The attachment is deleted after expires_at unless a foreign key references it; expires_at then becomes NULL.
  expires_at timestamptz,
  UNIQUE (workspace_id, id),
  FOREIGN KEY (workspace_id, uploaded_by) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON attachments (expires_at) WHERE expires_at IS NOT NULL;

-- extracted_text holds an ExtractedText value: the pages, or the cause that makes the file unreadable.
CREATE TABLE attachment_texts (
  attachment_id uuid PRIMARY KEY REFERENCES attachments ON DELETE CASCADE,
  extracted_text jsonb NOT NULL
);

CREATE VIEW uploader_attachment_readers AS
  SELECT uploaded_by AS viewer_id, id AS attachment_id FROM attachments;

-- A feature that shares attachments replaces this view in its migration, adding its own readers with UNION ALL.
CREATE VIEW readable_attachments AS
  SELECT * FROM uploader_attachment_readers;
