import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemError } from '../../shared/problem';
import { useServices } from '../store/hooks';
import { useTask } from '../store/useTask';
import { useDrawing } from './useDrawing';

const FILE_NAME = 'kinkeli-qr.png';

/** Shares or saves the printable card. While `onDrawn` is set, the screen draws the card and hands it over as a PNG. */
export function useQrExport(onDone: (done: 'saved' | 'copied') => void) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { run, problem } = useTask();
  const canvas = useDrawing();
  const [galleryDenied, setGalleryDenied] = useState(false);

  async function draw(): Promise<string> {
    const png = await canvas.draw();
    if (!png) throw new ProblemError({ errorCode: 'DEVICE_ERROR' });
    return png;
  }

  return {
    problem,
    galleryDenied,
    onDrawn: canvas.drawing?.onDrawn,
    openSettings: device.openSettings,
    copy: (address: string) =>
      run(
        () => device.copyText(address),
        () => onDone('copied'),
      ),
    share: () => run(async () => device.documents.sharePng(FILE_NAME, await draw(), t('myQr.title'))),
    save: () =>
      run(
        async () => device.documents.savePng(FILE_NAME, await draw()),
        (outcome) => {
          setGalleryDenied(outcome === 'denied');
          if (outcome === 'saved') onDone('saved');
        },
      ),
  };
}
