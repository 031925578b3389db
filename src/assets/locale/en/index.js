import accounts from './accounts.json';
import booking from './booking.json';
import call from './call.json';
import common from './common.json';
import content from './content.json';
import notifications from './notifications.json';
import practice from './practice.json';
import privacy from './privacy.json';
import psychologists from './psychologists.json';
import wellbeing from './wellbeing.json';

export default {
  accounts,
  booking,
  call,
  common,
  content,
  notifications,
  practice,
  privacy,
  psychologists,
  wellbeing,
};
