export const roomTopic = appointmentId => `room:${appointmentId}`;

/** Ends the call for whoever is in it, in any process, once the transaction commits. */
export const closeRoom = ({ bus }, tx, appointmentId) =>
  bus.publish(tx, roomTopic(appointmentId), { event: 'closed' });
