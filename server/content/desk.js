import { publishingProblems } from '@alento/domain/content.js';
import { againstRule, conflict } from '../http/errors.js';
import { pageOf } from '../http/paging.js';
import { recordStaffAction } from '../privacy/recordStaffAction.js';
import { orNotFound } from './orNotFound.js';
import {
  deleteItem,
  findItem,
  insertDraft,
  listItems,
  lockItem,
  markDraft,
  markPublished,
  updateText,
  updateVideo,
} from './queries/desk.js';
import { keepVideo, removeVideo } from './videoFiles.js';

const changedMeanwhile = () =>
  conflict('content_changed', 'This item has changed since you opened it.');

const requirePublishable = item => {
  const problems = publishingProblems(item);
  if (problems) {
    throw againstRule(
      'content_incomplete',
      'A published item needs its text, and a video its file.',
      problems,
    );
  }
};

/** Runs `change(tx, item)` under the item's lock, and enters it in the staff record. */
const changeItem = (services, { reviewer, id, action }, change) =>
  services.db.transaction(async tx => {
    const result = await change(tx, orNotFound(await lockItem(tx, id)));
    await recordStaffAction(services, tx, { reviewerId: reviewer.id, action, subjectId: id });
    return result;
  });

export const listDesk = async ({ db }, filters) =>
  pageOf(await listItems(db, filters), item => [item.updatedAt, item.id]);

export const readItem = async ({ db }, id) => orNotFound(await findItem(db, id));

export const createDraft = (services, reviewer, draft) =>
  services.db.transaction(async tx => {
    const item = await insertDraft(tx, draft, services.clock.now());
    await recordStaffAction(services, tx, {
      reviewerId: reviewer.id,
      action: 'content_edited',
      subjectId: item.id,
    });
    return item;
  });

export const editItem = (services, reviewer, id, { revision, ...draft }) =>
  changeItem(services, { reviewer, id, action: 'content_edited' }, (tx, item) => {
    if (item.revision !== revision) throw changedMeanwhile();
    if (item.status === 'published') requirePublishable({ ...item, ...draft });
    return updateText(tx, id, draft, services.clock.now());
  });

export const attachVideo = async (services, reviewer, id, { path, durationSec }) => {
  const { item, replacedFile } = await keepVideo(services, path, videoFile =>
    changeItem(services, { reviewer, id, action: 'content_edited' }, async (tx, before) => {
      if (before.type !== 'video')
        throw againstRule('not_a_video_item', 'An article has no video.');
      return {
        item: await updateVideo(tx, id, { videoFile, durationSec }, services.clock.now()),
        replacedFile: before.videoFile,
      };
    }),
  );
  if (replacedFile) await removeVideo(services, replacedFile);
  return item;
};

export const publishItem = (services, reviewer, id) =>
  changeItem(services, { reviewer, id, action: 'content_published' }, (tx, item) => {
    if (item.status === 'published') throw changedMeanwhile();
    requirePublishable(item);
    return markPublished(tx, id, services.clock.now());
  });

export const unpublishItem = (services, reviewer, id) =>
  changeItem(services, { reviewer, id, action: 'content_unpublished' }, (tx, item) => {
    if (item.status === 'draft') throw changedMeanwhile();
    return markDraft(tx, id, services.clock.now());
  });

export const removeItem = async (services, reviewer, id) => {
  const { videoFile } = await changeItem(
    services,
    { reviewer, id, action: 'content_deleted' },
    async (tx, item) => {
      await deleteItem(tx, id);
      return item;
    },
  );
  if (videoFile) await removeVideo(services, videoFile);
};
