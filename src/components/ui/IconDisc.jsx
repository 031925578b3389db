import { StyleSheet, View } from 'react-native';
import { TONES, useColors } from '../../theme/index.js';
import Icon from './Icon.jsx';

const IconDisc = ({ icon, size = 40, tone = 'info', square }) => {
  const { ink, ground } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size / (square ? 3.5 : 2) };
  return (
    <View style={[styles.disc, shape, { backgroundColor: useColors()[ground] }]}>
      <Icon name={icon} size={Math.round(size * 0.5)} color={ink} />
    </View>
  );
};

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });

export default IconDisc;
