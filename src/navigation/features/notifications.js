import { ROLES } from '@alento/domain/vocabulary.js';
import { lazy } from 'react';
import NoticeDelivery from '../../components/notifications/NoticeDelivery.jsx';
import { EVERYONE } from '../audiences.js';

export default {
  screens: [
    {
      name: 'Inbox',
      path: 'inbox',
      audience: ROLES,
      component: lazy(() => import('../../screens/Inbox.jsx')),
    },
    {
      name: 'NotificationSettings',
      path: 'notification-settings',
      audience: ROLES,
      component: lazy(() => import('../../screens/NotificationSettings.jsx')),
    },
  ],
  overlays: [{ audience: EVERYONE, component: NoticeDelivery }],
};
