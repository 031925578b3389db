import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { kindOf } from '../../config/noticeKinds.js';
import { useOpenTab } from '../useRoutes.js';

/** All that is needed to open a notice, as the text-only data that a system notification holds. */
export const targetOf = ({ kind, appointmentId, psychologistId }) => ({
  kind,
  subjectId: appointmentId ?? psychologistId ?? '',
});

/** Gives `open(target)`, which goes to the screen that a notice is about. */
export const useOpenNotice = () => {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return useCallback(
    target => {
      const { screen, tab } = kindOf(target);
      if (tab) openTab(tab);
      else navigation.navigate(screen, target.subjectId ? { id: target.subjectId } : undefined);
    },
    [navigation, openTab],
  );
};
