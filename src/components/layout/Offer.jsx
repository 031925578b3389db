import { Card, IconDisc, Row, Text } from '../ui/index.js';

/** A card that suggests a next step and gives the reason. Children are its buttons. */
const Offer = ({ icon, tone, title, message, children }) => (
  <Card compact>
    <Row>
      <IconDisc icon={icon} tone={tone} />
      <Text variant="strong" heading={2} grow>
        {title}
      </Text>
    </Row>
    <Text variant="small" color="secondary">
      {message}
    </Text>
    <Row gap="sm" wrap>
      {children}
    </Row>
  </Card>
);

export default Offer;
