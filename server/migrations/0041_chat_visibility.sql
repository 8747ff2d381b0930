-- Staff see every message of their conversations. A partner sees the root messages sent after they joined, and the
-- replies to those. The condition on sequence_number is implied by the other one, and lets an index scan stop early.
CREATE VIEW visible_messages AS
  SELECT viewer.member_id AS viewer_id, messages.*
  FROM conversation_members viewer
  JOIN messages ON messages.conversation_id = viewer.conversation_id
  WHERE messages.root_sequence_number > viewer.visible_after_revision
    AND messages.sequence_number > viewer.visible_after_revision;

-- Staff see every member of their workspace. A partner sees the people in shared conversations, and those who left
-- one after writing a message that the partner sees.
CREATE OR REPLACE VIEW visible_members AS
  SELECT viewer.id AS viewer_id, member.id AS member_id
  FROM members viewer
  JOIN members member ON member.workspace_id = viewer.workspace_id
  WHERE viewer.role <> 'partner'
  UNION ALL (
    SELECT id, id FROM members WHERE role = 'partner'
    UNION
    SELECT viewer.member_id, other.member_id
    FROM conversation_members viewer
    JOIN conversation_members other ON other.conversation_id = viewer.conversation_id
    WHERE viewer.is_partner
    UNION
    SELECT viewer.member_id, former_authors.member_id
    FROM conversation_members viewer
    JOIN former_authors ON former_authors.conversation_id = viewer.conversation_id
    WHERE viewer.is_partner AND former_authors.last_root_sequence_number > viewer.visible_after_revision
  );

CREATE VIEW message_attachment_readers AS
  SELECT visible_messages.viewer_id, message_attachments.attachment_id
  FROM message_attachments
  JOIN visible_messages ON visible_messages.id = message_attachments.message_id;

CREATE OR REPLACE VIEW readable_attachments AS
  SELECT * FROM uploader_attachment_readers
  UNION ALL
  SELECT * FROM message_attachment_readers;
