-- An agent is on unless it is listed here.
CREATE TABLE disabled_agents (
  workspace_id uuid NOT NULL REFERENCES workspaces,
  agent text NOT NULL,
  PRIMARY KEY (workspace_id, agent)
);

CREATE TABLE agent_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  agent text NOT NULL CHECK (agent IN ('legal', 'hr', 'finance', 'records')),
  status text NOT NULL CHECK (status IN ('queued', 'running', 'done', 'failed')),
  requester_id uuid NOT NULL,
  trigger_message_id uuid,
  reply_message_id uuid UNIQUE,
  mail_item_id uuid UNIQUE REFERENCES mail_items ON DELETE CASCADE,
  attachment_id uuid,
  -- The document that a user made from the proposal.
  document_id uuid,
  text text NOT NULL DEFAULT '',
  -- Finding and AgentProposal values in the API's format.
  findings jsonb NOT NULL DEFAULT '[]',
  proposal jsonb,
  model_status text NOT NULL DEFAULT 'unused' CHECK (model_status IN ('unused', 'used', 'failed')),
  -- The requester's next reply in the thread answers it, without a mention.
  is_question boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (trigger_message_id, agent),
  FOREIGN KEY (workspace_id, requester_id) REFERENCES members (workspace_id, id),
  FOREIGN KEY (workspace_id, trigger_message_id) REFERENCES messages (workspace_id, id),
  FOREIGN KEY (workspace_id, reply_message_id) REFERENCES messages (workspace_id, id),
  FOREIGN KEY (workspace_id, attachment_id) REFERENCES attachments (workspace_id, id),
  FOREIGN KEY (workspace_id, document_id) REFERENCES documents (workspace_id, id)
);
CREATE INDEX ON agent_runs (attachment_id, created_at);
CREATE INDEX ON agent_runs (document_id) WHERE document_id IS NOT NULL;

-- A run belongs to the document made from it, and to each document that has its file as a version. Except for a legal
-- review, only the requester's own document grants access to the run: anyone in the chat can make one from the file.
CREATE VIEW agent_run_documents AS
  SELECT id AS agent_run_id, document_id, true AS grants_access FROM agent_runs WHERE document_id IS NOT NULL
  UNION ALL
  SELECT agent_runs.id, document_versions.document_id, agent = 'legal' OR created_by = requester_id
  FROM agent_runs JOIN document_versions USING (attachment_id)
  UNION ALL
  SELECT agent_runs.id, documents.id, true
  FROM agent_runs JOIN documents ON source_message_id = trigger_message_id AND created_by = requester_id
  WHERE agent = 'hr' AND kind = 'leave';

-- The requester, the staff who see one of the run's documents and, for the legal agent, the staff in the conversation.
-- A pair can occur more than once. OFFSET 0 stops the planner from listing every document that viewer_id sees.
CREATE VIEW visible_agent_runs AS
  SELECT requester_id AS viewer_id, id AS agent_run_id FROM agent_runs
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
  WHERE agent_runs.agent = 'legal' AND NOT conversation_members.is_partner;
