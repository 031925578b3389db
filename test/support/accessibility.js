import { readFileSync } from 'node:fs';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits until the screen has its title and nothing on it is loading. */
export const settled = async page => {
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  await page
    .getByRole('progressbar', { name: /^(Loading|Carregando|Cargando)$/ })
    .first()
    .waitFor({ state: 'detached' });
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
};

export const axeFindings = async page => {
  // Loading axe takes longer than running it, so a page gets it once.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async runOnly => (await window.axe.run({ runOnly, resultTypes: ['violations'] })).violations,
    WCAG_22_AA,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
  );
};

// Runs in the page.
const inspectLayout = () => {
  const visible = selector =>
    [...document.querySelectorAll(selector)].filter(node =>
      node.checkVisibility({ visibilityProperty: true }),
    );
  const nameOf = node => (node.ariaLabel ?? node.textContent).slice(0, 50);
  const isSmall = ({ width, height }) => Math.min(width, height) < 43.5;
  const scrollsSideways = node =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const sticksOut = node =>
    node.getBoundingClientRect().right > innerWidth + 1 || node.getBoundingClientRect().left < -1;
  const controls = visible(
    'button, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=switch]',
  );
  const texts = visible('[dir=auto]');
  return [
    ...controls
      .filter(node => isSmall(node.getBoundingClientRect()))
      .map(node => `smaller than 44: ${nameOf(node)}`),
    ...[...controls, ...texts]
      .filter(node => sticksOut(node) && !scrollsSideways(node))
      .map(node => `off the side: ${nameOf(node)}`),
    ...texts
      .filter(node => /^[a-z]+(\.[\w-]+)+$|\{\{/.test(node.textContent))
      .map(node => `untranslated: ${nameOf(node)}`),
    ...texts
      .filter(node => node.textContent === '?')
      .map(node => `unknown icon: ${nameOf(node.parentElement)}`),
  ];
};

/** Targets too small for a thumb, content off the side of the window, raw keys and unknown icons. */
export const layoutFindings = page => page.evaluate(inspectLayout);
