import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../ui/index.js';
import ReachButton, { callLink, textLink } from './ReachButton.jsx';

/** Someone to reach: a name over buttons that show the number they call or text. */
const Helpline = ({ name, hint, phone, sms, smsBody, variant }) => {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Text variant="strong">{name}</Text>
        {hint && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )}
      </Stack>
      <Row gap="sm" align="flex-start" wrap>
        {phone && (
          <ReachButton
            variant={variant}
            icon="call"
            label={t('wellbeing.help.call', { phone })}
            link={callLink(phone)}
            address={phone}
          />
        )}
        {sms && (
          <ReachButton
            variant="danger"
            icon="chatbubble-outline"
            label={t(smsBody ? 'wellbeing.help.textWord' : 'wellbeing.help.text', { sms, smsBody })}
            link={textLink(sms, smsBody)}
            address={sms}
          />
        )}
      </Row>
    </Stack>
  );
};

export default Helpline;
