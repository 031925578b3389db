import { useTranslation } from 'react-i18next';
import { Card, Fact, Row, Section, Tag, Text } from '../ui/index.js';

const PsychologistAbout = ({ psychologist, title, children }) => {
  const { t } = useTranslation();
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
        value={languages.map(language => t(`common.languages.${language}`)).join(', ')}
      />
      {children}
    </Card>
  );
};

export default PsychologistAbout;
