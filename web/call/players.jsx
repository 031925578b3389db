import { useEffect, useRef } from 'react';

const useSource = stream => {
  const player = useRef(null);
  useEffect(() => {
    player.current.srcObject = stream;
  }, [stream]);
  return player;
};

export const Picture = ({ stream, mirrored, whole }) => (
  <video
    ref={useSource(stream)}
    autoPlay
    muted
    playsInline
    style={{
      position: 'absolute',
      width: '100%',
      height: '100%',
      objectFit: whole ? 'contain' : 'cover',
      transform: mirrored ? 'scaleX(-1)' : undefined,
    }}
  />
);

export const Sound = ({ stream, onBlocked }) => {
  const player = useSource(stream);
  useEffect(() => {
    // The other way for this to fail is that a newer stream has taken its place.
    player.current.play().catch(error => error.name === 'NotAllowedError' && onBlocked());
  }, [player, stream, onBlocked]);
  return <audio ref={player} />;
};
