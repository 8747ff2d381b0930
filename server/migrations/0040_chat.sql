CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces,
  type text NOT NULL CHECK (type IN ('direct', 'group')),
  title text,
  -- The two members of a direct chat in ascending order, so that a pair has exactly one.
  direct_member_ids uuid[] UNIQUE,
  -- Every change of a message takes the next value, under this row's lock.
  revision bigint NOT NULL DEFAULT 0,
  is_hidden_while_empty boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (workspace_id, id),
  UNIQUE (created_by, idempotency_key),
  FOREIGN KEY (workspace_id, created_by) REFERENCES members (workspace_id, id),
  CHECK ((type = 'direct') = (direct_member_ids IS NOT NULL)),
  CHECK ((type = 'group') = (title IS NOT NULL))
);

-- Leaving a group deletes the row. Removal from the workspace keeps it, so recipients are filtered by members.status.
CREATE TABLE conversation_members (
  workspace_id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  member_id uuid NOT NULL,
  -- Copied from members.role, which never changes between partner and staff.
  is_partner boolean NOT NULL,
  joined_revision bigint NOT NULL,
  visible_after_revision bigint NOT NULL GENERATED ALWAYS AS (CASE WHEN is_partner THEN joined_revision ELSE 0 END) STORED,
  last_read_sequence_number bigint NOT NULL DEFAULT 0,
  is_muted boolean NOT NULL DEFAULT false,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (conversation_id, member_id),
  FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members (workspace_id, id)
);
CREATE INDEX ON conversation_members (member_id);
CREATE INDEX ON conversation_members (conversation_id) WHERE is_partner;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  parent_id uuid,
  sequence_number bigint NOT NULL,
  -- The sequence_number of parent_id, or the message's own. It decides whether a partner sees the message.
  root_sequence_number bigint NOT NULL,
  revision bigint NOT NULL,
  author_id uuid,
  author_kind text NOT NULL CHECK (author_kind IN ('member', 'agent', 'assistant')),
  idempotency_key text,
  text text NOT NULL,
  search_vector tsvector NOT NULL,
  -- mentions and reactions have the API's format. They change only under the conversation's row lock.
  mentions jsonb NOT NULL DEFAULT '[]',
  reactions jsonb NOT NULL DEFAULT '[]',
  attachment_ids uuid[] NOT NULL DEFAULT '{}',
  voice_duration_sec integer,
  voice_waveform smallint[],
  reply_count integer NOT NULL DEFAULT 0,
  pinned_at timestamptz,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  deleted boolean NOT NULL DEFAULT false,
  UNIQUE (workspace_id, id),
  UNIQUE (conversation_id, sequence_number),
  UNIQUE (author_id, idempotency_key),
  FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id),
  FOREIGN KEY (workspace_id, parent_id) REFERENCES messages (workspace_id, id),
  FOREIGN KEY (workspace_id, author_id) REFERENCES members (workspace_id, id),
  CHECK ((author_kind = 'member') = (author_id IS NOT NULL))
);
CREATE INDEX ON messages (conversation_id, revision);
CREATE INDEX messages_replies_idx ON messages (parent_id, sequence_number) WHERE parent_id IS NOT NULL;
CREATE INDEX messages_pinned_idx ON messages (conversation_id, sequence_number) WHERE pinned_at IS NOT NULL;
CREATE INDEX messages_mentions_idx ON messages (conversation_id, sequence_number) WHERE mentions <> '[]';

-- One row for each element of messages.attachment_ids. Deleting a message deletes its rows here.
CREATE TABLE message_attachments (
  workspace_id uuid NOT NULL,
  message_id uuid NOT NULL,
  position smallint NOT NULL,
  attachment_id uuid NOT NULL,
  -- Copied from the message, so that one index lists the files of a conversation in order.
  conversation_id uuid NOT NULL,
  sequence_number bigint NOT NULL,
  -- The lexemes of the file name; empty for a voice clip.
  search_vector tsvector NOT NULL,
  PRIMARY KEY (message_id, position),
  FOREIGN KEY (workspace_id, message_id) REFERENCES messages (workspace_id, id),
  FOREIGN KEY (workspace_id, attachment_id) REFERENCES attachments (workspace_id, id)
);
CREATE INDEX ON message_attachments (attachment_id);
CREATE INDEX ON message_attachments (conversation_id, sequence_number, position);

-- A member's state in a thread that they follow or have opened.
CREATE TABLE thread_members (
  root_id uuid NOT NULL REFERENCES messages,
  member_id uuid NOT NULL,
  conversation_id uuid NOT NULL,
  is_following boolean NOT NULL DEFAULT false,
  -- Replies up to this revision predate the follow and never count as unread.
  followed_revision bigint NOT NULL DEFAULT 0,
  last_read_sequence_number bigint NOT NULL DEFAULT 0,
  -- Copied from the latest reply while is_following, so that a member's threads are listed from an index.
  last_reply_sequence_number bigint,
  last_reply_at timestamptz,
  PRIMARY KEY (root_id, member_id),
  FOREIGN KEY (conversation_id, member_id) REFERENCES conversation_members ON DELETE CASCADE
);
CREATE INDEX ON thread_members (member_id, last_reply_at, root_id);
CREATE INDEX thread_members_unread_idx ON thread_members (member_id, conversation_id)
  WHERE is_following AND last_reply_sequence_number > last_read_sequence_number;

-- People who wrote in a group and then left it. A partner who sees their messages still needs their names.
CREATE TABLE former_authors (
  conversation_id uuid NOT NULL REFERENCES conversations,
  member_id uuid NOT NULL REFERENCES members,
  last_root_sequence_number bigint NOT NULL,
  PRIMARY KEY (conversation_id, member_id)
);
