import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { useCurtain } from '../../store/curtain.js';
import { GUTTER, maxWidths, radius, space, themedStyles } from '../../theme/index.js';
import IconButton from './IconButton.jsx';
import Row from './Row.jsx';
import Stack from './Stack.jsx';
import Text from './Text.jsx';

/**
 * A bottom sheet on a phone and a dialog in a wide window, open for as long as it is rendered.
 * `pinned` stays above the scrolling content and `footer` below it.
 */
const Sheet = ({ title, onClose, pinned, footer, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  // A modal is drawn above everything else: the lock, and the screen that a browser's Back opens.
  const locked = useCurtain(curtain => curtain.drawn);
  const visible = useIsFocused() && !locked;
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centered]}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.sheet, wide && styles.dialog, { paddingBottom: insets.bottom + space.md }]}
        >
          {!wide && <View style={styles.handle} />}
          <Row style={styles.band}>
            <Text variant="subheading" heading={2} grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {pinned && <View style={styles.band}>{pinned}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.band, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.band}>
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: maxWidths.form + 2 * GUTTER,
    maxHeight: '88%',
    paddingTop: space.sm,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.card,
  },
  dialog: { paddingTop: space.md, borderRadius: radius.xxl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
  band: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
  content: { gap: space.lg },
}));

export default Sheet;
