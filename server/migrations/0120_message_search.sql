-- A search for frequent words tests the viewer's messages inside this index, without reading the table. A B-tree entry
-- holds at most 2,704 bytes, so the few messages with more lexemes are listed in the second index.
CREATE FUNCTION is_short_vector(search_vector tsvector) RETURNS boolean IMMUTABLE
  RETURN octet_length(search_vector::text) <= 1500;
CREATE INDEX messages_short_vectors_idx ON messages (conversation_id, created_at) INCLUDE (id, search_vector)
  WHERE is_short_vector(search_vector);
CREATE INDEX messages_long_vectors_idx ON messages (conversation_id, created_at)
  WHERE NOT is_short_vector(search_vector);

-- An index-only scan still reads the rows that were inserted after the last vacuum, by default the newest 20%.
ALTER TABLE messages SET (autovacuum_vacuum_insert_scale_factor = 0.01);
