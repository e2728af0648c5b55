-- Up Migration

CREATE TABLE units (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  parent_id uuid REFERENCES units,
  sort_order integer NOT NULL,
  -- Names and ids from the root down to and including this unit.
  path text NOT NULL,
  path_ids uuid[] NOT NULL,
  head_id uuid
);
CREATE UNIQUE INDEX units_single_root ON units ((true)) WHERE parent_id IS NULL;
CREATE UNIQUE INDEX units_sibling_name ON units (parent_id, lower(name));
CREATE INDEX units_path_ids ON units USING gin (path_ids);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  work_id text NOT NULL,
  name text NOT NULL,
  email text NOT NULL,
  unit_id uuid NOT NULL REFERENCES units,
  title text NOT NULL,
  phone text NOT NULL,
  role text NOT NULL CHECK (role IN ('staff', 'approver', 'admin')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'disabled')),
  avatar_url text,
  -- NULL until the account is activated.
  password_hash text,
  pending_email text,
  sort_name text COLLATE "C" NOT NULL,
  search_vector tsvector NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX users_work_id ON users (lower(work_id));
CREATE UNIQUE INDEX users_email ON users (lower(email));
CREATE INDEX users_sort_name ON users (sort_name, id);
CREATE INDEX users_unit ON users (unit_id, sort_name, id);
CREATE INDEX users_active_by_unit ON users (unit_id) WHERE status = 'active';
CREATE INDEX users_search ON users USING gin (search_vector);

ALTER TABLE units ADD FOREIGN KEY (head_id) REFERENCES users;

CREATE TABLE contacts (
  owner_id uuid NOT NULL REFERENCES users,
  contact_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (owner_id, contact_id)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  device_name text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  previous_token_hash text UNIQUE,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE login_failures (
  -- A user id, or a keyed hash of a login that matches no user.
  login_key text PRIMARY KEY,
  failure_count integer NOT NULL,
  locked_until timestamptz,
  updated_at timestamptz NOT NULL
);

CREATE TABLE account_codes (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('activation', 'reset', 'email_change')),
  requested_at timestamptz NOT NULL,
  -- Both are NULL until the mail job generates the code.
  code_hash text,
  expires_at timestamptz,
  UNIQUE (user_id, purpose)
);

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  at timestamptz NOT NULL,
  action text NOT NULL,
  -- NULL for an operator command or an unauthenticated request.
  actor_id uuid REFERENCES users,
  subject_user_id uuid REFERENCES users,
  -- The path of the affected unit at that time; it decides which admins see the event.
  unit_path_ids uuid[] NOT NULL,
  unit_path text NOT NULL,
  details jsonb NOT NULL,
  -- One person's part of an event about a whole unit. Only a query for that person lists it.
  is_summarized boolean NOT NULL DEFAULT false
);
CREATE INDEX audit_events_at ON audit_events (at, id) WHERE NOT is_summarized;
CREATE INDEX audit_events_action ON audit_events (action, at) WHERE NOT is_summarized;
CREATE INDEX audit_events_subject ON audit_events (subject_user_id, at);
CREATE INDEX audit_events_actor ON audit_events (actor_id, at);
CREATE INDEX audit_events_unit ON audit_events USING gin (unit_path_ids) WHERE NOT is_summarized;
