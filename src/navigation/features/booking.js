import { lazy } from 'react';

export default {
  screens: [
    {
      name: 'Home',
      path: 'home',
      audience: ['client'],
      tabIcon: 'home',
      component: lazy(() => import('../../screens/Home.jsx')),
    },
  ],
};
