import * as z from 'zod';
import { anyone } from '../http/access.js';
import { answers, listRoutes } from '../http/contract.js';
import { Refusal } from '../http/errors.js';
import { describeApi } from '../http/openApi.js';
import { ping } from './queries.js';

export const routes = (router, { db, log, settings }) => {
  router.get(
    '/health',
    anyone,
    answers(200, 'Whether the database answers', z.object({ status: z.literal('ok') })),
    async (req, res) => {
      await ping(db).catch(err => {
        log.warn({ err }, 'database unavailable');
        throw new Refusal(503, 'database_unavailable', 'The database does not answer.');
      });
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
      document ??= Buffer.from(JSON.stringify(describeApi(listRoutes(router))));
      res.type('json').send(document);
    },
  );
};
