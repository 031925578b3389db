import { lazy } from 'react';
import { EVERYONE } from '../audiences.js';

export default {
  screens: [
    {
      name: 'Help',
      path: 'help',
      audience: EVERYONE,
      component: lazy(() => import('../../screens/Help.jsx')),
    },
  ],
  overlays: [
    {
      audience: ['client'],
      component: lazy(() => import('../../components/wellbeing/WellbeingSync.jsx')),
    },
  ],
};
