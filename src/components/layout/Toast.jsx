import { SECOND } from '@alento/domain/time.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useCurtain } from '../../store/curtain.js';
import { dismissToast, useToast } from '../../store/toast.js';
import {
  HEADER_HEIGHT,
  maxWidths,
  shadows,
  space,
  themedStyles,
  TONES,
  useColors,
} from '../../theme/index.js';
import { TONE_ICONS } from '../ui/Callout.jsx';
import { Button, Icon, IconButton, Row, Text } from '../ui/index.js';

const SHOWN_FOR = 6 * SECOND;

const Message = ({ toast }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message, tone, onPress } = toast;
  const { ink } = TONES[tone];
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(dismissToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  const open = () => {
    dismissToast();
    onPress();
  };

  return (
    <Row gap="sm" style={[styles.toast, { borderColor: useColors()[ink] }]}>
      <Icon name={TONE_ICONS[tone]} size={22} color={ink} />
      <Text variant="smallStrong" grow>
        {message}
      </Text>
      {onPress && <Button small variant="plain" label={t('common.open')} onPress={open} />}
      <IconButton
        plain
        icon="close"
        color="secondary"
        label={t('common.dismiss')}
        onPress={dismissToast}
      />
    </Row>
  );
};

/** Sits below the header, so that Back stays within reach. */
const Toast = () => {
  const styles = useStyles();
  const { toast } = useToast();
  const hidden = useCurtain(curtain => curtain.drawn);
  return (
    <View role="status" style={[styles.region, { top: useSafeAreaInsets().top + HEADER_HEIGHT }]}>
      {toast && !hidden && <Message toast={toast} />}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  region: {
    position: 'absolute',
    left: space.md,
    marginTop: space.xs,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: maxWidths.form,
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: 14,
    borderWidth: 1,
    borderLeftWidth: 4,
    backgroundColor: colors.card,
    ...shadows.large,
  },
}));

export default Toast;
