import { buildBrowserEntry } from '../../dev/buildBrowserEntry.js';
import { DEV_BUILD, RELEASE_BUILD } from './testServer.js';

await buildBrowserEntry('dev/browser', { outDir: DEV_BUILD });
await buildBrowserEntry('web', { outDir: RELEASE_BUILD });
