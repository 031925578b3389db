import { freeSlots } from '@alento/domain/slots.js';
import { MINUTE } from '@alento/domain/time.js';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow.js';
import SlotGrid from '../booking/SlotGrid.jsx';
import { Card, Section } from '../ui/index.js';

/** The grid that clients would see. There is no `calendar` while the form has a problem. */
const SlotPreview = ({ calendar }) => {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const slots = calendar ? freeSlots(calendar, now) : [];
  const whyEmpty = t(calendar ? 'booking.grid.empty' : 'practice.preview.invalid');
  return (
    <Card compact>
      <Section
        title={t('practice.preview.title')}
        hint={slots.length > 0 ? t('practice.preview.count', { count: slots.length }) : whyEmpty}
      >
        {slots.length > 0 && <SlotGrid slots={slots} />}
      </Section>
    </Card>
  );
};

export default SlotPreview;
