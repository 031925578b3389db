import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { columnStyle } from '../components/layout/column.js';
import { Skeleton } from '../components/ui/index.js';

const ScreenFrame = ({ children }) => {
  const loading = (
    <View style={[columnStyle('content'), styles.loading]}>
      <Skeleton />
    </View>
  );
  return (
    <View style={[styles.frame, !useIsFocused() && styles.behind]}>
      <Suspense fallback={loading}>{children}</Suspense>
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
