import { promisify } from 'node:util';
import {
  applicationProfileSchema,
  FILE_TOO_LARGE,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
} from '@alento/domain/schemas/applications.js';
import multer from 'multer';
import { parsed, promising } from '../http/contract.js';
import { invalidInput, Refusal } from '../http/errors.js';

const UPLOADS = { name: 'application', tries: 60, seconds: 3600 };
const PARTS = { credential: 'file', photo: 'file', profile: applicationProfileSchema };

const readParts = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, fields: 5, fieldSize: 100_000 } }).fields(
    Object.keys(PARTS).map(name => ({ name, maxCount: 1 })),
  ),
);

// The parts are held in memory, so whatever goes wrong in reading them lies with the request.
const refuseUpload = ({ code, field = 'body' }) => {
  if (code !== 'LIMIT_FILE_SIZE') throw invalidInput({ [field]: 'invalid' });
  throw new Refusal(413, 'too_large', `The ${field} is over ${MAX_FILE_MEGABYTES} MB.`, {
    fields: { [field]: FILE_TOO_LARGE },
  });
};

const readProfile = json => {
  if (!json) throw invalidInput({ profile: 'required' });
  try {
    return JSON.parse(json);
  } catch {
    throw invalidInput({ profile: 'invalid' });
  }
};

/** Sets `req.valid` to the checked `profile` and the bytes of `credential` and `photo`, if sent. */
export const applicationUpload = promising({ multipart: PARTS }, async (req, res, next) => {
  await req.app.locals.services.limit(UPLOADS, req.user.id);
  await readParts(req, res).catch(refuseUpload);
  const bytesOf = name => req.files?.[name]?.[0].buffer;
  // A client that gives the JSON a media type sends it as a file.
  const profile = readProfile(req.body?.profile ?? bytesOf('profile'));
  req.valid = {
    profile: parsed(applicationProfileSchema, profile),
    credential: bytesOf('credential'),
    photo: bytesOf('photo'),
  };
  next();
});
