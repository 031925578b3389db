import { ASSESSMENT_IDS } from '@alento/domain/assessments.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useResults } from '../../api/services/assessments.js';
import Loaded from '../layout/Loaded.jsx';
import { Button, Callout, Section, Skeleton } from '../ui/index.js';
import ScoreHistory from './ScoreHistory.jsx';

const ScoreProgress = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const results = useResults();
  const seeAll = (
    <Button
      small
      variant="plain"
      label={t('wellbeing.results.all')}
      onPress={() => navigation.navigate('AssessmentResults')}
    />
  );
  return (
    <Section title={t('wellbeing.results.history')} action={results.data?.length > 0 && seeAll}>
      <Loaded query={results} skeleton={<Skeleton rows={1} />}>
        {history =>
          history.length === 0 ? (
            <Callout
              tone="neutral"
              icon="clipboard-outline"
              message={t('wellbeing.results.emptyHint')}
            />
          ) : (
            ASSESSMENT_IDS.map(id => <ScoreHistory key={id} definitionId={id} history={history} />)
          )
        }
      </Loaded>
    </Section>
  );
};

export default ScoreProgress;
