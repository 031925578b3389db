import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const GLYPH_MAP = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');

const quotedWordsIn = folder =>
  readdirSync(folder, { recursive: true })
    .filter(name => /\.jsx?$/.test(name))
    .flatMap(
      name => readFileSync(join(folder, name), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    );

const glyphsNamedIn = folder => {
  const words = new Set(quotedWordsIn(folder));
  return Object.entries(GLYPH_MAP).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
  );
};

/** A Vite plugin that cuts the icon font and its map to the tenth or so that the source names. */
export const usedIconsOnly = sourceFolder => {
  let glyphs;
  return {
    name: 'used-icons-only',
    enforce: 'pre',
    buildStart: () => {
      glyphs = glyphsNamedIn(sourceFolder);
    },
    load: {
      filter: { id: /Ionicons\.(json|ttf)$/ },
      async handler(path) {
        if (path.endsWith('.json')) return JSON.stringify(Object.fromEntries(glyphs));
        const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
        const source = await subsetFont(readFileSync(path), characters, { targetFormat: 'woff2' });
        const asset = this.emitFile({ type: 'asset', name: 'Ionicons.woff2', source });
        return `export default import.meta.ROLLUP_FILE_URL_${asset};`;
      },
    },
  };
};
