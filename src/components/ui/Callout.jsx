import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radius, space, themedStyles, TONES, useColors } from '../../theme/index.js';
import Button from './Button.jsx';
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

/** A tinted note. One in the 'danger' tone is announced. `action` is a Button's props. */
const Callout = ({ tone = 'info', icon = TONE_ICONS[tone], title, message, action, children }) => {
  const { ink, ground } = TONES[tone];
  const styles = useStyles();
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
        {action && <Button small variant="outline" style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  callout: { padding: space.lg, borderRadius: radius.md },
  action: { alignSelf: 'flex-start', marginTop: space.xs, backgroundColor: colors.card },
}));

export default Callout;
