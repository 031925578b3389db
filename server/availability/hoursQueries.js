import sql from 'sql-template-tag';

export const replaceHours = async (
  tx,
  { psychologistId, sessionMinutes, acceptingNewClients, blocks, blockedDates, timeOff },
) => {
  await tx.send(sql`
    WITH blocks AS (DELETE FROM availability_blocks WHERE psychologist_id = ${psychologistId}),
      dates AS (DELETE FROM blocked_dates WHERE psychologist_id = ${psychologistId}),
      breaks AS (DELETE FROM time_off WHERE psychologist_id = ${psychologistId})
    UPDATE psychologists SET session_minutes = ${sessionMinutes}, accepting_new_clients = ${acceptingNewClients}
    WHERE user_id = ${psychologistId}`);
  await tx.send(sql`
    WITH blocks AS (
      INSERT INTO availability_blocks (psychologist_id, weekday, start_time, end_time)
      SELECT ${psychologistId}, * FROM json_to_recordset(${JSON.stringify(blocks)})
        AS (weekday smallint, "startTime" text, "endTime" text)
    ), dates AS (
      INSERT INTO blocked_dates (psychologist_id, date)
      SELECT DISTINCT ${psychologistId}::uuid, unnest(${blockedDates}::date[])
    )
    INSERT INTO time_off (psychologist_id, date, start_time, end_time)
    SELECT ${psychologistId}, * FROM json_to_recordset(${JSON.stringify(timeOff)})
      AS (date date, "startTime" text, "endTime" text)`);
};
