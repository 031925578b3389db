import { useTranslation } from 'react-i18next';
import { useLanguageName } from '../../hooks/psychologists/useLanguageName.js';
import { Card, Fact, Row, Section, Tag, Text } from '../ui/index.js';

const PsychologistAbout = ({ psychologist, title, children }) => {
  const { t } = useTranslation();
  const languageName = useLanguageName();
  const { bio, specialties, approach, languages } = psychologist;
  return (
    <Card compact gap="lg">
      <Section title={title ?? t('booking.detail.about')}>
        <Text selectable>{bio}</Text>
        <Row gap="sm" wrap>
          {specialties.map(specialty => (
            <Tag key={specialty} label={t(`common.specialties.${specialty}`)} />
          ))}
        </Row>
      </Section>
      <Fact
        icon="compass-outline"
        label={t('booking.detail.approach')}
        value={t(`common.approaches.${approach}`)}
        hint={t(`booking.approachMeans.${approach}`)}
      />
      <Fact
        icon="chatbubbles-outline"
        label={t('booking.detail.languages')}
        value={languages.map(languageName).join(', ')}
      />
      {children}
    </Card>
  );
};

export default PsychologistAbout;
