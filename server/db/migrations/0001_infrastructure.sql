CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The columns are the ones rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Messages between server processes that are too long for NOTIFY.
CREATE UNLOGGED TABLE long_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sealed_message bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
