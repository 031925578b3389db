import sql from 'sql-template-tag';

/** The condition that a session or series belongs to this user. */
export const belongsTo = ({ id, role }) =>
  role === 'client' ? sql`client_id = ${id}` : sql`psychologist_id = ${id}`;

export const otherPersonId = ({ clientId, psychologistId }, user) =>
  user.id === clientId ? psychologistId : clientId;
