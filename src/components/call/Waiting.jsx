import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Avatar, Stack, Text } from '../ui/index.js';
import { pulsingView } from '../ui/pulsingView.jsx';

const Breathing = pulsingView({
  styleAt: scale => ({ transform: [{ scale }] }),
  from: 0.85,
  to: 1,
  outMs: 4000,
  backMs: 6000,
});

const Portrait = ({ peer }) => {
  const styles = useStyles();
  return (
    <View style={styles.portrait}>
      <Breathing style={[StyleSheet.absoluteFill, styles.halo]} />
      <Avatar name={peer.displayName} photoUrl={peer.photoUrl} size={96} />
    </View>
  );
};

const Waiting = ({ situation, peer, compact }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`call.situation.${situation}.title`, { name: peer.displayName });
  useAnnouncement(title);
  return (
    <Stack
      role="status"
      align="center"
      justify="center"
      gap="sm"
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      {!compact && <Portrait peer={peer} />}
      <Text variant="subheading" color="onStage" center style={styles.title}>
        {title}
      </Text>
      <Text variant="small" color="secondary" center style={styles.hint}>
        {t(`call.situation.${situation}.hint`)}
      </Text>
    </Stack>
  );
};

const useStyles = themedStyles(colors => ({
  cover: { padding: space.xl, backgroundColor: colors.stageCard },
  // With large text it is the portrait that gives way.
  portrait: {
    flexShrink: 1000,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    width: 148,
    height: 148,
  },
  halo: { borderRadius: radius.pill, backgroundColor: colors.accent, opacity: 0.2 },
  title: { flexShrink: 0 },
  hint: { maxWidth: 320 },
}));

export default Waiting;
