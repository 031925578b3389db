import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MAX_VIDEO_BYTES, MAX_VIDEO_MB } from '@alento/domain/content.js';
import { DAY } from '@alento/domain/time.js';
import multer from 'multer';
import { promising } from '../http/contract.js';
import { invalidInput, Refusal } from '../http/errors.js';

const FORM_OVERHEAD_BYTES = 4096;

const incomingDir = ({ mediaDir }) => join(mediaDir, 'incoming');

const tooLarge = () => new Refusal(413, 'too_large', `A video can be ${MAX_VIDEO_MB} MB at most.`);

const explained = error => {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge();
  // A failed system call is our disk's fault. Anything else is a malformed or broken-off form.
  return error.syscall ? error : invalidInput({ video: 'invalid' });
};

const receive = (req, res) => {
  const storage = multer.diskStorage({
    destination: incomingDir(req.app.locals.services.settings),
    filename: (request, file, done) => done(null, `${Date.now()}_${randomUUID()}`),
  });
  const limits = { fileSize: MAX_VIDEO_BYTES, parts: 1 };
  return promisify(multer({ storage, limits }).single('video'))(req, res);
};

/** Streams the form's `video` to a temporary file, `req.file`, and answers with what `handler` gives. */
export const withVideoUpload = handler =>
  promising({ multipart: { video: 'file' } }, async (req, res) => {
    if (Number(req.get('Content-Length')) > MAX_VIDEO_BYTES + FORM_OVERHEAD_BYTES) throw tooLarge();
    await receive(req, res).catch(error => Promise.reject(explained(error)));
    if (!req.file) throw invalidInput({ video: 'required' });
    res.json(await handler(req).finally(() => rm(req.file.path)));
  });

/** Removes what a server left half received when it was stopped. */
export const dropAbandonedUploads = async ({ settings }) => {
  const directory = incomingDir(settings);
  await mkdir(directory, { recursive: true });
  for (const name of await readdir(directory)) {
    const [startedAt] = name.split('_');
    if (Number(startedAt) < Date.now() - DAY) await rm(join(directory, name), { force: true });
  }
};
