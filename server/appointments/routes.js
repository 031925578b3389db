import {
  appointmentSchema,
  bookingSchema,
  cancellationSchema,
  groupCancellationSchema,
  rescheduleSchema,
} from '@alento/domain/schemas/appointments.js';
import { choice, id, instant, line, listOf } from '@alento/domain/schemas/fields.js';
import * as z from 'zod';
import { anyRole, only } from '../http/access.js';
import { answers, body, headers, query } from '../http/contract.js';
import { cursor, wholeList } from '../http/paging.js';
import { announceAbsence } from './attendance.js';
import { bookSession, rescheduleSession } from './bookSession.js';
import { cancelSession, cancelSessions } from './cancelSession.js';
import { readSession, readSessions } from './readSessions.js';

const retriable = headers(z.object({ 'idempotency-key': line(200).min(1).optional() }));
const withRetryKey = ({ 'idempotency-key': idempotencyKey, ...request }) => ({
  ...request,
  idempotencyKey,
});

const filtersSchema = z.object({
  when: choice(['upcoming', 'past']).optional(),
  from: instant.optional(),
  to: instant.optional(),
  after: cursor(instant, id),
});

export const routes = (router, services) => {
  router.get(
    '/appointments',
    only('client', 'psychologist'),
    query(filtersSchema),
    answers(200, "The caller's sessions", listOf(appointmentSchema)),
    async (req, res) => {
      res.json(await readSessions(services, req.user, req.valid));
    },
  );

  router.post(
    '/appointments',
    only('client'),
    retriable,
    body(bookingSchema),
    answers(201, 'Book a session', appointmentSchema),
    async (req, res) => {
      res.status(201).json(await bookSession(services, req.user, withRetryKey(req.valid)));
    },
  );

  router.get(
    '/appointments/:id',
    anyRole,
    answers(200, 'One session', appointmentSchema),
    async (req, res) => {
      res.json(await readSession(services, req.user, req.params.id));
    },
  );

  router.post(
    '/appointments/:id/reschedule',
    only('client'),
    retriable,
    body(rescheduleSchema),
    answers(200, 'Move a session, which gives a new one', appointmentSchema),
    async (req, res) => {
      const request = { ...withRetryKey(req.valid), rescheduledFromId: req.params.id };
      res.json(await rescheduleSession(services, req.user, request));
    },
  );

  router.post(
    '/appointments/:id/cancel',
    anyRole,
    body(cancellationSchema),
    answers(200, 'Cancel a session; a psychologist must give a reason', appointmentSchema),
    async (req, res) => {
      res.json(await cancelSession(services, req.user, req.params.id, req.valid));
    },
  );

  router.post(
    '/appointments/:id/absence',
    only('client'),
    answers(200, 'Say, inside 24 hours, that you cannot attend', appointmentSchema),
    async (req, res) => {
      res.json(await announceAbsence(services, req.user, req.params.id));
    },
  );

  router.post(
    '/me/cancellations',
    only('psychologist'),
    body(groupCancellationSchema),
    answers(200, 'Cancel several sessions with one reason', listOf(appointmentSchema)),
    async (req, res) => {
      res.json(wholeList(await cancelSessions(services, req.user, req.valid)));
    },
  );
};
