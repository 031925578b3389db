import { TOPICS } from '@alento/domain/vocabulary.js';
import { StyleSheet, View } from 'react-native';
import { useCoverInks } from '../../theme/covers.js';
import { sceneFor } from './scenes.js';

const cornersOf = (size, pointed) =>
  pointed
    ? { borderTopRightRadius: size * 0.7, borderBottomLeftRadius: size * 0.7 }
    : { borderRadius: size / 2 };

const outlineOf = ({ x, y, width, height, turn, pointed }, unit) => ({
  left: (x - width / 2) * unit,
  top: (y - height / 2) * unit,
  width: width * unit,
  height: height * unit,
  ...cornersOf(Math.min(width, height) * unit, pointed),
  transform: [{ rotate: `${turn}deg` }],
});

/**
 * A picture of a `topic`, made of plain views, which the `title` picks. Children lie over its
 * centre. The editor previews a draft before it has a topic.
 */
const Cover = ({ topic = TOPICS[0], title = '', height, style, children }) => {
  const inks = useCoverInks(topic);
  return (
    <View style={[styles.cover, { height, backgroundColor: inks.sky }, style]}>
      <View style={[styles.layer, { width: height, height }]}>
        {sceneFor(topic, title.trim()).map((shape, place) => (
          <View
            key={place}
            style={[
              styles.layer,
              outlineOf(shape, height / 100),
              { backgroundColor: inks[shape.ink] },
            ]}
          />
        ))}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  // Without the zIndex, contrast checkers take the clipped shapes for the background of nearby text.
  cover: { zIndex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { position: 'absolute' },
});

export default Cover;
