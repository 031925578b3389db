// A reminder comes two ways: from the device's own schedule, and live from the server. This keeps
// track of what the system has been handed, so that whichever is first is the only one to show.
import { SECOND } from '@alento/domain/time.js';
import pLimit from 'p-limit';
import { ports } from '../ports/index.js';
import { now } from './clock.js';

// Android holds 50 scheduled notifications, and iOS 64.
const MOST_SCHEDULED = 50;
// The system refuses a time that has passed by the moment it looks.
const SHORTEST_WAIT = 2 * SECOND;

/** Ids that are scheduled or have shown. */
const handedOver = new Set();
const inTurn = pLimit(1);

const withdraw = async id => {
  await ports.push.cancelLocal(id);
  handedOver.delete(id);
};

/** Makes the device's schedule match `{ alert, dueAt }` entries, which come soonest first. */
export const scheduleAlerts = entries =>
  inTurn(async () => {
    const wanted = entries.slice(0, MOST_SCHEDULED);
    for (const id of await ports.push.pendingLocal()) {
      if (!wanted.some(({ alert }) => alert.id === id)) await withdraw(id);
    }
    for (const { alert, dueAt } of wanted) {
      const wait = dueAt - now();
      if (wait >= SHORTEST_WAIT) await ports.push.scheduleLocal(alert, Date.now() + wait);
      // One that is due already was scheduled when the app last ran.
      handedOver.add(alert.id);
    }
  });

/** Shows the alert now, unless it has shown. One that the system is late with is taken back. */
export const showAlertOnce = alert =>
  inTurn(async () => {
    if ((await ports.push.pendingLocal()).includes(alert.id)) await withdraw(alert.id);
    if (handedOver.has(alert.id)) return;
    await ports.push.showLocal(alert);
    handedOver.add(alert.id);
  });

export const clearAlerts = () =>
  inTurn(async () => {
    handedOver.clear();
    await ports.push.clearLocal();
  });
