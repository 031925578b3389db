import { randomUUID } from 'node:crypto';
import { constants, copyFile, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { VIDEO_TYPES } from '@alento/domain/content.js';
import { fileTypeFromFile } from 'file-type';
import { invalidInput } from '../http/errors.js';
import { orNotFound } from './orNotFound.js';
import { findVideo } from './queries/desk.js';

export const removeVideo = ({ settings }, videoFile) =>
  rm(join(settings.mediaDir, videoFile), { force: true });

/** Copies a video into MEDIA_DIR and calls `record` with its name. If that fails, the copy goes. */
export const keepVideo = async (services, path, record) => {
  const kind = await fileTypeFromFile(path);
  if (!VIDEO_TYPES.includes(kind?.mime)) throw invalidInput({ video: 'not_a_video' });

  const { mediaDir } = services.settings;
  const videoFile = `${randomUUID()}.${kind.ext}`;
  await mkdir(mediaDir, { recursive: true });
  try {
    await copyFile(path, join(mediaDir, videoFile), constants.COPYFILE_FICLONE);
    return await record(videoFile);
  } catch (error) {
    await removeVideo(services, videoFile);
    throw error;
  }
};

export const videoFileFor = async ({ db }, videoKey) =>
  orNotFound(await findVideo(db, videoKey)).videoFile;
