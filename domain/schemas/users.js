import * as z from 'zod';
import { APP_LANGUAGES, ROLES } from '../vocabulary.js';
import { calendarDate, choice, id, instant, line, timeZone } from './fields.js';

/** Only a server command makes a reviewer. */
export const SIGN_UP_ROLES = ['client', 'psychologist'];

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

const profileDetailsSchema = z.object({
  displayName: line(80).min(1),
  birthDate: calendarDate,
  timeZone,
  language: choice(APP_LANGUAGES),
});

export const newProfileSchema = profileDetailsSchema.extend({
  role: choice(SIGN_UP_ROLES),
  consent: z.literal(true, 'consent_needed'),
});

export const profileChangesSchema = profileDetailsSchema
  .extend({ remindersEnabled: z.boolean() })
  .partial();
