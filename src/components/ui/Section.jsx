import Row from './Row.jsx';
import Stack from './Stack.jsx';
import Text from './Text.jsx';

const Section = ({ title, hint, action, children, ...props }) => (
  <Stack {...props}>
    <Row gap="xs" wrap>
      <Stack gap="xs" atLeast={124}>
        <Text variant="subheading" heading={2}>
          {title}
        </Text>
        {hint && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )}
      </Stack>
      {action}
    </Row>
    {children}
  </Stack>
);

export default Section;
