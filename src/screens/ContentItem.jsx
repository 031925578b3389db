import { useTranslation } from 'react-i18next';
import { useContentItem } from '../api/services/content.js';
import ItemPage from '../components/content/ItemPage.jsx';
import NextStep from '../components/content/NextStep.jsx';
import SaveButton from '../components/content/SaveButton.jsx';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Skeleton } from '../components/ui/index.js';

const ContentItem = ({ route }) => {
  const { t } = useTranslation();
  const query = useContentItem(route.params.id);
  return (
    <Screen
      title={query.data ? t(`content.type.${query.data.type}`) : t('content.library.title')}
      actions={query.data && <SaveButton id={query.data.id} />}
    >
      <Loaded query={query} skeleton={<Skeleton height={168} />}>
        {item => (
          <>
            <ItemPage item={item} />
            <NextStep item={item} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default ContentItem;
