import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, Stack } from '../components/ui/index.js';
import { useOpenTab } from '../hooks/useRoutes.js';
import { radius, space, themedStyles } from '../theme/index.js';
import TabLink from './TabLink.jsx';
import { usePlace } from './usePlace.js';

const SideRail = ({ tabs, container }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTab = useOpenTab();
  const insets = useSafeAreaInsets();
  const { tab: current = tabs[0].name, immersive } = usePlace(container);
  if (immersive) return null;
  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.rail, { paddingTop: insets.top }]}
    >
      <View style={styles.logo}>
        <Logo />
      </View>
      <Stack role="tablist" aria-orientation="vertical" gap="xs">
        {tabs.map(tab => (
          <TabLink
            key={tab.name}
            tab={tab}
            active={tab.name === current}
            onOpen={openTab}
            style={[styles.tab, tab.name === current && styles.active]}
            variant="strong"
          />
        ))}
      </Stack>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  rail: {
    width: 232,
    gap: space.lg,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.hairline,
    backgroundColor: colors.card,
  },
  logo: { justifyContent: 'center', minHeight: 68, paddingHorizontal: space.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
  },
  active: { backgroundColor: colors.tint },
}));

export default SideRail;
