import { useTranslation } from 'react-i18next';
import { Button, Placeholder } from '../ui/index.js';

const NoMatches = ({ onClear }) => {
  const { t } = useTranslation();
  return (
    <Placeholder
      role="status"
      icon="search-outline"
      title={t('content.noMatchTitle')}
      hint={t('content.noMatchHint')}
    >
      <Button variant="outline" label={t('content.clearFilters')} onPress={onClear} />
    </Placeholder>
  );
};

export default NoMatches;
