import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../hooks/useRoutes.js';
import HelpLink from '../crisis/HelpLink.jsx';
import { Button, Card, Text } from '../ui/index.js';

/** Closes every item: what it is not, and where to turn from here. */
const NextStep = ({ item }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <>
      <Card tinted>
        <Text variant="subheading" heading={2}>
          {t('content.next.title')}
        </Text>
        <Text variant="small">{t('content.next.message')}</Text>
        <Button
          label={t('content.next.find')}
          onPress={() => openTab('Find', { specialty: item.topics[0] })}
        />
      </Card>
      <HelpLink />
      {item.modelWritten && (
        <Text variant="caption" color="secondary" center>
          {t('content.modelWrittenNote')}
        </Text>
      )}
    </>
  );
};

export default NextStep;
