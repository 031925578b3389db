import { formatDate, toIso } from '@alento/domain/time.js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

// The picker deals in instants. Picking at noon UTC keeps the day the same in every device zone.
const noonOf = date => (date ? new Date(`${date}T12:00:00Z`) : undefined);

export const DateInput = ({ label, value, onChange, min, max, opensAt, boxStyle, textStyle }) => {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDate(value, i18n.language, 'withYear') : t('common.chooseDate');

  const choose = (event, picked) => {
    // Android's dialog has closed itself; the wheels on iOS stay until the field is tapped again.
    setOpen(Platform.OS === 'ios');
    onChange(toIso(picked).slice(0, 10));
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[boxStyle, styles.box]}
      >
        <Text style={textStyle}>{shown}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          mode="date"
          display="spinner"
          locale={i18n.language}
          timeZoneName="UTC"
          value={noonOf(value || opensAt)}
          minimumDate={noonOf(min)}
          maximumDate={noonOf(max)}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ box: { justifyContent: 'center' } });
