import { ADULT_AGE, isAdult } from '@alento/domain/policy.js';
import { followZoneChange } from '../availability/followZoneChange.js';
import { againstRule, conflict, notFound } from '../http/errors.js';
import { findUser, insertUser, lockUser, updateUser } from './queries.js';

const requireAdult = ({ birthDate, timeZone }, now) => {
  if (!isAdult(birthDate, timeZone, now)) {
    throw againstRule('underage', `Alento is for people aged ${ADULT_AGE} or over.`, {
      birthDate: 'underage',
    });
  }
};

export const createProfile = async ({ db, clock }, account, details) => {
  const now = clock.now();
  requireAdult(details, now);
  const made = await insertUser(db, {
    ...details,
    id: account.id,
    consentedAt: now,
    createdAt: now,
  });
  if (!made) throw conflict('profile_exists', 'This account already has a profile.');
  return findUser(db, account.id);
};

export const changeProfile = (services, userId, changes) =>
  services.db.transaction(async tx => {
    const before = await lockUser(tx, userId);
    if (!before) throw notFound();
    const user = { ...before, ...changes };
    if (user.birthDate !== before.birthDate) requireAdult(user, services.clock.now());

    await updateUser(tx, user);
    if (user.role === 'psychologist' && user.timeZone !== before.timeZone) {
      await followZoneChange(services, tx, user.id);
    }
    return user;
  });
