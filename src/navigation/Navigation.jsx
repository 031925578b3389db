import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { Suspense, useMemo } from 'react';
import { Platform, View } from 'react-native';
import Toast from '../components/layout/Toast.jsx';
import { useWideWindow } from '../hooks/useWideWindow.js';
import { ports } from '../ports/index.js';
import { useAccount } from '../store/account.js';
import { useCurtain } from '../store/curtain.js';
import { themedStyles, useColors } from '../theme/index.js';
import { useAudience } from './audiences.js';
import { LINKS, overlaysFor, tabsFor } from './screenMap.js';
import ScreenStack from './ScreenStack.jsx';
import SideRail from './SideRail.jsx';

const Navigation = () => {
  const styles = useStyles();
  const { page } = useColors();
  const audience = useAudience();
  const userId = useAccount(account => account.user?.id);
  const hidden = useCurtain(curtain => curtain.drawn);
  const container = useNavigationContainerRef();

  const linking = useMemo(() => ({ prefixes: ['alento://', ports.serverUrl], config: LINKS }), []);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const tabs = tabsFor(audience);
  const showsRail = useWideWindow() && tabs.length > 0;

  return (
    // The window's title stays "Alento": a shared browser's history should not tell where one went.
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <View aria-hidden={hidden} style={[styles.window, hidden && styles.hidden]}>
        {showsRail && <SideRail tabs={tabs} container={container} />}
        <ScreenStack audience={audience} userId={userId} />
      </View>
      {overlaysFor(audience).map(({ component: Overlay }, index) => (
        <Suspense key={`${userId} ${index}`}>
          <Overlay />
        </Suspense>
      ))}
      <Toast />
    </NavigationContainer>
  );
};

const useStyles = themedStyles(colors => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  // On iOS, display: 'none' would unmount every native view and lose its state.
  hidden: Platform.select({
    web: { display: 'none' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
}));

export default Navigation;
