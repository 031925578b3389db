import { Linking, Platform, Text } from 'react-native';
import { showError } from '../../api/errors.js';
import { fonts, themedStyles } from '../../theme/index.js';

const BREAKS = { softbreak: ' ', hardbreak: '\n' };

const linkTo = Platform.select({
  // The other site is not told that its visitor came from here.
  web: href => ({ href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }),
  default: href => ({
    role: 'link',
    onPress: () => Linking.openURL(href).catch(() => showError({ code: 'link_not_opened' })),
  }),
});

/** The words of one block. React Native's bare Text lets each span inherit the block's type. */
const Spans = ({ nodes }) => {
  const styles = useStyles();
  return nodes.map(({ type, text, href, children }, place) =>
    children.length === 0 ? (
      (BREAKS[type] ?? text)
    ) : (
      <Text key={place} style={styles[type]} {...(href && linkTo(href))}>
        <Spans nodes={children} />
      </Text>
    ),
  );
};

const useStyles = themedStyles(colors => ({
  strong: { fontFamily: fonts.semibold },
  // iOS does not slant a font that has no italic file.
  em: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
  s: { textDecorationLine: 'line-through' },
  link: { color: colors.link, textDecorationLine: 'underline' },
}));

export default Spans;
