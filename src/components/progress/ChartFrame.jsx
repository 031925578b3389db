import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Row, Stack, Text } from '../ui/index.js';

/** Maps values from `first` to `last` onto pixels from `start` to `end`. */
export const linearScale =
  ([first, last], [start, end]) =>
  value =>
    first === last ? end : start + ((value - first) / (last - first)) * (end - start);

/**
 * An SVG that fills its row, drawn by `children(width)`, with `ticks` spread evenly below it. A
 * screen reader hears `label` instead. `onTap` gets the tap's x and the width.
 */
const ChartFrame = ({ label, height, ticks, onTap, children }) => {
  const [width, setWidth] = useState(0);
  return (
    <Stack gap="xs" grow>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.frame, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => Boolean(onTap)}
        onResponderRelease={({ nativeEvent }) => onTap(nativeEvent.locationX, width)}
      >
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {children(width)}
          </Svg>
        )}
      </View>
      <Row aria-hidden justify="space-between">
        {ticks.map((tick, place) => (
          <Text key={place} variant="caption" color="secondary">
            {tick}
          </Text>
        ))}
      </Row>
    </Stack>
  );
};

// A tap is measured from whatever it hits, which must be the frame and not a shape in it.
const styles = StyleSheet.create({ frame: { pointerEvents: 'box-only' } });

export default ChartFrame;
