import { lazy } from 'react';
import Help from '../../screens/Help.jsx';
import { EVERYONE } from '../audiences.js';

const forClient = (name, path, load) => ({
  name,
  path,
  audience: ['client'],
  component: lazy(load),
});

export default {
  screens: [
    {
      ...forClient('Wellbeing', 'wellbeing', () => import('../../screens/Wellbeing.jsx')),
      tabIcon: 'leaf',
    },
    forClient('MoodDiary', 'check-ins', () => import('../../screens/MoodDiary.jsx')),
    forClient('CheckIn', 'check-ins/:date', () => import('../../screens/CheckIn.jsx')),
    forClient('Assessment', 'questions/:number', () => import('../../screens/Assessment.jsx')),
    forClient('AssessmentResults', 'results', () => import('../../screens/AssessmentResults.jsx')),
    forClient(
      'AssessmentResult',
      'results/:id',
      () => import('../../screens/AssessmentResult.jsx'),
    ),
    forClient('SafetyPlan', 'plan', () => import('../../screens/SafetyPlan.jsx')),
    forClient('EditSafetyPlan', 'plan/edit', () => import('../../screens/EditSafetyPlan.jsx')),
    {
      name: 'Help',
      path: 'help',
      audience: EVERYONE,
      // Not on demand: it has to open even if the connection drops during the first visit.
      component: Help,
    },
  ],
  overlays: [
    {
      audience: ['client'],
      component: lazy(() => import('../../components/wellbeing/WellbeingSync.jsx')),
    },
  ],
};
