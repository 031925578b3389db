import { useTranslation } from 'react-i18next';
import ZoneOffer from '../../components/accounts/ZoneOffer.jsx';
import ApplicationStatus from '../../components/applications/ApplicationStatus.jsx';
import Loaded from '../../components/layout/Loaded.jsx';
import Screen from '../../components/layout/Screen.jsx';
import InboxBell from '../../components/notifications/InboxBell.jsx';
import AgendaControls from '../../components/practice/AgendaControls.jsx';
import AgendaDays from '../../components/practice/AgendaDays.jsx';
import HoursInvite from '../../components/practice/HoursInvite.jsx';
import SeriesList from '../../components/series/SeriesList.jsx';
import { useAgendaPeriod } from '../../hooks/sessions/useAgendaPeriod.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';

const Agenda = () => {
  const { t } = useTranslation();
  const period = useAgendaPeriod();
  const columns = useWideWindow() ? 2 : 1;
  return (
    <Screen width="wide" title={t('common.tabs.Agenda')} actions={<InboxBell />}>
      <ApplicationStatus />
      <HoursInvite />
      <ZoneOffer />
      <SeriesList
        columns={columns}
        status="requested"
        title={t('practice.agenda.requests')}
        hint={t('practice.agenda.requestsHint')}
      />
      <AgendaControls period={period} />
      <Loaded query={period.week}>
        {({ sessions }) => <AgendaDays dates={period.dates} sessions={sessions} />}
      </Loaded>
      <SeriesList columns={columns} status="accepted" title={t('booking.series.title')} />
    </Screen>
  );
};

export default Agenda;
