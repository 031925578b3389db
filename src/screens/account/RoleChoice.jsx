import { SIGN_UP_ROLES } from '@alento/domain/schemas/users.js';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/services/signOut.js';
import HelpLink from '../../components/crisis/HelpLink.jsx';
import Intro from '../../components/layout/Intro.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Button, Card, Icon, IconDisc, Logo, Row, Stack, Text } from '../../components/ui/index.js';

const LOOKS = {
  client: { icon: 'heart-outline', tone: 'info' },
  psychologist: { icon: 'school-outline', tone: 'lavender' },
};

const RoleChoice = ({ navigation }) => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen
      width="form"
      title={t('accounts.role.title')}
      leading={<Logo withName={false} />}
      actions={
        <Button
          small
          variant="plain"
          label={t('accounts.signOut.action')}
          busy={signOut.isPending}
          onPress={signOut.mutate}
        />
      }
    >
      <Intro
        icon="compass-outline"
        title={t('accounts.role.heading')}
        message={t('accounts.role.message')}
      />
      <Stack>
        {SIGN_UP_ROLES.map(role => (
          <Card key={role} compact onPress={() => navigation.navigate('ProfileSetup', { role })}>
            <Row>
              <IconDisc {...LOOKS[role]} size={52} />
              <Stack gap="xs" grow>
                <Text variant="strong">{t(`accounts.role.choices.${role}`)}</Text>
                <Text variant="small" color="secondary">
                  {t(`accounts.role.hints.${role}`)}
                </Text>
              </Stack>
              <Icon name="chevron-forward" color="secondary" />
            </Row>
          </Card>
        ))}
      </Stack>
      <HelpLink />
    </Screen>
  );
};

export default RoleChoice;
