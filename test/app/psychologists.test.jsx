import { screen, waitFor } from '@testing-library/react-native';
import { bothFiles, sendApplication } from '../support/applications.js';
import { ok } from '../support/httpClient.js';
import { createDevice } from './support/device.js';
import { openApp, sees, tap } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

test('a client narrows Find to one specialty', async () => {
  await server.addPsychologist({ displayName: 'Helena Prado', specialties: ['anxiety'] });
  await server.addPsychologist({ displayName: 'José Lima', specialties: ['grief'] });
  await openApp(createDevice(server.url), { as: await server.addClient() });
  await tap('Find a psychologist');
  await sees('Helena Prado');

  await tap('Specialty');
  await tap('Grief', 'checkbox');
  await tap('Show results');
  await waitFor(() => expect(screen.queryAllByText('Helena Prado').length).toBe(0));
  expect(await sees('José Lima')).toHaveLength(1);
});

test('a phone hands a PDF credential to another app', async () => {
  const files = await bothFiles();
  const applicant = await server.addClient({ role: 'psychologist', displayName: 'Rui Matos' });
  await ok(sendApplication(applicant, files));
  const device = createDevice(server.url, { saveFile: jest.fn().mockResolvedValue() });
  await openApp(device, { as: await server.addReviewer() });

  await tap(/Rui Matos/);
  await tap('Open a copy');
  const [{ name, bytes }] = device.saveFile.mock.lastCall;
  expect([name, Buffer.from(bytes)]).toEqual(['credential.pdf', files.credential]);
});
