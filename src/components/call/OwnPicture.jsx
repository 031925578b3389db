import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ports } from '../../ports/index.js';
import { useUser } from '../../store/account.js';
import { themedStyles } from '../../theme/index.js';
import { Avatar } from '../ui/index.js';

/** What one's own camera sees, or one's initials while it is off. */
const OwnPicture = ({ devices, initialsSize, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useUser()?.displayName;
  const capture = useStore(devices.store, state => state.video.capture);
  const { Picture } = ports.media;
  return (
    <View
      accessible
      role="img"
      aria-label={t(capture ? 'call.ownPicture' : 'call.ownPictureOff')}
      style={[styles.frame, style]}
    >
      {capture ? (
        <Picture stream={capture.stream} mirrored={capture.mirrored} onTop />
      ) : (
        <Avatar name={name} size={initialsSize} />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.stageCard,
  },
}));

export default OwnPicture;
