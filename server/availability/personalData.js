import { loadCalendar } from './calendarQueries.js';
import { chosenHours } from './hours.js';
import { listWaitlistsOf } from './waitlistQueries.js';

export const personalData = async ({ db }, user) => {
  if (user.role === 'client') return { waitlists: await listWaitlistsOf(db, user.id) };
  // As seen from the start of time, so that past days off are included.
  const calendar = await loadCalendar(db, user.id, new Date(0));
  return calendar ? { availability: chosenHours(calendar) } : {};
};
