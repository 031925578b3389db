import { Image, StyleSheet, View } from 'react-native';
import { serverAddress } from '../../api/transport.js';
import { radius, themedStyles } from '../../theme/index.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

const initialsOf = name => {
  const [first, ...rest] = name.split(' ');
  return [first, ...rest.slice(-1)]
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
};

/** The initials sit under the photo, so they show while it loads or when it cannot. */
const Avatar = ({ name, photoUrl, size = 52, portrait }) => {
  const styles = useStyles();
  const shape = portrait
    ? { width: size, height: size * 1.25, borderRadius: radius.md }
    : { width: size, height: size, borderRadius: radius.pill };
  return (
    <View aria-hidden style={[styles.frame, shape]}>
      {name ? (
        <Text
          variant="strong"
          color="deep"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="deep" />
      )}
      {photoUrl && (
        <Image alt="" source={{ uri: serverAddress(photoUrl) }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
}));

export default Avatar;
