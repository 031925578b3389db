import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { space, TAB_BAR_HEIGHT, themedStyles } from '../../theme/index.js';
import { columnStyle, UnderTabBar, useBottomClearance } from './column.js';
import ScreenHeader from './ScreenHeader.jsx';

/**
 * The frame of every screen: a header, a centred column that scrolls, and a pinned `footer`.
 * `width` is a key of maxWidths. Pass `scroll={false}` when the child is a List. Other props go
 * to ScreenHeader.
 */
const Screen = ({ width = 'content', scroll = true, scrollRef, footer, children, ...header }) => {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const underTabBar = useContext(UnderTabBar);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <ScreenHeader width={width} {...header} />
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a page that holds only text.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle(width),
            styles.content,
            { paddingBottom: space.xxl + (footer ? 0 : clearance) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: space.md + clearance }]}>
          <View style={[columnStyle(width), styles.footerContent]}>{footer}</View>
        </View>
      )}
      {underTabBar && !footer && (
        <View style={[styles.skirt, { height: clearance - TAB_BAR_HEIGHT / 2 }]} />
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: space.xl, paddingTop: space.xl },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  footerContent: { gap: space.sm },
  // Hides the slivers of content that would show below the floating tab bar.
  skirt: { position: 'absolute', right: 0, bottom: 0, left: 0, backgroundColor: colors.page },
}));

export default Screen;
