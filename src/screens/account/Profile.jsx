import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutSheet from '../../components/accounts/SignOutSheet.jsx';
import ZoneOffer from '../../components/accounts/ZoneOffer.jsx';
import Screen from '../../components/layout/Screen.jsx';
import PendingDeletion from '../../components/privacy/PendingDeletion.jsx';
import {
  Avatar,
  Button,
  Card,
  Menu,
  MenuRow,
  Row,
  Stack,
  Tag,
  Text,
} from '../../components/ui/index.js';
import { LANGUAGE_NAMES } from '../../config/i18n.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useUser } from '../../store/account.js';

// Each menu's screens, with their icons. A role sees the rows of the screens that it may open.
const MENUS = {
  general: {
    Application: 'ribbon-outline',
    StaffRecord: 'reader-outline',
    NotificationSettings: 'notifications-outline',
    Library: 'library-outline',
    Saved: 'bookmark-outline',
    DeviceCheck: 'videocam-outline',
    Help: 'help-buoy-outline',
  },
  security: {
    ChangePassword: 'key-outline',
    ChangeEmail: 'mail-outline',
    TwoStep: 'shield-checkmark-outline',
    Devices: 'phone-portrait-outline',
    AppLock: 'lock-closed-outline',
  },
  data: { Privacy: 'eye-off-outline', RequestDeletion: 'trash-outline' },
};

const Profile = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useUser();
  const format = useFormat();
  const [signingOut, setSigningOut] = useState(false);
  const { routeNames } = navigation.getParent().getState();

  return (
    <Screen title={t('common.tabs.Profile')}>
      <Card gap="lg">
        <Row gap="lg">
          <Avatar name={user.displayName} size={64} />
          <Stack gap="none" grow>
            <Text variant="heading">{user.displayName}</Text>
            <Text variant="small" color="secondary">
              {user.email}
            </Text>
          </Stack>
        </Row>
        <Row gap="sm" wrap>
          {user.role !== 'client' && <Tag label={t(`common.roles.${user.role}`)} />}
          <Tag tone="neutral" icon="earth-outline" label={format.zone()} />
          <Tag tone="neutral" icon="language-outline" label={LANGUAGE_NAMES[user.language]} />
        </Row>
        <Button
          small
          variant="tinted"
          icon="create-outline"
          label={t('accounts.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      {user.deletionRequestedAt && <PendingDeletion requestedAt={user.deletionRequestedAt} />}
      {user.role === 'reviewer' && <ZoneOffer />}
      {Object.entries(MENUS).map(([menu, icons]) => (
        <Menu key={menu} title={t(`accounts.menus.${menu}`)}>
          {Object.keys(icons)
            .filter(screen => routeNames.includes(screen))
            .map(screen => (
              <MenuRow
                key={screen}
                icon={icons[screen]}
                label={t(`accounts.rows.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
        </Menu>
      ))}
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('accounts.signOut.action')}
        onPress={() => setSigningOut(true)}
      />
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Screen>
  );
};

export default Profile;
