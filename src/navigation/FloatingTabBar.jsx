import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, space, TAB_BAR_HEIGHT, themedStyles } from '../theme/index.js';
import SlidingView from './SlidingView.jsx';
import TabLink from './TabLink.jsx';

const FloatingTabBar = ({ tabs, activeIndex, onOpen }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rowWidth, setRowWidth] = useState(0);
  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { bottom: useSafeAreaInsets().bottom + space.sm }]}
    >
      <SlidingView place={activeIndex} width={rowWidth / tabs.length} style={styles.pill} />
      <View
        role="tablist"
        onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
        style={styles.row}
      >
        {tabs.map((tab, index) => (
          <TabLink
            key={tab.name}
            tab={tab}
            active={index === activeIndex}
            onOpen={onOpen}
            style={styles.tab}
            variant="tab"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: TAB_BAR_HEIGHT,
    padding: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tabBar,
    ...shadows.large,
  },
  pill: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.tint,
  },
  row: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg },
}));

export default FloatingTabBar;
