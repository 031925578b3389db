import { StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import IconDisc from './IconDisc.jsx';
import Stack from './Stack.jsx';
import Text from './Text.jsx';

/** Stands where content would be, and says what to do next. Children are its buttons. */
const Placeholder = ({ icon, tone, title, hint, children, ...props }) => (
  <Stack align="center" style={styles.placeholder} {...props}>
    <IconDisc icon={icon} tone={tone} size={72} />
    <Text variant="subheading" heading={2} center>
      {title}
    </Text>
    {hint && (
      <Text color="secondary" center>
        {hint}
      </Text>
    )}
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  placeholder: { alignSelf: 'center', width: '100%', maxWidth: 380, paddingVertical: space.xxl },
});

export default Placeholder;
