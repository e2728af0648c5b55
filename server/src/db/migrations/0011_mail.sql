-- Up Migration

-- A row outlives its content, so that a late retry cannot recreate a deleted mail or send it again.
CREATE TABLE mails (
  id uuid PRIMARY KEY,
  from_id uuid NOT NULL REFERENCES users,
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'discarded', 'sent')),
  thread_id uuid NOT NULL DEFAULT gen_random_uuid(),
  reply_to_id uuid REFERENCES mails,
  to_ids uuid[] NOT NULL DEFAULT '{}',
  cc_ids uuid[] NOT NULL DEFAULT '{}',
  -- to_ids and then cc_ids, without duplicates.
  recipient_ids uuid[] NOT NULL DEFAULT '{}',
  subject text NOT NULL DEFAULT '',
  preview text NOT NULL DEFAULT '',
  body text NOT NULL DEFAULT '',
  writer_id uuid,
  revision integer NOT NULL DEFAULT 0,
  sent_at timestamptz,
  CHECK ((state = 'sent') = (sent_at IS NOT NULL))
);
CREATE INDEX mails_thread ON mails (thread_id);

-- One row for each participant, and the only source of read access. A mail to oneself has one
-- copy, in the inbox, which Sent also lists.
CREATE TABLE mail_copies (
  mail_id uuid NOT NULL REFERENCES mails,
  user_id uuid NOT NULL REFERENCES users,
  thread_id uuid NOT NULL,
  is_author boolean NOT NULL,
  original_folder text NOT NULL CHECK (original_folder IN ('inbox', 'sent', 'drafts')),
  folder text NOT NULL CHECK (folder IN (original_folder, 'trash')),
  is_read boolean NOT NULL,
  listed_at timestamptz NOT NULL,
  -- Orders copies with the same listed_at.
  seq bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (mail_id, user_id)
);
CREATE INDEX mail_copies_folder ON mail_copies (user_id, folder, listed_at, seq) INCLUDE (mail_id, thread_id);
CREATE INDEX mail_copies_sent ON mail_copies (user_id, listed_at, seq) INCLUDE (mail_id, thread_id)
  WHERE is_author AND folder IN ('inbox', 'sent');
-- Unless this index also covers its queries, the planner looks a thread up by scanning a whole folder.
CREATE INDEX mail_copies_thread ON mail_copies (thread_id, user_id, listed_at, seq)
  INCLUDE (mail_id, folder, is_author, is_read);
CREATE INDEX mail_copies_unread ON mail_copies (user_id) WHERE folder = 'inbox' AND NOT is_read;

-- There is no GIN index: a search reads the caller's own mails only, so its cost depends on one
-- mailbox and not on how common a word is in the whole organization.
CREATE TABLE mail_search_chunks (
  mail_id uuid NOT NULL REFERENCES mails,
  chunk_index integer NOT NULL,
  -- The source of a snippet. NULL for the subject, which a result shows separately.
  text text,
  search_vector tsvector NOT NULL,
  PRIMARY KEY (mail_id, chunk_index)
);
-- A search reads every search_vector of a mailbox and few texts, so the vector stays inline.
ALTER TABLE mail_search_chunks ALTER search_vector SET STORAGE MAIN;

-- Recipients whose SMTP copy has been neither accepted nor permanently refused.
CREATE TABLE pending_smtp_recipients (
  mail_id uuid NOT NULL REFERENCES mails,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (mail_id, user_id)
);
