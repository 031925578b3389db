import { lazy } from 'react';

export default {
  screens: [
    {
      name: 'VideoRoom',
      path: 'room/:id',
      audience: ['client', 'psychologist'],
      immersive: true,
      component: lazy(() => import('../../screens/call/VideoRoom.jsx')),
    },
    {
      name: 'DeviceCheck',
      path: 'device-check',
      audience: ['client', 'psychologist'],
      component: lazy(() => import('../../screens/call/DeviceCheck.jsx')),
    },
  ],
};
