import { useTranslation } from 'react-i18next';
import {
  useChangeNotificationSettings,
  useUnsavedNotificationSettings,
} from '../../api/services/notificationSettings.js';
import { Menu, SwitchRow } from '../ui/index.js';

const NoticeSwitches = ({ saved }) => {
  const { t } = useTranslation();
  const change = useChangeNotificationSettings();
  const settings = { ...saved, ...useUnsavedNotificationSettings() };
  const switchFor = name => ({
    label: t(`notifications.switches.${name}`),
    value: settings[name],
    onChange: value => change.mutate({ [name]: value }),
  });
  return (
    <>
      <Menu title={t('notifications.beforeSessions')}>
        <SwitchRow
          icon="alarm-outline"
          hint={t('notifications.remindersHint')}
          {...switchFor('remindersEnabled')}
        />
        <SwitchRow
          icon="today-outline"
          disabled={!settings.remindersEnabled}
          {...switchFor('remindDayBefore')}
        />
        <SwitchRow
          icon="time-outline"
          disabled={!settings.remindersEnabled}
          {...switchFor('remindHourBefore')}
        />
      </Menu>
      <Menu title={t('notifications.byMail')}>
        <SwitchRow
          icon="mail-outline"
          hint={t('notifications.mailHint')}
          {...switchFor('mailEnabled')}
        />
      </Menu>
    </>
  );
};

export default NoticeSwitches;
