-- A client's mood is sealed a month at a time. Ninety days then cost four decryptions instead of
-- ninety, and the table does not show on which days someone checked in.
CREATE TABLE mood_months (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  month date NOT NULL CHECK (extract(day FROM month) = 1),
  -- The month's entries, newest first. NULL when it has none.
  sealed_entries bytea,
  -- For each date, what is needed to tell a late or repeated write from a new one.
  sealed_trails bytea,
  PRIMARY KEY (user_id, month)
);

CREATE TABLE assessment_results (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  taken_at timestamptz NOT NULL,
  -- Orders results that were taken in the same instant.
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  -- Which questionnaire it was, the answers, total, band and risk flag.
  sealed_outcome bytea NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON assessment_results (user_id, taken_at, arrival);

CREATE TABLE safety_plans (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  sealed_plan bytea NOT NULL,
  updated_at timestamptz NOT NULL
);
