// Cuts Ionicons down to the icons that the source names. Until this has run, a new icon is a type error.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const inApp = (...path) => join(import.meta.dirname, '..', ...path);

const quoted = new Set(
  readdirSync(inApp('src'), { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => readFileSync(inApp('src', path), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []),
);

// The tab bar adds `-outline` to a name as it draws.
const glyphs = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(
  ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
);

const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
writeFileSync(inApp('assets/icons.ttf'), await subsetFont(font, characters, { targetFormat: 'sfnt' }));
writeFileSync(inApp('assets/icons.json'), `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
