import { useTranslation } from 'react-i18next';
import { useDeskItems } from '../../api/services/contentDesk.js';
import ContentCard from '../../components/content/ContentCard.jsx';
import FilterChips from '../../components/content/FilterChips.jsx';
import NoMatches from '../../components/content/NoMatches.jsx';
import { languageOptions } from '../../components/content/options.js';
import StatusTags from '../../components/contentDesk/StatusTags.jsx';
import List from '../../components/layout/List.jsx';
import Screen from '../../components/layout/Screen.jsx';
import { Button, Placeholder, SearchBox, Segments } from '../../components/ui/index.js';
import { useContentFilters } from '../../hooks/content/useContentFilters.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';

const ContentDesk = ({ navigation }) => {
  const { t } = useTranslation();
  const filters = useContentFilters();
  const statuses = [
    { value: '', label: t('content.all') },
    { value: 'draft', label: t('content.desk.drafts') },
    { value: 'published', label: t('content.desk.published') },
  ];

  const header = (
    <>
      <SearchBox label={t('content.search')} {...filters.search} />
      <Segments label={t('content.desk.status')} options={statuses} {...filters.choice('status')} />
      <FilterChips
        label={t('content.language')}
        all={t('content.desk.allLanguages')}
        options={languageOptions(t)}
        {...filters.choice('language')}
      />
    </>
  );

  const empty = filters.narrowed ? (
    <NoMatches onClear={filters.clear} />
  ) : (
    <Placeholder
      icon="create-outline"
      title={t('content.desk.emptyTitle')}
      hint={t('content.desk.emptyHint')}
    />
  );

  return (
    <Screen
      title={t('common.tabs.ContentDesk')}
      width="wide"
      scroll={false}
      actions={
        <Button
          small
          icon="add"
          label={t('content.desk.new')}
          onPress={() => navigation.navigate('ContentEditor')}
        />
      }
    >
      <List
        query={useDeskItems(filters.values)}
        width="wide"
        columns={useWideWindow() ? 2 : 1}
        header={header}
        empty={empty}
        renderItem={item => (
          <ContentCard item={item} opens="ContentEditor">
            <StatusTags item={item} />
          </ContentCard>
        )}
      />
    </Screen>
  );
};

export default ContentDesk;
