import { gridSchema } from '@alento/domain/schemas/appointments.js';
import {
  availabilityChangeSchema,
  availabilitySchema,
} from '@alento/domain/schemas/availability.js';
import { anyRole, only } from '../http/access.js';
import { answers, body } from '../http/contract.js';
import { joinWaitlist, readGrid } from './grid.js';
import { readAvailability, saveAvailability } from './hours.js';
import { removeFromWaitlist } from './waitlistQueries.js';

const pairOf = req => ({ clientId: req.user.id, psychologistId: req.params.id });

export const routes = (router, services) => {
  router.get(
    '/me/availability',
    only('psychologist'),
    answers(200, 'Working hours, and the bookings outside them', availabilitySchema),
    async (req, res) => {
      res.json(await readAvailability(services, req.user));
    },
  );

  router.put(
    '/me/availability',
    only('psychologist'),
    body(availabilityChangeSchema),
    answers(
      200,
      'Set working hours, ending each series whose time they remove',
      availabilitySchema,
    ),
    async (req, res) => {
      res.json(await saveAvailability(services, req.user, req.valid));
    },
  );

  router.get(
    '/psychologists/:id/slots',
    anyRole,
    answers(200, 'The slots that the caller can book', gridSchema),
    async (req, res) => {
      res.json(await readGrid(services, pairOf(req)));
    },
  );

  router.post(
    '/psychologists/:id/waitlist',
    only('client'),
    answers(204, 'Ask to be told when a time opens'),
    async (req, res) => {
      await joinWaitlist(services, pairOf(req));
      res.status(204).end();
    },
  );

  router.delete(
    '/psychologists/:id/waitlist',
    only('client'),
    answers(204, 'Leave the waitlist'),
    async (req, res) => {
      await removeFromWaitlist(services.db, pairOf(req));
      res.status(204).end();
    },
  );
};
