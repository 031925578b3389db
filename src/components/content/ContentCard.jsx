import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/index.js';
import { Card, Stack, Text } from '../ui/index.js';
import Cover from './Cover.jsx';
import ItemFacts from './ItemFacts.jsx';

const COVER_SIZE = 88;

/** Leads to the screen named in `opens`. Children take the summary's place. */
const ContentCard = ({ item, opens = 'ContentItem', children }) => {
  const navigation = useNavigation();
  return (
    <Card grow onPress={() => navigation.navigate(opens, { id: item.id })} style={styles.card}>
      <Cover topic={item.topics[0]} title={item.title} height={COVER_SIZE} style={styles.cover} />
      <Stack gap="xs" atLeast={132}>
        <Text variant="strong" lang={item.language}>
          {item.title}
        </Text>
        {!children && item.summary !== '' && (
          <Text variant="small" color="secondary" lang={item.language} numberOfLines={2}>
            {item.summary}
          </Text>
        )}
        <ItemFacts item={item} />
        {children}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: space.md },
  cover: { width: COVER_SIZE, borderRadius: radius.md },
});

export default ContentCard;
