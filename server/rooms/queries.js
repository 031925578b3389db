import sql from 'sql-template-tag';

/** The session as one of its two people sees it, or null for anyone else. */
export const findRoom = (db, { roomId, userId, deviceId }) =>
  db.one(sql`
    SELECT appointments.status, starts_at, ends_at, peer.display_name AS peer_name,
      CASE WHEN peer.id = psychologist_id THEN photo_id END AS peer_photo_id,
      appointments.status IN ('cancelled_client', 'cancelled_psychologist')
        OR psychologists.status = 'suspended' OR peer.id IS NULL AS called_off,
      CASE WHEN client_id = ${userId} THEN client_joined_at ELSE psychologist_joined_at END
        AS joined_at,
      EXISTS (SELECT FROM devices WHERE id = ${deviceId}) AS signed_in
    FROM appointments
    LEFT JOIN psychologists ON psychologists.user_id = psychologist_id
    LEFT JOIN users peer
      ON peer.id = CASE WHEN client_id = ${userId} THEN psychologist_id ELSE client_id END
    WHERE appointments.id = ${roomId} AND ${userId} IN (client_id, psychologist_id)`);

/** Gives `{ turn }`, or null when a visit tries to resume a seat that another has taken since. */
export const claimSeat = (db, { roomId, role, visit, resume, closesAt }) =>
  db.one(sql`
    INSERT INTO room_seats (appointment_id, role, visit, closes_at)
    VALUES (${roomId}, ${role}, ${visit}, ${closesAt})
    ON CONFLICT (appointment_id, role) DO UPDATE
    SET visit = excluded.visit, turn = room_seats.turn + 1
    WHERE NOT ${resume} OR room_seats.visit = excluded.visit
    RETURNING turn`);

const JOINED_AT = { client: sql`client_joined_at`, psychologist: sql`psychologist_joined_at` };

export const markJoined = (db, { roomId, role }, now) =>
  db.run(sql`
    UPDATE appointments SET ${JOINED_AT[role]} = ${now}
    WHERE id = ${roomId} AND status = 'booked' AND ${JOINED_AT[role]} IS NULL`);

export const deleteOverdueSeats = (db, now) =>
  db.many(sql`
    WITH deleted AS (DELETE FROM room_seats WHERE closes_at <= ${now} RETURNING appointment_id)
    SELECT DISTINCT appointment_id FROM deleted`);
