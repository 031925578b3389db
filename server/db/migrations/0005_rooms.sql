-- Which device last took each of a room's two seats. Who is connected right now is not stored:
-- the sockets tell each other, so a process that dies leaves nothing stale behind.
CREATE TABLE room_seats (
  appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('client', 'psychologist')),
  -- One stay in the room by one device, across its reconnections.
  visit uuid NOT NULL,
  -- Counts the sockets that have taken the seat. The highest holds it.
  turn integer NOT NULL DEFAULT 1,
  closes_at timestamptz NOT NULL,
  PRIMARY KEY (appointment_id, role)
);
