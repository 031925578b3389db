import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Video } from 'react-native-video';
import { useOffline } from '../../store/connection.js';
import { useCurtain } from '../../store/curtain.js';
import { radius, themedStyles } from '../../theme/index.js';
import { Callout } from '../ui/index.js';

/** A video with the platform's own controls. `onLoad` is told its `duration`. */
const Player = ({ uri, autoPlay, onLoad }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const offline = useOffline();
  const player = useRef(null);
  const [status, setStatus] = useState('loading');
  const source = useMemo(() => ({ uri }), [uri]);

  const locked = useCurtain(curtain => curtain.drawn);
  const inSight = useIsFocused() && !locked;
  useEffect(() => {
    if (!inSight) player.current?.pause();
  }, [inSight]);

  const onReady = details => {
    setStatus('ready');
    onLoad?.(details);
  };

  if (status === 'failed') {
    return (
      <Callout
        tone="neutral"
        icon="videocam-off-outline"
        message={t(offline ? 'content.video.offline' : 'content.video.failed')}
        action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
      />
    );
  }
  return (
    <View style={styles.stage}>
      <Video
        ref={player}
        source={source}
        controls
        paused={!autoPlay || status !== 'ready'}
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        // On iOS a player left under a call would keep taking the microphone away.
        disableAudioSessionManagement={!inSight}
        onLoad={onReady}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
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
}));

export default Player;
