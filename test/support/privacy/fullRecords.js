import { randomUUID } from 'node:crypto';
import { PASSWORD, requestCode } from '../accounts.js';
import { bothFiles, pdfSaying, sendApplication } from '../applications.js';
import { ok } from '../httpClient.js';
import { book, february } from '../scheduling.js';

export const ARTICLE = {
  type: 'article',
  language: 'en',
  topics: ['stress'],
  title: 'A slower morning',
  summary: 'Ten quiet minutes.',
  body: 'Begin with one breath.',
};

/** Text that can stand nowhere by chance, under each of the names. */
const traceable = (...names) =>
  Object.fromEntries(names.map(name => [name, `${name}-${randomUUID().slice(0, 8)}`]));

const addListedPsychologist = async (server, reviewer, words) => {
  const psychologist = await server.addPsychologist({
    status: 'pending',
    displayName: words.psychologistName,
  });
  await ok(
    sendApplication(psychologist, {
      ...(await bothFiles()),
      credential: pdfSaying(words.credential),
      registrationNumber: words.registration,
      bio: words.bio,
    }),
  );
  await ok(reviewer.post(`/review/applications/${psychologist.id}/approve`));
  return psychologist;
};

const keepDiary = async (client, { moodNote, moodTag, plan }) => {
  const mood = { id: randomUUID(), date: '2027-02-01', score: 2, tags: [moodTag], note: moodNote };
  await ok(client.put('/mood', mood));
  await ok(client.put('/safety-plan', { warningSigns: plan, whatHelps: plan, contacts: [] }));
  const answers = [1, 2, 1, 2, 1, 2, 1];
  await ok(client.post('/assessments/results', { definitionId: 'anxiety7', answers }));
};

const meet = async (client, psychologist, words) => {
  const bookOn = day =>
    ok(book(client, psychologist, february(day, '10:00'), { clientNote: words.bookingNote }));
  const cancel = (person, { id }, reason) =>
    ok(person.post(`/appointments/${id}/cancel`, { reason }));
  await cancel(client, await bookOn(5), words.clientReason);
  await cancel(psychologist, await bookOn(6), words.psychologistReason);
  const session = await bookOn(4);
  await ok(client.post(`/appointments/${session.id}/series`, { everyWeeks: 1 }));
  await ok(client.post(`/psychologists/${psychologist.id}/waitlist`));
  return session;
};

const saveArticle = async (client, reviewer) => {
  const article = await ok(reviewer.post('/review/content', ARTICLE));
  await ok(reviewer.post(`/review/content/${article.id}/publish`));
  await ok(client.post('/saved', { contentId: article.id }));
  return article;
};

/** A client and a psychologist who have used every feature, leaving `words` that can be traced. */
export const addFullRecords = async server => {
  const words = {
    ...traceable('clientName', 'moodNote', 'moodTag', 'plan', 'bookingNote', 'clientReason'),
    ...traceable('psychologistName', 'registration', 'bio', 'credential', 'psychologistReason'),
  };
  const reviewer = await server.addReviewer();
  const client = await server.addClient({ displayName: words.clientName, password: PASSWORD });
  const psychologist = await addListedPsychologist(server, reviewer, words);
  await keepDiary(client, words);
  for (const person of [client, psychologist]) {
    await ok(person.post('/device-tokens', { token: randomUUID(), platform: 'android' }));
    await ok(person.post('/me/calendar-feed'));
    await requestCode(server, person.email);
  }
  const article = await saveArticle(client, reviewer);
  const session = await meet(client, psychologist, words);
  return { words, client, psychologist, reviewer, session, article };
};
