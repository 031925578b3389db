CREATE EXTENSION IF NOT EXISTS unaccent;

-- "José Costa-Silva, 100% online" gives jose, costa, silva, 100% and online. PostgreSQL's own
-- parser is not used, since it drops signs such as % and reads some text as addresses or tags.
CREATE FUNCTION search_words(words text) RETURNS tsvector IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT left(word, 100)
  FROM regexp_split_to_table(lower(unaccent('unaccent', words)), '[][\s,.;:!?()<>"''/\\-]+') word
  WHERE word <> ''
));

-- Matches text in which every one of the words starts a word.
CREATE FUNCTION search_query(words text) RETURNS tsquery IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery FROM unnest(search_words(words))
);

CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('photo', 'credential')),
  media_type text NOT NULL,
  -- A credential's bytes are sealed.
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
  suspension_reason text,
  submitted_at timestamptz(3) NOT NULL DEFAULT now(),
  approved_at timestamptz,
  -- A revision: what will replace the vetted number and credential once a reviewer approves it.
  revised_registration_number text,
  revised_credential_id uuid REFERENCES files ON DELETE SET NULL,
  -- Counts edits and decisions, so that a reviewer can say which version they looked at.
  application_version integer NOT NULL DEFAULT 1,

  -- Find sorts by the first free slot, which is too slow to work out on request.
  next_free_at timestamptz,
  next_free_stale_at timestamptz NOT NULL DEFAULT 'epoch',
  -- A slot that was never worked out sorts first, where Find meets it and does so.
  find_order timestamptz NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN next_free_stale_at = 'epoch' THEN '-infinity'
      WHEN accepting_new_clients AND next_free_at IS NOT NULL THEN next_free_at
      ELSE 'infinity'
    END
  ) STORED,

  -- The triggers below copy these two from users, so that Find reads one table.
  listed_name text NOT NULL,
  leaving boolean NOT NULL,
  profile_words tsvector GENERATED ALWAYS AS (search_words(listed_name || ' ' || bio)) STORED,
  identity_words tsvector GENERATED ALWAYS AS (
    search_words(
      listed_name || ' ' || registration_number || ' ' || coalesce(revised_registration_number, '')
    )
  ) STORED
);

CREATE INDEX ON psychologists (find_order, user_id) WHERE status = 'approved' AND NOT leaving;
CREATE INDEX ON psychologists (approach);
CREATE INDEX ON psychologists (price_cents);
-- Every search reads the whole pending list, and every moved slot adds to it, so it is kept short.
CREATE INDEX psychologists_search ON psychologists
  USING gin (profile_words, identity_words, specialties, languages)
  WITH (gin_pending_list_limit = 64);

CREATE INDEX ON psychologists (status, submitted_at, user_id);
CREATE INDEX ON psychologists (submitted_at, user_id)
  WHERE status = 'pending' OR revised_registration_number IS NOT NULL;

CREATE INDEX ON psychologists (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX ON psychologists (credential_id) WHERE credential_id IS NOT NULL;
CREATE INDEX ON psychologists (revised_credential_id) WHERE revised_credential_id IS NOT NULL;

CREATE FUNCTION start_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT display_name, deletion_requested_at IS NOT NULL INTO NEW.listed_name, NEW.leaving
  FROM users WHERE id = NEW.user_id;
  RETURN NEW;
END $$;

CREATE TRIGGER start_listing BEFORE INSERT ON psychologists
  FOR EACH ROW EXECUTE FUNCTION start_listing();

CREATE FUNCTION update_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE psychologists
  SET listed_name = NEW.display_name, leaving = NEW.deletion_requested_at IS NOT NULL,
    -- A reviewer holds the name against the credential, so a new name is a new version.
    application_version = application_version + (listed_name <> NEW.display_name)::integer
  WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER update_listing AFTER UPDATE OF display_name, deletion_requested_at ON users
  FOR EACH ROW WHEN (NEW.role = 'psychologist') EXECUTE FUNCTION update_listing();
