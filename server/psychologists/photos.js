import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { invalidInput, notFound } from '../http/errors.js';
import { findFile } from './fileQueries.js';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const PORTRAIT = { width: 400, height: 500 };
// A small file can unfold into an image that fills the memory.
const MAX_PIXELS = 64_000_000;

const unreadable = () => invalidInput({ photo: 'unreadable_photo' });

/** Draws the photo anew, upright and cropped, which leaves behind where and when it was taken. */
export const preparePhoto = async upload => {
  const type = await fileTypeFromBuffer(upload);
  if (!PHOTO_TYPES.includes(type?.mime)) throw unreadable();
  const bytes = await sharp(upload, { autoOrient: true, limitInputPixels: MAX_PIXELS })
    .resize(PORTRAIT)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(() => Promise.reject(unreadable()));
  return { purpose: 'photo', mediaType: 'image/jpeg', bytes };
};

export const openPhoto = async ({ db }, id) => {
  const photo = await findFile(db, id, 'photo');
  if (!photo) throw notFound();
  return photo;
};
