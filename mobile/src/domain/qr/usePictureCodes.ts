import type { Picture } from '../../services/device';
import { ProblemError } from '../../shared/problem';
import { useServices } from '../store/hooks';
import { isPaymentCode } from './readCodes';
import { useDrawing } from './useDrawing';

/** Lets the user choose a picture, and gives the codes in it. While `drawing` is set, the screen lays it on white. */
export function usePictureCodes() {
  const { camera } = useServices().device;
  const { drawing, draw } = useDrawing<Picture>();

  async function codesAt(uri: string): Promise<string[]> {
    const codes = await camera.readPicture(uri);
    if (codes === 'unavailable') throw new ProblemError({ errorCode: 'QR_NO_PICTURE_READER' });
    return codes;
  }

  /** Null if the user chose none. */
  async function pick(): Promise<string[] | null> {
    const picture = await camera.pickPicture();
    if (!picture) return null;
    const codes = await codesAt(picture.uri);
    if (codes.some(isPaymentCode) || !picture.mayBeTransparent) return codes;
    // Decoders take a transparent pixel for a black one.
    const onWhite = await draw(picture);
    return onWhite ? [...codes, ...(await codesAt(`data:image/png;base64,${onWhite}`))] : codes;
  }

  return { drawing, pick };
}
