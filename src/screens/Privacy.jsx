import { useTranslation } from 'react-i18next';
import Screen from '../components/layout/Screen.jsx';
import ExportMenu from '../components/privacy/ExportMenu.jsx';
import PendingDeletion from '../components/privacy/PendingDeletion.jsx';
import Point from '../components/privacy/Point.jsx';
import WhoSeesWhat from '../components/privacy/WhoSeesWhat.jsx';
import { Card, Menu, MenuRow, Text } from '../components/ui/index.js';
import { useFormat } from '../hooks/useFormat.js';
import { useUser } from '../store/account.js';
import { useLock } from '../store/lock.js';

const Consent = ({ audience, givenAt }) => {
  const { t } = useTranslation();
  const date = useFormat().dayOf(givenAt, 'withYear');
  return (
    <Card compact>
      <Point
        icon="checkmark"
        tone="success"
        title={t('privacy.consent.given', { date })}
        text={t(`accounts.setup.consent.${audience}`)}
      />
      <Text variant="caption" color="secondary">
        {t('privacy.consent.withdraw')}
      </Text>
    </Card>
  );
};

const Privacy = ({ navigation }) => {
  const { t } = useTranslation();
  const { role, consentedAt, deletionRequestedAt } = useUser();
  const lockIsOn = useLock(lock => Boolean(lock.settings));
  const isStaff = role === 'reviewer';
  const linkTo = screen => ({
    label: t(`accounts.rows.${screen}`),
    onPress: () => navigation.navigate(screen),
  });
  return (
    <Screen title={t('privacy.title')}>
      {deletionRequestedAt && <PendingDeletion requestedAt={deletionRequestedAt} />}
      <WhoSeesWhat audience={role} />
      <Menu title={t('privacy.security')}>
        <MenuRow
          icon="lock-closed-outline"
          hint={t(lockIsOn ? 'privacy.lock.on' : 'privacy.lock.off')}
          {...linkTo('AppLock')}
        />
        <MenuRow icon="shield-checkmark-outline" {...linkTo('TwoStep')} />
        <MenuRow icon="phone-portrait-outline" {...linkTo('Devices')} />
        <MenuRow icon="key-outline" {...linkTo('ChangePassword')} />
        <MenuRow icon="mail-outline" {...linkTo('ChangeEmail')} />
      </Menu>
      <ExportMenu title={t('privacy.export.title')} />
      {!isStaff && (
        <>
          <Consent audience={role} givenAt={consentedAt} />
          <Menu>
            <MenuRow danger icon="trash-outline" {...linkTo('RequestDeletion')} />
          </Menu>
        </>
      )}
    </Screen>
  );
};

export default Privacy;
