import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import { Icon, Tappable, Text } from '../ui/index.js';
import Field, { useInputLook } from './Field.jsx';
import OptionSheet from './OptionSheet.jsx';

/** Chooses one of many `options` in a searchable sheet. */
const SelectField = ({ label, hint, problem, options, value, onChange }) => {
  const { t } = useTranslation();
  const { boxStyle } = useInputLook(problem);
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value)?.label ?? t('common.choose');
  return (
    <Field label={label} hint={hint} problem={problem}>
      <Tappable
        aria-label={`${label}: ${chosen}`}
        onPress={() => setOpen(true)}
        style={[boxStyle, styles.box]}
      >
        <Text grow>{chosen}</Text>
        <Icon name="chevron-down" color="secondary" />
      </Tappable>
      {open && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

export default SelectField;
