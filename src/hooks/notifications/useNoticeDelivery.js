import { isReminder } from '@alento/domain/reminders.js';
import { toMs } from '@alento/domain/time.js';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { reportAlertFailure } from '../../api/errors.js';
import { followNotices } from '../../api/followNotices.js';
import { usePendingReminders } from '../../api/services/notices.js';
import { usePushPermission } from '../../api/services/push.js';
import { kindOf } from '../../config/noticeKinds.js';
import { ports } from '../../ports/index.js';
import { clearAlerts, scheduleAlerts, showAlertOnce } from '../../store/alerts.js';
import { useCurtain } from '../../store/curtain.js';
import { showToast } from '../../store/toast.js';
import { useNoticeWords } from './useNoticeWords.js';
import { targetOf, useOpenNotice } from './useOpenNotice.js';

const alertOf = (notice, words) => ({
  // A reminder has one id, whether the device's schedule or the server brings it.
  id: isReminder(notice) ? `${notice.kind}:${notice.appointmentId}` : notice.id,
  data: targetOf(notice),
  ...words,
});

/** Keeps the device's own schedule of reminders the same as the server's. */
export const useLocalReminders = () => {
  const wordsOf = useNoticeWords();
  const allowed = usePushPermission() === 'granted';
  const { data: reminders } = usePendingReminders({ enabled: allowed });
  useEffect(() => {
    if (!allowed || !reminders) return;
    const entries = reminders.map(reminder => ({
      alert: alertOf(reminder, wordsOf(reminder)),
      dueAt: toMs(reminder.dueAt),
    }));
    scheduleAlerts(entries).catch(reportAlertFailure);
  }, [allowed, reminders, wordsOf]);
};

/** Shows each notice as it arrives: through the system if it rings or the app is out of sight. */
export const useLiveNotices = () => {
  const wordsOf = useNoticeWords();
  const open = useOpenNotice();

  const present = async notice => {
    const words = wordsOf(notice);
    const needsSystem = kindOf(notice).rings || AppState.currentState === 'background';
    if (needsSystem && (await ports.push.permission()) === 'granted') {
      await showAlertOnce(alertOf(notice, words));
    } else {
      // A stray tap must not lead out of a call.
      const onPress = useCurtain.getState().inCall ? undefined : () => open(targetOf(notice));
      showToast(`${words.title}\n${words.body}`, { tone: 'info', onPress });
    }
  };

  // Held in a ref, so that a change of language does not drop the connection.
  const presenter = useRef(present);
  useEffect(() => {
    presenter.current = present;
  });
  useEffect(() => followNotices(notice => presenter.current(notice).catch(reportAlertFailure)), []);
  useEffect(() => ports.push.onTap(open), [open]);
};

/** For while nobody is signed in: the next person to hold the phone must see no reminder. */
export const useNoAlerts = () =>
  useEffect(() => {
    clearAlerts().catch(reportAlertFailure);
  }, []);
