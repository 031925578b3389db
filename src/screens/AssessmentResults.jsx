import { useTranslation } from 'react-i18next';
import { useResults } from '../api/services/assessments.js';
import ResultSummary from '../components/assessments/ResultSummary.jsx';
import List from '../components/layout/List.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Card, Placeholder } from '../components/ui/index.js';

const AssessmentResults = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('wellbeing.results.all')} scroll={false}>
      <List
        query={useResults()}
        renderItem={result => (
          <Card compact onPress={() => navigation.navigate('AssessmentResult', { id: result.id })}>
            <ResultSummary result={result} />
          </Card>
        )}
        empty={
          <Placeholder
            icon="clipboard-outline"
            title={t('wellbeing.results.emptyTitle')}
            hint={t('wellbeing.results.emptyHint')}
          />
        }
      />
    </Screen>
  );
};

export default AssessmentResults;
