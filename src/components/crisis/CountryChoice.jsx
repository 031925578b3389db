import { CRISIS_LINES } from '@alento/domain/crisisLines.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseHelpCountry, ELSEWHERE } from '../../store/helpCountry.js';
import ChipsField from '../forms/ChipsField.jsx';
import { Button, Icon, Row, Stack, Text } from '../ui/index.js';

/** Unfolds in place, because a sheet cannot open over the app lock. */
const CountryChoice = ({ country }) => {
  const { t, i18n } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);

  const optionFor = code => ({ value: code, label: t(`wellbeing.countries.${code}`) });
  const countries = Object.keys(CRISIS_LINES)
    .map(optionFor)
    .sort((a, b) => a.label.localeCompare(b.label, i18n.language));

  const choose = code => {
    chooseHelpCountry(code);
    setUnfolded(false);
  };

  return (
    <Stack gap="sm">
      <Row gap="xs" wrap>
        <Row gap="sm" atLeast={100}>
          <Icon name="location-outline" color="secondary" />
          <Text aria-live="polite" variant="smallStrong" grow>
            {optionFor(country).label}
          </Text>
        </Row>
        <Button
          small
          variant="plain"
          aria-expanded={unfolded}
          label={t('wellbeing.help.changeCountry')}
          onPress={() => setUnfolded(!unfolded)}
        />
      </Row>
      {unfolded && (
        <ChipsField
          label={t('wellbeing.help.whereAreYou')}
          options={[...countries, optionFor(ELSEWHERE)]}
          value={country}
          onChange={choose}
        />
      )}
    </Stack>
  );
};

export default CountryChoice;
