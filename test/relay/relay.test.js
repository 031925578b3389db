import assert from 'node:assert/strict';
import { BlockList, isIPv6 } from 'node:net';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@alento/domain/time.js';
import { sees, startBrowserTest, stopsSeeing } from '../support/browser.js';
import { caller, enter, seeAndHearEachOther, statisticsOf } from '../support/calls.js';
import { startProxy } from '../support/loopbackProxy.js';
import { addImminentSession } from '../support/rooms.js';
import { shippedConfiguration, startCoturn } from './coturn.js';

const coturn = await startCoturn();
after(coturn.stop);

const RELAY_URL = `turn:127.0.0.1:${coturn.port}`;
const relay = { urls: [RELAY_URL], secret: coturn.secret };
const { server, openApp } = await startBrowserTest({ now: null, settings: { relay } });

/** Enters the room, reaching the relay at `relayUrl`. Gives the page and every frame that it sends. */
const arrive = async (t, person, session, { relayUrl = RELAY_URL, url } = {}) => {
  relay.urls = [relayUrl];
  const page = await openApp(t, caller(person, `room/${session.id}`, { url }));
  const sent = [];
  page.on('websocket', socket => {
    if (socket.url().includes('/rooms/'))
      socket.on('framesent', ({ payload }) => sent.push(JSON.parse(payload)));
  });
  await enter(page);
  return { page, sent };
};

const pathOf = async page => {
  const entries = await statisticsOf(page);
  const byId = id => entries.find(entry => entry.id === id);
  const pair = byId(entries.find(entry => entry.type === 'transport').selectedCandidatePairId);
  return [pair.localCandidateId, pair.remoteCandidateId].map(id => byId(id).candidateType);
};

test('media flows through the relay, and neither person is told any other address', async t => {
  const { client, psychologist, session } = await addImminentSession(server);
  const callers = [await arrive(t, client, session), await arrive(t, psychologist, session)];
  await seeAndHearEachOther(callers.map(({ page }) => page));

  for (const { page, sent } of callers) {
    assert.deepEqual(await pathOf(page), ['relay', 'relay']);
    const told = JSON.stringify(sent).match(/ typ \w+( raddr \S+)?/g);
    assert.deepEqual([...new Set(told)], [' typ relay raddr 0.0.0.0']);
  }
});

test('one side loses its whole network for ten seconds, and the call comes back', async t => {
  const { client, psychologist, session } = await addImminentSession(server);
  const paths = [await startProxy(server.url), await startProxy(`tcp://127.0.0.1:${coturn.port}`)];
  paths.forEach(path => t.after(path.close));
  const [toServer, toRelay] = paths;
  const helena = await arrive(t, psychologist, session);
  const sam = await arrive(t, client, session, {
    url: toServer.url,
    relayUrl: `turn:127.0.0.1:${toRelay.port}?transport=tcp`,
  });
  await seeAndHearEachOther([sam.page, helena.page]);

  paths.forEach(path => path.silence());
  await Promise.all([sees(sam.page, 'Reconnecting'), pause(10 * SECOND)]);
  paths.forEach(path => path.restore());

  await stopsSeeing(sam.page, 'Reconnecting');
  await seeAndHearEachOther([sam.page, helena.page]);
  const tokens = sam.sent.filter(frame => frame.type === 'join').map(frame => frame.token);
  assert.deepEqual([tokens.length > 1, new Set(tokens).size], [true, 1]);
});

test('coturn understands every line of the shipped configuration', () => {
  assert.doesNotMatch(coturn.log(), /bad configuration|wrong address/i);
});

test('the shipped ranges cover private addresses and no public one', async () => {
  const familyOf = address => (isIPv6(address) ? 'ipv6' : 'ipv4');
  const denied = { ipv4: new BlockList(), ipv6: new BlockList() };
  for (const [, range] of (await shippedConfiguration()).matchAll(/^denied-peer-ip=(.+)$/gm)) {
    const [first, last = first] = range.split('-');
    denied[familyOf(first)].addRange(first, last, familyOf(first));
  }
  const isDenied = address => denied[familyOf(address)].check(address, familyOf(address));

  const inside = ['10.1.2.3', '172.20.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1', 'fd00::1'];
  const outside = ['11.0.0.1', '172.32.0.1', '2a00::1'];
  assert.deepEqual([...inside, ...outside].filter(isDenied), inside);
});
