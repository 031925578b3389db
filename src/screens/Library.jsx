import { useTranslation } from 'react-i18next';
import { useLibrary } from '../api/services/content.js';
import ContentCard from '../components/content/ContentCard.jsx';
import NoMatches from '../components/content/NoMatches.jsx';
import { topicOptions } from '../components/content/options.js';
import ChipsField from '../components/forms/ChipsField.jsx';
import Columns from '../components/layout/Columns.jsx';
import List from '../components/layout/List.jsx';
import Screen from '../components/layout/Screen.jsx';
import { IconButton, Placeholder, SearchBox, Segments } from '../components/ui/index.js';
import { useContentFilters } from '../hooks/content/useContentFilters.js';
import { useWideWindow } from '../hooks/useWideWindow.js';

const Library = ({ navigation }) => {
  const { t } = useTranslation();
  const filters = useContentFilters();
  const types = [
    { value: '', label: t('content.all') },
    { value: 'article', label: t('content.library.articles') },
    { value: 'video', label: t('content.library.videos') },
  ];

  const topics = [{ value: '', label: t('content.library.allTopics') }, ...topicOptions(t)];

  const header = (
    <>
      <Columns
        gap="md"
        first={<SearchBox label={t('content.search')} {...filters.search} />}
        second={
          <Segments label={t('content.format')} options={types} {...filters.choice('type')} />
        }
      />
      <ChipsField groupLabel={t('content.topics')} options={topics} {...filters.choice('topic')} />
    </>
  );

  const empty = filters.narrowed ? (
    <NoMatches onClear={filters.clear} />
  ) : (
    <Placeholder
      icon="library-outline"
      title={t('content.library.emptyTitle')}
      hint={t('content.library.emptyHint')}
    />
  );

  return (
    <Screen
      title={t('content.library.title')}
      width="wide"
      scroll={false}
      actions={
        <IconButton
          icon="bookmarks-outline"
          color="link"
          label={t('content.saved.title')}
          onPress={() => navigation.navigate('Saved', undefined, { pop: true })}
        />
      }
    >
      <List
        query={useLibrary(filters.values)}
        width="wide"
        columns={useWideWindow() ? 2 : 1}
        header={header}
        empty={empty}
        renderItem={item => <ContentCard item={item} />}
      />
    </Screen>
  );
};

export default Library;
