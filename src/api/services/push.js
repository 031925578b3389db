import { useMutation, useQuery } from '@tanstack/react-query';
import { ports } from '../../ports/index.js';
import { showError } from '../errors.js';
import { queryClient } from '../queryClient.js';

const PERMISSION = ['push', 'permission'];
const INVITE = ['push', 'invite'];
const INVITE_ANSWERED = 'notification-invite-answered';

/** A query, so that a registration that fails is tried again with the connection. */
export const useDeviceToken = () =>
  useQuery({
    queryKey: ['push', 'token'],
    queryFn: () => ports.push.registerToken(),
    staleTime: Infinity,
  });

/** Read again whenever the app returns to the front, perhaps from the system's settings. */
export const usePushPermission = () =>
  useQuery({ queryKey: PERMISSION, queryFn: () => ports.push.permission(), staleTime: 0 }).data;

export const useRequestPushPermission = () =>
  useMutation({
    mutationFn: () => ports.push.requestPermission(),
    onSuccess: permission => queryClient.setQueryData(PERMISSION, permission),
    onError: showError,
  });

export const useInviteUnanswered = () =>
  useQuery({
    queryKey: INVITE,
    queryFn: async () => !(await ports.storage.getItem(INVITE_ANSWERED)),
  }).data;

export const useAnswerInvite = () =>
  useMutation({
    mutationFn: () => ports.storage.setItem(INVITE_ANSWERED, 'yes'),
    onSuccess: () => queryClient.setQueryData(INVITE, false),
    onError: showError,
  });
