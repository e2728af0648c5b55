-- Up Migration

CREATE TABLE check_ins (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- By the phone's clock. A check-in that was queued offline arrives later.
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL CHECK (received_at >= at),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  is_mocked boolean NOT NULL,
  address text NOT NULL,
  note text NOT NULL
);
CREATE INDEX check_ins_user_time ON check_ins (user_id, at, id);
CREATE INDEX check_ins_time ON check_ins (at, id);
