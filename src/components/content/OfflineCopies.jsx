import { useEffect } from 'react';
import { reportStorageFailure } from '../../api/errors.js';
import { keepOfflineCopies } from '../../api/services/content.js';
import { useSaved } from '../../api/services/saved.js';

/** Draws nothing: keeps every saved item on the device, including those saved on another one. */
const OfflineCopies = () => {
  // Each refetch of the list is another try for the copies that failed.
  const { data: saved, dataUpdatedAt } = useSaved();
  useEffect(() => {
    const copying = new AbortController();
    if (saved) keepOfflineCopies(saved, copying.signal).catch(reportStorageFailure);
    return () => copying.abort();
  }, [saved, dataUpdatedAt]);
  return null;
};

export default OfflineCopies;
