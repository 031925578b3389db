import { once } from 'node:events';
import { createServer } from 'node:http';
import { screen, waitFor } from '@testing-library/react-native';
import { addArticle, unpublish } from '../support/content.js';
import { ok } from '../support/httpClient.js';
import { createDevice } from './support/device.js';
import { openApp, sees, tap, type } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

const deadEnd = createServer(request => request.destroy());
beforeAll(() => once(deadEnd.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(deadEnd.close(), 'close'));

const copiesOn = device =>
  [...device.storage.entries.keys()].filter(key => key.includes('contentCopies'));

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

test('an article saved elsewhere is readable after an offline start, until it is unpublished', async () => {
  const [reviewer, client] = [await server.addReviewer(), await server.addClient()];
  const article = await addArticle(reviewer, {
    title: 'On the train',
    body: 'Look out of the window.',
  });
  await ok(client.post('/saved', { contentId: article.id }));
  const device = createDevice(server.url);
  await openApp(device, { as: client });
  await waitFor(() => expect(copiesOn(device)).toHaveLength(1));
  screen.unmount();

  await openApp({ ...device, serverUrl: `http://127.0.0.1:${deadEnd.address().port}` });
  await tap('Profile', 'tab');
  await tap('Saved content');
  await tap(/On the train/);
  await sees(article.body);
  await sees("You're offline");
  screen.unmount();

  await unpublish(reviewer, article);
  await openApp(device);
  await waitFor(() => expect(copiesOn(device)).toHaveLength(0));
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
