import * as z from 'zod';
import { APP_LANGUAGES, ROLES } from '../vocabulary.js';
import { calendarDate, id, instant } from './fields.js';

export const userSchema = z.object({
  id,
  role: z.enum(ROLES),
  email: z.string(),
  displayName: z.string(),
  birthDate: calendarDate.nullable(),
  timeZone: z.string(),
  language: z.enum(APP_LANGUAGES),
  remindersEnabled: z.boolean(),
  consentedAt: instant.nullable(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});

export const signInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema.nullable(),
});
