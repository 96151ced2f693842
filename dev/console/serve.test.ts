import { Router } from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { startConsole } from './serve';

test('the console serves its page, all that the page names, and the sample codes', async () => {
  const { url, stop } = await startConsole(0, Router(), () => ({ url: '', phoneUrl: null, built: false }));
  onTestFinished(stop);
  const typeOf = async (path) => (await fetch(url + path)).headers.get('Content-Type').split(';')[0];

  const page = await (await fetch(url)).text();
  const named = [...page.matchAll(/(?:href|src)="(.+?)"/g)].map(([, path]) => typeOf(path));
  expect(await Promise.all(named)).toEqual(['image/svg+xml', 'text/css', 'text/javascript']);
  expect(await typeOf('/qr/sale.png')).toBe('image/png');
  expect((await fetch(`${url}/qr/phone.png`)).status).toBe(404);
});
