import { useTranslation } from 'react-i18next';
import Markdown from '../markdown/Markdown.jsx';
import { Row, Stack, Tag, Text } from '../ui/index.js';
import ItemFacts from './ItemFacts.jsx';
import ItemPicture from './ItemPicture.jsx';

/** An item as a client reads it. The editor's preview is this same page. */
const ItemPage = ({ item }) => {
  const { t } = useTranslation();
  return (
    <Stack gap="xl">
      <ItemPicture item={item} />
      <Stack>
        <Row gap="sm" wrap>
          {item.topics.map(topic => (
            <Tag key={topic} label={t(`common.specialties.${topic}`)} />
          ))}
          <ItemFacts item={item} />
        </Row>
        <Text variant="display" heading={2} lang={item.language}>
          {item.title}
        </Text>
        {item.summary !== '' && (
          <Text color="secondary" lang={item.language}>
            {item.summary}
          </Text>
        )}
      </Stack>
      {item.type === 'video' && (
        <Text variant="heading" heading={3}>
          {t('content.transcript')}
        </Text>
      )}
      <Markdown text={item.body} language={item.language} />
    </Stack>
  );
};

export default ItemPage;
