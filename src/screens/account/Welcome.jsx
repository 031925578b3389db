import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Daybreak from '../../components/accounts/Daybreak.jsx';
import LanguageSwitch from '../../components/accounts/LanguageSwitch.jsx';
import Promises from '../../components/accounts/Promises.jsx';
import HelpLink from '../../components/crisis/HelpLink.jsx';
import { columnStyle } from '../../components/layout/column.js';
import OfflineStrip from '../../components/layout/OfflineStrip.jsx';
import { Button, Logo, Row, Stack, Text } from '../../components/ui/index.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { forgetAddress } from '../../store/typedAddress.js';
import { space } from '../../theme/index.js';

// Below this height the promises would push the buttons out of sight, so they come last.
const SHORT_WINDOW = 720;

const Welcome = ({ navigation }) => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const short = useWindowDimensions().height < SHORT_WINDOW;
  const Halves = wide ? Row : Stack;
  // The next person at this screen may be someone else.
  useFocusEffect(forgetAddress);

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <OfflineStrip />
      <ScrollView contentContainerStyle={[columnStyle(wide ? 'wide' : 'form'), styles.content]}>
        <Row justify="space-between" wrap>
          <Logo />
          <LanguageSwitch />
        </Row>
        <Halves gap={wide ? 'huge' : 'xl'} justify="center" style={styles.halves}>
          <Daybreak style={wide ? styles.tallPicture : styles.lowPicture} />
          <Stack gap={wide ? 'xxl' : 'lg'} grow={wide}>
            <Stack gap="sm">
              <Text variant="display" heading={1} style={styles.title}>
                {t('accounts.welcome.title')}
              </Text>
              <Text color="secondary">{t('accounts.welcome.message')}</Text>
            </Stack>
            {!short && <Promises />}
            <Stack gap="sm">
              <Button
                label={t('accounts.create.title')}
                onPress={() => navigation.navigate('CreateAccount')}
              />
              <Button
                variant="outline"
                label={t('accounts.signIn.title')}
                onPress={() => navigation.navigate('SignIn')}
              />
            </Stack>
            <HelpLink />
            {short && <Promises />}
          </Stack>
        </Halves>
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingVertical: space.lg },
  halves: { flexGrow: 1 },
  lowPicture: { flexGrow: 1, minHeight: 150, maxHeight: 340 },
  title: { maxWidth: 380 },
  tallPicture: { width: '52%', aspectRatio: 1 },
});

export default Welcome;
