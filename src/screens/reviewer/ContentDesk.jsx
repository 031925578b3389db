import { useTranslation } from 'react-i18next';
import { useDeskItems } from '../../api/services/contentDesk.js';
import ContentCard from '../../components/content/ContentCard.jsx';
import NoMatches from '../../components/content/NoMatches.jsx';
import { languageOptions } from '../../components/content/options.js';
import ItemTags from '../../components/contentDesk/ItemTags.jsx';
import ChipsField from '../../components/forms/ChipsField.jsx';
import Columns from '../../components/layout/Columns.jsx';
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

  const languages = [{ value: '', label: t('content.desk.allLanguages') }, ...languageOptions(t)];

  const header = (
    <>
      <Columns
        gap="md"
        first={<SearchBox label={t('content.search')} {...filters.search} />}
        second={
          <Segments
            label={t('content.desk.status')}
            options={statuses}
            {...filters.choice('status')}
          />
        }
      />
      <ChipsField
        groupLabel={t('content.language')}
        options={languages}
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
            <ItemTags item={item} />
          </ContentCard>
        )}
      />
    </Screen>
  );
};

export default ContentDesk;
