-- False while a conversation is hidden because it is empty. Someone who approves every invoice is in thousands of
-- such discussion groups, which the chat list, the unread counts and search skip through the index below.
ALTER TABLE conversation_members ADD COLUMN is_listed boolean NOT NULL DEFAULT true;
CREATE INDEX conversation_members_listed_idx ON conversation_members (member_id, conversation_id) WHERE is_listed;

CREATE FUNCTION list_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE conversation_members SET is_listed = true WHERE conversation_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER conversations_list_on_first_message AFTER UPDATE OF revision ON conversations
  FOR EACH ROW WHEN (OLD.is_hidden_while_empty AND OLD.revision = 0) EXECUTE FUNCTION list_conversation();
