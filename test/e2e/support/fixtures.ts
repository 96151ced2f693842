import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { temporaryDatabase } from '@kinkeli/server/test/database';
import { test as base, expect } from '@playwright/test';
import { startWorld, type World } from '../../../dev/server/world';
import { launchOptions } from './chromium';
import { film } from './codes';
import { Phone, type PhoneOptions } from './phone';
import { WEB_ROOT } from './web-export';

interface PerWorker {
  database: { url: string };
  startedWorld: World;
  cameraFile: string;
}

interface PerTest {
  world: World;
  newPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Awa's phone, signed in and on Home. */
  awa: Phone;
  /** Puts a code, or nothing, in front of the camera the next time that it starts. */
  holdUpCode: (raw?: string) => Promise<void>;
}

export const test = base.extend<PerTest, PerWorker>({
  database: [
    async ({}, use) => {
      const database = await temporaryDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  startedWorld: [
    async ({ database }, use) => {
      const world = await startWorld({ databaseUrl: database.url, port: 0, webRoot: WEB_ROOT });
      await use(world);
      await world.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  cameraFile: [
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'kinkeli-camera-'));
      const file = join(folder, 'view.y4m');
      await film(file);
      await use(file);
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraFile }, use) =>
      use({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
        ],
      }),
    { scope: 'worker' },
  ],

  async world({ startedWorld }, use) {
    await startedWorld.reset();
    await use(startedWorld);
  },
  async newPhone({ browser, world }, use) {
    const phones: Phone[] = [];
    await use(async (options) => {
      const phone = await Phone.open(browser, world, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
  awa: async ({ newPhone }, use) => use(await newPhone({ customer: 'awa' })),
  async holdUpCode({ cameraFile }, use) {
    await use((raw) => film(cameraFile, raw));
    await film(cameraFile);
  },
});

export { expect };
