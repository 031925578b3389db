import { memo } from 'react';
import { View } from 'react-native';
import { fonts, radius, space, themedStyles } from '../../theme/index.js';
import { Row, Stack, Text } from '../ui/index.js';
import { parseMarkdown } from './parseMarkdown.js';
import Spans from './Spans.jsx';

const Paragraph = ({ node }) => (
  <Text variant="prose" selectable>
    <Spans nodes={node.children} />
  </Text>
);

// The screen's title and the item's come first, so the text's own headings start at level 3.
const Heading = ({ node }) => {
  const major = ['h1', 'h2'].includes(node.tag);
  return (
    <Text
      variant={major ? 'heading' : 'subheading'}
      heading={major ? 3 : 4}
      style={useStyles().heading}
    >
      <Spans nodes={node.children} />
    </Text>
  );
};

const Points = ({ node: { type, start = 1, children } }) => {
  const styles = useStyles();
  return (
    <Stack role="list" gap="sm">
      {children.map((point, place) => (
        <Row key={place} role="listitem" align="flex-start" gap="sm">
          <Text variant="prose" color="link" center style={styles.marker}>
            {type === 'ordered_list' ? `${Number(start) + place}.` : '•'}
          </Text>
          <Blocks nodes={point.children} gap="sm" grow />
        </Row>
      ))}
    </Stack>
  );
};

const Quote = ({ node }) => <Blocks nodes={node.children} style={useStyles().quote} />;

const Rule = () => <View role="separator" style={useStyles().rule} />;

const BLOCKS = {
  paragraph: Paragraph,
  heading: Heading,
  bullet_list: Points,
  ordered_list: Points,
  blockquote: Quote,
  hr: Rule,
};

const Blocks = ({ nodes, ...stack }) => (
  <Stack gap="lg" {...stack}>
    {nodes.map((node, place) => {
      const Block = BLOCKS[node.type];
      return <Block key={place} node={node} />;
    })}
  </Stack>
);

const Markdown = ({ text, language }) => <Blocks nodes={parseMarkdown(text)} lang={language} />;

const useStyles = themedStyles(colors => ({
  heading: { marginTop: space.sm },
  marker: { flexShrink: 0, minWidth: space.xl, fontFamily: fonts.semibold },
  quote: {
    padding: space.lg,
    borderRadius: radius.md,
    borderLeftWidth: 4,
    borderLeftColor: colors.accent,
    backgroundColor: colors.tint,
  },
  rule: { height: 1, marginVertical: space.sm, backgroundColor: colors.fieldBorder },
}));

export default memo(Markdown);
