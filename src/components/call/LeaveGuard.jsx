import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../layout/ConfirmSheet.jsx';

/** A stray swipe or press of Back must not hang up. */
const LeaveGuard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(true, ({ data }) => setHeldAction(data.action));
  return (
    heldAction && (
      <ConfirmSheet
        destructive
        title={t('call.leaveQuestion')}
        confirmLabel={t('call.leave')}
        keepLabel={t('call.stay')}
        onConfirm={() => navigation.dispatch(heldAction)}
        onClose={() => setHeldAction(null)}
      />
    )
  );
};

export default LeaveGuard;
