import { lazy } from 'react';

const audience = ['client', 'psychologist'];

export default {
  screens: [
    {
      name: 'VideoRoom',
      path: 'room/:id',
      audience,
      immersive: true,
      component: lazy(() => import('../../screens/call/VideoRoom.jsx')),
    },
    {
      name: 'DeviceCheck',
      path: 'device-check',
      audience,
      component: lazy(() => import('../../screens/call/DeviceCheck.jsx')),
    },
  ],
};
