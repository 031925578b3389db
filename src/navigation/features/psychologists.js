import { onDemand } from '../../components/layout/onDemand.js';

export default {
  screens: [
    {
      name: 'Find',
      path: 'find',
      audience: ['client'],
      tabIcon: 'search',
      component: onDemand(() => import('../../screens/Find.jsx')),
    },
    {
      name: 'Application',
      path: 'application',
      audience: ['psychologist'],
      component: onDemand(() => import('../../screens/psychologist/Application.jsx')),
    },
    {
      name: 'Applications',
      path: 'applications',
      audience: ['reviewer'],
      tabIcon: 'ribbon',
      component: onDemand(() => import('../../screens/reviewer/Applications.jsx')),
    },
    {
      name: 'ApplicationReview',
      path: 'applications/:id',
      audience: ['reviewer'],
      component: onDemand(() => import('../../screens/reviewer/ApplicationReview.jsx')),
    },
  ],
};
