import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { ports } from '../../ports/index.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import Intro from '../layout/Intro.jsx';
import { Button, Card, Row, Text } from '../ui/index.js';

const RecoveryCodes = ({ codes, onDone }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  const save = () =>
    ports
      .saveFile({
        name: 'alento-recovery-codes.txt',
        type: 'text/plain',
        bytes: new TextEncoder().encode(`${codes.join('\n')}\n`).buffer,
      })
      .catch(showError);

  return (
    <>
      <Intro
        icon="key-outline"
        title={t('accounts.recovery.title')}
        message={t('accounts.recovery.message')}
      />
      <Card compact>
        <Row role="list" gap="sm" wrap>
          {codes.map(code => (
            <Text
              key={code}
              role="listitem"
              variant="smallStrong"
              selectable
              center
              style={styles.code}
            >
              {code}
            </Text>
          ))}
        </Row>
        <Button
          variant="outline"
          icon="download-outline"
          label={t('accounts.recovery.save')}
          onPress={save}
        />
      </Card>
      <Button label={t('accounts.recovery.done')} onPress={onDone} />
    </>
  );
};

const useStyles = themedStyles(colors => ({
  code: {
    flexGrow: 1,
    flexBasis: 150,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.muted,
  },
}));

export default RecoveryCodes;
