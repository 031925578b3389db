import { onDemand } from '../../components/layout/onDemand.js';

export default {
  screens: [
    {
      name: 'Agenda',
      path: 'agenda',
      audience: ['psychologist'],
      tabIcon: 'calendar',
      component: onDemand(() => import('../../screens/psychologist/Agenda.jsx')),
    },
    {
      name: 'Availability',
      path: 'availability',
      audience: ['psychologist'],
      tabIcon: 'time',
      component: onDemand(() => import('../../screens/psychologist/Availability.jsx')),
    },
  ],
};
