import { screen } from '@testing-library/react-native';
import { addArticle } from '../support/content.js';
import { ok } from '../support/httpClient.js';
import { createDevice } from './support/device.js';
import { openApp, sees, tap, type } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

test('a client opens a recommended article, saves it and finds it under Saved', async () => {
  const article = await addArticle(await server.addReviewer());
  const client = await server.addClient();
  await openApp(createDevice(server.url), { as: client });
  await tap(new RegExp(article.title));
  await sees(article.body);
  await tap('Save for later');

  await tap('Back');
  await tap('Library');
  await tap('Saved');
  await sees(/can be read offline/);
  expect(screen.getByText(article.title)).toBeVisible();
});

test('a video over the limit is refused before anything is sent', async () => {
  const reviewer = await server.addReviewer();
  const device = createDevice(server.url);
  device.pickers.document.mockResolvedValue({
    name: 'talk.mp4',
    uri: 'file:///talk.mp4',
    size: 6e8,
  });
  await openApp(device, { as: reviewer });
  await tap('Content', 'tab');
  await tap('New item');
  await tap('Video', 'radio');
  await type('Title', 'A long talk');
  await tap('Stress', 'checkbox');
  await tap('Choose a video');
  await sees('talk.mp4 will be sent when you save.');
  await tap('Save draft');

  await sees('Choose a video of at most 500 MB.');
  expect((await ok(reviewer.get('/review/content?type=video'))).items).toHaveLength(0);
});
