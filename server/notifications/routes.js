import { listOf, wholeNumberText } from '@alento/domain/schemas/fields.js';
import {
  calendarFeedSchema,
  deviceRegistrationSchema,
  deviceTokenSchema,
  noticeSchema,
  notificationSettingsSchema,
  pendingRemindersSchema,
  readMarkSchema,
} from '@alento/domain/schemas/notifications.js';
import * as z from 'zod';
import { anyone, anyRole } from '../http/access.js';
import { answers, body, query } from '../http/contract.js';
import { cursor, wholeList } from '../http/paging.js';
import { makeFeed, readFeed, sessionCalendarFile, showFeed } from './calendar.js';
import { markRead, readInbox } from './inbox.js';
import { deleteFeed } from './queries/calendar.js';
import { findSettings, saveDeviceToken, updateSettings } from './queries/settings.js';
import { pendingReminders, sendTestReminder } from './reminders.js';

const CALENDAR = 'text/calendar';

const inboxPageSchema = z.object({ after: cursor(wholeNumberText(Number.MAX_SAFE_INTEGER)) });

const inboxRoutes = (router, services) => {
  router.get(
    '/notifications',
    anyRole,
    query(inboxPageSchema),
    answers(200, 'Your notices, newest first', listOf(noticeSchema)),
    async (req, res) => {
      res.json(await readInbox(services, req.user.id, req.valid.after));
    },
  );

  router.post(
    '/notifications/read',
    anyRole,
    body(readMarkSchema),
    answers(204, 'Marks a notice and all older ones as read'),
    async (req, res) => {
      await markRead(services, req.user.id, req.valid.throughId);
      res.status(204).end();
    },
  );

  router.post(
    '/notifications/test',
    anyRole,
    answers(204, 'Sends you a test reminder'),
    async (req, res) => {
      await sendTestReminder(services, req.user.id);
      res.status(204).end();
    },
  );

  router.get(
    '/reminders',
    anyRole,
    answers(200, 'Your reminders that are still to come', pendingRemindersSchema),
    async (req, res) => {
      res.json(wholeList(await pendingReminders(services, req.user.id)));
    },
  );
};

const settingsRoutes = (router, { db, clock }) => {
  router.post(
    '/device-tokens',
    anyRole,
    body(deviceRegistrationSchema),
    answers(201, "Stores this device's token until it signs out", deviceTokenSchema),
    async (req, res) => {
      res.status(201).json(await saveDeviceToken(db, req.account, req.valid, clock.now()));
    },
  );

  router.get(
    '/me/notification-settings',
    anyRole,
    answers(200, 'What you have chosen to be sent', notificationSettingsSchema),
    async (req, res) => {
      res.json(await findSettings(db, req.user.id));
    },
  );

  router.patch(
    '/me/notification-settings',
    anyRole,
    body(notificationSettingsSchema.partial()),
    answers(200, 'Changes what you are sent', notificationSettingsSchema),
    async (req, res) => {
      res.json(await updateSettings(db, req.user.id, req.valid));
    },
  );
};

const calendarRoutes = (router, services) => {
  router.get(
    '/appointments/:id/calendar',
    anyRole,
    answers(200, 'One of your sessions as a calendar file', CALENDAR),
    async (req, res) => {
      const file = await sessionCalendarFile(services, req.user, req.params.id);
      res.type(CALENDAR).send(file);
    },
  );

  router.get(
    '/me/calendar-feed',
    anyRole,
    answers(200, "Your calendar feed's address, if you have made one", calendarFeedSchema),
    async (req, res) => {
      res.json(await showFeed(services, req.user.id));
    },
  );

  router.post(
    '/me/calendar-feed',
    anyRole,
    answers(201, 'Makes a calendar feed address, in place of any earlier one', calendarFeedSchema),
    async (req, res) => {
      res.status(201).json(await makeFeed(services, req.user.id));
    },
  );

  router.delete(
    '/me/calendar-feed',
    anyRole,
    answers(204, 'Revokes your calendar feed address'),
    async (req, res) => {
      await deleteFeed(services.db, req.user.id);
      res.status(204).end();
    },
  );

  // A calendar app cannot sign in, so the address itself is the secret.
  router.get(
    '/calendar/:secret.ics',
    anyone,
    answers(200, 'The calendar feed at a private address', CALENDAR),
    async (req, res) => {
      const file = await readFeed(services, req.params.secret);
      res.type(CALENDAR).send(file);
    },
  );
};

export const routes = (router, services) => {
  inboxRoutes(router, services);
  settingsRoutes(router, services);
  calendarRoutes(router, services);
};
