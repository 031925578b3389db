import assert from 'node:assert/strict';
import { test } from 'node:test';
import { prepareTour } from '../../dev/tour.js';
import { axeFindings, layoutFindings, settled } from '../support/accessibility.js';
import { startBrowserTest } from '../support/browser.js';

const { server, openApp } = await startBrowserTest();

// Tall enough that axe sees what a real window would scroll to.
const height = 1600;
const LOOKS = [
  { width: 320, colorScheme: 'light', textSize: '100%', checks: [axeFindings, layoutFindings] },
  { width: 1280, colorScheme: 'dark', textSize: '100%', checks: [axeFindings, layoutFindings] },
  { width: 390, colorScheme: 'light', textSize: '200%', checks: [layoutFindings] },
];

const findingsIn = async (page, { width, colorScheme, textSize, checks }) => {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(size => (document.documentElement.style.fontSize = size), textSize);
  await settled(page);
  const findings = await Promise.all(checks.map(check => check(page)));
  return findings.flat().map(finding => `${width} wide, ${colorScheme}, ${textSize}: ${finding}`);
};

for (const { who, email, paths } of await prepareTour(server.services)) {
  test(`every screen of a ${who} passes axe in both themes, and fits at any size`, async t => {
    const page = await openApp(t, {
      as: email && (await server.signIn(email)),
      permissions: ['camera', 'microphone'],
    });
    await settled(page);
    const findings = [];
    for (const path of paths) {
      await page.goto(`${server.url}/app/${path}`);
      for (const look of LOOKS)
        findings.push(...(await findingsIn(page, look)).map(finding => `${path}, ${finding}`));
      assert.equal(new URL(page.url()).pathname, `/app/${path.split('?')[0]}`);
    }
    assert.deepEqual(findings, []);
  });
}
