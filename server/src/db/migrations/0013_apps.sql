-- Up Migration

CREATE TABLE apps (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  -- Empty for an app without an icon.
  icon_url text NOT NULL,
  entry_url text NOT NULL,
  enabled boolean NOT NULL,
  secret_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE app_units (
  app_id uuid NOT NULL REFERENCES apps ON DELETE CASCADE,
  unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
  PRIMARY KEY (app_id, unit_id)
);
CREATE INDEX app_units_unit ON app_units (unit_id);

CREATE TABLE handoff_tokens (
  token_hash text PRIMARY KEY,
  app_id uuid NOT NULL REFERENCES apps ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX handoff_tokens_session ON handoff_tokens (session_id);
