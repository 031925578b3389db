import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverAddress } from '../../api/transport.js';
import { radius, shadows, space, themedStyles } from '../../theme/index.js';
import { Icon, Tappable } from '../ui/index.js';
import Cover from './Cover.jsx';
import Player from './Player.jsx';

/** The cover, which for a video gives way to the player. No data is spent before that tap. */
const ItemPicture = ({ item }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [started, setStarted] = useState(false);
  if (started) return <Player uri={serverAddress(item.videoUrl)} autoPlay />;
  return (
    <Cover topic={item.topics[0]} title={item.title} height={184} style={styles.cover}>
      {item.videoUrl && (
        <Tappable
          aria-label={t('content.video.play')}
          onPress={() => setStarted(true)}
          style={styles.play}
        >
          <Icon name="play" size={30} color="deep" />
        </Tappable>
      )}
    </Cover>
  );
};

const useStyles = themedStyles(colors => ({
  cover: { borderRadius: radius.lg },
  play: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    paddingLeft: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.medium,
  },
}));

export default ItemPicture;
