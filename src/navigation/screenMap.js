import accounts from './features/accounts.js';
import booking from './features/booking.js';
import call from './features/call.js';
import content from './features/content.js';
import notifications from './features/notifications.js';
import practice from './features/practice.js';
import privacy from './features/privacy.js';
import psychologists from './features/psychologists.js';
import wellbeing from './features/wellbeing.js';

/**
 * A feature lists:
 * - `screens`: `{ name, path, audience, component }`. With `tabIcon` it is a tab; `immersive`
 *   hides the side rail. An audience with no tabs starts on its first screen.
 * - `overlays`: `{ audience, component }`, mounted once, above every screen. None is on demand:
 *   the lock, reminders and unsent mood cannot wait for a file that may not arrive.
 */
const FEATURES = [
  accounts,
  booking,
  psychologists,
  practice,
  call,
  notifications,
  wellbeing,
  content,
  privacy,
];

const TAB_ORDER = [
  'Home',
  'Find',
  'Sessions',
  'Wellbeing',
  'Agenda',
  'Availability',
  'Applications',
  'ContentDesk',
  'DeletionQueue',
  'Profile',
];

export const SCREENS = FEATURES.flatMap(feature => feature.screens);
const OVERLAYS = FEATURES.flatMap(feature => feature.overlays ?? []);

const TABS = TAB_ORDER.flatMap(name => SCREENS.filter(screen => screen.name === name));
const STACKED = SCREENS.filter(screen => !screen.tabIcon);

const openTo = entries => audience => entries.filter(entry => entry.audience.includes(audience));
export const tabsFor = openTo(TABS);
export const stackedScreensFor = openTo(STACKED);
export const overlaysFor = openTo(OVERLAYS);

const pathsOf = screens => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const LINKS = {
  path: 'app',
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACKED) },
};
