-- Up Migration

-- Every write to a conversation's members or messages first locks this row.
-- No index covers a counter, and pages keep free space, so the update per message is heap-only.
CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('direct', 'group')),
  name text,
  owner_id uuid NOT NULL REFERENCES users,
  -- Longest-standing first. A statement that waited for this row's lock reads the newest
  -- version of it, but an old snapshot of conversation_members, so writes check this column.
  member_ids uuid[] NOT NULL,
  -- A direct chat's two member ids, sorted.
  pair_key text UNIQUE,
  last_seq bigint NOT NULL DEFAULT 0,
  revision bigint NOT NULL DEFAULT 0,
  last_message_at timestamptz NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX conversations_group_owner ON conversations (owner_id) WHERE type = 'group';

-- One row per period of membership. It remains after the member leaves, so read counts never change retroactively.
CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations,
  user_id uuid NOT NULL REFERENCES users,
  joined_seq bigint NOT NULL,
  -- The conversation's last_seq when the member left.
  left_seq bigint,
  -- Messages that this member has read or sent, system lines and recalled messages.
  seen_seqs int8multirange NOT NULL DEFAULT '{}',
  mention_seqs int8multirange NOT NULL DEFAULT '{}',
  receipt_revision bigint NOT NULL DEFAULT 0,
  settings_revision bigint NOT NULL DEFAULT 0,
  badge_cleared_seq bigint NOT NULL,
  is_pinned boolean NOT NULL DEFAULT false,
  is_muted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (conversation_id, user_id, joined_seq)
) WITH (fillfactor = 70);
CREATE UNIQUE INDEX conversation_members_current ON conversation_members (user_id, conversation_id) WHERE left_seq IS NULL;

CREATE VIEW current_members AS SELECT * FROM conversation_members WHERE left_seq IS NULL;

-- There are no foreign keys, because each would cost a trigger per message.
-- The only INSERT joins the conversation and checks the sender against its members.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL,
  seq bigint NOT NULL,
  sender_id uuid NOT NULL,
  sent_at timestamptz NOT NULL,
  revision bigint NOT NULL DEFAULT 0,
  -- The conversation's last_seq at the time of the recall.
  recalled_at_seq bigint,
  recipient_count integer NOT NULL,
  -- A quote is joined when it is read and never copied, so a recall erases it too.
  reply_to_id uuid,
  kind text NOT NULL CHECK (kind IN ('text', 'image', 'file', 'voice', 'card', 'system')),
  body text NOT NULL,
  -- The optional fields of a Message, such as media and reactions.
  details jsonb,
  search_vector tsvector NOT NULL,
  UNIQUE (conversation_id, seq)
);
CREATE INDEX messages_revision ON messages (conversation_id, revision) WHERE revision > 0;
CREATE INDEX messages_recalled ON messages (conversation_id, recalled_at_seq) WHERE recalled_at_seq IS NOT NULL;
-- Every search scans the pending list, and the insert that fills it merges it, so keep it short (in kB).
CREATE INDEX messages_search ON messages USING gin (search_vector) WITH (gin_pending_list_limit = 1024);
