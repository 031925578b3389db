import { useTranslation } from 'react-i18next';
import { useLanguageName } from '../../hooks/psychologists/useLanguageName.js';
import { capitalize, useFormat } from '../../hooks/useFormat.js';
import { space, themedStyles } from '../../theme/index.js';
import { Avatar, Card, Row, Stack, Tag, Text } from '../ui/index.js';

const SPECIALTIES_SHOWN = 3;

const NextFree = ({ psychologist: { acceptingNewClients, nextFreeAt } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!acceptingNewClients) return <Tag tone="neutral" label={t('psychologists.card.closed')} />;
  if (!nextFreeAt) return <Tag tone="neutral" label={t('psychologists.card.full')} />;
  const when = capitalize(format.instant(nextFreeAt, 'short'));
  return <Tag tone="success" icon="time-outline" label={t('psychologists.card.next', { when })} />;
};

/** The `sought` specialties come first, so that a card shows why it was found. */
const PsychologistCard = ({ psychologist, sought, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const languageName = useLanguageName();
  const { displayName, photoUrl, approach, languages, sessionMinutes } = psychologist;
  const specialties = [...psychologist.specialties].sort(
    (a, b) => sought.includes(b) - sought.includes(a),
  );
  const unshown = specialties.length - SPECIALTIES_SHOWN;

  return (
    <Card compact grow onPress={onPress} style={styles.card}>
      <Row gap="lg">
        <Avatar portrait size={72} name={displayName} photoUrl={photoUrl} />
        <Stack gap="xs" grow>
          <Text variant="subheading">{displayName}</Text>
          <Text variant="small" color="deep">
            {t(`common.approaches.${approach}`)}
          </Text>
          <Text variant="small" color="secondary">
            {languages.map(languageName).join(' · ')}
          </Text>
        </Stack>
      </Row>
      <Row gap="xs" align="flex-start" wrap style={styles.specialties}>
        {specialties.slice(0, SPECIALTIES_SHOWN).map(specialty => (
          <Tag key={specialty} label={t(`common.specialties.${specialty}`)} />
        ))}
        {unshown > 0 && <Tag tone="neutral" label={`+${unshown}`} />}
      </Row>
      <Row gap="sm" justify="space-between" wrap style={styles.footer}>
        <NextFree psychologist={psychologist} />
        <Text variant="caption" color="secondary">
          <Text variant="strong">{format.price(psychologist)}</Text>
          {` / ${t('common.minutesShort', { minutes: sessionMinutes })}`}
        </Text>
      </Row>
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: { borderTopWidth: 4, borderTopColor: colors.accent },
  specialties: { flexGrow: 1 },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));

export default PsychologistCard;
