import { ok } from './httpClient.js';

/** `february(3, '10:00')` is that instant of 2027 in UTC. The 1st is a Monday. */
export const february = (day, time) => `2027-02-${String(day).padStart(2, '0')}T${time}:00.000Z`;

export const book = (client, psychologist, startsAt, { key, ...details } = {}) =>
  client.post(
    '/appointments',
    { psychologistId: psychologist.id, startsAt, ...details },
    key && { 'Idempotency-Key': key },
  );

export const gridOf = async (client, psychologist) => {
  const { items } = await ok(client.get(`/psychologists/${psychologist.id}/slots`));
  return items.map(slot => slot.startsAt);
};

export const upcomingOf = async person =>
  (await ok(person.get('/appointments?when=upcoming'))).items;

export const startsOf = sessions => sessions.map(session => session.startsAt);

export const changeHours = async (psychologist, changes) =>
  psychologist.put('/me/availability', {
    ...(await ok(psychologist.get('/me/availability'))),
    ...changes,
  });

export const noticesOf = async (person, kind) =>
  (await ok(person.get('/notifications'))).items.filter(notice => notice.kind === kind);
