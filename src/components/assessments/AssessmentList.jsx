import { ASSESSMENTS } from '@alento/domain/assessments.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow, Section } from '../ui/index.js';

const ICONS = { depression9: 'partly-sunny-outline', anxiety7: 'pulse-outline' };

const AssessmentList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('wellbeing.assessments.title')} hint={t('wellbeing.assessments.hint')}>
      <Menu>
        {Object.entries(ASSESSMENTS).map(([id, { title, itemCount }], place) => (
          <MenuRow
            key={id}
            icon={ICONS[id]}
            label={t(`wellbeing.questionnaires.${id}`)}
            hint={t('wellbeing.assessments.length', { title, itemCount })}
            onPress={() => navigation.navigate('Assessment', { number: place + 1 })}
          />
        ))}
      </Menu>
    </Section>
  );
};

export default AssessmentList;
