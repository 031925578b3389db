import { after, beforeEach } from 'node:test';
import { ok } from './httpClient.js';
import { book, february } from './scheduling.js';
import { START, startTestServer } from './testServer.js';

/** A server for one test file, whose clock is back at START before each test. */
export const startNoticeTest = async () => {
  const server = await startTestServer();
  after(server.close);
  beforeEach(() => server.services.clock.set(START));

  /** Two new people and their session, by default on Thursday 4 February at 10:00 UTC. */
  const booked = async ({ startsAt = february(4, '10:00'), clientNote, ...people } = {}) => {
    const client = await server.addClient(people.client);
    const psychologist = await server.addPsychologist(people.psychologist);
    const session = await ok(book(client, psychologist, startsAt, { clientNote }));
    return { client, psychologist, session };
  };

  /** Oldest first. */
  const subjectsTo = async ({ email }) =>
    (await server.mailTo(email)).map(mail => mail.subject).reverse();

  return { server, booked, subjectsTo };
};

export const inboxOf = async person => (await ok(person.get('/notifications'))).items;

/** Oldest first. */
export const kindsOf = async person => (await inboxOf(person)).map(({ kind }) => kind).reverse();

export const choose = (person, settings) => ok(person.patch('/me/notification-settings', settings));

export const move = (client, { id }, startsAt) =>
  ok(client.post(`/appointments/${id}/reschedule`, { startsAt }));

export const cancel = (person, { id }, reason = 'Something came up') =>
  ok(person.post(`/appointments/${id}/cancel`, { reason }));
