// Runs the steps of a native build that need no SDK, and checks the lists that are kept by hand.
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import { reactNativeCli } from './reactNativeCli.js';

const CODEGEN = '.local/codegen';
const GENERATED = {
  android: `${CODEGEN}/android/app/build/generated/source/codegen/jni`,
  ios: `${CODEGEN}/build/generated/ios/ReactCodegen`,
};

const infoPlist = readFileSync('ios/Alento/Info.plist', 'utf8');
const libraries = Object.values(JSON.parse(reactNativeCli('config')).dependencies);

const unlinkedLibraries = platform =>
  libraries
    .filter(library => !library.platforms[platform])
    .map(({ name }) => `${name} is not linked on ${platform}`);

const missingBindings = platform => {
  const generated = readdirSync(GENERATED[platform]);
  return libraries
    .map(({ root }) => JSON.parse(readFileSync(`${root}/package.json`, 'utf8')).codegenConfig)
    .filter(spec => spec && !generated.some(file => file.startsWith(spec.name)))
    .map(spec => `Codegen made nothing for ${spec.name} on ${platform}`);
};

const unlistedFonts = () =>
  ['src/assets', ...libraries.map(({ root }) => root)]
    .map(folder => `${folder}/fonts`)
    .filter(folder => existsSync(folder))
    .flatMap(folder => readdirSync(folder))
    .filter(file => file.endsWith('.ttf') && !infoPlist.includes(`<string>${file}</string>`))
    .map(file => `${file} is missing from UIAppFonts in Info.plist`);

const untranslatedReasons = () => {
  const { strings } = JSON.parse(readFileSync('ios/Alento/InfoPlist.xcstrings', 'utf8'));
  return infoPlist
    .match(/NS\w+UsageDescription/g)
    .flatMap(reason =>
      APP_LANGUAGES.filter(language => !strings[reason]?.localizations[language]).map(
        language => `${reason} has no ${language} text in InfoPlist.xcstrings`,
      ),
    );
};

rmSync(CODEGEN, { recursive: true, force: true });
reactNativeCli('codegen', { outputPath: CODEGEN });

const platforms = Object.keys(GENERATED);
const problems = [
  ...platforms.flatMap(unlinkedLibraries),
  ...platforms.flatMap(missingBindings),
  ...unlistedFonts(),
  ...untranslatedReasons(),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${libraries.length} native libraries autolink and pass codegen on both platforms.`);
}
