import { useTranslation } from 'react-i18next';
import { describeError, reportStorageFailure } from '../../api/errors.js';
import { sendUnsentMood } from '../../api/services/mood.js';
import { useFormat } from '../../hooks/useFormat.js';
import { dropUnsentMood, useUnsentMood } from '../../store/unsentMood.js';
import { Button, Callout, Row } from '../ui/index.js';

/** Says which unsent edits the server refused, and why. */
const RefusedEdits = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { edits, failures } = useUnsentMood();
  return edits
    .filter(edit => failures[edit.id])
    .map(edit => (
      <Callout
        key={edit.id}
        tone="warning"
        title={t('wellbeing.mood.notSynced', { date: format.date(edit.date) })}
        message={describeError(failures[edit.id])}
      >
        <Row wrap>
          <Button small variant="outline" label={t('common.retry')} onPress={sendUnsentMood} />
          <Button
            small
            variant="danger"
            label={t('wellbeing.mood.discardChange')}
            onPress={() => dropUnsentMood([edit]).catch(reportStorageFailure)}
          />
        </Row>
      </Callout>
    ));
};

export default RefusedEdits;
