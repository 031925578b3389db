import { fileURLToPath } from 'node:url';
import { email, instant } from '@alento/domain/schemas/fields.js';
import express from 'express';
import * as z from 'zod';
import { ensureAccount } from '../server/auth/queries.js';
import { signInDevice } from '../server/auth/signInDevice.js';
import { answerError } from '../server/http/answerError.js';
import { body, query } from '../server/http/contract.js';
import { wholeList } from '../server/http/paging.js';
import { moveClock, runQueuedJobs } from './dueWork.js';
import { TEST_LOGINS, TEST_PASSWORD } from './logins.js';
import { startSessionNow } from './sessionNow.js';

const clockSchema = z.object({ now: instant.nullable(), running: z.boolean().optional() });

export const devRoutes = (services, inbox) => {
  const { db, clock } = services;
  const router = express.Router();

  router.post('/sign-in', body(z.object({ email })), async (req, res) => {
    res.json(
      await db.transaction(async tx =>
        signInDevice(services, tx, await ensureAccount(tx, req.valid.email), req.get('User-Agent')),
      ),
    );
  });

  router.get('/clock', (req, res) => res.json({ now: clock.now() }));

  router.put('/clock', body(clockSchema), async (req, res) => {
    await moveClock(services, req.valid.now, req.valid);
    res.json({ now: clock.now() });
  });

  router.get('/mail', query(z.object({ to: z.string().optional() })), async (req, res) => {
    await runQueuedJobs(services);
    res.json(wholeList(inbox.to(req.valid.to)));
  });

  router.get('/logins', (req, res) => res.json({ logins: TEST_LOGINS, password: TEST_PASSWORD }));

  router.post('/session-now', async (req, res) => res.json(await startSessionNow(services)));

  return router.use(
    express.static(fileURLToPath(new URL('page', import.meta.url))),
    answerError(services.log),
  );
};
