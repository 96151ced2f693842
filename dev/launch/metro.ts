import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@kinkeli/core';
import { request } from 'undici';
import { LOOPBACK } from '../network/listen';

export interface AppStatus {
  url: string;
  /** What Expo Go opens. Null unless the app is open to the local network. */
  phoneUrl: string | null;
  /** Metro has finished its first build. If that failed, the app's page says why. */
  built: boolean;
}

/** Asks for the web bundle as soon as Metro listens, so that the build does not wait for a browser. */
async function build(origin: string, signal: AbortSignal) {
  while (!signal.aborted) {
    try {
      const page = await (await request(origin, { signal })).body.text();
      const bundle = /<script src="([^"]+)"/.exec(page)?.[1] ?? '/';
      return await (await request(new URL(bundle, origin), { signal, headersTimeout: 0 })).body.dump();
    } catch {
      await sleep(SECOND / 4);
    }
  }
}

export function startMetro({ port, apiUrl, lanHost }: { port: number; apiUrl: string; lanHost: string | null }) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expo, 'start', `--port=${port}`, lanHost ? '--lan' : '--localhost'], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without it, Expo downloads its DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...(lanHost && { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost }),
    },
  });
  const exited = once(child, 'exit');
  const stopping = new AbortController();
  process.once('exit', () => child.kill());

  const status: AppStatus = {
    url: `http://localhost:${port}`,
    phoneUrl: lanHost && `exp://${lanHost}:${port}`,
    built: false,
  };
  void build(`http://${LOOPBACK}:${port}`, stopping.signal).then(() => (status.built = true));

  return {
    app: () => status,
    /** Resolves if Metro ends with an error. */
    crashed: new Promise<Error>((resolve) =>
      child.once('exit', (code, signal) => {
        if (code || signal === 'SIGKILL') resolve(new Error('Metro, which serves the app, has stopped.'));
      }),
    ),
    async stop() {
      stopping.abort();
      child.kill();
      await exited;
    },
  };
}
