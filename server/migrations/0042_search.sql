-- The server writes every search_vector; see infrastructure/full-text.
ALTER TABLE members ADD COLUMN search_vector tsvector NOT NULL DEFAULT '';
ALTER TABLE conversations ADD COLUMN search_vector tsvector NOT NULL DEFAULT '';

-- Copied from the message, so that files are sorted without reading their messages.
ALTER TABLE message_attachments ADD COLUMN created_at timestamptz NOT NULL;

CREATE INDEX ON members USING gin (search_vector);
CREATE INDEX ON messages USING gin (search_vector);
CREATE INDEX ON message_attachments USING gin (search_vector);

-- A frequent word matches too many rows for the GIN index, and is found in the viewer's recent messages instead.
CREATE INDEX ON messages (conversation_id, created_at);
