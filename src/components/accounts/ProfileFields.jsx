import { ADULT_AGE } from '@alento/domain/policy.js';
import { formatZone, inhabitedZones } from '@alento/domain/time.js';
import { listedDeviceZone } from '@alento/domain/zones.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useFormat.js';
import { now } from '../../store/clock.js';
import ChipsField from '../forms/ChipsField.jsx';
import DateField from '../forms/DateField.jsx';
import SelectField from '../forms/SelectField.jsx';
import TextField from '../forms/TextField.jsx';
import { LANGUAGE_OPTIONS } from './LanguageSwitch.jsx';

const TYPICAL_BIRTH_DATE = '1995-01-01';

const zoneOptions = first =>
  [...new Set([first, listedDeviceZone(), ...inhabitedZones(), 'UTC'])].map(zone => ({
    value: zone,
    label: formatZone(zone, now()),
    hint: zone.replace(/_/g, ' '),
    keywords: zone,
  }));

const ProfileFields = ({ form, role }) => {
  const { t } = useTranslation();
  const today = useToday();
  const firstZone = form.initialValues.timeZone;
  const zones = useMemo(() => zoneOptions(firstZone), [firstZone]);
  return (
    <>
      <TextField
        {...form.field('displayName')}
        label={t('accounts.fields.displayName')}
        hint={t(`accounts.fields.displayNameHint.${role}`)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {role !== 'reviewer' && (
        <DateField
          {...form.field('birthDate')}
          label={t('accounts.fields.birthDate')}
          hint={t('accounts.fields.birthDateHint', { age: ADULT_AGE })}
          opensAt={TYPICAL_BIRTH_DATE}
          max={today}
        />
      )}
      <SelectField
        {...form.field('timeZone')}
        label={t('accounts.fields.timeZone')}
        hint={t('accounts.fields.timeZoneHint')}
        options={zones}
      />
      <ChipsField
        {...form.field('language')}
        label={t('accounts.fields.language')}
        options={LANGUAGE_OPTIONS}
      />
    </>
  );
};

export default ProfileFields;
