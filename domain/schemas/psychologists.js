import * as z from 'zod';
import { id, instant } from './fields.js';

export const psychologistCardSchema = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  specialties: z.array(z.string()),
  approach: z.string(),
  languages: z.array(z.string()),
  priceCents: z.int(),
  currency: z.string(),
  sessionMinutes: z.int(),
  acceptingNewClients: z.boolean(),
  nextFreeAt: instant.nullable(),
});

export const psychologistSchema = psychologistCardSchema.extend({
  bio: z.string(),
  registrationNumber: z.string(),
  approvedAt: instant,
});
