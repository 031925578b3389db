import {
  psychologistCardSchema,
  psychologistSchema,
} from '@alento/domain/schemas/psychologists.js';
import { MINUTE } from '@alento/domain/time.js';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../client.js';
import { pagesOf } from '../pages.js';

/** Asks again each minute while the list is `watched`, since other people take slots too. */
export const usePsychologists = (filters, { watched }) =>
  useInfiniteQuery({
    queryKey: ['psychologists', 'found', filters],
    ...pagesOf('/psychologists', psychologistCardSchema, filters),
    placeholderData: keepPreviousData,
    enabled: watched,
    staleTime: 0,
    refetchInterval: MINUTE,
  });

export const usePsychologist = id =>
  useQuery({
    queryKey: ['psychologists', id],
    queryFn: ({ signal }) =>
      api.get(`/psychologists/${encodeURIComponent(id)}`, { answer: psychologistSchema, signal }),
  });
