import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';

const onNativeDriver = ({ styleAt, from, to, outMs, backMs }) =>
  function Pulsing({ style, ...props }) {
    const still = useReducedMotion();
    const [value] = useState(() => new Animated.Value(from));
    useEffect(() => {
      if (still) return undefined;
      const move = (toValue, duration) =>
        Animated.timing(value, { toValue, duration, useNativeDriver: true });
      const pulse = Animated.loop(Animated.sequence([move(to, outMs), move(from, backMs)]));
      pulse.start();
      return pulse.stop;
    }, [value, still]);
    return <Animated.View style={[style, styleAt(value)]} {...props} />;
  };

// In a browser Animated renders on every frame, and each render makes React start a suspended
// screen over. On a slow device that screen would never appear.
const inCss = ({ styleAt, from, to, outMs, backMs }) => {
  const turn = `${(100 * outMs) / (outMs + backMs)}%`;
  const styles = StyleSheet.create({
    atRest: styleAt(from),
    moving: {
      animationKeyframes: { [turn]: styleAt(to) },
      animationDuration: `${outMs + backMs}ms`,
      animationIterationCount: 'infinite',
      animationTimingFunction: 'ease-in-out',
    },
  });
  return function Pulsing({ style, ...props }) {
    return <View style={[style, styles.atRest, !useReducedMotion() && styles.moving]} {...props} />;
  };
};

/** Makes a View whose style goes from `styleAt(from)` to `styleAt(to)` and back, for ever. */
export const pulsingView = Platform.select({ web: inCss, default: onNativeDriver });
