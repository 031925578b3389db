/**
 * @typedef {'audio' | 'video'} Kind
 *
 * An open microphone or camera.
 * @typedef {object} Capture
 * @property {MediaStream} stream
 * @property {MediaStreamTrack} track
 * @property {string} sourceId
 * @property {boolean} mirrored Whether the camera faces its owner.
 * @property {() => void} stop
 *
 * @typedef {{ capture: Capture } | { problem: 'denied' | 'missing' | 'busy' }} Opening
 *
 * `ports.media`: the camera, the microphone and WebRTC. Whatever starts something gives the
 * function that stops it.
 * @typedef {object} Media
 * @property {(kind: Kind, sourceId?: string) => Promise<Opening>} open Asks for permission too.
 * @property {(kind: Kind) => Promise<{ id: string, label?: string }[]>} listSources Cameras with no
 *   label are a phone's two, which one flips between.
 * @property {(() => Promise<void>) | null} openSettings Null where an app cannot open them.
 * @property {(capture: Capture, listener: (level: number) => void) => Function} watchLevel From 0 to 1.
 * @property {(configuration: RTCConfiguration) => RTCPeerConnection} createConnection
 * @property {() => MediaStream} createStream
 * @property {() => Function} startCallMode Keeps the screen awake, and uses the loudspeaker.
 * @property {((notice: string) => Function) | null} keepMicrophoneInBackground Null where the
 *   system does not cut it.
 * @property {Function} Picture A component of `{ stream, mirrored, whole, onTop }`. It is silent.
 *   `whole` shows all of the picture instead of filling the frame.
 * @property {Function | null} Sound A component of `{ stream, onBlocked }`. Null where received
 *   sound plays by itself.
 */
