import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section, Segments, Text } from '../ui/index.js';
import CredentialFile from './CredentialFile.jsx';

const VERSIONS = ['revised', 'approved'];

/** The credential to decide on. With a revision, the approved one is a tap away, to compare. */
const Credentials = ({ application }) => {
  const { t } = useTranslation();
  const [version, setVersion] = useState('revised');
  const { revision } = application;
  const { credentialFileUrl, credentialType } =
    revision && version === 'revised' ? revision : application;

  return (
    <Card>
      <Section
        title={t('psychologists.fields.credential')}
        hint={t('psychologists.credential.hint')}
      >
        {revision && (
          <Segments
            label={t('psychologists.fields.credential')}
            options={VERSIONS.map(value => ({
              value,
              label: t(`psychologists.credentialVersions.${value}`),
            }))}
            value={version}
            onChange={setVersion}
          />
        )}
        {credentialFileUrl ? (
          <CredentialFile key={credentialFileUrl} url={credentialFileUrl} type={credentialType} />
        ) : (
          <Text color="secondary">{t('psychologists.credential.none')}</Text>
        )}
      </Section>
    </Card>
  );
};

export default Credentials;
