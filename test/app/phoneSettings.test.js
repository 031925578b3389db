import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../..');
const SECRET = 'only-the-server-knows';

let folder;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'alento-settings-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const shareSettingsWithServer = () =>
  writeFileSync(join(folder, '.env'), `PUBLIC_URL=https://Clinic.example/\nDATA_KEY=${SECRET}\n`);

const run = (program, args, settings) =>
  spawnSync(program, args, {
    cwd: folder,
    env: { PATH: process.env.PATH, ...settings },
    encoding: 'utf8',
  });

describe('what Babel puts into the app', () => {
  const compile = (path, source) => {
    const options = JSON.stringify({ cwd: ROOT, filename: path });
    const script = `require(process.argv[1]).transformSync(process.argv[2], ${options}).code`;
    return run(process.execPath, ['-p', script, require.resolve('@babel/core'), source]);
  };

  beforeEach(shareSettingsWithServer);

  test('the server’s address, and nothing else from the same file', () => {
    const path = 'native/serverUrl.js';
    const { stdout } = compile(path, readFileSync(join(ROOT, path), 'utf8'));
    expect(stdout).toContain('https://Clinic.example/');
    expect(stdout).not.toContain(SECRET);
  });

  test('no secret, even for an adapter that names one', () => {
    const { stdout } = compile('native/ports.js', 'console.log(process.env.DATA_KEY)');
    expect(stdout).toContain('process.env.DATA_KEY');
  });
});

describe('the address of a release', () => {
  const lookUp = settings =>
    run(process.execPath, [join(ROOT, 'scripts/printReleaseUrl.js')], settings);

  test('comes from the environment, or else from .env', () => {
    shareSettingsWithServer();
    expect(lookUp().stdout).toBe('https://clinic.example\n');
    expect(lookUp({ PUBLIC_URL: ' https://b.example/app/' }).stdout).toBe('https://b.example\n');
  });

  test.each([undefined, 'clinic.example', 'http://clinic.example'])('cannot be %s', PUBLIC_URL => {
    expect(lookUp({ PUBLIC_URL })).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('Set PUBLIC_URL'),
    });
  });

  test('must be the one that Xcode’s links were set up for, though a debug build needs none', () => {
    const check = settings =>
      run(join(ROOT, 'ios/check-release-settings.sh'), [], {
        NODE_BINARY: process.execPath,
        CONFIGURATION: 'Release',
        PUBLIC_HOST: 'clinic.example',
        ...settings,
      });
    expect(check({ PUBLIC_URL: 'https://clinic.example:8443' }).status).toBe(0);
    expect(check({ PUBLIC_URL: 'https://clinic.example.org' }).stderr).toContain('pod install');
    expect(check().status).toBe(1);
    expect(check({ CONFIGURATION: 'Debug' }).status).toBe(0);
  });
});
