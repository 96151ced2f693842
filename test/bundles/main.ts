// Exports the production app for both phones, checks what went into it, and prints its size.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { APP_ROOT, runExpo } from './expo';
import { strayFiles } from './sources';

const PLATFORMS = { android: 'Android', ios: 'iOS' };
const ANDROID_BUDGET = 5.8e6;
const OUTPUT = join(APP_ROOT, 'dist');

/** Hermes ships no compiler for Linux on Arm. */
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

const exportApp = (...options: string[]) => runExpo('cli', 'export', '--output-dir', OUTPUT, ...options);
const readJson = (path: string) => JSON.parse(readFileSync(join(OUTPUT, path), 'utf8'));
const filesOf = (platform: string): { bundle: string; assets: { path: string }[] } =>
  readJson('metadata.json').fileMetadata[platform];
const sizeOf = (paths: string[]) =>
  [...new Set(paths)].reduce((sum, path) => sum + statSync(join(OUTPUT, path)).size, 0);
const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function weigh(label: string, platform: string): number {
  const files = filesOf(platform);
  const code = sizeOf([files.bundle]);
  const assets = sizeOf(files.assets.map(({ path }) => path));
  console.log(`${label}: ${megabytes(code + assets)} (bytecode ${megabytes(code)}, assets ${megabytes(assets)})`);
  return code + assets;
}

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

console.log('Exporting the app for Android and iOS…');
exportApp('--source-maps', ...(canCompile ? [] : ['--no-bytecode']));
for (const [platform, name] of Object.entries(PLATFORMS)) {
  const { sources } = readJson(`${filesOf(platform).bundle}.map`);
  const strays = strayFiles(sources);
  if (strays.length > 0) fail(`${name}: the bundle holds ${strays.join(', ')}`);
  else console.log(`${name}: ${sources.length} files, none from dev/, the tests or the server`);
  if (canCompile) weigh(`${name}, source map apart`, platform);
}

if (canCompile) {
  // With no source map to take them, Hermes leaves its debug tables in the bytecode. The budget is for this larger form.
  exportApp('--platform', 'android');
  if (weigh('Android, plain export', 'android') > ANDROID_BUDGET) fail(`That is over ${megabytes(ANDROID_BUDGET)}.`);
} else {
  console.log('Sizes are not measured, as Hermes has no compiler for this machine.');
}
