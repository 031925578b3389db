import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radius, space, TONES, useColors } from '../../theme/index.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Stack from './Stack.jsx';
import Text from './Text.jsx';

export const TONE_ICONS = {
  info: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

/** A tinted note. One in the 'danger' tone is announced. */
const Callout = ({ tone = 'info', icon = TONE_ICONS[tone], title, message, children }) => {
  const { ink, ground } = TONES[tone];
  const urgent = tone === 'danger';
  useAnnouncement(urgent && message);
  return (
    <Row
      role={urgent ? 'alert' : undefined}
      align="flex-start"
      style={[styles.callout, { backgroundColor: useColors()[ground] }]}
    >
      <Icon name={icon} color={ink} />
      <Stack gap="xs" grow>
        {title && (
          <Text variant="smallStrong" color={ink}>
            {title}
          </Text>
        )}
        {message && <Text variant="small">{message}</Text>}
        {children}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({ callout: { padding: space.lg, borderRadius: radius.md } });

export default Callout;
