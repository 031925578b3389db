import { onDemand } from '../../components/layout/onDemand.js';
import OfflineCopies from '../../components/content/OfflineCopies.jsx';

export default {
  screens: [
    {
      name: 'Library',
      path: 'library',
      audience: ['client'],
      component: onDemand(() => import('../../screens/Library.jsx')),
    },
    {
      name: 'ContentItem',
      path: 'library/:id',
      audience: ['client'],
      component: onDemand(() => import('../../screens/ContentItem.jsx')),
    },
    {
      name: 'Saved',
      path: 'saved',
      audience: ['client'],
      component: onDemand(() => import('../../screens/Saved.jsx')),
    },
    {
      name: 'ContentDesk',
      path: 'content',
      audience: ['reviewer'],
      tabIcon: 'library',
      component: onDemand(() => import('../../screens/reviewer/ContentDesk.jsx')),
    },
    {
      name: 'ContentEditor',
      path: 'content/edit/:id?',
      audience: ['reviewer'],
      component: onDemand(() => import('../../screens/reviewer/ContentEditor.jsx')),
    },
  ],
  overlays: [{ audience: ['client'], component: OfflineCopies }],
};
