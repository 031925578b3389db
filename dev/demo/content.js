import sql from 'sql-template-tag';
import { deliverStarterLibrary } from '../../server/content/starter/deliverStarterLibrary.js';

/** Publishes the starter library as if one item a day, the topics mixed and the video last. */
export const publishDemoContent = async services => {
  await deliverStarterLibrary(services);
  await services.db.run(sql`
    UPDATE content_items
    SET published_at = ${services.clock.now()}::timestamptz - days_ago * interval '1 day'
    FROM (
      SELECT id, row_number() OVER (PARTITION BY language ORDER BY type DESC, md5(title)) AS days_ago
      FROM content_items WHERE model_written
    ) AS starter
    WHERE starter.id = content_items.id`);
};
