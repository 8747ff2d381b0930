ALTER TABLE agent_runs
  -- The messages whose text or file the answer can quote.
  ADD COLUMN source_message_ids uuid[] NOT NULL DEFAULT '{}',
  -- A source message is deleted but its file is a document's version, so only that document grants access to the run.
  ADD COLUMN is_document_only boolean NOT NULL DEFAULT false;
CREATE INDEX ON agent_runs USING gin (source_message_ids);

CREATE OR REPLACE VIEW visible_agent_runs AS
  SELECT requester_id AS viewer_id, id AS agent_run_id FROM agent_runs WHERE NOT is_document_only
  UNION ALL
  SELECT viewers.viewer_id, agent_run_id
  FROM agent_run_documents,
    LATERAL (SELECT viewer_id FROM visible_documents WHERE document_id = agent_run_documents.document_id OFFSET 0) viewers
  WHERE grants_access
  UNION ALL
  SELECT conversation_members.member_id, agent_runs.id
  FROM agent_runs
  JOIN messages ON messages.id = agent_runs.reply_message_id
  JOIN conversation_members USING (conversation_id)
  WHERE agent_runs.agent = 'legal' AND NOT conversation_members.is_partner AND NOT is_document_only;

-- A stored run read its trigger, the messages with its file and, for HR, the requester's earlier messages in the thread.
UPDATE agent_runs SET source_message_ids = ARRAY(
  SELECT trigger_message_id
  UNION
  SELECT messages.id FROM message_attachments JOIN messages ON messages.id = message_id
  WHERE attachment_id = agent_runs.attachment_id AND messages.conversation_id = request.conversation_id
  UNION
  SELECT id FROM messages
  WHERE agent = 'hr' AND request.parent_id IN (id, parent_id) AND messages.conversation_id = request.conversation_id
    AND author_id = requester_id AND sequence_number < request.sequence_number)
FROM messages request
WHERE request.id = trigger_message_id AND status = 'done';

-- A deleted message no longer lists its file, so a run whose file is in no message counts too, unless the run was in a
-- document's discussion and read the file as that document's version.
UPDATE agent_runs SET is_document_only = true
WHERE EXISTS (SELECT FROM messages WHERE id = ANY (source_message_ids) AND deleted)
  OR (trigger_message_id IS NOT NULL AND attachment_id IS NOT NULL
    AND NOT EXISTS (SELECT FROM message_attachments WHERE attachment_id = agent_runs.attachment_id)
    AND NOT EXISTS (
      SELECT FROM document_versions version
      JOIN documents ON documents.id = version.document_id
      JOIN messages request ON request.conversation_id = documents.conversation_id
      WHERE request.id = agent_runs.trigger_message_id AND version.attachment_id = agent_runs.attachment_id
        AND version.created_at <= agent_runs.created_at));

UPDATE agent_runs
SET text = 'This answer was removed because a message that it used was deleted.', findings = '[]', proposal = NULL,
  attachment_id = NULL, model_status = 'unused', is_question = false, source_message_ids = '{}', is_document_only = false
WHERE is_document_only AND (attachment_id IS NULL
  OR NOT EXISTS (SELECT FROM agent_run_documents WHERE agent_run_id = agent_runs.id AND grants_access));
