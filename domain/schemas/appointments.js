import * as z from 'zod';
import { id, instant, listOf, paragraphs } from './fields.js';

export const MAX_NOTE_LENGTH = 500;

export const bookingSchema = z.object({
  psychologistId: id,
  startsAt: instant,
  clientNote: paragraphs(MAX_NOTE_LENGTH).nullish(),
});

export const rescheduleSchema = z.object({ startsAt: instant });

export const cancellationSchema = z.object({ reason: paragraphs(MAX_NOTE_LENGTH).nullish() });

export const explainedCancellationSchema = z.object({ reason: paragraphs(MAX_NOTE_LENGTH).min(1) });

export const groupCancellationSchema = explainedCancellationSchema.extend({
  appointmentIds: z.array(id).min(1).max(500),
});

export const gridSchema = listOf(z.object({ startsAt: instant, endsAt: instant })).extend({
  onWaitlist: z.boolean(),
});

// The name is null once that person's data has been erased.
const participantSchema = z.object({
  displayName: z.string().nullable(),
  photoUrl: z.string().nullable(),
});

export const appointmentSchema = z.object({
  id,
  clientId: id,
  psychologistId: id,
  client: participantSchema,
  psychologist: participantSchema,
  startsAt: instant,
  endsAt: instant,
  status: z.enum(['booked', 'cancelled_client', 'cancelled_psychologist', 'completed', 'no_show']),
  clientNote: z.string().nullable(),
  cancelReason: z.string().nullable(),
  rescheduledFromId: id.nullable(),
  rescheduledToId: id.nullable(),
  seriesId: id.nullable(),
  videoCallId: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  clientJoinedAt: instant.nullable(),
  psychologistJoinedAt: instant.nullable(),
  absenceAnnouncedAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
});
