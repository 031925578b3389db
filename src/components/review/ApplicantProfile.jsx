import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { Card, Fact, Row, Section, Tag, Text } from '../ui/index.js';

const ApplicantProfile = ({ application }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { bio, specialties, approach, languages } = application;
  return (
    <Card>
      <Section title={t('psychologists.review.profile')} gap="lg">
        <Text selectable>{bio}</Text>
        <Row gap="xs" wrap>
          {specialties.map(specialty => (
            <Tag key={specialty} label={t(`common.specialties.${specialty}`)} />
          ))}
        </Row>
        <Fact
          icon="compass-outline"
          label={t('psychologists.fields.approach')}
          value={t(`common.approaches.${approach}`)}
        />
        <Fact
          icon="language-outline"
          label={t('psychologists.fields.languages')}
          value={languages.map(language => t(`common.languages.${language}`)).join(', ')}
        />
        <Fact
          icon="pricetag-outline"
          label={t('psychologists.fields.price')}
          value={format.price(application)}
        />
      </Section>
    </Card>
  );
};

export default ApplicantProfile;
