import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { radius, space, themedStyles } from '../../theme/index.js';
import { Avatar, Stack, Text } from '../ui/index.js';

/** A scale that swells for four seconds and settles for six, like a slow breath. */
const useBreath = () => {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0.85));
  useEffect(() => {
    if (still) return undefined;
    const move = (toValue, duration) =>
      Animated.timing(scale, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });
    const breathing = Animated.loop(Animated.sequence([move(1, 4000), move(0.85, 6000)]));
    breathing.start();
    return breathing.stop;
  }, [scale, still]);
  return scale;
};

const Portrait = ({ peer }) => {
  const styles = useStyles();
  const scale = useBreath();
  return (
    <View style={styles.portrait}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, { transform: [{ scale }] }]} />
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
      <Text variant="subheading" color="onStage" center>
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
  portrait: { alignItems: 'center', justifyContent: 'center', width: 148, height: 148 },
  halo: { borderRadius: radius.pill, backgroundColor: colors.accent, opacity: 0.2 },
  hint: { maxWidth: 320 },
}));

export default Waiting;
