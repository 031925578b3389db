import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileOptions } from '../../hooks/psychologists/useProfileOptions.js';
import ChipsField from '../forms/ChipsField.jsx';
import { Button, Sheet, Text } from '../ui/index.js';

const ANY = 'any';

/** `name` is 'specialty', which takes several choices, 'approach' or 'language'. */
const ChoiceSheet = ({ name, filters, onApply, onClose }) => {
  const { t } = useTranslation();
  const options = useProfileOptions()[name];
  const [chosen, setChosen] = useState(filters[name] ?? ANY);
  const title = t(`psychologists.filters.${name}`);
  const any = { value: ANY, label: t('psychologists.filters.any') };
  const apply = () => onApply({ [name]: chosen === ANY ? undefined : chosen });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('psychologists.filters.apply')} onPress={apply} />}
    >
      <Text variant="small" color="secondary">
        {t(`psychologists.filterHints.${name}`)}
      </Text>
      <ChipsField
        groupLabel={title}
        options={Array.isArray(chosen) ? options : [any, ...options]}
        value={chosen}
        onChange={setChosen}
      />
    </Sheet>
  );
};

export default ChoiceSheet;
