import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideSeries } from '../../api/services/series.js';
import { useSeriesRhythm } from '../../hooks/sessions/useSeriesRhythm.js';
import { useUser } from '../../store/account.js';
import { showToast } from '../../store/toast.js';
import ActionFailure from '../layout/ActionFailure.jsx';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';
import { Button, Card, IconDisc, Row, Stack, Tag, Text } from '../ui/index.js';

const SeriesCard = ({ series }) => {
  const { t } = useTranslation();
  const rhythmOf = useSeriesRhythm();
  const decision = useDecideSeries(series.id);
  const [ending, setEnding] = useState(false);
  const isClient = useUser().role === 'client';
  const requested = series.status === 'requested';

  const decide = choice =>
    decision.mutate(choice, { onSuccess: () => showToast(t(`booking.series.done.${choice}`)) });
  const choiceButton = choice => ({
    busy: decision.isPending && decision.variables === choice,
    onPress: () => decide(choice),
  });

  return (
    <Card compact>
      <Row>
        <IconDisc icon="repeat" tone="lavender" />
        <Stack gap="none" grow>
          <Text variant="strong">{isClient ? series.psychologistName : series.clientName}</Text>
          <Text variant="small" color="secondary">
            {rhythmOf(series)}
          </Text>
        </Stack>
      </Row>
      {!ending && <ActionFailure error={decision.error} />}
      {requested && !isClient ? (
        <Row gap="sm" wrap>
          <Button small grow label={t('booking.series.accept')} {...choiceButton('accept')} />
          <Button
            small
            grow
            variant="outline"
            label={t('booking.series.decline')}
            {...choiceButton('decline')}
          />
        </Row>
      ) : (
        <Row justify="space-between" wrap>
          <Tag
            tone={requested ? 'warning' : 'success'}
            label={t(`booking.series.status.${series.status}`)}
          />
          <Button
            small
            variant="plain"
            label={t('booking.series.end')}
            onPress={() => setEnding(true)}
          />
        </Row>
      )}
      {ending && (
        <ConfirmSheet
          destructive
          title={t('booking.series.endQuestion')}
          message={t('booking.series.endMeaning')}
          confirmLabel={t('booking.series.endConfirm')}
          mutation={decision}
          onConfirm={() => decide('end')}
          onClose={() => setEnding(false)}
        />
      )}
    </Card>
  );
};

export default SeriesCard;
