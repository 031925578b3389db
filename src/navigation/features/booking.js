import { onDemand } from '../../components/layout/onDemand.js';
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
      component: onDemand(() => import('../../screens/Sessions.jsx')),
    },
    {
      name: 'PsychologistDetail',
      path: 'psychologists/:id',
      audience: ['client'],
      component: onDemand(() => import('../../screens/PsychologistDetail.jsx')),
    },
    {
      name: 'ConfirmBooking',
      path: 'psychologists/:id/book',
      audience: ['client'],
      component: onDemand(() => import('../../screens/ConfirmBooking.jsx')),
    },
    {
      name: 'SessionDetails',
      path: 'sessions/:id',
      audience: ['client', 'psychologist'],
      component: onDemand(() => import('../../screens/SessionDetails.jsx')),
    },
    {
      name: 'Reschedule',
      path: 'sessions/:id/reschedule',
      audience: ['client'],
      component: onDemand(() => import('../../screens/Reschedule.jsx')),
    },
  ],
};
