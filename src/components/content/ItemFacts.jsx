import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../ui/index.js';

const lengthOf = (t, { type, readingMinutes, durationSec }) => {
  if (type === 'article') return t('content.readingTime', { minutes: readingMinutes });
  return durationSec
    ? t('content.watchingTime', { minutes: Math.max(1, Math.round(durationSec / 60)) })
    : t('content.type.video');
};

/** What kind of item it is, how long it takes and, if it is not the reader's, its language. */
const ItemFacts = ({ item }) => {
  const { t, i18n } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name={item.type === 'video' ? 'play-circle' : 'book-outline'} size={16} color="link" />
      <Text variant="label" color="link">
        {lengthOf(t, item)}
        {item.language !== i18n.language && ` · ${t(`common.languages.${item.language}`)}`}
      </Text>
    </Row>
  );
};

export default ItemFacts;
