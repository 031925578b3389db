import { ticketSchema } from '@alento/domain/schemas/rooms.js';
import { anyRole } from '../http/access.js';
import { answers } from '../http/contract.js';
import { issueTicket } from './issueTicket.js';

export const routes = (router, services) => {
  router.post(
    '/appointments/:id/join-token',
    anyRole,
    answers(200, "A token for the session's room, and the relay to use", ticketSchema),
    async (req, res) => {
      res.json(await issueTicket(services, req.user, req.account.deviceId, req.params.id));
    },
  );
};
