import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../../api/errors.js';
import { useUploadVideo } from '../../api/services/contentDesk.js';

/** `progress` runs from 0 to 1, and is null while nothing is being sent. Leaving stops the upload. */
export const useVideoUpload = () => {
  const { mutateAsync } = useUploadVideo();
  const [progress, setProgress] = useState(null);
  const sending = useRef(null);
  useEffect(() => () => sending.current?.abort(), []);

  const send = async (id, video) => {
    sending.current = new AbortController();
    const { signal } = sending.current;
    setProgress(0);
    try {
      return await mutateAsync({
        id,
        video,
        signal,
        onUploadProgress: sent => setProgress(sent.progress ?? 0),
      });
    } catch (error) {
      throw signal.aborted ? new ApiError({ code: 'upload_stopped' }) : error;
    } finally {
      setProgress(null);
    }
  };

  return { progress, send, stop: () => sending.current.abort() };
};
