CREATE TABLE availability_blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  psychologist_id uuid NOT NULL REFERENCES psychologists ON DELETE CASCADE,
  weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start_time text NOT NULL,
  end_time text NOT NULL CHECK (end_time > start_time)
);
CREATE INDEX ON availability_blocks (psychologist_id);

CREATE TABLE blocked_dates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  psychologist_id uuid NOT NULL REFERENCES psychologists ON DELETE CASCADE,
  date date NOT NULL,
  UNIQUE (psychologist_id, date)
);

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL REFERENCES identities,
  psychologist_id uuid NOT NULL REFERENCES identities,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  status text NOT NULL DEFAULT 'booked' CHECK (
    status IN ('booked', 'cancelled_client', 'cancelled_psychologist', 'completed', 'no_show')
  ),
  sealed_client_note bytea,
  sealed_cancel_reason bytea,
  rescheduled_from_id uuid REFERENCES appointments,
  price_cents integer NOT NULL,
  currency text NOT NULL,
  client_joined_at timestamptz,
  psychologist_joined_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT no_overlapping_sessions EXCLUDE USING gist (
    psychologist_id WITH =, tstzrange(starts_at, ends_at) WITH &&
  ) WHERE (status = 'booked')
);
CREATE UNIQUE INDEX one_booking_per_slot ON appointments (psychologist_id, starts_at)
  WHERE status = 'booked';
CREATE UNIQUE INDEX ON appointments (rescheduled_from_id) WHERE rescheduled_from_id IS NOT NULL;
CREATE INDEX ON appointments (client_id, starts_at, id);
CREATE INDEX ON appointments (psychologist_id, starts_at, id);
