import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { situationOf } from '../../call/call.js';
import { useWideWindow } from '../../hooks/useWideWindow.js';
import { ports } from '../../ports/index.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Avatar, Row, Tag, Text } from '../ui/index.js';
import OwnPicture from './OwnPicture.jsx';
import Waiting from './Waiting.jsx';

const NamePlate = ({ name, sending }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="status" aria-live="polite" gap="xs" wrap style={styles.plate}>
      <Text variant="label" color="onStage" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {!sending.audio && <Tag tone="danger" icon="mic-off" label={t('call.peerMuted')} />}
      {!sending.video && <Tag tone="info" icon="videocam-off" label={t('call.peerCameraOff')} />}
    </Row>
  );
};

/** The other person, or why they cannot be seen yet, with one's own picture in the corner. */
const Stage = ({ peer, call, devices, compact }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWideWindow();
  const situation = useStore(call.store, situationOf);
  const incoming = useStore(call.store, state => state.incoming);
  const sending = useStore(call.store, state => state.peerSending);
  const { Picture } = ports.media;

  const live = situation === 'live';
  const hasPicture = incoming?.hasVideo && sending.video;
  return (
    <View style={styles.stage}>
      {/* Mounted before the link is up, so that the very first frame is shown. */}
      {hasPicture && (
        <View
          accessible
          role="img"
          aria-label={t('call.peerPicture', { name: peer.displayName })}
          aria-hidden={!live}
          style={StyleSheet.absoluteFill}
        >
          <Picture stream={incoming.stream} whole={wide || compact} />
        </View>
      )}
      {live && !hasPicture && (
        <Avatar name={peer.displayName} photoUrl={peer.photoUrl} size={100} />
      )}
      {live ? (
        <NamePlate name={peer.displayName} sending={sending} />
      ) : (
        <Waiting situation={situation} peer={peer} compact={compact} />
      )}
      {!compact && (
        <OwnPicture
          devices={devices}
          initialsSize={44}
          style={[styles.own, wide ? styles.ownWide : styles.ownNarrow]}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.stageCard,
  },
  plate: { position: 'absolute', right: space.md, bottom: space.md, left: space.md },
  name: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.stage,
  },
  own: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.stageControl,
    backgroundColor: colors.stage,
  },
  ownNarrow: { width: '23%', maxWidth: 120, aspectRatio: 3 / 4 },
  ownWide: { width: 208, height: 130 },
}));

export default Stage;
