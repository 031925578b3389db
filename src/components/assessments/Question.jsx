import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Icon, Stack, Tappable, Text } from '../ui/index.js';

const Question = ({ stem, text, options, value, onChange }) => {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <>
      <Stack gap="sm">
        <Text color="secondary">{stem}</Text>
        <Text aria-live="polite" variant="heading" heading={2}>
          {text}
        </Text>
      </Stack>
      <Stack role="radiogroup" aria-label={text} gap="sm">
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && styles.chosen]}
            >
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                color={chosen ? 'primary' : 'fieldBorder'}
              />
              <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'deep' : 'text'} grow>
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </Stack>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
}));

export default Question;
