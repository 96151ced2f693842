import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const APP_ROOT = join(import.meta.dirname, '../../mobile');

/** Gives the function that runs one of Expo's programs on an app, and returns what it printed. */
export const expoIn =
  (root: string) =>
  (program: 'cli' | 'autolinking', ...options: string[]): string =>
    execFileSync(process.execPath, [createRequire(import.meta.url).resolve(`expo/bin/${program}`), ...options], {
      cwd: root,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://api.bank.example',
      },
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    });

export const runExpo = expoIn(APP_ROOT);
