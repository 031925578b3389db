-- The anonymous id that outlives erasure. Whatever is personal hangs from accounts or users with
-- ON DELETE CASCADE, so deleting the account erases the person.
CREATE TABLE identities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid()
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY REFERENCES identities,
  email text NOT NULL UNIQUE,
  password_hash text
);

-- An account has a row here once its profile is set up.
CREATE TABLE users (
  id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('client', 'psychologist', 'reviewer')),
  display_name text NOT NULL,
  birth_date date CHECK (birth_date IS NOT NULL OR role = 'reviewer'),
  time_zone text NOT NULL,
  language text NOT NULL,
  reminders_enabled boolean NOT NULL DEFAULT true,
  consented_at timestamptz CHECK (consented_at IS NOT NULL OR role = 'reviewer'),
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz
);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  signed_in_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON devices (account_id);

CREATE TABLE access_tokens (
  digest bytea PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (device_id);

CREATE TABLE refresh_tokens (
  digest bytea PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (device_id);
