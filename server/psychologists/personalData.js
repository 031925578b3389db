import { readApplication } from './applications.js';
import { listFilesOf } from './fileQueries.js';

export const personalData = async (services, user) => {
  const application = await readApplication(services, user.id);
  if (!application) return {};
  const files = await listFilesOf(services.db, user.id);
  return {
    application,
    files: files.map(({ bytes, ...file }) => {
      const opened = file.purpose === 'credential' ? services.sealer.openBytes(bytes) : bytes;
      return { ...file, base64: opened.toString('base64') };
    }),
  };
};
