import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLock } from '../../store/lock.js';
import { space } from '../../theme/index.js';
import CrisisLines from '../crisis/CrisisLines.jsx';
import HelpLink from '../crisis/HelpLink.jsx';
import { columnStyle } from '../layout/column.js';
import { Button, Card, IconButton, Logo, Row, Stack, Text } from '../ui/index.js';
import BiometricKey from './BiometricKey.jsx';
import ForgottenPin from './ForgottenPin.jsx';
import PinCheck from './PinCheck.jsx';

// Navigation and sheets are behind the curtain, so the lock turns its own pages.
const HELP = { titleKey: 'wellbeing.help.title', Content: CrisisLines };
const FORGOTTEN = { titleKey: 'privacy.lock.forgotten', Content: ForgottenPin };

const Aside = ({ titleKey, Content, onBack }) => {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
        <Text variant="subheading" heading={1} grow>
          {t(titleKey)}
        </Text>
      </Row>
      <Card>
        <Content />
      </Card>
    </>
  );
};

const Entrance = ({ onOpenAside }) => {
  const { t } = useTranslation();
  const biometrics = useLock(lock => lock.settings?.biometrics);
  return (
    <>
      <Stack gap="lg" align="center" justify="center" style={styles.fill}>
        <Logo size={48} withName={false} />
        <PinCheck
          title={t('privacy.lock.enterPin')}
          heading={1}
          extraKey={biometrics && <BiometricKey />}
        />
      </Stack>
      <Row gap="sm" justify="space-between" wrap>
        <Button
          small
          variant="plain"
          label={t(FORGOTTEN.titleKey)}
          onPress={() => onOpenAside(FORGOTTEN)}
        />
        <HelpLink onPress={() => onOpenAside(HELP)} />
      </Row>
    </>
  );
};

const leaveApp = () => {
  BackHandler.exitApp();
  return true;
};

// An open keyboard would still type into them, and Android's Back would still close them.
const shieldHiddenScreens = () => {
  Keyboard.dismiss();
  if (Platform.OS !== 'android') return undefined;
  return BackHandler.addEventListener('hardwareBackPress', leaveApp).remove;
};

const Locked = () => {
  const [aside, setAside] = useState(null);
  useEffect(shieldHiddenScreens, []);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={[columnStyle('form'), styles.fill, styles.content]}>
        {aside ? (
          <Aside {...aside} onBack={() => setAside(null)} />
        ) : (
          <Entrance onOpenAside={setAside} />
        )}
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  fill: { flexGrow: 1 },
  content: { gap: space.lg, paddingVertical: space.lg },
});

export default Locked;
