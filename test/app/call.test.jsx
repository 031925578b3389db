import { act, screen, waitFor } from '@testing-library/react-native';
import { createMemoryRoom } from '../../dev/standIns/memoryRoom.js';
import { queryClient } from '../../src/api/queryClient.js';
import { learnServerTime } from '../../src/store/clock.js';
import { useCurtain } from '../../src/store/curtain.js';
import { joinAsFakePeer } from './support/call/fakePeer.js';
import { createDevice } from './support/device.js';
import { openApp, sees, tap } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

const at = time => `2027-02-01T${time}:00.000Z`;

const setTime = async time => {
  await server.moveClock(at(time));
  await act(async () => learnServerTime(at(time), Date.now()));
};

/** A client on Home, with a session from 09:00 to 09:50. */
const openHome = async (time = '08:55') => {
  await setTime(time);
  const [client, psychologist] = [await server.addClient(), await server.addPsychologist()];
  const session = await server.addSession({ client, psychologist, startsAt: at('09:00') });
  const room = createMemoryRoom();
  const device = createDevice(server.url, { room: room.client });
  await openApp(device, { as: client });
  return { room, media: device.media, network: device.network, psychologist, session };
};

const enterRoom = async () => {
  await tap('Join');
  await tap('Join now');
  await sees("Helena Prado hasn't arrived yet");
};

let helena;
const helenaArrives = room =>
  act(async () => void (helena = await joinAsFakePeer(room.psychologist)));
afterEach(() => helena?.leave());

test('Join turns on by itself, and the room tells the time until it closes', async () => {
  const { media } = await openHome('08:45');
  expect(await screen.findByRole('button', { name: 'Join' })).toBeDisabled();
  await setTime('08:50');
  await enterRoom();
  await sees(/^Starts in/);

  await setTime('09:45');
  await sees('These are the last five minutes.');
  await sees(/^45:\d\d \/ 50:00$/);
  await setTime('09:50');
  await sees('The booked time is over. The room stays open until 10:05.');
  await setTime('10:05');
  await sees('This session has ended');
  expect(media.liveKinds()).toEqual([]);
});

test('a call goes on when the screen beneath it crashes', async () => {
  const { media } = await openHome();
  await enterRoom();
  const crash = jest.spyOn(console, 'error').mockImplementation(() => {});
  queryClient.setQueriesData({ queryKey: ['content', 'highlights'] }, { items: [null] });
  await screen.findByText('Something went wrong', { includeHiddenElements: true });
  crash.mockRestore();
  expect(media.running).toContain('call mode');
  expect(media.liveKinds()).toEqual(['audio', 'video']);
});

test('on a phone a call holds the screen and the microphone, through drops, until Leave', async () => {
  const { room, media, network } = await openHome();
  await enterRoom();
  await helenaArrives(room);
  await screen.findByRole('img', { name: 'Picture of Helena Prado' });
  expect([...media.running].sort()).toEqual(['background microphone', 'call mode']);
  expect(useCurtain.getState().inCall).toBe(true);

  await tap('Flip camera');
  await waitFor(() => expect(media.captures.at(-1).sourceId).toBe('environment'));

  await act(async () => ['wifi', 'cellular'].forEach(type => network.report({ type })));
  await waitFor(() => expect(helena.media.connections[0].iceRestarts).toBe(1));

  await act(async () => room.client.cut());
  await sees(/^Reconnecting/);
  room.client.restore();
  await waitFor(() => expect(screen.queryByText(/^Reconnecting/)).not.toBeOnTheScreen());

  await tap('Leave');
  await sees('You left the call');
  expect([media.liveKinds(), [...media.running]]).toEqual([[], []]);
  expect([useCurtain.getState().inCall, helena.situation()]).toEqual([false, 'peerLeft']);
});

test('a denied camera is explained, with a way to the settings, and the call goes on', async () => {
  const { room, media } = await openHome();
  media.problems.video = 'denied';
  await tap('Join');
  await sees("Alento isn't allowed to use your camera");
  await tap('Open settings');
  expect(media.openSettings).toHaveBeenCalled();

  await tap('Join now');
  await helenaArrives(room);
  await screen.findByRole('img', { name: 'Picture of Helena Prado' });
  expect(helena.state().peerSending).toEqual({ audio: true, video: false });
});

test('a refused token shows why, and lets go of the camera', async () => {
  const { room, media } = await openHome();
  await enterRoom();
  await act(async () => room.client.turnAway('token_refused'));
  await sees("We couldn't let you in");
  expect(media.liveKinds()).toEqual([]);
});

test('joining a session that was just cancelled says so, and opens no camera', async () => {
  const { media, psychologist, session } = await openHome();
  await screen.findByRole('button', { name: 'Join' });
  await psychologist.post(`/appointments/${session.id}/cancel`, { reason: 'I am unwell.' });
  await tap('Join');
  await sees('This session is no longer booked');
  expect(media.captures).toEqual([]);
});
