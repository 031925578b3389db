import sharp from 'sharp';

export const PROFILE = {
  registrationNumber: 'CRP 06/123456',
  bio: 'I work with adults who worry.',
  specialties: ['anxiety', 'stress'],
  approach: 'cbt',
  languages: ['en', 'pt-BR'],
  priceCents: 12050,
};

export const pdfSaying = text => Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF\n`);

/** A sharp image, to be given a format. */
export const plainPicture = (width = 120, height = 150) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const bothFiles = async () => ({
  credential: pdfSaying('Licence'),
  photo: await plainPicture().png().toBuffer(),
});

/** Sends PROFILE with these changes, and only the files given. */
export const sendApplication = (psychologist, { credential, photo, ...changes } = {}) => {
  const parts = new FormData();
  parts.append('profile', JSON.stringify({ ...PROFILE, ...changes }));
  if (credential) parts.append('credential', new Blob([credential]), 'licence.pdf');
  if (photo) parts.append('photo', new Blob([photo]), 'me.jpg');
  return psychologist.put('/me/application', parts);
};
