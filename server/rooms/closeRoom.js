import { deleteOverdueSeats } from './queries.js';

export const roomTopic = appointmentId => `room:${appointmentId}`;

/** Ends the call for whoever is in it, in any process, once the transaction commits. */
export const closeRoom = ({ bus }, tx, appointmentId, reason = 'room_closed') =>
  bus.publish(tx, roomTopic(appointmentId), { event: 'closed', reason });

export const closeOverdueRooms = services =>
  services.db.transaction(async tx => {
    for (const { appointmentId } of await deleteOverdueSeats(tx, services.clock.now())) {
      await closeRoom(services, tx, appointmentId, 'room_expired');
    }
  });
