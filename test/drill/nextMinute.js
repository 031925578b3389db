// What the next minute would bring, so that the drill need not wait for it. The servers still do all
// of the work.
import sql from 'sql-template-tag';

export const queueSweep = ({ db }) =>
  db.run(sql`SELECT FROM graphile_worker.add_job('sweep', max_attempts => 1, priority => -1)`);

export const ageAbandonedMail = ({ db }) =>
  db.run(sql`
    UPDATE notifications SET mail_claimed_at = mail_claimed_at - interval '1 minute'
    WHERE mail_state = 'sending' AND mail_claimed_at < now() - interval '3 seconds'`);
