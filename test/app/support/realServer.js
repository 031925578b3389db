import { fork } from 'node:child_process';
import { once } from 'node:events';
import { httpClient } from '../../support/httpClient.js';

const METHODS = [
  'addClient',
  'addPsychologist',
  'addReviewer',
  'addSession',
  'signIn',
  'moveClock',
  'mailTo',
  'prepareTour',
];

/** The test server of support/testServer.js, in a process of its own, for one test file. */
export const withRealServer = () => {
  const server = {};
  const waiting = [];
  let child;

  const order = (method, args) =>
    new Promise((resolve, reject) => {
      child.send({ id: waiting.push({ resolve, reject }) - 1, method, args });
    });

  for (const method of METHODS) {
    server[method] = async (...args) => {
      const result = await order(method, args);
      return result?.accessToken
        ? { ...result, ...httpClient(server.url, result.accessToken) }
        : result;
    };
  }

  beforeAll(async () => {
    child = fork(require.resolve('./serverProcess.js'), { execArgv: [] });
    const died = new AbortController();
    child.once('exit', () => died.abort(new Error('The test server stopped.')));
    [{ url: server.url }] = await once(child, 'message', { signal: died.signal });
    child.on('message', ({ id, result, error }) =>
      error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
    );
  });

  afterAll(() => order('close', []).finally(() => child.disconnect()));

  return server;
};
