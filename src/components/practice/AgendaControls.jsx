import { useTranslation } from 'react-i18next';
import { capitalize, useFormat } from '../../hooks/useFormat.js';
import Columns from '../layout/Columns.jsx';
import { IconButton, Row, Segments, Stack, Text } from '../ui/index.js';

const AgendaControls = ({ period }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { span, dates, isCurrent, setSpan, step, backToToday } = period;
  const spans = ['day', 'week'].map(value => ({
    value,
    label: t(`practice.agenda.span.${value}`),
  }));
  const title =
    span === 'day'
      ? capitalize(format.date(dates[0], 'short'))
      : [dates[0], dates[6]].map(date => format.date(date, 'dayMonth')).join(' – ');

  return (
    <Columns
      gap="md"
      first={
        <Segments
          label={t('practice.agenda.view')}
          options={spans}
          value={span}
          onChange={setSpan}
        />
      }
      second={
        <Row gap="xs">
          <IconButton
            icon="chevron-back"
            label={t(`practice.agenda.previous.${span}`)}
            onPress={() => step(-1)}
          />
          <Stack gap="none" grow aria-live="polite">
            <Text variant="strong" center>
              {title}
            </Text>
            <Text variant="caption" color="secondary" center>
              {format.zone(`${dates[0]}T12:00Z`)}
            </Text>
          </Stack>
          {!isCurrent && (
            <IconButton
              icon="today-outline"
              color="link"
              label={t('practice.agenda.backToToday')}
              onPress={backToToday}
            />
          )}
          <IconButton
            icon="chevron-forward"
            label={t(`practice.agenda.next.${span}`)}
            onPress={() => step(1)}
          />
        </Row>
      }
    />
  );
};

export default AgendaControls;
