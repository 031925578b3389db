import { startDevStack } from '../../dev/stack.js';
import { createLog } from '../../server/infrastructure/log.js';
import { readSettings } from '../../server/settings.js';
import { DEV_BUILD } from './testServer.js';

const log = createLog('info');
const { url } = await startDevStack({
  settings: { ...readSettings(process.env), relay: null },
  log,
  browserAppDirectory: DEV_BUILD,
});
log.info({ port: Number(new URL(url).port) }, 'listening');
