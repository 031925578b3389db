import { chromium } from 'playwright-core';
import which from 'which';

const findChromium = () => {
  const found =
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!found)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its path.');
  return found;
};

const UNWANTED_FEATURES = [
  // The address bar's hidden pop-ups cost each window as much as the app does.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // This list replaces Playwright's, so it repeats those that keep Chromium quiet and predictable.
  ...['MediaRouter', 'OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch'],
  ...[
    'AimEnabled',
    'LensOverlay',
    'HttpsUpgrades',
    'PaintHolding',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
  ],
];

/** Headless Chromium with a synthetic camera and microphone. */
export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${UNWANTED_FEATURES}`,
    ],
  });
