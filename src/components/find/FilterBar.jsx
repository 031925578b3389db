import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../ui/index.js';
import ChoiceSheet from './ChoiceSheet.jsx';
import PriceSheet from './PriceSheet.jsx';

const SHEETS = {
  specialty: { fields: ['specialty'], Sheet: ChoiceSheet },
  approach: { fields: ['approach'], Sheet: ChoiceSheet },
  price: { fields: ['minPriceCents', 'maxPriceCents'], Sheet: PriceSheet },
  language: { fields: ['language'], Sheet: ChoiceSheet },
};

const FilterBar = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(null);
  const OpenSheet = SHEETS[open]?.Sheet;
  const close = () => setOpen(null);

  const apply = changes => {
    onChange(changes);
    close();
  };

  return (
    <>
      <Row gap="sm" wrap>
        {Object.entries(SHEETS).map(([name, { fields }]) => (
          <Chip
            key={name}
            role="button"
            label={t(`psychologists.filters.${name}`)}
            endIcon="chevron-down"
            selected={fields.flatMap(field => filters[field] ?? []).length > 0}
            onPress={() => setOpen(name)}
          />
        ))}
        <Chip
          label={t('psychologists.filters.availableThisWeek')}
          selected={filters.availableThisWeek}
          onPress={() =>
            onChange({ availableThisWeek: filters.availableThisWeek ? undefined : true })
          }
        />
      </Row>
      {OpenSheet && <OpenSheet name={open} filters={filters} onApply={apply} onClose={close} />}
    </>
  );
};

export default FilterBar;
