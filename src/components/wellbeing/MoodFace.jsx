// Drawn with plain views on a grid of 48, so that Home does not have to load an SVG library.
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/index.js';
import { FACE_BLUSH, FACE_INK, MOOD_FILLS } from '../../theme/moods.js';

const GRID = 48;
const STROKE = 2.5;

const box = (centerX, top, width, height) => ({
  position: 'absolute',
  left: centerX - width / 2,
  top,
  width,
  height,
});

/** The bottom of a ring, with round ends. */
const Curve = ({ style }) => (
  <View style={style}>
    <View style={styles.curveWindow}>
      <View style={styles.ring} />
    </View>
    <View style={[styles.ink, styles.leftEnd]} />
    <View style={[styles.ink, styles.rightEnd]} />
  </View>
);

const Mouth = ({ score }) => {
  if (score === 5) return <View style={styles.laugh} />;
  if (score === 3) return <View style={[styles.ink, styles.level]} />;
  return <Curve style={{ 1: styles.frown, 2: styles.slightFrown, 4: styles.smile }[score]} />;
};

const HalfFace = ({ score, style }) => (
  <View style={[StyleSheet.absoluteFill, style]}>
    {score === 1 && <View style={[styles.ink, styles.brow]} />}
    <View style={[styles.ink, styles.eye]} />
    {score >= 4 && <View style={styles.cheek} />}
  </View>
);

const MoodFace = ({ score, size = GRID }) => (
  <View
    aria-hidden
    style={[styles.disc, { width: size, height: size, backgroundColor: MOOD_FILLS[score] }]}
  >
    <View style={[styles.grid, { transform: [{ scale: size / GRID }] }]}>
      <HalfFace score={score} />
      <HalfFace score={score} style={styles.mirrored} />
      <Mouth score={score} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  grid: { width: GRID, height: GRID },
  mirrored: { transform: [{ scaleX: -1 }] },
  ink: { borderRadius: radius.pill, backgroundColor: FACE_INK },
  eye: box(17, 18, 4, 6),
  brow: { ...box(15, 13, 8, 2), transform: [{ rotate: '-22deg' }] },
  cheek: { ...box(10, 25, 7, 5), borderRadius: radius.pill, backgroundColor: FACE_BLUSH },
  level: box(24, 31, 14, STROKE),
  laugh: {
    ...box(24, 28, 18, 10),
    borderRadius: 2,
    borderBottomLeftRadius: 9,
    borderBottomRightRadius: 9,
    backgroundColor: FACE_INK,
  },
  smile: box(24, 30, 20, 6),
  slightFrown: { ...box(24, 29, 20, 6), transform: [{ scaleX: 0.85 }, { scaleY: -0.8 }] },
  frown: { ...box(24, 30, 20, 6), transform: [{ scaleY: -1 }] },
  curveWindow: { ...box(10, 0, 20, 6), overflow: 'hidden' },
  ring: { ...box(10, -14, 20, 20), borderRadius: 10, borderWidth: STROKE, borderColor: FACE_INK },
  leftEnd: box(2.2, -STROKE / 2, STROKE, STROKE),
  rightEnd: box(17.8, -STROKE / 2, STROKE, STROKE),
});

export default MoodFace;
