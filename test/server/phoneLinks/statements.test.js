import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { ok } from '../../support/httpClient.js';
import { startTestServer } from '../../support/testServer.js';

const settings = { appleTeamId: 'ABCDE12345', androidFingerprint: Array(32).fill('A1').join(':') };
const server = await startTestServer({ settings });
after(server.close);

const foundIn = (path, pattern) => readFileSync(path, 'utf8').match(pattern)[1];

test('the server vouches for the app that the Xcode project builds', async () => {
  const appId = foundIn('ios/Alento.xcodeproj/project.pbxproj', /BUNDLE_IDENTIFIER = "?([\w.]+)/);
  const { applinks } = await ok(server.visitor.get('/.well-known/apple-app-site-association'));
  assert.deepEqual(applinks.details, [
    { appIDs: [`ABCDE12345.${appId}`], components: [{ '/': '/app/*' }] },
  ]);
});

test('the server vouches for the app that Gradle builds', async () => {
  const [{ target }] = await ok(server.visitor.get('/.well-known/assetlinks.json'));
  assert.equal(target.package_name, foundIn('android/app/build.gradle', /applicationId "(.+)"/));
  assert.deepEqual(target.sha256_cert_fingerprints, [settings.androidFingerprint]);
});
