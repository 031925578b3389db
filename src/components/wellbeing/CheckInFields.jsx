import { EMOTIONS } from '@alento/domain/mood.js';
import { MAX_MOOD_NOTE_LENGTH } from '@alento/domain/schemas/mood.js';
import { useTranslation } from 'react-i18next';
import { useEmotionName } from '../../hooks/wellbeing/useEmotionName.js';
import ChipsField from '../forms/ChipsField.jsx';
import TextField from '../forms/TextField.jsx';
import { Text } from '../ui/index.js';
import FacePicker from './FacePicker.jsx';

/** The fields of useCheckInForm. Only the faces show until one is chosen. */
const CheckInFields = ({ form, question }) => {
  const { t } = useTranslation();
  const nameOf = useEmotionName();
  const tags = [...new Set([...EMOTIONS, ...form.initialValues.tags])];
  return (
    <>
      <Text variant="strong">{question}</Text>
      <FacePicker label={question} {...form.field('score')} />
      {form.values.score !== null && (
        <>
          <ChipsField
            label={t('wellbeing.mood.emotions')}
            options={tags.map(tag => ({ value: tag, label: nameOf(tag) }))}
            {...form.field('tags')}
          />
          <TextField
            multiline
            label={t('wellbeing.mood.note')}
            placeholder={t('wellbeing.mood.notePlaceholder')}
            limit={MAX_MOOD_NOTE_LENGTH}
            {...form.field('note')}
          />
        </>
      )}
    </>
  );
};

export default CheckInFields;
