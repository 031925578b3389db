import { withoutPosition } from './inbox.js';
import { findFeed } from './queries/calendar.js';
import { findNotices } from './queries/inbox.js';
import { findDeviceTokens, findSettings } from './queries/settings.js';

export const personalData = async ({ db }, user) => {
  const feed = await findFeed(db, user.id);
  return {
    notifications: (await findNotices(db, user.id)).map(withoutPosition),
    notificationSettings: await findSettings(db, user.id),
    deviceTokens: (await findDeviceTokens(db, user.id)).map(({ token, ...device }) => device),
    calendarFeed: feed && { createdAt: feed.createdAt },
  };
};
