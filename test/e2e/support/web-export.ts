import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const DEV_ROOT = join(import.meta.dirname, '../../../dev');

/** Set WEB_ROOT to use an export that is already made. */
export const WEB_ROOT = resolve(process.env.WEB_ROOT ?? join(DEV_ROOT, 'dist'));

/** Exports the dev app, minified. With no API address it calls the origin that serves it. */
export default function exportWebApp() {
  if (process.env.WEB_ROOT) return;
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', WEB_ROOT], {
    cwd: DEV_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
