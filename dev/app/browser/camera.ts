import { camera as realCamera } from '@kinkeli/mobile/src/device/camera';
import type { Camera } from '@kinkeli/mobile/src/services/device';

async function asDataUri(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The real adapter, but a browser leaves a `blob:` picture out when it turns an SVG into a PNG. */
export const camera: Camera = {
  ...realCamera,
  async pickPicture() {
    const picture = await realCamera.pickPicture();
    return picture && { ...picture, uri: await asDataUri(picture.uri) };
  },
};
