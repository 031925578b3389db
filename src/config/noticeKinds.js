// How each kind of notice looks, which screen or tab it opens, and which queries it makes stale.
const SESSION = {
  screen: 'SessionDetails',
  touches: ['appointments', 'series', 'slots'],
};
const VETTING = { touches: ['applications', 'availability'] };
const APPLICATION = { ...VETTING, screen: 'Application' };

const KINDS = {
  booked: { ...SESSION, icon: 'calendar-outline', tone: 'success' },
  rescheduled: { ...SESSION, icon: 'swap-horizontal-outline' },
  cancelled: { ...SESSION, icon: 'close-circle-outline', tone: 'warning' },
  absence_announced: { ...SESSION, icon: 'person-remove-outline', tone: 'warning' },
  reminder_24h: { ...SESSION, icon: 'alarm-outline', rings: true },
  reminder_1h: { ...SESSION, icon: 'alarm-outline', rings: true },
  test_reminder: { screen: 'NotificationSettings', icon: 'alarm-outline', rings: true },
  series_requested: { ...SESSION, icon: 'repeat-outline', tone: 'lavender' },
  series_accepted: { ...SESSION, icon: 'repeat-outline', tone: 'success' },
  series_declined: { ...SESSION, icon: 'repeat-outline', tone: 'neutral' },
  series_ended: { ...SESSION, icon: 'repeat-outline', tone: 'neutral' },
  series_skipped: { ...SESSION, icon: 'play-skip-forward-outline', tone: 'warning' },
  series_hour_shifts: { ...SESSION, icon: 'time-outline', tone: 'warning' },
  slot_opened: {
    screen: 'PsychologistDetail',
    touches: ['slots', 'psychologists'],
    icon: 'sparkles-outline',
    tone: 'lavender',
  },
  application_approved: {
    ...VETTING,
    tab: 'Availability',
    icon: 'ribbon-outline',
    tone: 'success',
  },
  application_rejected: { ...APPLICATION, icon: 'document-text-outline', tone: 'warning' },
  revision_approved: { ...APPLICATION, icon: 'ribbon-outline', tone: 'success' },
  revision_rejected: { ...APPLICATION, icon: 'document-text-outline', tone: 'warning' },
  profile_suspended: { ...VETTING, tab: 'Agenda', icon: 'pause-circle-outline', tone: 'warning' },
  profile_reinstated: { ...VETTING, tab: 'Agenda', icon: 'play-circle-outline', tone: 'success' },
};

// Also what an installed app makes of a kind that a newer server has added.
const PLAIN = { screen: 'Inbox', touches: [], icon: 'notifications-outline', tone: 'info' };

export const kindOf = ({ kind }) => ({ ...PLAIN, ...KINDS[kind] });
