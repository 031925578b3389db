import { ticketSchema } from '@alento/domain/schemas/rooms.js';
import { useQuery } from '@tanstack/react-query';
import { findOpenCall } from '../../store/openCall.js';
import { api } from '../client.js';
import { reportStorageFailure } from '../errors.js';
import { oncePerVisit } from '../queryClient.js';

const newEntry = async id => ({
  ticket: await api.post(`/appointments/${id}/join-token`, undefined, { answer: ticketSchema }),
});

/** Gives `{ ticket }`, with `switches` too when a reload interrupted this call. */
export const useRoomEntry = id =>
  useQuery({
    queryKey: ['rooms', id],
    queryFn: async () => (await findOpenCall(id).catch(reportStorageFailure)) ?? newEntry(id),
    // One ticket serves the whole call, and past the session's end no other is issued.
    ...oncePerVisit,
  });
