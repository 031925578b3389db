CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('photo', 'credential')),
  media_type text NOT NULL,
  bytes bytea NOT NULL
);
CREATE INDEX ON files (owner_id);

CREATE TABLE psychologists (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  registration_number text NOT NULL,
  credential_id uuid REFERENCES files ON DELETE SET NULL,
  photo_id uuid REFERENCES files ON DELETE SET NULL,
  bio text NOT NULL,
  specialties text[] NOT NULL,
  approach text NOT NULL,
  languages text[] NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  session_minutes integer NOT NULL DEFAULT 50,
  accepting_new_clients boolean NOT NULL DEFAULT true,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'suspended')),
  rejection_reason text,
  approved_at timestamptz,
  -- Find sorts by the first free slot, which is too slow to work out on request.
  next_free_at timestamptz,
  next_free_stale_at timestamptz NOT NULL DEFAULT 'epoch'
);
