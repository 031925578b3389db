import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, space } from '../../theme/index.js';
import { Chip } from '../ui/index.js';
import ChoiceSheet from './ChoiceSheet.jsx';
import PriceSheet from './PriceSheet.jsx';

const SHEETS = {
  specialty: { fields: ['specialty'], Sheet: ChoiceSheet },
  approach: { fields: ['approach'], Sheet: ChoiceSheet },
  language: { fields: ['language'], Sheet: ChoiceSheet },
  price: { fields: ['minPriceCents', 'maxPriceCents'], Sheet: PriceSheet },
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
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
      </ScrollView>
      {OpenSheet && <OpenSheet name={open} filters={filters} onApply={apply} onClose={close} />}
    </>
  );
};

const styles = StyleSheet.create({
  // Runs to the screen's edges, with room above and below for the keyboard's focus ring.
  bar: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: GUTTER, paddingVertical: space.xs },
});

export default FilterBar;
