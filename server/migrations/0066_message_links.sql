-- One row for each task or document that has a source message. The message's position is copied here, so that one
-- index lists the links of a conversation without reading its messages.
CREATE TABLE message_links (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  conversation_id uuid NOT NULL,
  message_id uuid NOT NULL REFERENCES messages,
  message_sequence_number bigint NOT NULL,
  task_id uuid REFERENCES tasks,
  document_id uuid REFERENCES documents,
  CHECK (num_nonnulls(task_id, document_id) = 1)
);
CREATE INDEX ON message_links (conversation_id, message_sequence_number, id);

CREATE FUNCTION insert_message_link() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO message_links (conversation_id, message_id, message_sequence_number, task_id, document_id)
  SELECT conversation_id, id, sequence_number,
    CASE TG_TABLE_NAME WHEN 'tasks' THEN NEW.id END,
    CASE TG_TABLE_NAME WHEN 'documents' THEN NEW.id END
  FROM messages WHERE id = NEW.source_message_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER tasks_insert_message_link AFTER INSERT ON tasks
  FOR EACH ROW WHEN (NEW.source_message_id IS NOT NULL) EXECUTE FUNCTION insert_message_link();
CREATE TRIGGER documents_insert_message_link AFTER INSERT ON documents
  FOR EACH ROW WHEN (NEW.source_message_id IS NOT NULL) EXECUTE FUNCTION insert_message_link();
