import { randomBytes } from 'node:crypto';
import { DAY } from '@alento/domain/time.js';
import { notFound } from '../http/errors.js';
import { digestOf } from '../infrastructure/digest.js';
import { entryFile, feedFile } from './calendarFile.js';
import {
  findCalendarEntries,
  findCalendarEntry,
  findFeed,
  findFeedOwner,
  saveFeed,
} from './queries/calendar.js';

const FEED_LOOKS_BACK = 30 * DAY;

const feedAddress = ({ publicUrl }, secret) => `${publicUrl}/calendar/${secret}.ics`;

export const sessionCalendarFile = async ({ db }, user, appointmentId) => {
  const entry = await findCalendarEntry(db, user.id, appointmentId);
  if (!entry) throw notFound();
  return entryFile(entry, user.language);
};

export const showFeed = async ({ db, sealer, settings }, userId) => {
  const feed = await findFeed(db, userId);
  return { url: feed && feedAddress(settings, sealer.open(feed.sealedSecret)) };
};

/** Any earlier address stops working. */
export const makeFeed = async ({ db, clock, sealer, settings }, userId) => {
  const secret = randomBytes(24).toString('hex');
  await saveFeed(db, userId, {
    digest: digestOf(settings, secret),
    sealedSecret: sealer.seal(secret),
    createdAt: clock.now(),
  });
  return { url: feedAddress(settings, secret) };
};

export const readFeed = async ({ db, clock, settings }, secret) => {
  const owner = await findFeedOwner(db, digestOf(settings, secret));
  if (!owner) throw notFound();
  const since = new Date(clock.now() - FEED_LOOKS_BACK);
  return feedFile(await findCalendarEntries(db, owner.id, since), owner.language);
};
