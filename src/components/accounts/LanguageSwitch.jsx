import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { LANGUAGE_NAMES } from '../../config/i18n.js';
import { chooseLanguage } from '../../store/language.js';
import ChipsField from '../forms/ChipsField.jsx';
import { Button, Sheet } from '../ui/index.js';

export const LANGUAGE_OPTIONS = APP_LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

const LanguageSwitch = () => {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('accounts.fields.language');
  const current = LANGUAGE_NAMES[i18n.language];

  const choose = language => {
    setOpen(false);
    return chooseLanguage(language).catch(showError);
  };

  return (
    <>
      <Button
        small
        variant="tinted"
        icon="language-outline"
        label={current}
        aria-label={`${title}: ${current}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ChipsField
            groupLabel={title}
            options={LANGUAGE_OPTIONS}
            value={i18n.language}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
};

export default LanguageSwitch;
