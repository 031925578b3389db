import { REVIEW_QUEUES } from '@alento/domain/schemas/applications.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplicationQueue } from '../../api/services/applications.js';
import Columns from '../../components/layout/Columns.jsx';
import List from '../../components/layout/List.jsx';
import Screen from '../../components/layout/Screen.jsx';
import QueuedApplication from '../../components/review/QueuedApplication.jsx';
import { Placeholder, SearchBox, Segments } from '../../components/ui/index.js';
import { useSearchText } from '../../hooks/useSearchText.js';

const Applications = ({ navigation }) => {
  const { t } = useTranslation();
  const [queue, setQueue] = useState('waiting');
  const { text, setText, searched } = useSearchText();
  const applications = useApplicationQueue({ queue, q: searched });

  const header = (
    <Columns
      gap="md"
      first={<SearchBox label={t('psychologists.review.search')} value={text} onChange={setText} />}
      second={
        <Segments
          label={t('psychologists.review.queues')}
          options={REVIEW_QUEUES.map(value => ({
            value,
            label: t(`psychologists.queues.${value}`),
          }))}
          value={queue}
          onChange={setQueue}
        />
      }
    />
  );

  const empty = searched ? (
    <Placeholder
      icon="search-outline"
      title={t('psychologists.review.noMatch')}
      hint={t('psychologists.review.noMatchHint')}
    />
  ) : (
    <Placeholder icon="file-tray-outline" title={t(`psychologists.emptyQueues.${queue}`)} />
  );

  return (
    <Screen title={t('common.tabs.Applications')} width="wide" scroll={false}>
      <List
        query={applications}
        width="wide"
        header={header}
        empty={empty}
        renderItem={application => (
          <QueuedApplication
            application={application}
            onPress={() => navigation.navigate('ApplicationReview', { id: application.id })}
          />
        )}
      />
    </Screen>
  );
};

export default Applications;
