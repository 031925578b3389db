import { ok } from './httpClient.js';

/** From the repository's root, where tests are run. */
export const SAMPLE_VIDEO = 'server/content/starter/guided-breathing.mp4';

export const ARTICLE = {
  type: 'article',
  language: 'en',
  topics: ['anxiety'],
  title: 'A quieter evening',
  body: 'Dim the lights an hour before bed.',
};

export const addDraft = (reviewer, details) =>
  ok(reviewer.post('/review/content', { ...ARTICLE, ...details }));

export const publish = (reviewer, { id }) => ok(reviewer.post(`/review/content/${id}/publish`));

export const unpublish = (reviewer, { id }) => ok(reviewer.post(`/review/content/${id}/unpublish`));

export const addArticle = async (reviewer, details) =>
  publish(reviewer, await addDraft(reviewer, details));

export const uploadVideo = (reviewer, { id }, bytes) => {
  const form = new FormData();
  form.append('video', new Blob([bytes], { type: 'video/mp4' }), 'my talk.mp4');
  return reviewer.put(`/review/content/${id}/video?durationSec=60`, form);
};
