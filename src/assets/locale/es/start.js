import booking from './booking.json';
import common from './common.json';
import content from './content.json';
import notifications from './notifications.json';
import wellbeing from './wellbeing.json';

export default { booking, common, content, notifications, wellbeing };
