-- One value, sealed when a server first started. A DATA_KEY that cannot open it is the wrong one.
CREATE TABLE data_key_proof (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  sealed_proof bytea NOT NULL
);
