import { lazy } from 'react';

export default {
  screens: [
    {
      name: 'Find',
      path: 'find',
      audience: ['client'],
      tabIcon: 'search',
      component: lazy(() => import('../../screens/Find.jsx')),
    },
    {
      name: 'Application',
      path: 'application',
      audience: ['psychologist'],
      component: lazy(() => import('../../screens/psychologist/Application.jsx')),
    },
    {
      name: 'Applications',
      path: 'applications',
      audience: ['reviewer'],
      tabIcon: 'ribbon',
      component: lazy(() => import('../../screens/reviewer/Applications.jsx')),
    },
    {
      name: 'ApplicationReview',
      path: 'applications/:id',
      audience: ['reviewer'],
      component: lazy(() => import('../../screens/reviewer/ApplicationReview.jsx')),
    },
  ],
};
