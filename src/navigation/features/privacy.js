import { ROLES } from '@alento/domain/vocabulary.js';
import { lazy } from 'react';
import Curtain from '../../components/lock/Curtain.jsx';

export default {
  screens: [
    {
      name: 'Privacy',
      path: 'privacy',
      audience: ROLES,
      component: lazy(() => import('../../screens/Privacy.jsx')),
    },
    {
      name: 'AppLock',
      path: 'privacy/lock',
      audience: ROLES,
      component: lazy(() => import('../../screens/LockSettings.jsx')),
    },
    {
      name: 'RequestDeletion',
      path: 'privacy/deletion',
      audience: ['client', 'psychologist'],
      component: lazy(() => import('../../screens/RequestDeletion.jsx')),
    },
    {
      name: 'DeletionQueue',
      path: 'deletions',
      audience: ['reviewer'],
      tabIcon: 'trash',
      component: lazy(() => import('../../screens/reviewer/DeletionQueue.jsx')),
    },
    {
      name: 'StaffRecord',
      path: 'staff-record',
      audience: ['reviewer'],
      component: lazy(() => import('../../screens/reviewer/StaffRecord.jsx')),
    },
  ],
  overlays: [{ audience: ROLES, component: Curtain }],
};
