import { contentItemSchema } from '@alento/domain/schemas/content.js';
import { deskCardSchema } from '@alento/domain/schemas/contentRequests.js';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { pagesOf } from '../pages.js';
import { oncePerVisit, refresh } from '../queryClient.js';

const DESK = '/review/content';
const answer = contentItemSchema;

const pathOf = id => `${DESK}/${encodeURIComponent(id)}`;

const useDeskMutation = mutationFn =>
  useMutation({ mutationFn, onSuccess: () => refresh('contentDesk') });

export const useDeskItems = filters =>
  useInfiniteQuery({
    queryKey: ['contentDesk', filters],
    ...pagesOf(DESK, deskCardSchema, filters),
    placeholderData: keepPreviousData,
  });

/** Fetched each time the editor opens, and never again under a reviewer's hands. */
export const useItemToEdit = id =>
  useQuery({
    queryKey: ['contentToEdit', id],
    queryFn: ({ signal }) => api.get(pathOf(id), { answer, signal }),
    enabled: Boolean(id),
    ...oncePerVisit,
  });

export const useCreateDraft = () => useDeskMutation(draft => api.post(DESK, draft, { answer }));

export const useEditItem = () =>
  useDeskMutation(({ id, ...edit }) => api.put(pathOf(id), edit, { answer }));

export const useUploadVideo = () =>
  useDeskMutation(({ id, video, ...options }) => {
    const form = new FormData();
    form.append('video', video.part);
    return api.put(`${pathOf(id)}/video`, form, {
      params: { durationSec: video.durationSec },
      timeout: 0,
      answer,
      ...options,
    });
  });

export const usePublishItem = () =>
  useDeskMutation(id => api.post(`${pathOf(id)}/publish`, {}, { answer }));

export const useUnpublishItem = () =>
  useDeskMutation(id => api.post(`${pathOf(id)}/unpublish`, {}, { answer }));

export const useDeleteItem = () => useDeskMutation(id => api.delete(pathOf(id)));
