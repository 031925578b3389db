import { lazy } from 'react';
import OfflineCopies from '../../components/content/OfflineCopies.jsx';

export default {
  screens: [
    {
      name: 'Library',
      path: 'library',
      audience: ['client'],
      component: lazy(() => import('../../screens/Library.jsx')),
    },
    {
      name: 'ContentItem',
      path: 'library/:id',
      audience: ['client'],
      component: lazy(() => import('../../screens/ContentItem.jsx')),
    },
    {
      name: 'Saved',
      path: 'saved',
      audience: ['client'],
      component: lazy(() => import('../../screens/Saved.jsx')),
    },
    {
      name: 'ContentDesk',
      path: 'content',
      audience: ['reviewer'],
      tabIcon: 'library',
      component: lazy(() => import('../../screens/reviewer/ContentDesk.jsx')),
    },
    {
      name: 'ContentEditor',
      path: 'content/edit/:id?',
      audience: ['reviewer'],
      component: lazy(() => import('../../screens/reviewer/ContentEditor.jsx')),
    },
  ],
  overlays: [{ audience: ['client'], component: OfflineCopies }],
};
