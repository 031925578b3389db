import { MOOD_SCORES } from '@alento/domain/mood.js';
import { useTranslation } from 'react-i18next';
import { radius, space, textWidth, themedStyles } from '../../theme/index.js';
import { Row, Tappable, Text } from '../ui/index.js';
import MoodFace from './MoodFace.jsx';

const FacePicker = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      justify="center"
      wrap
      style={styles.faces}
    >
      {MOOD_SCORES.map(score => {
        const chosen = score === value;
        const name = t(`wellbeing.scores.${score}`);
        return (
          <Tappable
            key={score}
            role="radio"
            aria-checked={chosen}
            aria-label={t('wellbeing.mood.scoreOutOfFive', { name, score })}
            onPress={() => onChange(score)}
            style={[styles.face, chosen && styles.chosen]}
          >
            <MoodFace score={score} size={44} />
            <Text variant="caption" color={chosen ? 'deep' : 'secondary'} center>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  faces: { marginHorizontal: -space.sm },
  face: {
    width: '20%',
    minWidth: textWidth(48),
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
}));

export default FacePicker;
