import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import HelpLink from '../components/crisis/HelpLink.jsx';
import { columnStyle } from '../components/layout/column.js';
import CrashGuard from '../components/layout/CrashGuard.jsx';
import CrashNotice from '../components/layout/CrashNotice.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Skeleton } from '../components/ui/index.js';

/** One screen's failure leaves the others, and a call beneath it, as they are. */
const BrokenScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.loadFailed')}>
      <CrashNotice onRetry={onRetry} />
      <HelpLink />
    </Screen>
  );
};

const ScreenFrame = ({ children }) => {
  const loading = (
    <View style={[columnStyle('content'), styles.loading]}>
      <Skeleton />
    </View>
  );
  return (
    <View style={[styles.frame, !useIsFocused() && styles.behind]}>
      <CrashGuard Fallback={BrokenScreen}>
        <Suspense fallback={loading}>{children}</Suspense>
      </CrashGuard>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // In a browser the keyboard would still reach a tab that lies behind another.
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
  loading: { paddingTop: 88 },
});

export const inFrame = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;
