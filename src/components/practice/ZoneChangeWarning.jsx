import { afterZoneChange } from '@alento/domain/series.js';
import { useTranslation } from 'react-i18next';
import { useAvailability } from '../../api/services/availability.js';
import { useOpenSeries } from '../../api/services/series.js';
import { useUser } from '../../store/account.js';
import SeriesAtRisk from '../series/SeriesAtRisk.jsx';
import { Callout } from '../ui/index.js';

/** What moving to `timeZone` would do to a psychologist's hours and series. */
const ZoneChangeWarning = ({ timeZone }) => {
  const { t } = useTranslation();
  const { data: hours } = useAvailability();
  const { data: open = [] } = useOpenSeries();
  if (timeZone === useUser().timeZone) return null;
  return (
    <>
      <Callout message={t('practice.zoneChange')} />
      <SeriesAtRisk series={hours ? afterZoneChange(open, hours, timeZone).lost : []} />
    </>
  );
};

export default ZoneChangeWarning;
