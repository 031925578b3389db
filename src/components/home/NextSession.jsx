import { useTranslation } from 'react-i18next';
import DetailsLink from '../sessions/DetailsLink.jsx';
import JoinWhenOpen from '../sessions/JoinWhenOpen.jsx';
import SessionHeading from '../sessions/SessionHeading.jsx';
import SessionStatus from '../sessions/SessionStatus.jsx';
import { Card, Row, Section } from '../ui/index.js';
import Countdown from './Countdown.jsx';

const NextSession = ({ session }) => {
  const { t } = useTranslation();
  return (
    <Card tinted compact>
      <Section
        gap="sm"
        title={t('booking.home.nextSession')}
        action={<DetailsLink id={session.id} />}
      >
        <SessionHeading session={session} />
      </Section>
      <Countdown to={session.startsAt}>
        <Row>
          <SessionStatus session={session} />
        </Row>
      </Countdown>
      <JoinWhenOpen session={session} />
    </Card>
  );
};

export default NextSession;
