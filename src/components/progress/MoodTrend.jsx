import { averageScore } from '@alento/domain/mood.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionDays } from '../../hooks/wellbeing/useSessionDays.js';
import { Card, Icon, Row, Stack, Text } from '../ui/index.js';
import MoodChart from './MoodChart.jsx';
import SelectedDay from './SelectedDay.jsx';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

const MoodTrend = ({ first, last, entries }) => {
  const { t, i18n } = useTranslation();
  const sessionDays = useSessionDays(first);
  const [tapped, setTapped] = useState(null);
  const selected = tapped && tapped >= first && tapped <= last ? tapped : last;
  const days = { first, last, entries, sessionDays, selected, onSelect: setTapped };

  const summary =
    entries.length > 0
      ? t('wellbeing.progress.summary', {
          count: entries.length,
          average: averageScore(entries).toLocaleString(i18n.language, ONE_DECIMAL),
        })
      : t('wellbeing.progress.empty');

  return (
    <Card gap="lg">
      <Stack gap="xs">
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="strong" heading={3}>
            {t('wellbeing.progress.mood')}
          </Text>
          {sessionDays.size > 0 && (
            <Row gap="xs">
              <Icon name="triangle" size={11} color="lavender" />
              <Text variant="caption" color="secondary">
                {t('wellbeing.progress.sessionDay')}
              </Text>
            </Row>
          )}
        </Row>
        <Text variant="small" color="secondary">
          {summary}
        </Text>
      </Stack>
      <MoodChart label={t('wellbeing.progress.chartLabel', { summary })} {...days} />
      <SelectedDay {...days} />
    </Card>
  );
};

export default MoodTrend;
