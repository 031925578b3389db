import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet.jsx';

/** Asks before the screen is left, while `active`. Other props word the ConfirmSheet. */
const LeaveGuard = ({ active = true, ...question }) => {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(active, ({ data }) => setHeldAction(data.action));
  return (
    heldAction && (
      <ConfirmSheet
        destructive
        onConfirm={() => navigation.dispatch(heldAction)}
        onClose={() => setHeldAction(null)}
        {...question}
      />
    )
  );
};

export default LeaveGuard;
