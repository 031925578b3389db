import { calendarFeedSchema } from '@alento/domain/schemas/notifications.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ports } from '../../ports/index.js';
import { api } from '../client.js';
import { showError } from '../errors.js';
import { queryClient } from '../queryClient.js';

const FEED_PATH = '/me/calendar-feed';
const FEED = ['calendarFeed'];
const ANSWER = { answer: calendarFeedSchema };

export const useSaveCalendarEntry = () =>
  useMutation({
    mutationFn: async sessionId => {
      const bytes = await api.get(`/appointments/${sessionId}/calendar`, {
        responseType: 'arraybuffer',
      });
      await ports.saveFile({ name: 'event.ics', type: 'text/calendar', bytes });
    },
    onError: showError,
  });

export const useCalendarFeed = () =>
  useQuery({ queryKey: FEED, queryFn: () => api.get(FEED_PATH, ANSWER) });

export const useMakeCalendarFeed = () =>
  useMutation({
    mutationFn: () => api.post(FEED_PATH, undefined, ANSWER),
    onSuccess: feed => queryClient.setQueryData(FEED, feed),
    onError: showError,
  });

export const useRevokeCalendarFeed = () =>
  useMutation({
    mutationFn: () => api.delete(FEED_PATH),
    onSuccess: () => queryClient.setQueryData(FEED, { url: null }),
  });
