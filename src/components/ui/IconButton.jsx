import { radius, themedStyles } from '../../theme/index.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

const IconButton = ({ icon, label, color, plain, style, children, ...props }) => {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.button, !plain && styles.filled, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
      {children}
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  filled: { backgroundColor: colors.muted },
}));

export default IconButton;
