import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { Button, Card, Section } from '../ui/index.js';
import DecisionSheet from './DecisionSheet.jsx';

const BUTTONS = {
  approve: { variant: 'primary', icon: 'checkmark' },
  reject: { variant: 'danger', icon: 'close' },
  suspend: { variant: 'danger', icon: 'pause' },
  reinstate: { variant: 'outline', icon: 'play' },
};

/** `onOutdated` is called when the server holds a newer version than the one shown. */
const Decisions = ({ application, onOutdated }) => {
  const { t } = useTranslation();
  const [deciding, setDeciding] = useState(null);
  const { status, revision, openDecisions } = application;
  const close = () => setDeciding(null);

  const startOver = error => {
    close();
    showError(error);
    onOutdated();
  };

  return (
    <Card>
      <Section
        title={t('psychologists.review.decision')}
        hint={t(`psychologists.decisionHints.${revision ? 'revision' : status}`)}
      >
        {openDecisions.map(decision => (
          <Button
            key={decision}
            {...BUTTONS[decision]}
            label={t(`psychologists.decisions.${decision}.action`)}
            onPress={() => setDeciding(decision)}
          />
        ))}
      </Section>
      {deciding && (
        <DecisionSheet
          application={application}
          decision={deciding}
          onOutdated={startOver}
          onClose={close}
        />
      )}
    </Card>
  );
};

export default Decisions;
