import { writeFileSync } from 'node:fs';
import jsQR from 'jsqr';
import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;

export const pictureOf = (raw: string) => QRCode.toBuffer(raw, { width: 400 });

/** Codes one above the other. */
export async function posterOf(...codes: string[]) {
  const pictures = await Promise.all(codes.map(pictureOf));
  return sharp({ create: { width: 600, height: 500 * codes.length, channels: 3, background: '#fc6' } })
    .composite(pictures.map((input, index) => ({ input, left: 100, top: 50 + 500 * index })))
    .png()
    .toBuffer();
}

/** Black on nothing, with no quiet zone, as code generators save it. */
export const cutOutOf = (raw: string, width: number) =>
  QRCode.toBuffer(raw, { width, margin: 0, color: { light: '#0000' } });

/** Writes the one-frame video that Chromium plays as its camera: a code, or a bare wall. */
export async function film(path: string, raw?: string) {
  const wall = sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: '#556' } });
  const scene = await wall
    .composite(raw ? [{ input: await QRCode.toBuffer(raw, { scale: 5 }) }] : [])
    .png()
    .toBuffer();
  const brightness = await sharp(scene).removeAlpha().greyscale().raw().toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(path, Buffer.concat([header, brightness, noColour]));
}

/** Reads a picture with a decoder that the app does not use. */
export async function decodePicture(picture: Buffer) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, { inversionAttempts: 'dontInvert' })?.data;
}
