-- Up Migration

-- Restricts an index lookup to one mailbox, so that its cost does not depend on how common a word
-- is in the whole organization. It gives no access: only mail_copies does.
ALTER TABLE mail_search_chunks ADD participant_ids uuid[];
UPDATE mail_search_chunks SET participant_ids = recipient_ids || from_id FROM mails WHERE mails.id = mail_id;
ALTER TABLE mail_search_chunks ALTER participant_ids SET NOT NULL;
-- Every search scans the whole pending list, so it is kept short.
CREATE INDEX mail_search_chunks_search ON mail_search_chunks USING gin (participant_ids, search_vector)
  WITH (gin_pending_list_limit = 512);

-- The order of search results.
CREATE INDEX mail_copies_newest ON mail_copies (user_id, listed_at, seq) INCLUDE (mail_id, thread_id)
  WHERE original_folder <> 'drafts';
CREATE INDEX drive_items_newest_files ON drive_items (updated_at, id)
  WHERE trash_root_id IS NULL AND sha256 IS NOT NULL;
