import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import express, { type Router } from 'express';
import QRCode from 'qrcode';
import type { AppStatus } from '../launch/metro';
import { listen } from '../network/listen';
import { SAMPLE_CODES } from '../network/sample-codes';

const folder = (name: string) => fileURLToPath(new URL(name, import.meta.url));
const MARK = createRequire(import.meta.url).resolve('@kinkeli/mobile/assets/mark.svg');

export async function startConsole(port: number, worldRoutes: Router, app: () => AppStatus) {
  const { outputFiles } = await build({
    entryPoints: [folder('page/main.tsx')],
    tsconfig: folder('../tsconfig.console.json'),
    bundle: true,
    minify: true,
    write: false,
  });
  const codes = new Map(Object.entries(SAMPLE_CODES).map(([name, { raw }]) => [name, raw]));

  const site = express()
    .use('/dev', worldRoutes)
    .use(express.static(folder('static')))
    .get('/main.js', (_request, response) => response.type('js').send(outputFiles[0]?.text))
    .get('/mark.svg', (_request, response) => response.sendFile(MARK, { dotfiles: 'allow' }))
    .get('/app', (_request, response) => response.json(app()))
    .get('/qr/:name.png', async ({ params: { name } }, response) => {
      const raw = name === 'phone' ? app().phoneUrl : codes.get(name);
      return raw ? response.type('png').send(await QRCode.toBuffer(raw, { scale: 7 })) : response.sendStatus(404);
    });
  const { url, close } = await listen(site, port);
  return { url, stop: close };
}
