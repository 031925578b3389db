import { ApiError } from '../src/api/errors.js';

export const reload = async () => {
  // With neither a server nor a service worker to answer, the browser would replace what still
  // works with an error page of its own.
  const [{ value: answer }] = await Promise.allSettled([fetch(import.meta.env.BASE_URL)]);
  if (!answer?.ok) throw new ApiError({ code: 'offline' });
  location.reload();
};
