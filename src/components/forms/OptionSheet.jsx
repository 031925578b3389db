import { matchesSearch } from '@alento/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox, Sheet, Text } from '../ui/index.js';
import OptionList from './OptionList.jsx';

const MOST_SHOWN = 40;

/** An option is `{ value, label, hint?, keywords? }`; all its text is searched. */
const OptionSheet = ({ title, options, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = options.filter(({ label, hint = '', keywords = '' }) =>
    matchesSearch(`${label} ${hint} ${keywords}`, search),
  );

  const choose = chosen => {
    onChange(chosen);
    onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      pinned={<SearchBox label={t('common.search')} value={search} onChange={setSearch} />}
    >
      <OptionList
        label={title}
        options={found.slice(0, MOST_SHOWN)}
        value={value}
        onChange={choose}
      />
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text variant="small" color="secondary" center>
          {t(found.length === 0 ? 'common.nothingFound' : 'common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
};

export default OptionSheet;
