import { ASSESSMENTS } from '@alento/domain/assessments.js';
import { definitionOf } from '@alento/domain/questionnaires.js';
import { useTranslation } from 'react-i18next';
import { useDeleteResult, useResult, useResults } from '../api/services/assessments.js';
import ScoreCard from '../components/assessments/ScoreCard.jsx';
import ScoreChange from '../components/assessments/ScoreChange.jsx';
import CrisisCard from '../components/crisis/CrisisCard.jsx';
import HelpLink from '../components/crisis/HelpLink.jsx';
import Loaded from '../components/layout/Loaded.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Button, Card, Fact, Section, Text } from '../components/ui/index.js';
import DeleteRecord from '../components/wellbeing/DeleteRecord.jsx';
import PrivateNote from '../components/wellbeing/PrivateNote.jsx';
import { useGoBack, useOpenTab } from '../hooks/useRoutes.js';

const Outcome = ({ result }) => {
  const { t, i18n } = useTranslation();
  const openTab = useOpenTab();
  const { data: history = [] } = useResults();
  const { definitionId, answers, riskFlagged } = result;
  const { title, items, options, credit } = definitionOf(definitionId, i18n.language);
  return (
    <>
      {riskFlagged && <CrisisCard />}
      <ScoreCard result={result} />
      <ScoreChange result={result} history={history} />
      <Button
        icon="search"
        label={t('booking.findPsychologist')}
        onPress={() => openTab('Find', { specialty: ASSESSMENTS[definitionId].topic })}
      />
      {!riskFlagged && <HelpLink />}
      <Section title={t('wellbeing.result.yourAnswers')}>
        <Card gap="lg">
          {items.map(({ text }, place) => (
            <Fact key={text} label={text} value={options[answers[place]].label} />
          ))}
        </Card>
        <Text variant="caption" color="secondary">{`${title}. ${credit}`}</Text>
      </Section>
      <PrivateNote />
    </>
  );
};

const AssessmentResult = ({ route }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useResult(route.params.id);
  const deletion = useDeleteResult(route.params.id);

  const header = query.data && {
    title: t(`wellbeing.questionnaires.${query.data.definitionId}`),
    actions: (
      <DeleteRecord
        label={t('wellbeing.result.delete')}
        question={t('wellbeing.result.deleteQuestion')}
        mutation={deletion}
        onDeleted={goBack}
      />
    ),
  };

  return (
    <Screen title={t('wellbeing.result.title')} width="form" {...header}>
      <Loaded query={query}>{result => <Outcome result={result} />}</Loaded>
    </Screen>
  );
};

export default AssessmentResult;
