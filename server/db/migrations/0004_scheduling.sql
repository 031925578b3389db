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

CREATE TABLE time_off (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  psychologist_id uuid NOT NULL REFERENCES psychologists ON DELETE CASCADE,
  date date NOT NULL,
  start_time text NOT NULL,
  end_time text NOT NULL CHECK (end_time > start_time)
);
CREATE INDEX ON time_off (psychologist_id, date);

CREATE TABLE waitlist (
  psychologist_id uuid NOT NULL REFERENCES psychologists ON DELETE CASCADE,
  client_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  notified_at timestamptz,
  PRIMARY KEY (psychologist_id, client_id)
);
CREATE INDEX ON waitlist (client_id);

CREATE TABLE series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  psychologist_id uuid NOT NULL REFERENCES psychologists ON DELETE CASCADE,
  -- The session from which it was asked for.
  appointment_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined', 'ended')),
  every_weeks smallint NOT NULL CHECK (every_weeks IN (1, 2)),
  -- The first occurrence that is neither booked nor skipped yet, on the psychologist's wall clock.
  next_date date NOT NULL,
  time text NOT NULL,
  next_starts_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON series (client_id);
CREATE INDEX ON series (psychologist_id, status);
CREATE INDEX ON series (next_starts_at) WHERE status = 'accepted';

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
  series_id uuid REFERENCES series ON DELETE SET NULL,
  idempotency_key text,
  price_cents integer NOT NULL,
  currency text NOT NULL,
  client_joined_at timestamptz,
  psychologist_joined_at timestamptz,
  absence_announced_at timestamptz,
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
CREATE UNIQUE INDEX ON appointments (client_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX ON appointments (series_id, starts_at) WHERE series_id IS NOT NULL;
CREATE INDEX ON appointments (ends_at) WHERE status = 'booked';
CREATE INDEX ON appointments (client_id, starts_at) WHERE status = 'booked';

ALTER TABLE series ADD FOREIGN KEY (appointment_id) REFERENCES appointments;
