-- The transitive closure of members.manager_id. Unlike a recursive query, it is indexed in both directions, so one
-- view answers both "what does this manager see" and "who sees this document".
CREATE TABLE member_managers (
  member_id uuid NOT NULL REFERENCES members,
  manager_id uuid NOT NULL REFERENCES members,
  PRIMARY KEY (member_id, manager_id)
);
CREATE INDEX ON member_managers (manager_id, member_id);

CREATE FUNCTION refresh_member_managers() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  subtree_ids uuid[] := NEW.id || ARRAY(SELECT team_member_ids(NEW.id));
BEGIN
  DELETE FROM member_managers WHERE member_id = ANY (subtree_ids);
  WITH RECURSIVE chain AS (
    SELECT id AS member_id, manager_id FROM members WHERE id = ANY (subtree_ids)
    UNION
    SELECT chain.member_id, members.manager_id FROM chain JOIN members ON members.id = chain.manager_id
  )
  INSERT INTO member_managers SELECT member_id, manager_id FROM chain WHERE manager_id IS NOT NULL;
  RETURN NULL;
END
$$;

CREATE TRIGGER members_refresh_managers AFTER INSERT OR UPDATE OF manager_id ON members
  FOR EACH ROW EXECUTE FUNCTION refresh_member_managers();

-- The staff who see a document with all its versions, steps and history. A pair can occur more than once.
-- A check of one pair stops at its first match, so the managers, who see the most documents, come first.
CREATE VIEW visible_documents AS
  SELECT member_managers.manager_id AS viewer_id, documents.id AS document_id
  FROM documents JOIN member_managers ON member_managers.member_id = documents.owner_id
  UNION ALL
  SELECT owner_id, id FROM documents
  UNION ALL
  SELECT created_by, id FROM documents
  UNION ALL
  SELECT approver_id, document_id FROM approval_steps
  UNION ALL
  SELECT members.id, signature_requests.document_id
  FROM signature_requests JOIN members ON members.id = signature_requests.signer_member_id
  WHERE members.role <> 'partner'
  UNION ALL
  SELECT conversation_members.member_id, documents.id
  FROM documents JOIN conversation_members ON conversation_members.conversation_id = documents.conversation_id
  WHERE documents.kind <> 'leave' AND NOT conversation_members.is_partner;

-- Adds the versions that a partner was asked to sign.
CREATE VIEW visible_document_versions AS
  SELECT visible_documents.viewer_id, document_versions.document_id, document_versions.number AS version_number
  FROM visible_documents JOIN document_versions USING (document_id)
  UNION ALL
  SELECT signer_member_id, document_id, version_number
  FROM signature_requests
  WHERE signer_member_id IS NOT NULL AND activated_at IS NOT NULL;

-- DISTINCT keeps the subquery lateral. Flattened into a join, it would list every document that viewer_id sees.
CREATE VIEW document_attachment_readers AS
  SELECT readers.viewer_id, document_versions.attachment_id
  FROM document_versions,
    LATERAL (
      SELECT DISTINCT viewer_id FROM visible_document_versions
      WHERE document_id = document_versions.document_id AND version_number = document_versions.number
    ) readers;

CREATE OR REPLACE VIEW readable_attachments AS
  SELECT * FROM uploader_attachment_readers
  UNION ALL
  SELECT * FROM message_attachment_readers
  UNION ALL
  SELECT * FROM document_attachment_readers;
