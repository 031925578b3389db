import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion.js';

const OnNativeDriver = ({ place, width, style }) => {
  const still = useReducedMotion();
  const [value] = useState(() => new Animated.Value(place));
  useEffect(() => {
    if (still) return value.setValue(place);
    const spring = Animated.spring(value, {
      toValue: place,
      speed: 18,
      bounciness: 5,
      useNativeDriver: true,
    });
    spring.start();
    return spring.stop;
  }, [value, place, still]);
  const translateX = Animated.multiply(value, width);
  return <Animated.View style={[style, { width, transform: [{ translateX }] }]} />;
};

// Not Animated, for the reason given in components/ui/pulsingView.jsx.
const InCss = ({ place, width, style }) => (
  <View
    style={[
      style,
      !useReducedMotion() && styles.gliding,
      { width, transform: [{ translateX: `${100 * place}%` }] },
    ]}
  />
);

const styles = StyleSheet.create({
  gliding: {
    transitionProperty: 'transform',
    transitionDuration: '280ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.2, 0.5, 1)',
  },
});

/** A View that slides to `place` times its own `width`. */
const SlidingView = Platform.select({ web: InCss, default: OnNativeDriver });

export default SlidingView;
