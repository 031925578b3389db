import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/index.js';
import { Row } from '../ui/index.js';
import DeviceControls from './DeviceControls.jsx';
import OwnPicture from './OwnPicture.jsx';

const Preview = ({ devices }) => (
  <View>
    <OwnPicture devices={devices} initialsSize={72} style={styles.picture} />
    <Row justify="center" style={styles.controls}>
      <DeviceControls devices={devices} />
    </Row>
  </View>
);

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: radius.xl },
  controls: { position: 'absolute', right: 0, bottom: space.md, left: 0 },
});

export default Preview;
