-- Up Migration

-- One row for a one-off event or a whole series.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  location text NOT NULL,
  attendee_ids uuid[] NOT NULL,
  -- The first occurrence.
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  time_zone text NOT NULL,
  -- Dates and start_minute are local to time_zone.
  first_date date NOT NULL,
  start_minute double precision NOT NULL,
  rrule text NOT NULL CHECK (rrule IN ('none', 'daily', 'weekly', 'monthly')),
  month_day smallint NOT NULL CHECK (month_day BETWEEN 1 AND 31),
  repeat_until date CHECK (repeat_until >= first_date),
  exceptions date[] NOT NULL,
  reminder_min integer,
  visibility text NOT NULL CHECK (visibility IN ('private', 'busy-only', 'unit')),
  -- The series and the occurrence that a detached event replaces.
  series_id uuid REFERENCES events ON DELETE CASCADE,
  original_date date
);
CREATE UNIQUE INDEX events_detached ON events (series_id, original_date) WHERE series_id IS NOT NULL;

-- Indexes each event by its owner and attendees, so that a query skips a person's past events.
CREATE TABLE event_participants (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  -- No occurrence ends later. Infinity for a series without an end.
  ends_by timestamptz NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX event_participants_user ON event_participants (user_id, ends_by) INCLUDE (event_id);
