import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Video } from 'react-native-video';
import { useOffline } from '../../store/connection.js';
import { useCurtain } from '../../store/curtain.js';
import { radius, themedStyles } from '../../theme/index.js';
import { Button, Callout } from '../ui/index.js';

/** A video with the platform's own controls. Other props are react-native-video's. */
const Player = ({ uri, ...video }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const offline = useOffline();
  const player = useRef(null);
  const [failed, setFailed] = useState(false);
  const source = useMemo(() => ({ uri }), [uri]);

  const locked = useCurtain(curtain => curtain.drawn);
  const inSight = useIsFocused() && !locked;
  useEffect(() => {
    if (!inSight) player.current?.pause();
  }, [inSight]);

  if (failed) {
    return (
      <Callout
        tone="warning"
        message={t(offline ? 'content.video.offline' : 'content.video.failed')}
      >
        <Button
          small
          variant="plain"
          label={t('common.retry')}
          onPress={() => setFailed(false)}
          style={styles.retry}
        />
      </Callout>
    );
  }
  return (
    <View style={styles.stage}>
      <Video
        ref={player}
        source={source}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        // On iOS a player left under a call would keep taking the microphone away.
        disableAudioSessionManagement={!inSight}
        onError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
        {...video}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  stage: {
    aspectRatio: 16 / 9,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.stage,
  },
  retry: { alignSelf: 'flex-start' },
}));

export default Player;
