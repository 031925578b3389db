import { ASSESSMENT_IDS, showsRisk } from '@alento/domain/assessments.js';
import { definitionOf } from '@alento/domain/questionnaires.js';
import { submissionSchema } from '@alento/domain/schemas/assessments.js';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useSubmitAnswers } from '../api/services/assessments.js';
import Question from '../components/assessments/Question.jsx';
import CrisisCard from '../components/crisis/CrisisCard.jsx';
import DiscardGuard from '../components/forms/DiscardGuard.jsx';
import ActionFailure from '../components/layout/ActionFailure.jsx';
import ProgressBar from '../components/layout/ProgressBar.jsx';
import Screen from '../components/layout/Screen.jsx';
import { Button, Row, Text } from '../components/ui/index.js';
import WrongAddress from '../components/wellbeing/WrongAddress.jsx';
import { useForm } from '../hooks/useForm.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { GUTTER } from '../theme/index.js';

const useAnswerSheet = ({ id: definitionId, items }) => {
  const navigation = useNavigation();
  const submit = useSubmitAnswers();
  const [id] = useState(uuid);
  return useForm({
    schema: submissionSchema,
    initialValues: { id, definitionId, answers: items.map(() => null) },
    onSubmit: async submission => {
      await submit.mutateAsync(submission);
      navigation.replace('AssessmentResult', { id });
    },
  });
};

const Runner = ({ definition }) => {
  const { t } = useTranslation();
  const { id, stem, items, options, credit } = definition;
  const form = useAnswerSheet(definition);
  const [place, setPlace] = useState(0);
  const answer = form.field(`answers.${place}`);
  const isLast = place === items.length - 1;

  const page = useRef(null);
  const animated = !useReducedMotion();
  const bringIntoView = ({ nativeEvent }) =>
    page.current.scrollTo({ y: nativeEvent.layout.y - GUTTER, animated });
  const move = step => {
    setPlace(place + step);
    page.current.scrollTo({ y: 0, animated: false });
  };

  const footer = (
    <>
      {isLast && <ActionFailure error={form.failure} />}
      <Row>
        <Button
          variant="tinted"
          label={t('common.back')}
          aria-label={t('wellbeing.runner.back')}
          disabled={place === 0}
          onPress={() => move(-1)}
        />
        <Button
          grow
          label={t(isLast ? 'wellbeing.runner.finish' : 'wellbeing.runner.next')}
          disabled={answer.value === null}
          busy={form.isSubmitting}
          onPress={isLast ? form.submitForm : () => move(1)}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t(`wellbeing.questionnaires.${id}`)}
      width="form"
      scrollRef={page}
      footer={footer}
    >
      <ProgressBar
        label={t('wellbeing.runner.position', { number: place + 1, total: items.length })}
        value={place + 1}
        max={items.length}
      />
      <Question stem={stem} text={items[place].text} options={options} {...answer} />
      {items[place].riskFlag && showsRisk(form.values) && <CrisisCard onLayout={bringIntoView} />}
      <Text variant="caption" color="secondary">
        {credit}
      </Text>
      <DiscardGuard form={form} />
    </Screen>
  );
};

const Assessment = ({ route }) => {
  const { language } = useTranslation().i18n;
  // By number, so that a shared browser's history does not say "depression".
  const id = ASSESSMENT_IDS[route.params.number - 1];
  if (!id) return <WrongAddress />;
  return <Runner key={id} definition={definitionOf(id, language)} />;
};

export default Assessment;
