import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../hooks/useRoutes.js';
import HelpLink from '../crisis/HelpLink.jsx';
import Offer from '../layout/Offer.jsx';
import { Button, Text } from '../ui/index.js';

/** Closes every item: what it is not, and where to turn from here. */
const NextStep = ({ item }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <>
      <Offer
        icon="people-outline"
        title={t('content.next.title')}
        message={t('content.next.message')}
      >
        <Button
          grow
          label={t('content.next.find')}
          onPress={() => openTab('Find', { specialty: item.topics[0] })}
        />
      </Offer>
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
