// Each of these runs in the transaction that causes the notice, so a change that rolls back tells
// nobody, and one that commits cannot go untold.
import { remindersAhead } from '@alento/domain/reminders.js';
import { queueMail } from './mailNotices.js';
import { insertNotices } from './queries/inbox.js';
import { deleteReminders, insertReminders } from './queries/reminders.js';

/** Sends notices every way we own: to the inbox, live to open apps, and by mail. */
export const notifyAll = async ({ clock, push }, tx, notices) => {
  if (notices.length === 0) return;
  const stored = await insertNotices(tx, notices, clock.now());
  await push.send(
    tx,
    stored.map(({ userId, ...notice }) => ({
      userId,
      message: { type: 'new', notices: [notice] },
    })),
  );
  await queueMail(tx);
};

/** Takes `{ userId, kind, appointmentId?, psychologistId?, startsAt? }`. */
export const notify = (services, tx, notice) => notifyAll(services, tx, [notice]);

const toBothPeople = ({ id, clientId, psychologistId, startsAt }, { actorId, ...details }) =>
  [clientId, psychologistId].map(userId => ({
    userId,
    appointmentId: id,
    startsAt,
    ownAction: userId === actorId,
    ...details,
  }));

const setReminders = ({ clock }, tx, appointment) =>
  insertReminders(tx, appointment.id, remindersAhead(appointment, clock.now()));

export const announceBooking = async (services, tx, appointment) => {
  // A series books its sessions by itself.
  const actorId = appointment.seriesId ? null : appointment.clientId;
  await setReminders(services, tx, appointment);
  await notifyAll(services, tx, toBothPeople(appointment, { kind: 'booked', actorId }));
};

export const announceReschedule = async (services, tx, previous, next) => {
  const move = { kind: 'rescheduled', actorId: next.clientId, previousStartsAt: previous.startsAt };
  await deleteReminders(tx, [previous]);
  await setReminders(services, tx, next);
  await notifyAll(services, tx, toBothPeople(next, move));
};

const cancellationNotices = appointment => {
  const { status, clientId, psychologistId } = appointment;
  const actorId = status === 'cancelled_client' ? clientId : psychologistId;
  return toBothPeople(appointment, { kind: 'cancelled', actorId });
};

export const announceCancellations = async (services, tx, appointments) => {
  await deleteReminders(tx, appointments);
  await notifyAll(services, tx, appointments.flatMap(cancellationNotices));
};
