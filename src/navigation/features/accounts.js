import { ROLES } from '@alento/domain/vocabulary.js';
import { onDemand } from '../../components/layout/onDemand.js';
import AccountSync from '../../components/accounts/AccountSync.jsx';
import { EVERYONE } from '../audiences.js';

export default {
  screens: [
    {
      name: 'Welcome',
      path: 'welcome',
      audience: ['visitor'],
      component: onDemand(() => import('../../screens/account/Welcome.jsx')),
    },
    {
      name: 'SignIn',
      path: 'sign-in',
      audience: ['visitor'],
      component: onDemand(() => import('../../screens/account/SignIn.jsx')),
    },
    {
      name: 'CreateAccount',
      path: 'create-account',
      audience: ['visitor'],
      component: onDemand(() => import('../../screens/account/CreateAccount.jsx')),
    },
    {
      name: 'ForgotPassword',
      path: 'forgot-password',
      audience: ['visitor'],
      component: onDemand(() => import('../../screens/account/ForgotPassword.jsx')),
    },
    {
      name: 'EnterCode',
      path: 'code/:purpose',
      audience: ['visitor'],
      component: onDemand(() => import('../../screens/account/EnterCode.jsx')),
    },
    {
      name: 'RoleChoice',
      path: 'setup',
      audience: ['newcomer'],
      component: onDemand(() => import('../../screens/account/RoleChoice.jsx')),
    },
    {
      name: 'ProfileSetup',
      path: 'setup/:role',
      audience: ['newcomer'],
      component: onDemand(() => import('../../screens/account/ProfileSetup.jsx')),
    },
    {
      name: 'Profile',
      path: 'profile',
      audience: ROLES,
      tabIcon: 'person',
      component: onDemand(() => import('../../screens/account/Profile.jsx')),
    },
    {
      name: 'EditProfile',
      path: 'profile/edit',
      audience: ROLES,
      component: onDemand(() => import('../../screens/account/EditProfile.jsx')),
    },
    {
      name: 'ChangePassword',
      path: 'profile/password',
      audience: ROLES,
      component: onDemand(() => import('../../screens/account/ChangePassword.jsx')),
    },
    {
      name: 'ChangeEmail',
      path: 'profile/email',
      audience: ROLES,
      component: onDemand(() => import('../../screens/account/ChangeEmail.jsx')),
    },
    {
      name: 'TwoStep',
      path: 'profile/two-step',
      audience: ROLES,
      component: onDemand(() => import('../../screens/account/TwoStep.jsx')),
    },
    {
      name: 'Devices',
      path: 'profile/devices',
      audience: ROLES,
      component: onDemand(() => import('../../screens/account/Devices.jsx')),
    },
  ],
  overlays: [{ audience: EVERYONE, component: AccountSync }],
};
