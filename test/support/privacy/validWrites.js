import { randomUUID } from 'node:crypto';
import {
  addTwoStepClient,
  appCode,
  NEW_PASSWORD,
  mailedCode,
  newAddress,
  PASSWORD,
  requestCode,
} from '../accounts.js';
import { PROFILE } from '../applications.js';
import { ok } from '../httpClient.js';
import { book, february } from '../scheduling.js';
import { START } from '../testServer.js';
import { ARTICLE } from './fullRecords.js';

const DETAILS = { displayName: 'Sam', birthDate: '1990-05-17', timeZone: 'UTC', language: 'en' };
const PROOF = { currentPassword: PASSWORD, mailedCode: undefined, twoStepCode: undefined };
const HOURS = { startTime: '09:00', endTime: '17:00' };
const reason = 'Something came up';

const accountWrites = server => {
  const asNewClient = body => async () => ({
    as: await server.addClient({ password: PASSWORD }),
    body,
  });
  const withSecondStep = async () => {
    const as = await addTwoStepClient(server);
    return { as, body: { ...PROOF, twoStepCode: as.recoveryCodes[0] } };
  };
  return {
    'POST /auth/code/request': () => ({ body: { email: newAddress() } }),
    'POST /auth/code': async (email = newAddress()) => ({
      body: { email, code: await requestCode(server, email), password: PASSWORD },
    }),
    'POST /auth/login': async () => {
      const { email } = await server.addClient({ password: PASSWORD });
      return { body: { email, password: PASSWORD, twoStepCode: undefined } };
    },
    'POST /auth/refresh': async () => ({
      body: { refreshToken: (await server.addClient()).refreshToken },
    }),
    'POST /auth/sign-out': () => ({ body: { deviceId: randomUUID() } }),
    'POST /me': async () => ({
      as: await server.signIn(newAddress()),
      body: { ...DETAILS, role: 'client', consent: true },
    }),
    'PATCH /me': () => ({ body: { ...DETAILS, remindersEnabled: true } }),
    'PUT /me/password': asNewClient({ ...PROOF, password: NEW_PASSWORD }),
    'POST /me/email/request': asNewClient({ ...PROOF, email: newAddress() }),
    'PUT /me/email': async (email = newAddress()) => {
      const as = await server.addClient({ password: PASSWORD });
      await ok(as.post('/me/email/request', { ...PROOF, email }));
      return { as, body: { email, code: await mailedCode(server, email) } };
    },
    'POST /me/two-step/setup': asNewClient(PROOF),
    'PUT /me/two-step': async () => {
      const as = await server.addClient({ password: PASSWORD });
      const { secret } = await ok(as.post('/me/two-step/setup', PROOF));
      return { as, body: { code: appCode(secret) } };
    },
    'DELETE /me/two-step': withSecondStep,
    'POST /me/two-step/recovery-codes': withSecondStep,
  };
};

const bookingWrites = server => {
  const onNewSession = bodyFor => async () => {
    const [as, psychologist] = [await server.addClient(), await server.addPsychologist()];
    const { id } = await ok(book(as, psychologist, february(4, '10:00')));
    return { as, id, ...bodyFor(psychologist, id) };
  };
  const startsAt = february(8, '11:00');
  return {
    'POST /appointments': onNewSession(({ id }) => ({
      body: { psychologistId: id, startsAt, clientNote: reason },
    })),
    'POST /appointments/:id/reschedule': onNewSession(() => ({ body: { startsAt } })),
    'POST /appointments/:id/cancel': onNewSession(() => ({ body: { reason } })),
    'POST /appointments/:id/series': onNewSession(() => ({ body: { everyWeeks: 2 } })),
    'POST /me/cancellations': onNewSession((as, id) => ({
      as,
      body: { reason, appointmentIds: [id] },
    })),
    'PUT /me/availability': () => ({
      body: {
        sessionMinutes: 50,
        blocks: [{ weekday: 4, ...HOURS }],
        blockedDates: ['2027-02-12'],
        timeOff: [{ date: '2027-02-13', ...HOURS }],
        acceptingNewClients: true,
      },
    }),
  };
};

const reviewWrites = (server, { reviewer }) => {
  const decision = (status, body) => async () => ({
    id: (await server.addPsychologist({ status })).id,
    body: { version: 1, ...body },
  });
  const addDraft = async changes =>
    (await ok(reviewer.post('/review/content', { ...ARTICLE, ...changes }))).id;
  return {
    'PUT /me/application': () => ({
      form: { profile: PROFILE, credential: undefined, photo: undefined },
    }),
    'POST /review/applications/:id/approve': decision('pending'),
    'POST /review/applications/:id/reject': decision('pending', { reason }),
    'POST /review/applications/:id/suspend': decision('approved', { reason }),
    'POST /review/applications/:id/reinstate': decision('suspended'),
    'POST /review/content': () => ({ body: ARTICLE }),
    'PUT /review/content/:id': async () => ({
      id: await addDraft(),
      body: { ...ARTICLE, revision: 1 },
    }),
    'PUT /review/content/:id/video': async () => ({
      id: await addDraft({ type: 'video' }),
      form: { video: '\0\0\0\u0018ftypmp42\0\0\0\0mp42isom' },
    }),
  };
};

const personalWrites = (server, { client, article }) => {
  const day = { id: randomUUID(), date: '2027-01-30', editedAt: START };
  const contacts = [{ name: 'Alex', phone: '+1 555 0100' }];
  const switches = ['remindersEnabled', 'remindDayBefore', 'remindHourBefore', 'mailEnabled'];
  return {
    'PUT /mood': () => ({
      body: { ...day, score: 3, tags: ['calm'], note: reason, timeZone: 'UTC' },
    }),
    'DELETE /mood': () => ({ body: day }),
    'POST /assessments/results': () => ({
      body: { id: randomUUID(), definitionId: 'anxiety7', answers: Array(7).fill(1) },
    }),
    'PUT /safety-plan': () => ({ body: { warningSigns: reason, whatHelps: reason, contacts } }),
    'POST /saved': () => ({ body: { contentId: article.id } }),
    'DELETE /saved': () => ({ body: { contentId: article.id } }),
    'POST /device-tokens': () => ({ body: { token: randomUUID(), platform: 'ios' } }),
    'PATCH /me/notification-settings': () => ({
      body: Object.fromEntries(switches.map(name => [name, true])),
    }),
    'POST /notifications/read': async () => ({
      body: { throughId: (await ok(client.get('/notifications'))).items[0].id },
    }),
  };
};

/**
 * For each route that takes a body, a function that prepares a call which will succeed:
 * `{ as?, id?, body }`, or `form` for multipart. A field set to undefined is an optional one.
 */
export const validWrites = (server, records) =>
  Object.assign(
    {},
    ...[accountWrites, bookingWrites, reviewWrites, personalWrites].map(writes =>
      writes(server, records),
    ),
  );
