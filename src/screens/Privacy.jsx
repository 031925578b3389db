import { useTranslation } from 'react-i18next';
import ScreenMenu from '../components/accounts/ScreenMenu.jsx';
import Columns from '../components/layout/Columns.jsx';
import Point from '../components/layout/Point.jsx';
import Screen from '../components/layout/Screen.jsx';
import ExportMenu from '../components/privacy/ExportMenu.jsx';
import PendingDeletion from '../components/privacy/PendingDeletion.jsx';
import WhoSeesWhat from '../components/privacy/WhoSeesWhat.jsx';
import { Card, Menu, MenuRow, Text } from '../components/ui/index.js';
import { useFormat } from '../hooks/useFormat.js';
import { useUser } from '../store/account.js';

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
  const isStaff = role === 'reviewer';
  return (
    <Screen width="wide" title={t('privacy.title')}>
      {deletionRequestedAt && <PendingDeletion requestedAt={deletionRequestedAt} />}
      <Columns
        first={
          <>
            <WhoSeesWhat audience={role} />
            {!isStaff && <Consent audience={role} givenAt={consentedAt} />}
          </>
        }
        second={
          <>
            <ScreenMenu name="security" />
            <ExportMenu title={t('privacy.export.title')} />
            {!isStaff && (
              <Menu>
                <MenuRow
                  danger
                  icon="trash-outline"
                  label={t('accounts.rows.RequestDeletion')}
                  onPress={() => navigation.navigate('RequestDeletion')}
                />
              </Menu>
            )}
          </>
        }
      />
    </Screen>
  );
};

export default Privacy;
