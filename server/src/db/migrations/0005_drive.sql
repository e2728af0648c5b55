-- Up Migration

-- A space is created on first use. Its id is also the id of its root folder.
CREATE TABLE drive_spaces (
  id uuid PRIMARY KEY,
  user_id uuid UNIQUE REFERENCES users,
  unit_id uuid UNIQUE REFERENCES units,
  categories jsonb NOT NULL DEFAULT '[]',
  CHECK (num_nonnulls(user_id, unit_id) = 1)
);

CREATE TABLE drive_items (
  id uuid PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES drive_spaces ON DELETE CASCADE,
  parent_id uuid REFERENCES drive_items,
  -- Items with the same scope_id are subject to the same grants.
  scope_id uuid NOT NULL GENERATED ALWAYS AS (
    CASE WHEN has_grants OR NOT inherits OR parent_id IS NULL THEN id ELSE parent_id END
  ) STORED,
  updated_at timestamptz NOT NULL,
  -- The item whose deletion put this one in the trash: itself or an ancestor.
  trash_root_id uuid,
  -- The current version's content. NULL for a folder.
  sha256 text COLLATE "C" REFERENCES blobs,
  is_folder boolean NOT NULL GENERATED ALWAYS AS (sha256 IS NULL) STORED,
  size bigint NOT NULL DEFAULT 0,
  space_type text NOT NULL CHECK (space_type IN ('personal', 'department')),
  -- Ids from the root folder down to and including this item.
  path_ids uuid[] NOT NULL,
  -- NULL for the root folder of a department space.
  owner_id uuid REFERENCES users,
  name text NOT NULL,
  tags text[] NOT NULL DEFAULT '{}',
  attributes jsonb NOT NULL DEFAULT '{}',
  -- The next three are derived from name, tags and attributes.
  kind text NOT NULL DEFAULT 'folder',
  sort_name text COLLATE "C" NOT NULL DEFAULT '',
  search_vector tsvector NOT NULL DEFAULT '',
  inherits boolean NOT NULL DEFAULT true,
  has_grants boolean NOT NULL DEFAULT false,
  -- Both are set only where trash_root_id = id.
  trashed_at timestamptz,
  trashed_by uuid REFERENCES users
);
CREATE UNIQUE INDEX drive_items_sibling_name ON drive_items (parent_id, lower(name))
  WHERE trash_root_id IS NULL;
CREATE INDEX drive_items_by_name ON drive_items (parent_id, sort_name, id);
CREATE INDEX drive_items_by_date ON drive_items (parent_id, is_folder, updated_at, id);
CREATE INDEX drive_items_by_size ON drive_items (parent_id, is_folder, size, updated_at, id);
CREATE INDEX drive_items_space ON drive_items (space_id);
CREATE INDEX drive_items_sha256 ON drive_items (sha256);
CREATE INDEX drive_items_not_inheriting ON drive_items (id) WHERE NOT inherits;
CREATE INDEX drive_items_trash ON drive_items (trashed_at, id) WHERE trashed_at IS NOT NULL;
-- Every lookup scans the whole pending list, so it is kept short.
CREATE INDEX drive_items_path ON drive_items USING gin (path_ids)
  WITH (gin_pending_list_limit = 256);
CREATE INDEX drive_items_search ON drive_items USING gin (search_vector)
  WITH (gin_pending_list_limit = 256);

CREATE TABLE drive_grants (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL REFERENCES drive_items ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  unit_id uuid REFERENCES units ON DELETE CASCADE,
  grantee_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(user_id, unit_id)) STORED,
  -- The names of the flags that are true.
  flags text[] NOT NULL,
  PRIMARY KEY (item_id, grantee_id),
  CHECK (num_nonnulls(user_id, unit_id) = 1)
);
CREATE INDEX drive_grants_grantee ON drive_grants (grantee_id);

CREATE TABLE drive_versions (
  -- The id of the upload that created the version, which makes a retry idempotent.
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES drive_items ON DELETE CASCADE,
  number integer NOT NULL,
  sha256 text COLLATE "C" NOT NULL REFERENCES blobs,
  size bigint NOT NULL,
  creator_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (item_id, number)
);
CREATE INDEX drive_versions_sha256 ON drive_versions (sha256);

CREATE TABLE file_events (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Not a foreign key, because events outlive their item.
  item_id uuid NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  item_name text NOT NULL,
  actor_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  operation text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (item_id, seq)
);
CREATE INDEX file_events_views ON file_events (item_id, actor_id, at) WHERE action = 'view';
