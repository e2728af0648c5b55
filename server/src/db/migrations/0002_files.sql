-- Up Migration

-- Every reference to a blob is a foreign key without ON DELETE, which prevents its removal.
CREATE TABLE blobs (
  sha256 text COLLATE "C" PRIMARY KEY,
  size bigint NOT NULL,
  -- The HMAC that a client must present for an instant upload. It is never sent to a client.
  proof text NOT NULL
);

-- Uploads whose bytes may be in the store before their transaction commits.
-- A row that remains marks bytes that a crash may have orphaned.
CREATE TABLE uncommitted_uploads (
  id uuid PRIMARY KEY,
  sha256 text COLLATE "C" NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  sha256 text COLLATE "C" NOT NULL REFERENCES blobs,
  name text NOT NULL,
  size bigint NOT NULL,
  mime text NOT NULL,
  creator_id uuid NOT NULL REFERENCES users,
  -- The attachment that this one was copied from, which may no longer exist.
  source_id uuid,
  owner_type text,
  owner_id uuid,
  sort_order integer NOT NULL DEFAULT 0,
  -- Set only while the attachment has no owner.
  expires_at timestamptz,
  CHECK ((owner_type IS NULL) = (owner_id IS NULL)),
  CHECK ((owner_id IS NULL) = (expires_at IS NOT NULL))
);
CREATE INDEX attachments_owner ON attachments (owner_id, owner_type, sort_order);
CREATE INDEX attachments_sha256 ON attachments (sha256);
CREATE INDEX attachments_expiry ON attachments (expires_at) WHERE expires_at IS NOT NULL;
