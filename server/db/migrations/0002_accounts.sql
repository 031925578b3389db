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
  -- Names the device to the account's other devices, which must not learn the id that signs it out.
  listed_id uuid NOT NULL DEFAULT gen_random_uuid(),
  system text,
  browser text,
  -- The newest refresh token that the device has presented. Earlier ones are spent.
  used_generation integer NOT NULL DEFAULT 0,
  signed_in_at timestamptz NOT NULL DEFAULT now(),
  last_seen_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON devices (account_id);
CREATE INDEX ON devices (last_seen_at);

CREATE TABLE access_tokens (
  digest bytea PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (device_id);

CREATE TABLE refresh_tokens (
  digest bytea PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (device_id);
CREATE INDEX ON refresh_tokens (expires_at);

-- The last tokens of devices that stayed away too long. If one comes back it learns that its
-- sign-in expired, and keeps its unsent entries; a device that was signed out wipes them.
CREATE TABLE lapsed_tokens (
  digest bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON lapsed_tokens (account_id);

-- A code proves a claim, such as owning an address. Neither is stored in the clear.
CREATE TABLE mailed_codes (
  claim_digest bytea PRIMARY KEY,
  code_digest bytea NOT NULL,
  tries_left integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Two-step sign-in is on once a first code has confirmed the authenticator.
CREATE TABLE authenticators (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  sealed_secret bytea NOT NULL,
  confirmed boolean NOT NULL DEFAULT false,
  used_time_step bigint NOT NULL DEFAULT 0
);

CREATE TABLE recovery_codes (
  account_id uuid REFERENCES authenticators ON DELETE CASCADE,
  digest bytea,
  PRIMARY KEY (account_id, digest)
);
