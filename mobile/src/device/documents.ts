import { MINUTE } from '@kinkeli/core';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Documents } from '../services/device';
import { createTemporaryFolder, removeFolder, removeTemporaryFiles } from './temporaryFiles';

const A4_POINTS = { width: 595, height: 842 };
/** Only iOS reads these. Android takes a page's margins from its `@page` rule. */
const MARGINS = { top: 40, bottom: 40, left: 0, right: 0 };

/** Android's share sheet closes before the chosen app has read the file: mail and Bluetooth read it much later. */
const ANDROID_READING_TIME = 10 * MINUTE;

const writePng = (file: File, base64: string) => file.write(base64, { encoding: 'base64' });

async function writePdf(file: File, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
  await new File(uri).move(file);
}

async function share(name: string, options: SharingOptions, write: (file: File) => void | Promise<void>) {
  const folder = createTemporaryFolder();
  try {
    const file = new File(folder, name);
    await write(file);
    await shareAsync(file.uri, options);
  } finally {
    if (Platform.OS === 'android') setTimeout(() => removeFolder(folder), ANDROID_READING_TIME);
    else removeFolder(folder);
  }
}

export const documents: Documents = {
  sharePng: (name, base64, dialogTitle) =>
    share(name, { dialogTitle, mimeType: 'image/png' }, (file) => writePng(file, base64)),

  sharePdf: (name, html, dialogTitle) =>
    share(name, { dialogTitle, mimeType: 'application/pdf' }, (file) => writePdf(file, html)),

  async savePng(name, base64) {
    // To add only, and to read no kind of media.
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) return 'denied';
    const folder = createTemporaryFolder();
    try {
      const file = new File(folder, name);
      writePng(file, base64);
      await Asset.create(file.uri);
      return 'saved';
    } finally {
      removeFolder(folder);
    }
  },

  clear: async () => removeTemporaryFiles(),
};
