import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLock } from '../../store/lock.js';
import { Menu, MenuRow } from '../ui/index.js';

const MENUS = {
  general: {
    Application: 'ribbon-outline',
    StaffRecord: 'receipt-outline',
    NotificationSettings: 'notifications-outline',
    Library: 'library-outline',
    Saved: 'bookmark-outline',
    DeviceCheck: 'videocam-outline',
    Help: 'help-buoy-outline',
  },
  security: {
    AppLock: 'lock-closed-outline',
    TwoStep: 'shield-checkmark-outline',
    Devices: 'phone-portrait-outline',
    ChangePassword: 'key-outline',
    ChangeEmail: 'mail-outline',
  },
  data: { Privacy: 'eye-off-outline', RequestDeletion: 'trash-outline' },
};

/** Links to those screens of the `name`d menu that the user's role may open. */
const ScreenMenu = ({ name }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lockIsOn = useLock(lock => Boolean(lock.settings));
  const { routeNames } = (navigation.getParent() ?? navigation).getState();
  const hints = { AppLock: t(lockIsOn ? 'privacy.lock.on' : 'privacy.lock.off') };
  return (
    <Menu title={t(`accounts.menus.${name}`)}>
      {Object.entries(MENUS[name])
        .filter(([screen]) => routeNames.includes(screen))
        .map(([screen, icon]) => (
          <MenuRow
            key={screen}
            icon={icon}
            label={t(`accounts.rows.${screen}`)}
            hint={hints[screen]}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
    </Menu>
  );
};

export default ScreenMenu;
