// Writes people and sessions straight into the database, for the demo and for tests that are not
// about how those records come to be.
import { randomUUID } from 'node:crypto';
import { MINUTE, toMs } from '@alento/domain/time.js';
import { hash } from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { ensureAccount, findUser, insertUser } from '../server/auth/queries.js';
import { refreshNextFree } from '../server/availability/nextFree.js';

export const findUserByEmail = ({ db }, email) =>
  db.one(sql`SELECT id, role FROM accounts JOIN users USING (id) WHERE email = ${email}`);

export const addUser = async (
  { db, clock },
  { email = `${randomUUID()}@example.test`, password, ...profile },
) => {
  const id = await ensureAccount(db, email);
  if (password)
    await db.run(sql`UPDATE accounts SET password_hash = ${await hash(password)} WHERE id = ${id}`);
  await insertUser(db, {
    id,
    role: 'client',
    displayName: 'Sam Rivers',
    birthDate: '1990-05-17',
    timeZone: 'UTC',
    language: 'en',
    consentedAt: clock.now(),
    createdAt: clock.now(),
    ...profile,
  });
  return findUser(db, id);
};

export const onWeekdays = (weekdays, startTime, endTime) =>
  weekdays.map(weekday => ({ weekday, startTime, endTime }));

/** Unless told otherwise: approved, and working 09:00 to 17:00 every day. */
export const addPsychologist = async (services, details = {}) => {
  const {
    status = 'approved',
    registrationNumber = `TEST-${randomUUID().slice(0, 8)}`,
    bio = 'I help adults understand what they feel and take small, steady steps.',
    specialties = ['anxiety'],
    approach = 'cbt',
    languages = ['en'],
    priceCents = 8000,
    sessionMinutes = 50,
    blocks = onWeekdays([0, 1, 2, 3, 4, 5, 6], '09:00', '17:00'),
    ...profile
  } = details;
  const user = await addUser(services, {
    displayName: 'Helena Prado',
    ...profile,
    role: 'psychologist',
  });
  await services.db.transaction(async tx => {
    await tx.run(sql`
      INSERT INTO psychologists (user_id, registration_number, bio, specialties, approach, languages,
        price_cents, session_minutes, status, approved_at)
      VALUES (${user.id}, ${registrationNumber}, ${bio}, ${specialties}, ${approach}, ${languages},
        ${priceCents}, ${sessionMinutes}, ${status}, ${status === 'approved' ? user.createdAt : null})`);
    for (const { weekday, startTime, endTime } of blocks) {
      await tx.run(sql`
        INSERT INTO availability_blocks (psychologist_id, weekday, start_time, end_time)
        VALUES (${user.id}, ${weekday}, ${startTime}, ${endTime})`);
    }
    await refreshNextFree(tx, user.id, services.clock.now());
  });
  return user;
};

/** A session at any time, past or imminent, which the booking rules would refuse. */
export const addSession = (
  { db, clock, sealer, settings },
  { client, psychologist, startsAt, minutes = 50, status = 'booked', clientNote, cancelReason },
) => {
  const start = new Date(startsAt);
  const joinedAt = status === 'completed' ? start : null;
  return db.one(sql`
    INSERT INTO appointments (client_id, psychologist_id, starts_at, ends_at, status,
      sealed_client_note, sealed_cancel_reason, price_cents, currency, client_joined_at,
      psychologist_joined_at, created_at, updated_at)
    SELECT ${client.id}, user_id, ${start}, ${new Date(toMs(start) + minutes * MINUTE)}, ${status},
      ${sealer.seal(clientNote)}, ${sealer.seal(cancelReason)}, price_cents, ${settings.currency},
      ${joinedAt}, ${joinedAt}, ${clock.now()}, ${clock.now()}
    FROM psychologists WHERE user_id = ${psychologist.id}
    RETURNING id, client_id, psychologist_id, starts_at, ends_at, status`);
};
