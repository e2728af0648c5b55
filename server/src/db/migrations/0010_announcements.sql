-- Up Migration

CREATE TABLE announcements (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  body text NOT NULL,
  -- No foreign key: an announcement outlives its units.
  target_unit_ids uuid[] NOT NULL,
  target_unit_names text[] NOT NULL,
  -- Distinguishes a retry from different content under the same id.
  input_hash text NOT NULL,
  published_at timestamptz NOT NULL,
  reminded_at timestamptz,
  withdrawn_at timestamptz,
  withdrawn_by_id uuid REFERENCES users,
  CHECK ((withdrawn_at IS NULL) = (withdrawn_by_id IS NULL))
);
CREATE INDEX announcements_time ON announcements (published_at, id);
CREATE INDEX announcements_author ON announcements (author_id, published_at, id);

-- The active members of the target units at publication, without the author.
CREATE TABLE announcement_recipients (
  announcement_id uuid NOT NULL REFERENCES announcements,
  user_id uuid NOT NULL REFERENCES users,
  read_at timestamptz,
  PRIMARY KEY (announcement_id, user_id)
);
CREATE INDEX announcement_recipients_user ON announcement_recipients (user_id, read_at) INCLUDE (announcement_id);
