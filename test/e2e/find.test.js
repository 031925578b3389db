import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  control,
  sees,
  sheet,
  shown,
  startBrowserTest,
  stopsSeeing,
  tap,
  type,
} from '../support/browser.js';

const { server, openApp } = await startBrowserTest();

const [client] = await Promise.all([
  server.addClient({ timeZone: 'Europe/Berlin' }),
  server.addPsychologist({ displayName: 'Helena Prado', specialties: ['anxiety'] }),
  server.addPsychologist({
    displayName: 'José Lima',
    specialties: ['grief'],
    approach: 'gestalt',
    languages: ['es'],
    priceCents: 12050,
    blocks: [],
  }),
  server.addPsychologist({ displayName: 'Paula Pending', status: 'pending' }),
]);

const SEARCH = 'Name or keyword';
const NO_MATCH = 'No psychologists match; clear filters';

const seesBoth = page => Promise.all([sees(page, 'Helena Prado'), sees(page, 'José Lima')]);

const seesOnlyJose = async page => {
  await sees(page, 'José Lima');
  await stopsSeeing(page, 'Helena Prado');
  await sees(page, 'José Lima');
};

const openFind = async t => {
  const page = await openApp(t, { as: client, path: 'find' });
  await seesBoth(page);
  return page;
};

const filterBy = async (page, filter, option, role) => {
  await tap(page, filter);
  await tap(sheet(page), option, role);
  await tap(page, 'Show results');
};

test('acceptance check 2: a specialty narrows the list, and clearing shows both', async t => {
  const page = await openFind(t);
  await filterBy(page, 'Specialty', 'Grief', 'checkbox');
  await seesOnlyJose(page);
  await tap(page, 'Clear all');
  await seesBoth(page);
});

test('acceptance check 3: a pending psychologist cannot be found', async t => {
  const page = await openFind(t);
  assert.equal(await shown(page, 'Paula Pending').count(), 0);
  await type(page, SEARCH, 'Paula');
  await sees(page, NO_MATCH);
  await tap(page, 'Clear filters');
  await seesBoth(page);
});

test('cards say when each is free, and every other filter narrows them', async t => {
  const page = await openFind(t);
  await sees(control(page, /Helena Prado/), 'Next: Tue, 2 Feb, 10:00');
  await sees(control(page, /José Lima/), 'No free times for now');

  const undoWith = async button => {
    await seesOnlyJose(page);
    await tap(page, button);
    await seesBoth(page);
  };

  await type(page, SEARCH, 'jose');
  await undoWith('Clear the search');

  await type(page, SEARCH, 'grie');
  await tap(page, 'Filter by specialty: Grief');
  await undoWith('Remove filter: Grief');

  await filterBy(page, 'Approach', 'Gestalt', 'radio');
  await undoWith('Remove filter: Gestalt');

  await filterBy(page, 'Language', 'Spanish', 'radio');
  await undoWith('Remove filter: Spanish');

  await tap(page, 'Price');
  await type(page, 'From (USD)', '1.234');
  await tap(page, 'Show results');
  await sees(page, 'This could be read two ways');
  await type(page, 'From (USD)', '120,50');
  await tap(page, 'Show results');
  await undoWith('Remove filter: From $120.50');

  await tap(page, 'Available this week', 'checkbox');
  await stopsSeeing(page, 'José Lima');
  await sees(page, 'Helena Prado');
});

test('arriving with a specialty filters by it and takes it out of the address', async t => {
  const page = await openApp(t, { as: client, path: 'find?specialty=grief' });
  await seesOnlyJose(page);
  await page.waitForURL(address => !address.href.includes('grief'));
});
