-- A withdrawn request is deleted, and an erased person cannot ask again, so each has at most one.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES identities,
  requested_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  reviewers_warned_at timestamptz,
  completed_at timestamptz
);
CREATE INDEX ON deletion_requests (requested_at, id) WHERE completed_at IS NULL;

-- Ids only: names are looked up on reading, so erasure has nothing to remove here.
CREATE TABLE staff_actions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reviewer_id uuid REFERENCES identities,
  action text NOT NULL,
  subject_id uuid NOT NULL,
  acted_at timestamptz NOT NULL
);
CREATE INDEX ON staff_actions (subject_id);
CREATE INDEX ON staff_actions (reviewer_id);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = TG_TABLE_NAME || ' is append-only';
END
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON staff_actions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
