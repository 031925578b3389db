import { CODE_LENGTH } from '@alento/domain/schemas/credentials.js';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { themedStyles } from '../../theme/index.js';
import Field, { useInputLook } from '../forms/Field.jsx';
import { Row, Text } from '../ui/index.js';

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

// Digits typed or pasted after a full code begin a new one.
const codeIn = (typed, before) => {
  const digits = typed.replace(/\D/g, '');
  const startsOver = before.length === CODE_LENGTH && digits.length > CODE_LENGTH;
  return (startsOver ? digits.replace(before, '') : digits).slice(0, CODE_LENGTH);
};

/**
 * Boxes drawn under one unseen input, so that pasting, autofill and screen readers all meet an
 * ordinary field. `onFilled` must keep its identity between renders.
 */
const CodeField = ({ label, hint, problem, value, onChange, onFilled, ...input }) => {
  const styles = useStyles();
  const { boxStyle, textStyle } = useInputLook(problem);
  const [focused, setFocused] = useState(false);
  const caret = focused && Math.min(value.length, CODE_LENGTH - 1);

  useEffect(() => {
    if (value.length === CODE_LENGTH) onFilled?.();
  }, [value, onFilled]);

  return (
    <Field label={label} hint={hint} problem={problem}>
      <View>
        <Row aria-hidden gap="sm">
          {PLACES.map(place => (
            <View
              key={place}
              style={[
                boxStyle,
                styles.box,
                place < value.length && !problem && styles.filled,
                place === caret && styles.caret,
              ]}
            >
              <Text variant="heading" color="deep" maxFontSizeMultiplier={1.5}>
                {value[place]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          value={value}
          onChangeText={typed => onChange(codeIn(typed, value))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, textStyle, styles.unseen]}
          {...input}
        />
      </View>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  box: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
  filled: { borderColor: colors.primary, backgroundColor: colors.tint },
  caret: { borderWidth: 3, borderColor: colors.deep },
  // iOS gives no touches to a view that is fully transparent.
  unseen: { opacity: Platform.select({ web: 0, default: 0.02 }) },
}));

export default CodeField;
