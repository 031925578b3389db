import { useTranslation } from 'react-i18next';
import { useEmotionName } from '../../hooks/wellbeing/useEmotionName.js';
import { Row, Stack, Tag, Text } from '../ui/index.js';
import MoodFace from './MoodFace.jsx';

/** `overline` stands above the score, and `end` beside it. */
const EntrySummary = ({ entry: { score, tags, note, unsent }, overline, end }) => {
  const { t } = useTranslation();
  const nameOf = useEmotionName();
  return (
    <Stack>
      <Row>
        <MoodFace score={score} size={44} />
        <Stack gap="none" grow>
          {overline && (
            <Text variant="small" color="secondary">
              {overline}
            </Text>
          )}
          <Text variant="strong">
            {t('wellbeing.mood.scoreOutOfFive', { name: t(`wellbeing.scores.${score}`), score })}
          </Text>
        </Stack>
        {end}
      </Row>
      {(unsent || tags.length > 0) && (
        <Row gap="sm" wrap>
          {unsent && (
            <Tag tone="warning" icon="cloud-upload-outline" label={t('wellbeing.mood.waiting')} />
          )}
          {tags.map(tag => (
            <Tag key={tag} label={nameOf(tag)} />
          ))}
        </Row>
      )}
      {Boolean(note) && <Text variant="small">{note}</Text>}
    </Stack>
  );
};

export default EntrySummary;
