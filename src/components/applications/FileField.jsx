import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { showToast } from '../../store/toast.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import Field, { useInputLook } from '../forms/Field.jsx';
import { Icon, Stack, Tappable, Text } from '../ui/index.js';

/**
 * Holds the file that `pick` gives. `saved` is `{ name, previewUri? }` for a file that the server
 * has already, and which stays unless another is picked.
 */
const FileField = ({ label, hint, problem, icon, pick, saved, value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { boxStyle } = useInputLook(problem);
  const file = value
    ? { name: value.name, previewUri: value.type?.startsWith('image/') ? value.uri : null }
    : saved;
  const action = t(file ? 'psychologists.form.replaceFile' : 'psychologists.form.chooseFile');

  const choose = () =>
    pick().then(
      picked => picked && onChange(picked),
      () => showToast(t('psychologists.form.pickFailed'), { tone: 'danger' }),
    );

  return (
    <Field label={label} hint={hint} problem={problem}>
      <Tappable
        aria-label={[label, file?.name, action].filter(Boolean).join(', ')}
        onPress={choose}
        style={[boxStyle, styles.box, !file && styles.vacant]}
      >
        <View style={styles.preview}>
          {file?.previewUri ? (
            <Image alt="" source={{ uri: file.previewUri }} style={styles.preview} />
          ) : (
            <Icon name={icon} size={26} color="deep" />
          )}
        </View>
        <Stack gap="none" atLeast={84}>
          {file && <Text numberOfLines={3}>{file.name}</Text>}
          <Text variant="smallStrong" color="link">
            {action}
          </Text>
        </Stack>
        {file && !problem && <Icon name="checkmark-circle" size={22} color="success" />}
      </Tappable>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  vacant: { borderStyle: 'dashed' },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 70,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
}));

export default FileField;
