// A phone opens the server's /app/ addresses in the app only once the server vouches for that app.
import * as z from 'zod';
import { anyone } from '../http/access.js';
import { answers } from '../http/contract.js';

const APP_ID = 'app.alento';

const appleStatement = teamId => ({
  appIDs: [`${teamId}.${APP_ID}`],
  components: [{ '/': '/app/*' }],
});

const androidStatement = fingerprint => ({
  relation: ['delegate_permission/common.handle_all_urls'],
  target: {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: [fingerprint],
  },
});

const statements = z.array(z.record(z.string(), z.unknown()));

const routes = (router, { settings: { appleTeamId, androidFingerprint } }) => {
  router.get(
    '/.well-known/apple-app-site-association',
    anyone,
    answers(
      200,
      'The iOS app that may open links',
      z.object({ applinks: z.object({ details: statements }) }),
    ),
    (req, res) => {
      res.json({ applinks: { details: appleTeamId ? [appleStatement(appleTeamId)] : [] } });
    },
  );

  router.get(
    '/.well-known/assetlinks.json',
    anyone,
    answers(200, 'The Android app that may open links', statements),
    (req, res) => {
      res.json(androidFingerprint ? [androidStatement(androidFingerprint)] : []);
    },
  );
};

export default { routes };
