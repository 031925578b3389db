import { onDemand } from '../../components/layout/onDemand.js';
import WellbeingSync from '../../components/wellbeing/WellbeingSync.jsx';
import Help from '../../screens/Help.jsx';
import { EVERYONE } from '../audiences.js';

export default {
  screens: [
    {
      name: 'Wellbeing',
      path: 'wellbeing',
      audience: ['client'],
      tabIcon: 'leaf',
      component: onDemand(() => import('../../screens/Wellbeing.jsx')),
    },
    {
      name: 'MoodDiary',
      path: 'check-ins',
      audience: ['client'],
      component: onDemand(() => import('../../screens/MoodDiary.jsx')),
    },
    {
      name: 'CheckIn',
      path: 'check-ins/:date',
      audience: ['client'],
      component: onDemand(() => import('../../screens/CheckIn.jsx')),
    },
    {
      name: 'Assessment',
      path: 'questions/:number',
      audience: ['client'],
      component: onDemand(() => import('../../screens/Assessment.jsx')),
    },
    {
      name: 'AssessmentResults',
      path: 'results',
      audience: ['client'],
      component: onDemand(() => import('../../screens/AssessmentResults.jsx')),
    },
    {
      name: 'AssessmentResult',
      path: 'results/:id',
      audience: ['client'],
      component: onDemand(() => import('../../screens/AssessmentResult.jsx')),
    },
    {
      name: 'SafetyPlan',
      path: 'plan',
      audience: ['client'],
      component: onDemand(() => import('../../screens/SafetyPlan.jsx')),
    },
    {
      name: 'EditSafetyPlan',
      path: 'plan/edit',
      audience: ['client'],
      component: onDemand(() => import('../../screens/EditSafetyPlan.jsx')),
    },
    {
      name: 'Help',
      path: 'help',
      audience: EVERYONE,
      // Not on demand: it has to open even if the connection drops during the first visit.
      component: Help,
    },
  ],
  overlays: [{ audience: ['client'], component: WellbeingSync }],
};
