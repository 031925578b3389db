-- The inbox, and the outbox for mail. A notice holds times and ids; it is worded when it is read.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders notices that were made in the same instant.
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  appointment_id uuid,
  psychologist_id uuid,
  starts_at timestamptz,
  previous_starts_at timestamptz,
  own_action boolean NOT NULL,
  read boolean NOT NULL,
  created_at timestamptz NOT NULL,
  -- NULL once the mail has gone, or is not to be sent.
  mail_state text DEFAULT 'waiting' CHECK (mail_state IN ('waiting', 'sending', 'failed')),
  mail_claimed_at timestamptz
);
CREATE INDEX ON notifications (user_id, position);
CREATE INDEX ON notifications (created_at);
CREATE INDEX ON notifications (position) WHERE mail_state = 'waiting';
CREATE INDEX ON notifications (user_id, position) WHERE mail_state IS NOT NULL;

-- Reminders that are not due yet. Each becomes a notice for both people.
CREATE TABLE reminders (
  appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
  kind text NOT NULL,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (appointment_id, kind)
);
CREATE INDEX ON reminders (due_at);

ALTER TABLE users
  ADD COLUMN remind_day_before boolean NOT NULL DEFAULT true,
  ADD COLUMN remind_hour_before boolean NOT NULL DEFAULT true,
  ADD COLUMN mail_enabled boolean NOT NULL DEFAULT true;

-- Signing out deletes the device, and its token with it.
CREATE TABLE device_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL UNIQUE REFERENCES devices ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL,
  platform text NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON device_tokens (user_id);

CREATE TABLE calendar_feeds (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  digest bytea NOT NULL UNIQUE,
  sealed_secret bytea NOT NULL,
  created_at timestamptz NOT NULL
);
