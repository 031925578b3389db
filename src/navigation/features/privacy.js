import { ROLES } from '@alento/domain/vocabulary.js';
import { onDemand } from '../../components/layout/onDemand.js';
import Curtain from '../../components/lock/Curtain.jsx';

export default {
  screens: [
    {
      name: 'Privacy',
      path: 'privacy',
      audience: ROLES,
      component: onDemand(() => import('../../screens/Privacy.jsx')),
    },
    {
      name: 'AppLock',
      path: 'privacy/lock',
      audience: ROLES,
      component: onDemand(() => import('../../screens/LockSettings.jsx')),
    },
    {
      name: 'RequestDeletion',
      path: 'privacy/deletion',
      audience: ['client', 'psychologist'],
      component: onDemand(() => import('../../screens/RequestDeletion.jsx')),
    },
    {
      name: 'DeletionQueue',
      path: 'deletions',
      audience: ['reviewer'],
      tabIcon: 'trash',
      component: onDemand(() => import('../../screens/reviewer/DeletionQueue.jsx')),
    },
    {
      name: 'StaffRecord',
      path: 'staff-record',
      audience: ['reviewer'],
      component: onDemand(() => import('../../screens/reviewer/StaffRecord.jsx')),
    },
  ],
  overlays: [{ audience: ROLES, component: Curtain }],
};
