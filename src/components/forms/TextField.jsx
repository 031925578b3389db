import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { space, useColors } from '../../theme/index.js';
import { IconButton, Text } from '../ui/index.js';
import Field, { useInputLook } from './Field.jsx';

/** `limit` shows a counter and cuts nothing off. `secret` adds a button that reveals the text. */
const TextField = ({
  label,
  hint,
  problem,
  value,
  onChange,
  limit,
  secret,
  multiline,
  grow,
  style,
  ...input
}) => {
  const { t } = useTranslation();
  const { boxStyle, textStyle } = useInputLook(problem);
  const [revealed, setRevealed] = useState(false);
  const counter = limit && (
    <Text
      variant="small"
      color={value.length > limit ? 'danger' : 'secondary'}
    >{`${value.length}/${limit}`}</Text>
  );
  return (
    <Field label={label} hint={hint} problem={problem} counter={counter} grow={grow}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          value={value}
          onChangeText={onChange}
          multiline={multiline}
          // iOS lifts a text view above the keyboard only if it does not scroll by itself.
          scrollEnabled={!multiline}
          secureTextEntry={secret && !revealed}
          // On a shared device the browser must not offer what the last person wrote.
          autoComplete="off"
          autoCapitalize={secret ? 'none' : undefined}
          autoCorrect={!secret}
          placeholderTextColor={useColors().secondary}
          style={[
            boxStyle,
            textStyle,
            multiline && styles.multiline,
            secret && styles.secret,
            style,
          ]}
          {...input}
        />
        {secret && (
          <IconButton
            plain
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="secondary"
            label={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
  secret: { paddingRight: 52 },
  reveal: { position: 'absolute', top: space.xs, right: space.xs },
});

export default TextField;
