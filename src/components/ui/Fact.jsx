import IconDisc from './IconDisc.jsx';
import Row from './Row.jsx';
import Stack from './Stack.jsx';
import Text from './Text.jsx';

/** A label over its value. */
const Fact = ({ icon, label, value, hint }) => (
  <Row align="flex-start">
    {icon && <IconDisc icon={icon} size={36} square />}
    <Stack gap="none" grow>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
      {hint && (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  </Row>
);

export default Fact;
