import { Children } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme/index.js';
import Card from './Card.jsx';
import Stack from './Stack.jsx';
import Text from './Text.jsx';

/** A titled group of MenuRow and SwitchRow. */
const Menu = ({ title, children }) => {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title && (
        <Text variant="label" color="secondary" heading={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Card gap="none" style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </Stack>
  );
};

const useStyles = themedStyles(colors => ({
  title: { marginLeft: space.xs, textTransform: 'uppercase', letterSpacing: 0.5 },
  group: { padding: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));

export default Menu;
