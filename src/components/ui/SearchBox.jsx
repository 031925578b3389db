import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { radius, space, themedStyles, typography, useColors } from '../../theme/index.js';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';

const SearchBox = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().secondary}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" color="secondary" />
      </View>
      {value !== '' && (
        <IconButton
          plain
          icon="close-circle"
          color="secondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  box: { justifyContent: 'center' },
  input: {
    ...typography.body,
    lineHeight: undefined,
    minHeight: 52,
    paddingHorizontal: 46,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    color: colors.text,
    backgroundColor: colors.card,
  },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
}));

export default SearchBox;
