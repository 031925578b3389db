import { StyleSheet } from 'react-native';
import { IconDisc, Stack, Text } from '../ui/index.js';

/** Opens a screen that asks for one thing, by saying what and why. */
const Intro = ({ icon, tone, title, message }) => (
  <Stack align="center" gap="sm">
    {icon && <IconDisc icon={icon} tone={tone} size={64} />}
    <Text variant="title" color="deep" heading={2} center>
      {title}
    </Text>
    <Text color="secondary" center style={styles.message}>
      {message}
    </Text>
  </Stack>
);

// A long address has no space to break at.
const styles = StyleSheet.create({ message: { maxWidth: '100%' } });

export default Intro;
