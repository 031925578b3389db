import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const path = relative => fileURLToPath(new URL(relative, import.meta.url));

/** Builds the browser entry in `entryFolder` exactly as the release is built. */
export const buildBrowserEntry = (entryFolder, buildOptions) =>
  build({
    configFile: path('../web/vite.config.js'),
    root: path(`../${entryFolder}`),
    logLevel: 'warn',
    build: buildOptions,
  });

/** Builds again on every change. Resolves with the watcher after the first build. */
export const watchBrowserEntry = async (entryFolder, outDir) => {
  const watcher = await buildBrowserEntry(entryFolder, { outDir, sourcemap: true, watch: {} });
  await new Promise((resolve, reject) => {
    watcher.on('event', ({ code, error }) => {
      if (code === 'ERROR') reject(error);
      if (code === 'END') resolve();
    });
  });
  return watcher;
};
