const LEVEL_EVERY_MS = 50;

const WISHES = {
  audio: { echoCancellation: true, noiseSuppression: true },
  video: { width: 960, height: 540, frameRate: 24 },
};

const PROBLEMS = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

const captureOf = stream => {
  const [track] = stream.getTracks();
  const { deviceId, facingMode } = track.getSettings();
  return {
    stream,
    track,
    sourceId: deviceId,
    mirrored: facingMode !== 'environment',
    stop: () => track.stop(),
  };
};

export const open = async (kind, sourceId) => {
  const wish = { ...WISHES[kind], ...(sourceId && { deviceId: { exact: sourceId } }) };
  try {
    return { capture: captureOf(await navigator.mediaDevices.getUserMedia({ [kind]: wish })) };
  } catch (error) {
    return { problem: PROBLEMS[error.name] ?? 'missing' };
  }
};

export const listSources = async kind =>
  (await navigator.mediaDevices.enumerateDevices())
    .filter(device => device.kind === `${kind}input`)
    .map(({ deviceId, label }) => ({ id: deviceId, label }));

export const watchLevel = ({ stream }, listener) => {
  const context = new AudioContext();
  const analyser = context.createMediaStreamSource(stream).connect(context.createAnalyser());
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    listener(Math.min(1, Math.max(0, ...samples)));
  }, LEVEL_EVERY_MS);
  return () => {
    clearInterval(timer);
    context.close();
  };
};
