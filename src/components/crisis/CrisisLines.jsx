import { CRISIS_LINES, HELPLINE_DIRECTORY } from '@alento/domain/crisisLines.js';
import { useTranslation } from 'react-i18next';
import { useHelpCountry } from '../../store/helpCountry.js';
import { Stack, Text } from '../ui/index.js';
import CountryChoice from './CountryChoice.jsx';
import Helpline from './Helpline.jsx';
import ReachButton from './ReachButton.jsx';

/** The local crisis lines and emergency number. Needs no sign-in, navigation or connection. */
const CrisisLines = () => {
  const { t } = useTranslation();
  const country = useHelpCountry();
  const local = CRISIS_LINES[country];
  return (
    <Stack gap="lg">
      <CountryChoice country={country} />
      {local ? (
        <>
          {local.lines.map(({ alwaysOpen, ...line }, place) => (
            <Helpline
              key={line.name}
              variant={place === 0 ? 'destructive' : 'danger'}
              hint={t(alwaysOpen ? 'wellbeing.help.alwaysOpen' : 'wellbeing.help.hoursVary')}
              {...line}
            />
          ))}
          <Helpline
            variant="danger"
            name={t('wellbeing.help.emergency')}
            hint={t('wellbeing.help.emergencyHint')}
            phone={local.emergency}
          />
        </>
      ) : (
        <>
          <Text>{t('wellbeing.help.noLocalLine')}</Text>
          <ReachButton
            variant="destructive"
            icon="globe-outline"
            label={t('wellbeing.help.directory')}
            link={HELPLINE_DIRECTORY}
            address={HELPLINE_DIRECTORY}
          />
        </>
      )}
    </Stack>
  );
};

export default CrisisLines;
