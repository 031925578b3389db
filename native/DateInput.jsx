import { formatDate, localDate } from '@alento/domain/time.js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, Text } from 'react-native';
import { showError } from '../src/api/errors.js';
import { Tappable } from '../src/components/ui/index.js';

// The picker deals in instants. Picking at noon UTC keeps the day the same in every device zone.
const noonOf = date => (date ? new Date(`${date}T12:00:00Z`) : undefined);

/** A field that opens a dialog on Android, and wheels beneath itself on iOS. */
export const DateInput = ({ label, value, onChange, min, max, opensAt, boxStyle, textStyle }) => {
  const { t, i18n } = useTranslation();
  const [showsWheels, setShowsWheels] = useState(false);
  const shown = value ? formatDate(value, i18n.language, 'withYear') : t('common.chooseDate');

  const picker = {
    mode: 'date',
    display: 'spinner',
    timeZoneName: 'UTC',
    value: noonOf(value || opensAt),
    minimumDate: noonOf(min),
    maximumDate: noonOf(max),
    onValueChange: (event, picked) => onChange(localDate(picked, 'UTC')),
  };

  const toggleWheels = () => {
    // Wheels report only a turn, so the day they start on could not be chosen otherwise.
    if (!showsWheels && !value) onChange(opensAt);
    setShowsWheels(!showsWheels);
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') toggleWheels();
    else DateTimePickerAndroid.open({ ...picker, onError: showError });
  };

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[boxStyle, styles.box]}
      >
        <Text style={textStyle}>{shown}</Text>
      </Tappable>
      {showsWheels && <DateTimePicker {...picker} locale={i18n.language} />}
    </>
  );
};

const styles = StyleSheet.create({ box: { justifyContent: 'center' } });
