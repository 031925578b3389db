import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { openBus } from './infrastructure/bus.js';
import { realClock } from './infrastructure/clock.js';
import { createMailer } from './infrastructure/mailer.js';
import { ping } from './infrastructure/queries.js';
import { createRateLimit } from './infrastructure/rateLimits.js';
import { createSealer } from './infrastructure/sealer.js';
import { createSocketPush } from './notifications/socketPush.js';

/** Migrates the database and opens everything that operations are handed. */
export const openServices = async ({ settings, log, clock = realClock }) => {
  const db = openDatabase(settings.databaseUrl, log);
  // Migrating has no time limit, and would wait for ever on an address that does not answer.
  await ping(db);
  await migrate(settings.databaseUrl, log);
  const sealer = createSealer(settings.dataKey);
  const bus = await openBus({ db, sealer, settings, log });
  const mailer = createMailer(settings);
  return {
    settings,
    log,
    clock,
    db,
    sealer,
    bus,
    mailer,
    push: createSocketPush(bus),
    limit: createRateLimit(db, settings),
    close: async () => {
      mailer.close();
      await bus.close();
      await db.close();
    },
  };
};
