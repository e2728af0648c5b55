-- Up Migration

-- Set when the applicant ends an approved leave or trip early. It keeps the form as it was approved.
ALTER TABLE approval_requests ADD COLUMN early_return jsonb;

-- Applies to whoever is in the unit or below it, from from_year until a later allowance replaces it.
CREATE TABLE unit_leave_allowances (
  unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
  kind text NOT NULL,
  from_year integer NOT NULL,
  -- NULL removes the limit.
  days real,
  PRIMARY KEY (unit_id, kind, from_year)
);

-- A unit's allowance was stored only as a copy for each member, but the audit log has the original.
WITH changes AS (
  SELECT id, unit_path_ids, unit_path_ids[cardinality(unit_path_ids)] AS unit_id, details ->> 'kind' AS kind,
    (details ->> 'fromYear')::integer AS from_year, (details ->> 'days')::real AS days
  FROM audit_events WHERE action = 'leave_allowance_changed' AND subject_user_id IS NULL
)
INSERT INTO unit_leave_allowances (unit_id, kind, from_year, days)
SELECT unit_id, kind, from_year, days FROM changes JOIN units ON units.id = unit_id
WHERE NOT EXISTS (
  SELECT FROM changes later
  WHERE later.id > changes.id AND later.unit_id = ANY(changes.unit_path_ids)
    AND (later.kind, later.from_year) = (changes.kind, changes.from_year)
);

-- A copy made at publication, so that a page of recipients is one index range whatever the audience's size.
ALTER TABLE announcement_recipients ADD COLUMN sort_name text COLLATE "C";
UPDATE announcement_recipients SET sort_name = users.sort_name FROM users WHERE users.id = user_id;
ALTER TABLE announcement_recipients ALTER COLUMN sort_name SET NOT NULL;
CREATE INDEX announcement_recipients_unread ON announcement_recipients (announcement_id, sort_name, user_id)
  WHERE read_at IS NULL;
CREATE INDEX announcement_recipients_read ON announcement_recipients (announcement_id, sort_name, user_id)
  WHERE read_at IS NOT NULL;
CREATE INDEX users_disabled_ids ON users (id) WHERE status = 'disabled';

-- The table is in time order, so each of a person's punches is on another page. A report reads only this index.
DROP INDEX attendance_punches_user_date;
CREATE INDEX attendance_punches_user_date ON attendance_punches (user_id, date)
  INCLUDE (type, at, shift_start_at, shift_midday_at, shift_end_at, in_range, is_mocked);
