import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileCard from '../../components/accounts/ProfileCard.jsx';
import ScreenMenu from '../../components/accounts/ScreenMenu.jsx';
import SignOutSheet from '../../components/accounts/SignOutSheet.jsx';
import ZoneOffer from '../../components/accounts/ZoneOffer.jsx';
import Columns from '../../components/layout/Columns.jsx';
import Screen from '../../components/layout/Screen.jsx';
import PendingDeletion from '../../components/privacy/PendingDeletion.jsx';
import { Button } from '../../components/ui/index.js';
import { useUser } from '../../store/account.js';

const Profile = () => {
  const { t } = useTranslation();
  const user = useUser();
  const [signingOut, setSigningOut] = useState(false);
  return (
    <Screen width="wide" title={t('common.tabs.Profile')}>
      <Columns
        first={
          <>
            <ProfileCard user={user} />
            {user.deletionRequestedAt && <PendingDeletion requestedAt={user.deletionRequestedAt} />}
            {user.role === 'reviewer' && <ZoneOffer />}
            <ScreenMenu name="general" />
          </>
        }
        second={
          <>
            <ScreenMenu name="security" />
            <ScreenMenu name="data" />
            <Button
              variant="danger"
              icon="log-out-outline"
              label={t('accounts.signOut.action')}
              onPress={() => setSigningOut(true)}
            />
          </>
        }
      />
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Screen>
  );
};

export default Profile;
