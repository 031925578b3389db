import { useTranslation } from 'react-i18next';
import { useStaffActions } from '../../api/services/privacy.js';
import List from '../../components/layout/List.jsx';
import Screen from '../../components/layout/Screen.jsx';
import StaffActionCard from '../../components/privacy/StaffActionCard.jsx';
import { Callout, Placeholder } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';

const StaffRecord = () => {
  const { t } = useTranslation();
  const actions = useStaffActions();
  const zone = useFormat().zone();
  return (
    <Screen scroll={false} title={t('privacy.staff.title')}>
      <List
        query={actions}
        header={<Callout icon="lock-closed" message={t('privacy.staff.hint', { zone })} />}
        renderItem={entry => <StaffActionCard entry={entry} />}
        empty={
          <Placeholder
            icon="receipt-outline"
            title={t('privacy.staff.emptyTitle')}
            hint={t('privacy.staff.emptyHint')}
          />
        }
      />
    </Screen>
  );
};

export default StaffRecord;
