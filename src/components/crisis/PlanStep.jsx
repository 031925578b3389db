import { Card, IconDisc, Row, Text } from '../ui/index.js';

const PlanStep = ({ icon, tone, title, children }) => (
  <Card>
    <Row>
      <IconDisc icon={icon} tone={tone} size={36} square />
      <Text variant="subheading" heading={2} grow>
        {title}
      </Text>
    </Row>
    {children}
  </Card>
);

export default PlanStep;
