import { applicationSchema, queuedApplicationSchema } from '@alento/domain/schemas/applications.js';
import { MINUTE } from '@alento/domain/time.js';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../client.js';
import { keptOffline } from '../offlineCache.js';
import { pagesOf } from '../pages.js';
import { oncePerVisit, queryClient } from '../queryClient.js';

const MINE = ['applications', 'mine'];
const QUEUES = ['applications', 'queues'];
const underReview = id => ['applications', 'review', id];

// Files take far longer than other calls on a weak connection.
const FILE_TIMEOUT = 5 * MINUTE;

/** Its data is null until the psychologist has applied. */
export const useMyApplication = () =>
  useQuery({
    queryKey: MINE,
    queryFn: () => api.get('/me/application', { answer: applicationSchema.nullable() }),
    ...keptOffline,
  });

const asParts = ({ credential, photo, ...profile }) => {
  const parts = new FormData();
  parts.append('profile', JSON.stringify(profile));
  if (credential) parts.append('credential', credential.part);
  if (photo) parts.append('photo', photo.part);
  return parts;
};

/** The mutation, and the upload's `progress` from 0 to 1. */
export const useSubmitApplication = () => {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: application =>
      api.put('/me/application', asParts(application), {
        timeout: FILE_TIMEOUT,
        onUploadProgress: upload => setProgress(upload.progress ?? 0),
        answer: applicationSchema,
      }),
    onSuccess: application => queryClient.setQueryData(MINE, application),
  });
  return { ...mutation, progress };
};

export const useApplicationQueue = filters =>
  useInfiniteQuery({
    queryKey: [...QUEUES, filters],
    ...pagesOf('/review/applications', queuedApplicationSchema, filters),
  });

/** What a reviewer has read must not change under them. */
export const useApplicationUnderReview = id =>
  useQuery({
    queryKey: underReview(id),
    queryFn: () =>
      api.get(`/review/applications/${encodeURIComponent(id)}`, { answer: applicationSchema }),
    ...oncePerVisit,
  });

/** `decision` is 'approve', 'reject', 'suspend' or 'reinstate'. */
export const useDecision = (id, decision) =>
  useMutation({
    mutationFn: details =>
      api.post(`/review/applications/${id}/${decision}`, details, { answer: applicationSchema }),
    onSuccess: application => queryClient.setQueryData(underReview(id), application),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: QUEUES }),
  });

/** The file's bytes. Each fetch goes on the staff record. */
export const useCredential = url =>
  useQuery({
    queryKey: ['credentials', url],
    queryFn: ({ signal }) =>
      api.get(url, { responseType: 'arraybuffer', timeout: FILE_TIMEOUT, signal }),
    ...oncePerVisit,
  });
