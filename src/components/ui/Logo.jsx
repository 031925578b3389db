import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../theme/index.js';
import Row from './Row.jsx';
import Text from './Text.jsx';

const NAME = 'Alento';

/** A sun held in an open curve, on a grid of 64. web/public/icon.svg is the same drawing. */
const Logo = ({ size = 36, withName = true }) => {
  const colors = useColors();
  const box = (left, top, width, height) => {
    const unit = size / 64;
    return {
      position: 'absolute',
      left: left * unit,
      top: top * unit,
      width: width * unit,
      height: height * unit,
    };
  };
  return (
    <Row gap="sm" accessible role="img" aria-label={NAME}>
      <View
        style={{
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors.brand,
        }}
      >
        <View style={[box(24, 16, 16, 16), styles.round, { backgroundColor: colors.brandSun }]} />
        <View style={[box(12, 30, 40, 20), styles.lowerHalf]}>
          <View
            style={[
              box(0, -20, 40, 40),
              styles.round,
              { borderWidth: (size * 6) / 64, borderColor: colors.onBrand },
            ]}
          />
        </View>
        <View style={[box(12, 27, 6, 6), styles.round, { backgroundColor: colors.onBrand }]} />
        <View style={[box(46, 27, 6, 6), styles.round, { backgroundColor: colors.onBrand }]} />
      </View>
      {withName && (
        <Text variant="title" color="deep">
          {NAME}
        </Text>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill },
  lowerHalf: { overflow: 'hidden' },
});

export default Logo;
