import { StyleSheet } from 'react-native';
import { radius, space, TONES, useColors } from '../../theme/index.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

const Tag = ({ label, icon, tone = 'lavender' }) => {
  const { ink, ground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
});

export default Tag;
