// More servers on a test server's database, each in a process that can be killed. They run on real
// time, so start the test server with `now: null`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const environmentOf = settings => ({
  ...process.env,
  HOST: '127.0.0.1',
  PORT: '0',
  DATABASE_URL: settings.databaseUrl,
  PUBLIC_URL: settings.publicUrl,
  TOKEN_SECRET: settings.tokenSecret,
  DATA_KEY: settings.dataKey,
  SMTP_URL: settings.smtpUrl,
  MAIL_FROM: settings.mailFrom,
  MEDIA_DIR: settings.mediaDir,
  // The server only hands these on.
  TURN_URL: 'turn:relay.invalid:3478',
  TURN_SECRET: 'a relay that is never called',
});

const startProcess = entry => async (testServer, environment) => {
  const child = spawn(process.execPath, [fileURLToPath(new URL(entry, import.meta.url))], {
    env: { ...environmentOf(testServer.services.settings), ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
    });
    exited.then(([code]) => reject(new Error(`${entry} exited with ${code} before it listened.`)));
  });
  const endWith = signal => () => {
    child.kill(signal);
    return exited;
  };
  return {
    url: `http://localhost:${port}`,
    pid: child.pid,
    stop: endWith('SIGTERM'),
    kill: endWith('SIGKILL'),
  };
};

/** The release entry, with its job worker. Gives `{ url, pid, stop, kill }`. */
export const startReleaseProcess = startProcess('../../server/index.js');

/** For a browser: serves the test build and /dev/, and its calls need no relay. */
export const startDevProcess = startProcess('devProcessEntry.js');
