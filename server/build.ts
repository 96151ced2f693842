import { build } from 'esbuild';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import core from '../core/package.json';
import server from './package.json';

const { outputFiles } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: 'dist',
  bundle: true,
  external: Object.keys({ ...core.dependencies, ...server.dependencies }).filter((name) => name !== core.name),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  sourcesContent: false,
  write: false,
});

// A process that starts during a build finds the old file or the new one, never half of one.
for (const { path, contents } of outputFiles) {
  const draft = `${path}.${process.pid}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, contents);
  await rename(draft, path);
}
console.log('Built server/dist/main.js and server/dist/admin.js.');
