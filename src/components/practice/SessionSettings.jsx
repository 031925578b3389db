import { BREAK_MINUTES } from '@alento/domain/slots.js';
import { useTranslation } from 'react-i18next';
import ChipsField from '../forms/ChipsField.jsx';
import { Card, Menu, Section, SwitchRow } from '../ui/index.js';

const USUAL_LENGTHS = [30, 45, 50, 60, 80, 90];

const SessionSettings = ({ form }) => {
  const { t } = useTranslation();
  const lengths = [...new Set([...USUAL_LENGTHS, form.initialValues.sessionMinutes])].map(
    minutes => ({
      value: minutes,
      label: t('common.minutesShort', { minutes }),
    }),
  );
  return (
    <>
      <Card compact>
        <Section
          title={t('practice.length.title')}
          hint={t('practice.length.hint', { minutes: BREAK_MINUTES })}
        >
          <ChipsField
            groupLabel={t('practice.length.title')}
            options={lengths}
            {...form.field('sessionMinutes')}
          />
        </Section>
      </Card>
      <Menu>
        <SwitchRow
          icon="person-add-outline"
          label={t('practice.newClients.title')}
          hint={t('practice.newClients.hint')}
          {...form.field('acceptingNewClients')}
        />
      </Menu>
    </>
  );
};

export default SessionSettings;
