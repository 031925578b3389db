import { useTranslation } from 'react-i18next';
import { useInstallation } from '../../api/services/installation.js';
import { useFormat } from '../../hooks/useFormat.js';
import { toggled } from '../forms/ChipsField.jsx';
import { Button, Chip, Row } from '../ui/index.js';

/** Each choice made in a sheet, as a chip that removes it. */
const ChosenFilters = ({ filters, onChange, onClear }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useInstallation().data?.currency;
  const price = priceCents =>
    currency ? format.price({ priceCents, currency }) : priceCents / 100;

  const labelsByFilter = {
    specialty: id => t(`common.specialties.${id}`),
    approach: id => t(`common.approaches.${id}`),
    language: id => t(`common.languages.${id}`),
    minPriceCents: cents => t('psychologists.filters.fromPrice', { price: price(cents) }),
    maxPriceCents: cents => t('psychologists.filters.upToPrice', { price: price(cents) }),
  };
  const chosen = Object.entries(labelsByFilter).flatMap(([name, labelOf]) =>
    [filters[name] ?? []].flat().map(value => ({ name, value, label: labelOf(value) })),
  );
  const remove = ({ name, value }) =>
    onChange({ [name]: Array.isArray(filters[name]) ? toggled(filters[name], value) : undefined });

  if (chosen.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {chosen.map(choice => (
        <Chip
          key={choice.label}
          role="button"
          selected
          label={choice.label}
          aria-label={t('psychologists.filters.remove', { filter: choice.label })}
          endIcon="close"
          onPress={() => remove(choice)}
        />
      ))}
      <Button small variant="plain" label={t('psychologists.filters.clearAll')} onPress={onClear} />
    </Row>
  );
};

export default ChosenFilters;
