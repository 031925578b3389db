import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { radius, shadows, space, TAB_BAR_HEIGHT, themedStyles } from '../theme/index.js';
import TabLink from './TabLink.jsx';

const useSpringTo = target => {
  const still = useReducedMotion();
  const [value] = useState(() => new Animated.Value(target));
  useEffect(() => {
    if (still) return value.setValue(target);
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 18,
      bounciness: 5,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return spring.stop;
  }, [value, target, still]);
  return value;
};

const FloatingTabBar = ({ tabs, activeIndex, onOpen }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rowWidth, setRowWidth] = useState(0);
  const width = rowWidth / tabs.length;
  const translateX = Animated.multiply(useSpringTo(activeIndex), width);
  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { bottom: useSafeAreaInsets().bottom + space.sm }]}
    >
      <Animated.View style={[styles.pill, { width, transform: [{ translateX }] }]} />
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
