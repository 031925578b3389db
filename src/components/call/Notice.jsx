import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radius, space, TONES, useColors } from '../../theme/index.js';
import { Button, Icon, Row, Text } from '../ui/index.js';

/** A slim banner above the picture, read out as it appears. `action` is a Button's props. */
const Notice = ({ tone = 'info', icon, message, action }) => {
  const { ink, ground } = TONES[tone];
  useAnnouncement(message);
  return (
    <Row role="alert" gap="sm" style={[styles.notice, { backgroundColor: useColors()[ground] }]}>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="small" color={ink} grow style={styles.message}>
        {message}
      </Text>
      {action && <Button small variant="plain" {...action} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.md },
  message: { paddingVertical: 10 },
});

export default Notice;
