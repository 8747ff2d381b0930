-- A job sets idle_since, the time of the latest message, once a member has read all of a chat that is no longer in use.
-- The chat list, the unread counts and search then need no lookup in its messages. Any change of a message clears it.
ALTER TABLE conversation_members ADD COLUMN idle_since timestamptz;
-- Lets a change of a message in any other conversation skip the trigger.
ALTER TABLE conversations ADD COLUMN has_idle_members boolean NOT NULL DEFAULT false;

DROP INDEX conversation_members_listed_idx;
CREATE INDEX conversation_members_listed_idx ON conversation_members (member_id, idle_since)
  INCLUDE (conversation_id, is_partner, joined_at) WHERE is_listed;

CREATE FUNCTION clear_idle_members() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE conversation_members SET idle_since = NULL WHERE conversation_id = NEW.id AND idle_since IS NOT NULL;
  UPDATE conversations SET has_idle_members = false WHERE id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER conversations_clear_idle_members AFTER UPDATE OF revision ON conversations
  FOR EACH ROW WHEN (OLD.has_idle_members) EXECUTE FUNCTION clear_idle_members();
