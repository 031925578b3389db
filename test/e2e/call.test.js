import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  control,
  sees,
  sheet,
  startBrowserTest,
  stopsSeeing,
  tap,
  type,
} from '../support/browser.js';
import {
  caller,
  CAMERA_AND_MICROPHONE,
  decodesFrames,
  enter,
  hearsSound,
  liveTracks,
  seeAndHearEachOther,
} from '../support/calls.js';
import { startProxy } from '../support/loopbackProxy.js';
import { addImminentSession } from '../support/rooms.js';
import { startDevProcess } from '../support/serverProcess.js';

const { server, openApp } = await startBrowserTest({ now: null });

const say = async (page, text) => {
  await tap(page, 'Chat');
  await type(page, 'Write a message', text);
  await page.keyboard.press('Enter');
};

const reads = async (page, text) => {
  await tap(page, 'Chat, 1 new message');
  await sees(page, text);
};

test('acceptance check 8: both tap Join, and see and hear each other', async t => {
  const { client, psychologist } = await addImminentSession(server);
  const [sam, helena] = await Promise.all([
    openApp(t, caller(client, 'home')),
    openApp(t, caller(psychologist, 'agenda')),
  ]);
  await Promise.all([sam, helena].map(page => control(page, 'Join').first().click()));
  await sam.locator('[role=meter]:not([aria-valuenow="0"])').waitFor();
  await Promise.all([sam, helena].map(enter));
  await seeAndHearEachOther([sam, helena]);
  await sam.waitForFunction(() => document.querySelector('audio').currentTime > 0);

  await t.test('each sees when the other mutes or turns the camera off', async () => {
    await tap(sam, 'Mute');
    await tap(sam, 'Turn camera off');
    await Promise.all([sees(helena, 'Muted'), sees(helena, 'Camera off')]);
    assert.deepEqual(await liveTracks(sam), ['audio']);
  });

  await t.test("the browser's Back button asks before it hangs up", async () => {
    await sam.goBack();
    await tap(sheet(sam), 'Stay');
    await decodesFrames(sam);
  });

  await t.test('a reload rejoins, with the camera and microphone still off', async () => {
    await sam.reload();
    await decodesFrames(sam);
    await tap(sam, 'Unmute');
    await hearsSound(helena);
    assert.deepEqual(await liveTracks(sam), ['audio']);
  });

  await t.test('leaving stops every track and tells the other person', async () => {
    await tap(helena, 'Leave');
    await Promise.all([sees(helena, 'You left the call'), sees(sam, 'Helena Prado has left')]);
    assert.deepEqual(await liveTracks(helena), []);
  });
});

// One of them offers and the other answers, which are different paths.
for (const [role, otherRole] of [
  ['client', 'psychologist'],
  ['psychologist', 'client'],
]) {
  test(`acceptance check 8: with the ${role}'s camera denied, the call is audio-only`, async t => {
    const meeting = await addImminentSession(server);
    const path = `room/${meeting.session.id}`;
    const [denied, other] = await Promise.all([
      openApp(t, caller(meeting[role], path, { permissions: ['microphone'] })),
      openApp(t, caller(meeting[otherRole], path)),
    ]);
    await sees(denied, "Alento isn't allowed to use your camera");
    await sees(denied, 'Allow “Camera” for this site');
    await enter(denied);
    await sees(denied, "hasn't arrived yet");
    await enter(other);
    await Promise.all([hearsSound(other), hearsSound(denied), decodesFrames(denied)]);
    await sees(other, 'Camera off');

    await denied.context().grantPermissions(CAMERA_AND_MICROPHONE);
    await tap(denied, 'Fix');
    await tap(sheet(denied), 'Try again');
    await decodesFrames(other);
    await control(other, /^Picture of/, 'img').waitFor();
  });
}

test('a call across two processes outlives one being killed, and then a lost network', async t => {
  const [{ client, psychologist, session }, doomed] = await Promise.all([
    addImminentSession(server),
    startDevProcess(server),
  ]);
  t.after(doomed.kill);
  const network = await startProxy(doomed.url, server.url);
  t.after(network.close);
  const [sam, helena] = await Promise.all([
    openApp(t, caller(client, `room/${session.id}`, { url: network.url })),
    openApp(t, caller(psychologist, `room/${session.id}`)),
  ]);
  await Promise.all([sam, helena].map(enter));
  await seeAndHearEachOther([sam, helena]);
  const requested = [];
  sam.on('request', request => requested.push(request.url()));

  await doomed.kill();
  await say(sam, 'Still <b>there</b>?');
  await reads(helena, 'Still <b>there</b>?');

  network.cut();
  await sees(sam, 'Reconnecting');
  await decodesFrames(sam);
  network.restore();
  await stopsSeeing(sam, 'Reconnecting');
  await seeAndHearEachOther([sam, helena]);
  assert.deepEqual(
    requested.filter(address => address.endsWith('/join-token')),
    [],
  );
});

test('the devices can be tried with no session, and are let go afterwards', async t => {
  const page = await openApp(t, caller(await server.addClient(), 'device-check'));
  await sees(page, 'Working');
  await tap(page, 'Choose a microphone');
  await tap(page, 'Fake Audio Input 2', 'radio');
  await page.getByRole('radio', { name: 'Fake Audio Input 2', checked: true }).waitFor();
  assert.deepEqual(await liveTracks(page), ['video', 'audio']);

  await tap(page, 'Done');
  await sees(page, "Start when you're ready");
  assert.deepEqual(await liveTracks(page), []);
});
