import { ROLES } from '@alento/domain/vocabulary.js';
import { onDemand } from '../../components/layout/onDemand.js';
import NoticeDelivery from '../../components/notifications/NoticeDelivery.jsx';
import { EVERYONE } from '../audiences.js';

export default {
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      audience: ROLES,
      component: onDemand(() => import('../../screens/Inbox.jsx')),
    },
    {
      name: 'NotificationSettings',
      path: 'notification-settings',
      audience: ROLES,
      component: onDemand(() => import('../../screens/NotificationSettings.jsx')),
    },
  ],
  overlays: [{ audience: EVERYONE, component: NoticeDelivery }],
};
