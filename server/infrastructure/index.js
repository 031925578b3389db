import sql from 'sql-template-tag';
import * as z from 'zod';
import { anyone } from '../http/access.js';
import { answers, listRoutes } from '../http/contract.js';
import { describeApi } from '../http/openApi.js';

const routes = (router, { db, settings }) => {
  router.get(
    '/health',
    anyone,
    answers(200, 'Whether the database answers', z.object({ status: z.literal('ok') })),
    async (req, res) => {
      await db.run(sql`SELECT 1`);
      res.json({ status: 'ok' });
    },
  );

  router.get(
    '/reachable',
    anyone,
    answers(204, 'Lets a device test its connection'),
    (req, res) => {
      res.status(204).end();
    },
  );

  router.get(
    '/installation',
    anyone,
    answers(200, 'What this installation has chosen', z.object({ currency: z.string() })),
    (req, res) => {
      res.json({ currency: settings.currency });
    },
  );

  let document;
  router.get(
    '/openapi.json',
    anyone,
    answers(200, 'This document', z.looseObject({})),
    (req, res) => {
      document ??= describeApi(listRoutes(router));
      res.json(document);
    },
  );
};

const dropExpiredRows = async ({ db }) => {
  await db.run(sql`DELETE FROM long_messages WHERE created_at < now() - interval '1 minute'`);
  await db.run(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
};

export default { routes, sweeps: [dropExpiredRows] };
