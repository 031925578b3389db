// npm run screenshots [-- all [language]]
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { settled } from '../test/support/accessibility.js';
import { DEV_BUILD, startTestServer } from '../test/support/testServer.js';
import { buildBrowserEntry } from './buildBrowserEntry.js';
import { launchChromium } from './chromium.js';
import { localPath } from './stack.js';
import { prepareTour } from './tour.js';

const [scope, language = 'en'] = process.argv.slice(2);
const HEIGHTS = { 320: 640, 390: 844, 1280: 800 };

await buildBrowserEntry('dev/browser', { outDir: DEV_BUILD });
const [server, browser] = await Promise.all([startTestServer(), launchChromium()]);
const tour = await prepareTour(server.services);
await server.db.run(sql`UPDATE users SET language = ${language}`);

/** Gives a function that opens a path as this visitor, and one that photographs it. */
const cameraFor = async ({ email }) => {
  const person = email && (await server.signIn(email));
  const page = await browser.newPage({
    locale: language,
    timezoneId: person?.timeZone,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    permissions: ['camera', 'microphone'],
  });
  const open = path => page.goto(`${server.url}/app/${path}`, { waitUntil: 'networkidle' });
  if (email) await open(`?as=${email}`).then(() => settled(page));
  const shoot = async (width, colorScheme = 'light') => {
    await page.setViewportSize({ width, height: HEIGHTS[width] });
    await page.emulateMedia({ colorScheme });
    await settled(page);
    return page.screenshot();
  };
  return { open, shoot };
};

const sideBySide = pictures =>
  sharp(pictures, {
    join: { across: pictures.length, shim: 16, background: { r: 0, g: 0, b: 0, alpha: 0 } },
  });

const drawReadmePictures = async () => {
  const [client, psychologist] = ['client', 'psychologist'].map(role =>
    tour.find(({ who }) => who === role),
  );
  const phone = await cameraFor(client);
  const pictures = [];
  for (const start of ['home', 'find', 'psychologists/', 'wellbeing']) {
    await phone.open(`${client.paths.find(path => path.startsWith(start))}?show=times`);
    pictures.push(await phone.shoot(390, start === 'wellbeing' ? 'dark' : 'light'));
  }
  await sideBySide(pictures).webp({ quality: 90 }).toFile('docs/pictures/client.webp');

  const desk = await cameraFor(psychologist);
  await sharp(await desk.shoot(1280))
    .webp({ quality: 90 })
    .toFile('docs/pictures/agenda.webp');
};

const drawEveryScreen = async folder => {
  await mkdir(folder, { recursive: true });
  for (const visit of tour) {
    const { open, shoot } = await cameraFor(visit);
    for (const [index, path] of visit.paths.entries()) {
      await open(path);
      const name = `${visit.who}-${String(index).padStart(2, '0')}-${path.split(/[/?]/)[0]}`;
      for (const width of Object.keys(HEIGHTS)) {
        for (const scheme of ['light', 'dark']) {
          await sharp(await shoot(Number(width), scheme)).toFile(
            `${folder}/${width}-${scheme}-${name}.png`,
          );
        }
      }
    }
  }
};

await (scope === 'all'
  ? drawEveryScreen(localPath(`screenshots/${language}`))
  : drawReadmePictures());
await browser.close();
await server.close();
