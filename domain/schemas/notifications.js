import * as z from 'zod';
import { choice, id, instant, line, listOf } from './fields.js';

export const noticeSchema = z.object({
  id,
  // Not an enum: an installed app must survive a kind that a newer server has added.
  kind: z.string(),
  appointmentId: id.nullable(),
  psychologistId: id.nullable(),
  startsAt: instant.nullable(),
  previousStartsAt: instant.nullable(),
  ownAction: z.boolean(),
  read: z.boolean(),
  createdAt: instant,
});

export const pendingRemindersSchema = listOf(
  z.object({ kind: z.string(), appointmentId: id, startsAt: instant, dueAt: instant }),
);

export const readMarkSchema = z.object({ throughId: id });

export const notificationSettingsSchema = z.object({
  remindersEnabled: z.boolean(),
  remindDayBefore: z.boolean(),
  remindHourBefore: z.boolean(),
  mailEnabled: z.boolean(),
});

export const deviceRegistrationSchema = z.object({
  token: line(4096).min(1),
  platform: choice(['android', 'ios', 'web']),
});

export const deviceTokenSchema = z.object({
  id,
  userId: id,
  token: z.string(),
  platform: z.string(),
  updatedAt: instant,
});

export const calendarFeedSchema = z.object({ url: z.string().nullable() });
