import { lazy } from 'react';
import Home from '../../screens/Home.jsx';

export default {
  screens: [
    {
      name: 'Home',
      path: 'home',
      audience: ['client'],
      tabIcon: 'home',
      component: Home,
    },
    {
      name: 'Sessions',
      path: 'sessions',
      audience: ['client'],
      tabIcon: 'calendar',
      component: lazy(() => import('../../screens/Sessions.jsx')),
    },
    {
      name: 'PsychologistDetail',
      path: 'psychologists/:id',
      audience: ['client'],
      component: lazy(() => import('../../screens/PsychologistDetail.jsx')),
    },
    {
      name: 'ConfirmBooking',
      path: 'psychologists/:id/book',
      audience: ['client'],
      component: lazy(() => import('../../screens/ConfirmBooking.jsx')),
    },
    {
      name: 'SessionDetails',
      path: 'sessions/:id',
      audience: ['client', 'psychologist'],
      component: lazy(() => import('../../screens/SessionDetails.jsx')),
    },
    {
      name: 'Reschedule',
      path: 'sessions/:id/reschedule',
      audience: ['client'],
      component: lazy(() => import('../../screens/Reschedule.jsx')),
    },
  ],
};
