import { priceAsTyped } from '@alento/domain/money.js';
import { priceRangeFormSchema } from '@alento/domain/schemas/psychologists.js';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm.js';
import PriceField from '../forms/PriceField.jsx';
import { Button, Row, Sheet, Text } from '../ui/index.js';

const PriceSheet = ({ filters, onApply, onClose }) => {
  const { t, i18n } = useTranslation();
  const typed = cents => (cents === undefined ? '' : priceAsTyped(cents, i18n.language));
  const form = useForm({
    schema: priceRangeFormSchema,
    initialValues: {
      minPriceCents: typed(filters.minPriceCents),
      maxPriceCents: typed(filters.maxPriceCents),
    },
    onSubmit: ({ minPriceCents, maxPriceCents }) => onApply({ minPriceCents, maxPriceCents }),
  });

  return (
    <Sheet
      title={t('psychologists.filters.price')}
      onClose={onClose}
      footer={<Button label={t('psychologists.filters.apply')} onPress={form.submitForm} />}
    >
      <Text variant="small" color="secondary">
        {t('psychologists.filterHints.price')}
      </Text>
      <Row align="flex-start">
        {Object.keys(form.values).map(name => (
          <PriceField
            key={name}
            grow
            label={t(`psychologists.filters.${name}`)}
            onSubmitEditing={form.submitForm}
            {...form.field(name)}
          />
        ))}
      </Row>
    </Sheet>
  );
};

export default PriceSheet;
