// Makes the release bundles as Gradle and Xcode do, with Metro and then Hermes. It needs no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { reactNativeCli } from './reactNativeCli.js';

const OUTPUT = 'dist/phone';
const RELEASED = ['index.js', 'app.json', 'native', 'src', 'domain', 'node_modules'];
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const bundle = (platform, script) =>
  reactNativeCli('bundle', {
    platform,
    'entry-file': 'index.js',
    dev: 'false',
    minify: 'false',
    // Metro's cache does not notice a change of PUBLIC_URL.
    'reset-cache': true,
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
    'assets-dest': `${OUTPUT}/${platform}`,
  });

const refuseStrayFiles = script => {
  const strays = JSON.parse(readFileSync(`${script}.map`, 'utf8'))
    // Metro's own prelude and start-up lines are listed too, with no extension.
    .sources.filter(source => /\.\w+$/.test(source))
    .map(source => relative('.', source))
    .filter(path => !RELEASED.includes(path.split(sep)[0]));
  if (strays.length > 0) {
    throw new Error(`${script} holds files that are no part of the app:\n${strays.join('\n')}`);
  }
};

const compile = (script, bytecode) =>
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-out', bytecode, script],
    { stdio: 'inherit' },
  );

rmSync(OUTPUT, { recursive: true, force: true });
for (const platform of ['android', 'ios']) {
  const script = `${OUTPUT}/${platform}/index.js`;
  const bytecode = `${OUTPUT}/${platform}/index.hbc`;
  mkdirSync(`${OUTPUT}/${platform}`, { recursive: true });
  bundle(platform, script);
  refuseStrayFiles(script);
  compile(script, bytecode);
  console.log(`${bytecode}  ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
