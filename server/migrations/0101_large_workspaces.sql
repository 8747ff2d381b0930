-- A member's workload counts their open steps, however many they have decided before.
CREATE INDEX approval_steps_open_idx ON approval_steps (approver_id, document_id) WHERE status IN ('pending', 'queued');

-- The planner assumes that a word without statistics is nearly as frequent as the rarest one with them, and would
-- intersect its few rows with every message of the viewer's chats. This keeps 10,000 words instead of 1,000.
ALTER TABLE messages ALTER COLUMN search_vector SET STATISTICS 1000;

-- The chat list sorts a member's chats from this index alone.
DROP INDEX conversation_members_listed_idx;
CREATE INDEX conversation_members_listed_idx ON conversation_members (member_id, conversation_id)
  INCLUDE (is_partner, joined_at) WHERE is_listed;

-- The document list's filter by state. Few documents are in an unfinished one.
CREATE INDEX ON documents (workspace_id, state, updated_at, id);
