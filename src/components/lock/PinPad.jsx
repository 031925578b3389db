import { PIN_LENGTH } from '@alento/domain/pin.js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Row, Stack, Text } from '../ui/index.js';
import PinKey, { KEY_SIZE } from './PinKey.jsx';

const UPPER_DIGITS = [...'123456789'];

const Dots = ({ filled }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('privacy.lock.digitsTyped', { filled, length: PIN_LENGTH });
  return (
    <Row accessible role="img" aria-label={label} gap="lg">
      {Array.from({ length: PIN_LENGTH }, (_, place) => (
        <View key={place} style={[styles.dot, place < filled && styles.filled]} />
      ))}
    </Row>
  );
};

/**
 * Calls `onEntered(pin)` at the last digit, and starts over. It is no text field, so a shared
 * browser never offers to remember the PIN, and no system keyboard covers "Get help now".
 */
const PinPad = ({ title, heading = 2, hint, problem, extraKey, onEntered }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleRef = useRef(null);
  const [typed, setTyped] = useState('');
  useAnnouncement(problem);

  // With the focus inside the pad, a computer's keyboard types into it.
  useEffect(() => {
    if (Platform.OS === 'web') titleRef.current.focus();
  }, [title]);

  const add = digit => {
    const pin = typed + digit;
    const complete = pin.length === PIN_LENGTH;
    setTyped(complete ? '' : pin);
    if (complete) onEntered(pin);
  };
  const removeLast = () => setTyped(typed.slice(0, -1));
  const onKeyDown = ({ key }) => {
    if (/^\d$/.test(key)) add(key);
    if (key === 'Backspace') removeLast();
  };
  const keyFor = digit => <PinKey key={digit} label={digit} onPress={() => add(digit)} />;

  return (
    <Stack align="center" onKeyDown={onKeyDown}>
      <Text ref={titleRef} tabIndex={-1} variant="heading" heading={heading} center>
        {title}
      </Text>
      <Dots filled={typed.length} />
      <Text
        role="status"
        variant="small"
        color={problem ? 'danger' : 'secondary'}
        center
        style={styles.message}
      >
        {problem ?? hint}
      </Text>
      <Row wrap gap="none" style={styles.keys}>
        {UPPER_DIGITS.map(keyFor)}
        <View style={styles.extraKey}>{extraKey}</View>
        {keyFor('0')}
        <PinKey
          icon="backspace-outline"
          label={t('privacy.lock.removeDigit')}
          onPress={removeLast}
        />
      </Row>
    </Stack>
  );
};

const useStyles = themedStyles(colors => ({
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  filled: { backgroundColor: colors.primary },
  // Room for a problem, so that the keys do not move under the thumb.
  message: { minHeight: space.huge },
  keys: { width: 3 * KEY_SIZE + 2 * space.xxl, columnGap: space.xxl, rowGap: space.md },
  extraKey: { width: KEY_SIZE },
}));

export default PinPad;
