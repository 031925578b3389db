import { IconDisc, Row, Stack, Text } from '../ui/index.js';

/** One statement in a list of them. */
const Point = ({ icon, tone, title, text, ...row }) => (
  <Row align={title ? 'flex-start' : 'center'} {...row}>
    <IconDisc icon={icon} tone={tone} size={36} square />
    <Stack gap="none" grow>
      {title && <Text variant="smallStrong">{title}</Text>}
      <Text variant="small" color={title ? 'secondary' : 'text'}>
        {text}
      </Text>
    </Stack>
  </Row>
);

export default Point;
