import { useNavigation } from '@react-navigation/native';
import ResultSummary from '../assessments/ResultSummary.jsx';
import ScoreChange from '../assessments/ScoreChange.jsx';
import { Card, Tappable } from '../ui/index.js';
import ScoreChart from './ScoreChart.jsx';

const MOST_CHARTED = 10;

/** `history` is the client's results of every questionnaire, newest first. */
const ScoreHistory = ({ definitionId, history }) => {
  const navigation = useNavigation();
  const results = history.filter(result => result.definitionId === definitionId);
  const [latest] = results;
  if (!latest) return null;
  return (
    <Card>
      <Tappable onPress={() => navigation.navigate('AssessmentResult', { id: latest.id })}>
        <ResultSummary result={latest} />
      </Tappable>
      {results.length > 1 && (
        <ScoreChart definitionId={definitionId} results={results.slice(0, MOST_CHARTED)} />
      )}
      <ScoreChange result={latest} history={history} />
    </Card>
  );
};

export default ScoreHistory;
