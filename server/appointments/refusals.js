import { againstRule, conflict } from '../http/errors.js';

const RULES = {
  booking_limit: 'You can hold at most three future sessions.',
  client_overlap: 'You already have a session at that time.',
  deletion_pending: 'You cannot book while your deletion request is open.',
  not_taking_new_clients: 'This psychologist is not taking new clients.',
  too_late: 'A session can be changed until 24 hours before it starts.',
  can_still_cancel: 'There is still time to cancel or reschedule this session.',
};

export const breaks = rule => againstRule(rule, RULES[rule]);
export const slotTaken = () => conflict('slot_taken', 'This time was just taken');
export const notBooked = () => conflict('not_booked', 'This session is no longer booked.');
