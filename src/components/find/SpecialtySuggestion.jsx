import { foldText } from '@alento/domain/text.js';
import { useTranslation } from 'react-i18next';
import { useProfileOptions } from '../../hooks/psychologists/useProfileOptions.js';
import { Button } from '../ui/index.js';

const FEWEST_LETTERS = 3;

/** A search for "anxiety" finds only the bios with that word, so this offers the filter instead. */
const SpecialtySuggestion = ({ searched = '', chosen, onAccept }) => {
  const { t } = useTranslation();
  const meant = useProfileOptions().specialty.find(
    ({ value, label }) => !chosen.includes(value) && foldText(label).startsWith(foldText(searched)),
  );
  if (!meant || searched.length < FEWEST_LETTERS) return null;
  return (
    <Button
      small
      variant="outline"
      icon="funnel-outline"
      label={t('psychologists.find.suggestion', { specialty: meant.label })}
      onPress={() => onAccept(meant.value)}
    />
  );
};

export default SpecialtySuggestion;
