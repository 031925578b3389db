import { useTranslation } from 'react-i18next';
import { useSaved } from '../api/services/saved.js';
import ContentCard from '../components/content/ContentCard.jsx';
import List from '../components/layout/List.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Button, Callout, Placeholder } from '../components/ui/index.js';

const Saved = ({ navigation }) => {
  const { t } = useTranslation();
  const saved = useSaved();

  const header = saved.data?.length > 0 && (
    <Callout icon="cloud-download-outline" message={t('content.saved.offlineNote')} />
  );

  const empty = (
    <Placeholder
      icon="bookmark-outline"
      title={t('content.saved.emptyTitle')}
      hint={t('content.saved.emptyHint')}
    >
      <Button
        label={t('content.saved.browse')}
        onPress={() => navigation.navigate('Library', undefined, { pop: true })}
      />
    </Placeholder>
  );

  return (
    <Screen title={t('content.saved.title')} scroll={false}>
      <List
        query={saved}
        header={header}
        empty={empty}
        renderItem={item => <ContentCard item={item} />}
      />
    </Screen>
  );
};

export default Saved;
