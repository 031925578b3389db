import { lazy } from 'react';

export default {
  screens: [
    {
      name: 'Agenda',
      path: 'agenda',
      audience: ['psychologist'],
      tabIcon: 'calendar',
      component: lazy(() => import('../../screens/psychologist/Agenda.jsx')),
    },
    {
      name: 'Availability',
      path: 'availability',
      audience: ['psychologist'],
      tabIcon: 'time',
      component: lazy(() => import('../../screens/psychologist/Availability.jsx')),
    },
  ],
};
