import { MAX_VIDEO_MB, VIDEO_TYPES } from '@alento/domain/content.js';
import { useTranslation } from 'react-i18next';
import { showError } from '../../api/errors.js';
import { serverAddress } from '../../api/transport.js';
import { ports } from '../../ports/index.js';
import Player from '../content/Player.jsx';
import Field from '../forms/Field.jsx';
import { Button } from '../ui/index.js';

/** `value` is a picked file, to which the player adds `durationSec`; `videoUrl` is the saved one. */
const VideoField = ({ videoUrl, value, problem, onChange }) => {
  const { t } = useTranslation();
  const uri = value?.uri ?? (videoUrl && serverAddress(videoUrl));

  const choose = () =>
    ports.pickers.document(VIDEO_TYPES).then(file => file && onChange(file), showError);

  // A browser's own recordings report an endless duration.
  const noteDuration = ({ duration }) =>
    value && Number.isFinite(duration) && onChange({ ...value, durationSec: Math.round(duration) });

  return (
    <Field
      label={t('content.editor.videoFile')}
      hint={
        value
          ? t('content.editor.videoChosen', { name: value.name })
          : t('content.editor.videoHint', { limit: MAX_VIDEO_MB })
      }
      problem={problem}
    >
      {uri && <Player key={uri} uri={uri} onLoad={noteDuration} />}
      <Button
        variant="tinted"
        icon="videocam-outline"
        label={t(uri ? 'content.editor.replaceVideo' : 'content.editor.chooseVideo')}
        onPress={choose}
      />
    </Field>
  );
};

export default VideoField;
