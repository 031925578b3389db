import * as z from 'zod';
import { calendarDate, id, instant, wallTime } from './fields.js';

export const seriesRequestSchema = z.object({ everyWeeks: z.literal([1, 2]) });

export const seriesSchema = seriesRequestSchema.extend({
  id,
  status: z.enum(['requested', 'accepted', 'declined', 'ended']),
  appointmentId: id,
  clientId: id,
  psychologistId: id,
  clientName: z.string(),
  psychologistName: z.string(),
  nextDate: calendarDate,
  time: wallTime,
  nextStartsAt: instant,
});
