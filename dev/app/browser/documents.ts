import type { Documents } from '@kinkeli/mobile/src/services/device';
import { isPermitted } from './permission';

const openedPages: string[] = [];

function download(name: string, base64: string): void {
  Object.assign(document.createElement('a'), { download: name, href: `data:image/png;base64,${base64}` }).click();
}

export const documents: Documents = {
  sharePng: async (name, base64) => download(name, base64),

  async savePng(name, base64) {
    if (!(await isPermitted('gallery'))) return 'denied';
    download(name, base64);
    return 'saved';
  },

  /** Opens the page in a tab of its own, from which the browser prints the PDF. */
  async sharePdf(_name, html) {
    const page = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
    openedPages.push(page);
    window.open(page);
  },

  clear: async () => openedPages.splice(0).forEach((page) => URL.revokeObjectURL(page)),
};
