-- Up Migration

CREATE TABLE work_logs (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  period text NOT NULL CHECK (period IN ('day', 'week', 'month')),
  date date NOT NULL,
  done text NOT NULL,
  planned text NOT NULL,
  issues text NOT NULL,
  created_at timestamptz NOT NULL,
  edited_at timestamptz
);
CREATE INDEX work_logs_author ON work_logs (author_id, created_at, id);

CREATE TABLE work_log_recipients (
  work_log_id uuid NOT NULL REFERENCES work_logs ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  sort_order integer NOT NULL,
  -- When the current text was shared with this user.
  received_at timestamptz NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  PRIMARY KEY (work_log_id, user_id)
);
CREATE INDEX work_log_recipients_user ON work_log_recipients (user_id, received_at, work_log_id);
CREATE INDEX work_log_recipients_unread ON work_log_recipients (user_id) WHERE NOT is_read;

-- Idempotency keys. They outlive the log, so that a delayed save cannot restore a deleted one.
CREATE TABLE work_log_revisions (
  work_log_id uuid NOT NULL,
  id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (work_log_id, id)
);
