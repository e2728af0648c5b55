-- Up Migration

-- The two history tables are append-only. Their unit ids have no foreign key, so history outlives a unit.

CREATE TABLE unit_setting_versions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  unit_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('calendar', 'rule')),
  effective_at timestamptz NOT NULL,
  -- A WorkCalendar or an AttendanceRule. NULL makes the unit inherit again.
  value jsonb
);
CREATE INDEX unit_setting_versions_unit ON unit_setting_versions (unit_id);

CREATE TABLE membership_versions (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  effective_at timestamptz NOT NULL,
  unit_path_ids uuid[] NOT NULL,
  is_active boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX membership_versions_units ON membership_versions USING gin (unit_path_ids);

CREATE TABLE attendance_punches (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  date date NOT NULL,
  type text NOT NULL CHECK (type IN ('in', 'out')),
  at timestamptz NOT NULL,
  -- The shift in force when the punch was made. The result is derived, because leave may be approved later.
  shift_start_at timestamptz NOT NULL,
  shift_midday_at timestamptz NOT NULL,
  shift_end_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  lat double precision,
  lng double precision,
  distance_m double precision,
  in_range boolean NOT NULL,
  is_mocked boolean NOT NULL,
  reason text,
  -- Set for a correction, which has no location.
  request_id uuid,
  CHECK ((request_id IS NULL) = (lat IS NOT NULL))
);
CREATE INDEX attendance_punches_user_date ON attendance_punches (user_id, date);
CREATE UNIQUE INDEX attendance_punches_request ON attendance_punches (request_id) WHERE request_id IS NOT NULL;

-- Approved leave and trips. A span covers whichever of its days turn out to be working days.
CREATE TABLE attendance_absences (
  request_id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('leave', 'trip')),
  start_date date NOT NULL,
  start_half text NOT NULL CHECK (start_half IN ('morning', 'afternoon')),
  end_date date NOT NULL CHECK (end_date >= start_date),
  end_half text NOT NULL CHECK (end_half IN ('morning', 'afternoon'))
);
CREATE INDEX attendance_absences_user ON attendance_absences (user_id, end_date);
