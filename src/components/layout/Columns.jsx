import { StyleSheet } from 'react-native';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { Stack } from '../ui/index.js';

/** Two columns in a wide window; one above the other in a narrow one. */
const Columns = ({ first, second, gap = 'xl' }) => {
  const wide = useWideWindow();
  return (
    <Stack gap={gap} style={wide && styles.sideBySide}>
      <Stack gap="xl" grow={wide}>
        {first}
      </Stack>
      <Stack gap="xl" grow={wide}>
        {second}
      </Stack>
    </Stack>
  );
};

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
});

export default Columns;
