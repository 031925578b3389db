import { credentialFileName } from '@alento/domain/schemas/applications.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useCredential } from '../../api/services/applications.js';
import { ports } from '../../ports/index.js';
import { showToast } from '../../store/toast.js';
import { radius, themedStyles } from '../../theme/index.js';
import Loaded from '../layout/Loaded.jsx';
import { Button, Callout, Skeleton } from '../ui/index.js';

const useLocalUri = (type, bytes) => {
  const [uri, setUri] = useState(null);
  useEffect(() => {
    const held = ports.documents.hold({ type, bytes });
    setUri(held.uri);
    return held.release;
  }, [type, bytes]);
  return uri;
};

const Picture = ({ uri, label }) => (
  <Image
    aria-label={label}
    accessible
    source={{ uri }}
    resizeMode="contain"
    style={StyleSheet.absoluteFill}
  />
);

const Preview = ({ Viewer, type, bytes }) => {
  const { t } = useTranslation();
  const uri = useLocalUri(type, bytes);
  return (
    <View style={useStyles().preview}>
      {uri && <Viewer uri={uri} label={t('psychologists.fields.credential')} />}
    </View>
  );
};

const CredentialFile = ({ url, type }) => {
  const { t } = useTranslation();
  const Viewer = type === 'application/pdf' ? ports.documents.PdfFrame : Picture;
  const save = bytes =>
    ports
      .saveFile({ name: credentialFileName(type), type, bytes })
      .catch(() => showToast(t('psychologists.credential.saveFailed'), { tone: 'danger' }));

  return (
    <Loaded query={useCredential(url)} skeleton={<Skeleton rows={1} height={320} />}>
      {bytes => (
        <>
          {Viewer ? (
            <Preview Viewer={Viewer} type={type} bytes={bytes} />
          ) : (
            <Callout icon="document-text" message={t('psychologists.credential.noPreview')} />
          )}
          <Button
            small
            variant="tinted"
            icon="open-outline"
            label={t('psychologists.credential.save')}
            onPress={() => save(bytes)}
          />
        </>
      )}
    </Loaded>
  );
};

const useStyles = themedStyles(colors => ({
  preview: {
    aspectRatio: 1.2,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.muted,
  },
}));

export default CredentialFile;
