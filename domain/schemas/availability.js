import * as z from 'zod';
import { datesFromTo, daysBetween } from '../time.js';
import { appointmentSchema } from './appointments.js';
import { calendarDate, instant, wallTime } from './fields.js';

const span = { startTime: wallTime, endTime: wallTime };
const endsAfterStart = [
  ({ startTime, endTime }) => startTime < endTime,
  { path: ['endTime'], error: 'ends_before_start' },
];

const blockSchema = z.object({ weekday: z.int().min(0).max(6), ...span }).refine(...endsAfterStart);

const timeOffSchema = z.object({ date: calendarDate, ...span }).refine(...endsAfterStart);

const refuseOverlaps = (blocks, context) => {
  blocks.forEach((block, index) => {
    const overlapsBlock = other =>
      other.weekday === block.weekday &&
      other.startTime < block.endTime &&
      block.startTime < other.endTime;
    if (blocks.slice(0, index).some(overlapsBlock)) {
      context.addIssue({
        code: 'custom',
        path: [index, 'startTime'],
        message: 'overlapping_blocks',
      });
    }
  });
};

const MAX_BLOCKED_DATES = 400;

const dateFrom = today => calendarDate.refine(date => date >= today, 'past_date');

export const hoursOffSchema = today => timeOffSchema.safeExtend({ date: dateFrom(today) });

/** Turns a first and an optional last day into the list of dates. */
export const daysOffSchema = today =>
  z
    .object({ first: dateFrom(today), last: calendarDate.or(z.literal('')) })
    .transform(({ first, last }) => ({ first, last: last || first }))
    .refine(({ first, last }) => first <= last, { path: ['last'], error: 'ends_before_start' })
    .refine(({ first, last }) => daysBetween(first, last) <= 365, {
      path: ['last'],
      error: 'over_a_year',
    })
    .transform(({ first, last }) => datesFromTo(first, last));

export const availabilityChangeSchema = z.object({
  blocks: z.array(blockSchema).max(70, { abort: true }).superRefine(refuseOverlaps),
  // What is left out stays as it is.
  sessionMinutes: z.int().min(15).max(180).optional(),
  blockedDates: z.array(calendarDate).max(MAX_BLOCKED_DATES).optional(),
  timeOff: z.array(timeOffSchema).max(100).optional(),
  acceptingNewClients: z.boolean().optional(),
});

export const availabilitySchema = availabilityChangeSchema.required().extend({
  timeZone: z.string(),
  booked: z.array(z.object({ startsAt: instant, endsAt: instant })),
  holds: z.array(z.object({ nextDate: calendarDate, time: wallTime, everyWeeks: z.int() })),
  conflicts: z.array(appointmentSchema),
});
