import { listOf } from '@alento/domain/schemas/fields.js';
import { seriesRequestSchema, seriesSchema } from '@alento/domain/schemas/series.js';
import { only } from '../http/access.js';
import { answers, body } from '../http/contract.js';
import { wholeList } from '../http/paging.js';
import { acceptSeries, declineSeries, requestSeries } from './agreeSeries.js';
import { endOwnSeries } from './endSeries.js';
import { listOpenSeries } from './queries.js';

export const routes = (router, services) => {
  router.get(
    '/series',
    only('client', 'psychologist'),
    answers(200, "The caller's requested and accepted series", listOf(seriesSchema)),
    async (req, res) => {
      res.json(wholeList(await listOpenSeries(services.db, req.user)));
    },
  );

  router.post(
    '/appointments/:id/series',
    only('client'),
    body(seriesRequestSchema),
    answers(201, "Ask to keep a session's hour", seriesSchema),
    async (req, res) => {
      res.status(201).json(await requestSeries(services, req.user, req.params.id, req.valid));
    },
  );

  router.post(
    '/series/:id/accept',
    only('psychologist'),
    answers(200, 'Accept a series', seriesSchema),
    async (req, res) => {
      res.json(await acceptSeries(services, req.user, req.params.id));
    },
  );

  router.post(
    '/series/:id/decline',
    only('psychologist'),
    answers(200, 'Decline a series', seriesSchema),
    async (req, res) => {
      res.json(await declineSeries(services, req.user, req.params.id));
    },
  );

  router.post(
    '/series/:id/end',
    only('client', 'psychologist'),
    answers(200, 'End a series; its booked sessions stay', seriesSchema),
    async (req, res) => {
      res.json(await endOwnSeries(services, req.user, req.params.id));
    },
  );
};
