import { matchesSearch } from '@alento/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, MenuRow, SearchBox, Sheet, Text } from '../ui/index.js';

const MOST_SHOWN = 40;

/** An option is `{ value, label, hint?, keywords? }`; all its text is searched. */
const OptionSheet = ({ title, options, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = options.filter(({ label, hint = '', keywords = '' }) =>
    matchesSearch(`${label} ${hint} ${keywords}`, search),
  );

  const choose = option => {
    onChange(option.value);
    onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      pinned={<SearchBox label={t('common.search')} value={search} onChange={setSearch} />}
    >
      <View role="radiogroup" aria-label={title}>
        {found.slice(0, MOST_SHOWN).map(option => (
          <MenuRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            hint={option.hint}
            end={
              option.value === value && <Icon name="checkmark-circle" size={22} color="primary" />
            }
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text variant="small" color="secondary" center>
          {t(found.length === 0 ? 'common.nothingFound' : 'common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
};

export default OptionSheet;
