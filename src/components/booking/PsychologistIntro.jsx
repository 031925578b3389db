import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Avatar, Card, Row, Stack, Tag, Text } from '../ui/index.js';

const Figure = ({ value, label }) => (
  <Stack gap="none" align="center">
    <Text variant="subheading" color="deep">
      {value}
    </Text>
    <Text variant="caption" color="secondary">
      {label}
    </Text>
  </Stack>
);

const PsychologistIntro = ({ psychologist, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { displayName, photoUrl, registrationNumber, sessionMinutes } = psychologist;
  return (
    <Card compact gap="lg">
      <Row gap="lg">
        <Avatar name={displayName} photoUrl={photoUrl} size={88} portrait />
        <Stack gap="sm" align="flex-start" grow>
          <Text variant="heading" heading={2}>
            {displayName}
          </Text>
          <Tag tone="success" icon="shield-checkmark" label={t('booking.detail.verified')} />
          <Text variant="small" color="secondary" selectable>
            {t('booking.detail.registration', { number: registrationNumber })}
          </Text>
        </Stack>
      </Row>
      <Row justify="space-evenly" wrap style={styles.figures}>
        <Figure value={format.price(psychologist)} label={t('booking.detail.perSession')} />
        <Figure
          value={t('common.minutesShort', { minutes: sessionMinutes })}
          label={t('booking.detail.byVideo')}
        />
      </Row>
      {children}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  figures: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.tint },
}));

export default PsychologistIntro;
