-- Up Migration

CREATE TABLE approval_requests (
  id uuid PRIMARY KEY,
  type text NOT NULL,
  applicant_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'withdrawn')),
  form_data jsonb NOT NULL DEFAULT '{}',
  attachment_urls text[] NOT NULL DEFAULT '{}',
  -- The step_order of the last step reached; 0 for a draft.
  current_step integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  -- The last save of a draft, and then the submission.
  saved_at timestamptz NOT NULL,
  closed_at timestamptz,
  -- The start of an approved leave or trip.
  cancellable_until timestamptz
);
CREATE INDEX approval_requests_applicant ON approval_requests (applicant_id, saved_at, id);

CREATE TABLE approval_steps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES approval_requests,
  -- Copies of two columns that never change after submission, so that the inbox filters without a join.
  type text NOT NULL,
  applicant_id uuid NOT NULL,
  -- Counts from 1.
  step_order integer NOT NULL,
  approver_id uuid NOT NULL REFERENCES users,
  -- A step is waiting from reached_at until closed_at. A step that was never reached closes with its request.
  reached_at timestamptz,
  closed_at timestamptz,
  decision text NOT NULL DEFAULT 'pending' CHECK (decision IN ('pending', 'approved', 'rejected')),
  -- The approver or their deputy.
  decided_by_id uuid REFERENCES users,
  comment text,
  voice_url text,
  voice_duration_ms integer,
  voice_levels double precision[],
  UNIQUE (request_id, step_order) DEFERRABLE,
  CHECK ((decision = 'pending') = (decided_by_id IS NULL))
);
CREATE INDEX approval_steps_open ON approval_steps (approver_id, reached_at, request_id)
  INCLUDE (type, applicant_id) WHERE closed_at IS NULL;
CREATE INDEX approval_steps_decided ON approval_steps (decided_by_id, closed_at, request_id)
  INCLUDE (type, step_order) WHERE decided_by_id IS NOT NULL;

CREATE TABLE approval_chain_steps (
  unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
  type text NOT NULL,
  step_order integer NOT NULL,
  approver_id uuid REFERENCES users,
  head_of_unit_id uuid CONSTRAINT approval_chain_steps_head_of_unit REFERENCES units,
  head_level integer,
  above_minor_units bigint,
  above_days real,
  PRIMARY KEY (unit_id, type, step_order),
  CHECK (num_nonnulls(approver_id, head_of_unit_id, head_level) = 1)
);
CREATE INDEX approval_chain_steps_approver ON approval_chain_steps (approver_id);

CREATE TABLE approval_delegations (
  approver_id uuid PRIMARY KEY REFERENCES users,
  deputy_id uuid NOT NULL REFERENCES users,
  start_date date NOT NULL,
  end_date date NOT NULL,
  -- The dates as instants, starting no earlier than the delegation was made.
  period tstzrange NOT NULL,
  CHECK (deputy_id <> approver_id)
);
CREATE INDEX approval_delegations_deputy ON approval_delegations (deputy_id);

-- A row applies from from_year until a later row replaces it.
CREATE TABLE leave_allowances (
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  from_year integer NOT NULL,
  -- NULL removes the limit.
  days real,
  PRIMARY KEY (user_id, kind, from_year)
);

-- Pending and approved leave. Its days are counted when read, so a holiday declared later is not charged.
CREATE TABLE leave_reservations (
  request_id uuid PRIMARY KEY REFERENCES approval_requests,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  start_date date NOT NULL,
  start_half text NOT NULL,
  end_date date NOT NULL,
  end_half text NOT NULL
);
CREATE INDEX leave_reservations_user ON leave_reservations (user_id, end_date);
