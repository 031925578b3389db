import { personalData as appointments } from '../appointments/personalData.js';
import { personalData as account } from '../auth/personalData.js';
import { personalData as availability } from '../availability/personalData.js';
import { personalData as content } from '../content/personalData.js';
import { personalData as notifications } from '../notifications/personalData.js';
import { personalData as application } from '../psychologists/personalData.js';
import { personalData as series } from '../series/personalData.js';
import { personalData as wellbeing } from '../wellbeing/personalData.js';
import { personalData as privacy } from './personalData.js';

const SOURCES = [
  account,
  wellbeing,
  appointments,
  series,
  availability,
  content,
  notifications,
  privacy,
  application,
];

export const exportEverything = async (services, user) => {
  const everything = { exportedAt: services.clock.now() };
  // One at a time, so that an export does not take the whole connection pool.
  for (const source of SOURCES) Object.assign(everything, await source(services, user));
  return everything;
};
