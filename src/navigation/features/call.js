import { onDemand } from '../../components/layout/onDemand.js';

export default {
  screens: [
    {
      name: 'VideoRoom',
      path: 'room/:id',
      audience: ['client', 'psychologist'],
      immersive: true,
      component: onDemand(() => import('../../screens/call/VideoRoom.jsx')),
    },
    {
      name: 'DeviceCheck',
      path: 'device-check',
      audience: ['client', 'psychologist'],
      component: onDemand(() => import('../../screens/call/DeviceCheck.jsx')),
    },
  ],
};
