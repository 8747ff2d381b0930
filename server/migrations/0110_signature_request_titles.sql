-- What the signer was asked to sign. The document's own title and kind can change with a later, internal version.
ALTER TABLE signature_requests ADD COLUMN document_title text, ADD COLUMN document_kind document_kind;

UPDATE signature_requests SET document_title = documents.title, document_kind = documents.kind
FROM documents WHERE documents.id = document_id;

ALTER TABLE signature_requests ALTER COLUMN document_title SET NOT NULL, ALTER COLUMN document_kind SET NOT NULL;
