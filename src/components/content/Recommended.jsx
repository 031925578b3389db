import { recommend } from '@alento/domain/content.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHighlights } from '../../api/services/content.js';
import { useRecentConcerns } from '../../hooks/wellbeing/useRecentConcerns.js';
import { space, textWidth } from '../../theme/index.js';
import { Button, Card, Row, Section, Stack, Text } from '../ui/index.js';
import Cover from './Cover.jsx';
import ItemFacts from './ItemFacts.jsx';

/** Picked here, from a list that everyone gets, so that no request reflects the person's mood. */
const Recommended = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = recommend(useHighlights().data ?? [], useRecentConcerns());
  if (items.length === 0) return null;
  return (
    <Section
      title={t('content.recommended')}
      action={
        <Button
          small
          variant="plain"
          label={t('content.library.title')}
          icon="library-outline"
          onPress={() => navigation.navigate('Library')}
        />
      }
    >
      <Row align="stretch" wrap>
        {items.map(item => (
          <Card
            key={item.id}
            grow
            gap="none"
            onPress={() => navigation.navigate('ContentItem', { id: item.id })}
            style={styles.tile}
          >
            <Cover topic={item.topics[0]} title={item.title} height={96} />
            <Stack gap="sm" justify="space-between" style={styles.words}>
              <Text variant="smallStrong" lang={item.language}>
                {item.title}
              </Text>
              <ItemFacts item={item} />
            </Stack>
          </Card>
        ))}
      </Row>
    </Section>
  );
};

const styles = StyleSheet.create({
  tile: { flexShrink: 1, flexBasis: textWidth(140), padding: 0, overflow: 'hidden' },
  words: { flexGrow: 1, padding: space.md },
});

export default Recommended;
