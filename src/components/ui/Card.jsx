import { View } from 'react-native';
import { radius, shadows, space, themedStyles } from '../../theme/index.js';
import Tappable from './Tappable.jsx';

/** With `onPress` the whole card is one button, and must hold no other. */
const Card = ({ tinted, compact, grow, gap = 'md', style, ...props }) => {
  const styles = useStyles();
  const Surface = props.onPress ? Tappable : View;
  return (
    <Surface
      style={[
        styles.card,
        tinted && styles.tinted,
        compact && styles.compact,
        grow && styles.grow,
        { gap: space[gap] },
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    padding: space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    ...shadows.small,
  },
  tinted: { borderRadius: radius.xl, borderColor: colors.accent, backgroundColor: colors.tint },
  compact: { padding: space.lg },
  grow: { flexGrow: 1 },
}));

export default Card;
