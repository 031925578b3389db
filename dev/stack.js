import { fileURLToPath } from 'node:url';
import express from 'express';
import { createApp } from '../server/app.js';
import { listen } from '../server/listen.js';
import { openServices } from '../server/services.js';
import { ensureDatabase } from './database.js';
import { devRoutes } from './routes.js';
import { openMailInbox } from './standIns/mailInbox.js';
import { createMovableClock } from './standIns/movableClock.js';

/** A path under .local/, where git ignores what development leaves behind. */
export const localPath = name => fileURLToPath(new URL(`../.local/${name}`, import.meta.url));

export const DEV_SETTINGS = {
  host: '127.0.0.1',
  port: 0,
  publicUrl: 'http://localhost',
  tokenSecret: 'a'.repeat(64),
  dataKey: 'b'.repeat(64),
  mailFrom: 'Alento <hello@alento.test>',
  relay: null,
  mediaDir: localPath('media'),
  currency: 'USD',
  trustProxy: 0,
};

/** The real server and database, handed a mail inbox and a movable clock, with /dev/ beside them. */
export const startDevStack = async ({ settings: overrides, log, browserAppDirectory }) => {
  await ensureDatabase(overrides.databaseUrl);
  const inbox = await openMailInbox();
  const settings = { ...DEV_SETTINGS, smtpUrl: inbox.url, ...overrides };
  const services = await openServices({ settings, log, clock: createMovableClock() });
  const app = express()
    .use('/dev', devRoutes(services, inbox))
    .use(createApp(services, browserAppDirectory));
  const server = await listen(app, services);
  // Port 0 lets the system choose, so the address is known only now.
  settings.publicUrl = `http://localhost:${server.port}`;
  return {
    url: settings.publicUrl,
    services,
    inbox,
    close: async () => {
      await server.close();
      await services.close();
      await inbox.stop();
    },
  };
};
