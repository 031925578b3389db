import { MINUTE, SECOND } from '@alento/domain/time.js';
import { createMemoryRoom } from '../../dev/standIns/memoryRoom.js';
import { createDevices } from '../../src/call/devices.js';
import { createFakeMedia } from './support/call/fakeMedia.js';
import { joinAsFakePeer } from './support/call/fakePeer.js';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const framesOf = (peer, type) => peer.room.sent.filter(frame => frame.type === type);

const startCall = async () => {
  const room = createMemoryRoom();
  const peers = await Promise.all([joinAsFakePeer(room.client), joinAsFakePeer(room.psychologist)]);
  await pass();
  expect(peers.map(peer => peer.situation())).toEqual(['live', 'live']);
  return peers;
};

describe('devices', () => {
  test('leaving before the camera has opened still stops every track', async () => {
    const media = createFakeMedia();
    const slowly = async kind => {
      await new Promise(resolve => setTimeout(resolve, SECOND));
      return media.open(kind);
    };
    const devices = createDevices({ ...media, open: slowly });
    devices.start();
    await pass(1.5 * SECOND);
    devices.stop();
    await pass(SECOND);
    expect(media.captures).toHaveLength(2);
    expect(media.liveKinds()).toEqual([]);
  });

  test('an opening that throws does not stop the next', async () => {
    const media = createFakeMedia();
    jest.spyOn(media, 'listSources').mockRejectedValueOnce(new Error('No list of devices'));
    const devices = createDevices(media);
    await expect(devices.turnOn('audio')).rejects.toThrow();
    await devices.turnOn('video');
    expect(media.liveKinds()).toEqual(['audio', 'video']);
  });

  test('quick taps on the camera button leave one camera open', async () => {
    const media = createFakeMedia();
    const devices = createDevices(media);
    devices.start();
    devices.turnOff('video');
    devices.turnOn('video');
    devices.turnOff('video');
    await devices.turnOn('video');
    expect(media.liveKinds()).toEqual(['audio', 'video']);
  });

  test('an unplugged microphone gives way to the default one, still muted', async () => {
    const [sam] = await startCall();
    sam.devices.turnOff('audio');
    sam.media.captures[0].track.unplug();
    await pass();
    const { track } = sam.media.captures.at(-1);
    expect(track).toMatchObject({ kind: 'audio', enabled: false });
    expect(sam.media.connections[0].senders[0].track).toBe(track);
  });
});

describe('the line to the room', () => {
  test('is retried with growing pauses, on the same token', async () => {
    const [sam] = await startCall();
    const triedAt = [Date.now()];
    const { connect } = sam.room;
    sam.room.connect = (...details) => {
      triedAt.push(Date.now());
      return connect(...details);
    };
    sam.room.cut();
    await pass(MINUTE);
    expect(sam.state().line).toBe('dropped');
    const pauses = triedAt.slice(1).map((at, index) => at - triedAt[index]);
    expect(pauses[0]).toBeLessThan(SECOND);
    expect(pauses[3]).toBeGreaterThan(2 * SECOND);
    expect(Math.max(...pauses)).toBeLessThanOrEqual(5 * SECOND);

    sam.room.restore();
    await pass(5 * SECOND);
    const [first, again] = framesOf(sam, 'join');
    expect(again).toEqual({ ...first, resume: true });
    expect(sam.state().line).toBe('joined');
  });

  test('counts as dropped when it falls silent, and not when it is only idle', async () => {
    const [sam] = await startCall();
    await pass(MINUTE);
    expect(framesOf(sam, 'join')).toHaveLength(1);
    sam.room.silence();
    await pass(8 * SECOND);
    expect(sam.state().line).toBe('dropped');
  });

  test('is not retried after a refusal, which ends the link too', async () => {
    const [sam] = await startCall();
    sam.room.turnAway('replaced');
    await pass();
    sam.noteNetworkChange();
    await pass(MINUTE);
    expect(sam.state().refusal).toBe('replaced');
    expect(framesOf(sam, 'join')).toHaveLength(1);
    expect(sam.media.connections[0].connectionState).toBe('closed');
  });

  test('leaves no timer behind', async () => {
    const [sam, helena] = await startCall();
    sam.leave();
    await pass();
    expect(helena.situation()).toBe('peerLeft');
    helena.leave();
    await pass();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the link', () => {
  test('restarts ICE when either side changes network', async () => {
    const peers = await startCall();
    for (const peer of peers) {
      peer.noteNetworkChange();
      await pass(SECOND);
    }
    expect(peers[1].media.connections).toEqual([expect.objectContaining({ iceRestarts: 2 })]);
  });

  test('is restarted when it breaks, and replaced when that does not help', async () => {
    const peers = await startCall();
    const [, helena] = peers;
    for (const { media } of peers) {
      media.reachable = false;
      media.connections[0].become('disconnected');
    }
    await pass(3 * SECOND);
    expect(helena.media.connections[0].iceRestarts).toBe(1);
    expect(helena.situation()).toBe('connecting');

    for (const { media } of peers) media.reachable = true;
    await pass(MINUTE);
    for (const { media } of peers) {
      expect(media.connections.map(each => each.connectionState)).toEqual(['closed', 'connected']);
    }
  });

  test('is weak while packets are being lost, and no longer', async () => {
    const [sam] = await startCall();
    const { inbound } = sam.media.connections[0];
    const weakAfter = async (received, lost) => {
      inbound.packetsReceived += received;
      inbound.packetsLost += lost;
      await pass(3 * SECOND);
      return sam.state().weak;
    };
    expect(await weakAfter(500, 0)).toBe(false);
    expect(await weakAfter(400, 100)).toBe(true);
    expect(await weakAfter(495, 5)).toBe(false);
  });
});

test('chat written during a drop arrives afterwards, once', async () => {
  const [sam, helena] = await startCall();
  sam.say('Can you hear me?');
  sam.room.cut();
  await pass();
  sam.say('My signal is bad.');
  expect(sam.state().messages.map(message => message.delivered)).toEqual([false, false]);

  sam.room.restore();
  await pass(SECOND);
  expect(sam.state().messages.map(message => message.delivered)).toEqual([true, true]);
  expect(helena.state().messages.map(message => message.text)).toEqual([
    'Can you hear me?',
    'My signal is bad.',
  ]);
});
