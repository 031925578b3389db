// Tells Gradle and Xcode which server a release is built for, or why it cannot be built.
import { existsSync } from 'node:fs';

// The files that react-native-dotenv reads for a release. The environment outranks them all.
['.env.production.local', '.env.local', '.env.production', '.env']
  .filter(path => existsSync(path))
  .forEach(path => process.loadEnvFile(path));

const url = URL.parse(process.env.PUBLIC_URL ?? '');

// Both phones refuse plain http in a release.
if (url?.protocol === 'https:') {
  console.log(url.origin);
} else {
  console.error(
    "error: Set PUBLIC_URL, in the environment or in .env, to the server's https address, like https://alento.example.",
  );
  process.exitCode = 1;
}
