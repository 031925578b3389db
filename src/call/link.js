import { SECOND } from '@alento/domain/time.js';
import pLimit from 'p-limit';
import { KINDS } from './devices.js';
import { isWeak, sampleOf } from './quality.js';

const MEASURE_EVERY = 3 * SECOND;

/**
 * One peer connection. `tracks()` gives what to send now, by kind. `onChange` is told of `connected`,
 * `weak`, and `incoming`, which is `{ stream, hasVideo }`.
 */
export const openLink = ({ id, media, ticket, offers, tracks, send, onChange }) => {
  const { iceServers, iceTransportPolicy } = ticket;
  const connection = media.createConnection({
    iceServers,
    iceTransportPolicy,
    bundlePolicy: 'max-bundle',
  });
  // Tracks that name the same stream are played in step.
  const outgoing = media.createStream();
  const senders = {};
  let closed = false;
  let round = 0;
  let lastSample = null;
  const queue = pLimit(1);

  // A failed step needs no remedy of its own: a link that stays down is restarted, then replaced.
  const inTurn = step => {
    queue(() => (closed ? undefined : step())).catch(
      error => closed || console.warn('A step of the call failed.', error),
    );
  };
  const whileOpen = act => value => closed || act(value);
  const tell = whileOpen(send);
  const report = whileOpen(onChange);

  const unsentKinds = () => KINDS.filter(kind => tracks()[kind] && !senders[kind]);

  // Sent before it is applied, so that no candidate can overtake it.
  const propose = async (description, ofRound) => {
    tell({ type: description.type, sdp: description.sdp, link: id, round: ofRound });
    await connection.setLocalDescription(description);
  };

  const offer = async () => {
    round += 1;
    await propose(await connection.createOffer({ iceRestart: round > 1 }), round);
  };

  const replies = {
    offer: async frame => {
      await connection.setRemoteDescription({ type: 'offer', sdp: frame.sdp });
      for (const kind of unsentKinds())
        senders[kind] = connection.addTrack(tracks()[kind], outgoing);
      await propose(await connection.createAnswer(), frame.round);
    },
    answer: async ({ sdp, link = id, round: answered = round }) => {
      if (link === id && answered === round)
        await connection.setRemoteDescription({ type: 'answer', sdp });
    },
    ice: async ({ candidate }) => {
      if (candidate && connection.remoteDescription) await connection.addIceCandidate(candidate);
    },
  };

  const sendCurrentTracks = async () => {
    for (const [kind, sender] of Object.entries(senders)) {
      if (sender.track !== tracks()[kind]) await sender.replaceTrack(tracks()[kind]);
    }
    if (unsentKinds().length > 0) tell({ type: 'renegotiate' });
  };

  const measure = async () => {
    const sample = sampleOf(await connection.getStats());
    if (lastSample) report({ weak: isWeak(lastSample, sample) });
    lastSample = sample;
  };
  const measuring = setInterval(() => inTurn(measure), MEASURE_EVERY);

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) tell({ type: 'ice', candidate: candidate.toJSON() });
  });
  connection.addEventListener('track', ({ streams: [stream] }) =>
    report({ incoming: { stream, hasVideo: stream.getVideoTracks().length > 0 } }),
  );
  connection.addEventListener('connectionstatechange', () =>
    report({ connected: connection.connectionState === 'connected' }),
  );

  // Both kinds are offered even with no camera, or its owner would not see the other person.
  for (const kind of offers ? KINDS : []) {
    const both = { direction: 'sendrecv', streams: [outgoing] };
    senders[kind] = connection.addTransceiver(tracks()[kind] ?? kind, both).sender;
  }

  return {
    id,
    /** Every offer after the first restarts ICE. */
    offer: () => inTurn(offer),
    hear: frame => inTurn(() => replies[frame.type](frame)),
    sendCurrentTracks: () => inTurn(sendCurrentTracks),
    close: () => {
      closed = true;
      clearInterval(measuring);
      connection.close();
    },
  };
};
