import { SECOND } from '@kinkeli/core';
import { useState } from 'react';
import { pause } from '../store/retry';

/** react-native-svg reports no failure, such as a picture that it cannot decode. */
const DRAWING_TIMEOUT = 15 * SECOND;

export type OnDrawn = (base64?: string) => void;

/** Only a mounted view can be turned into a PNG. While `drawing` is set, the screen draws its subject and hands that over. */
export function useDrawing<Subject = void>() {
  const [drawing, setDrawing] = useState<{ subject: Subject; onDrawn: OnDrawn } | null>(null);

  /** Gives the PNG in base64, or null if it could not be made. */
  async function draw(subject: Subject): Promise<string | null> {
    const drawn = new Promise<string | undefined>((onDrawn) => setDrawing({ subject, onDrawn }));
    const png = await Promise.race([drawn, pause(DRAWING_TIMEOUT)]);
    setDrawing(null);
    return png || null;
  }

  return { drawing, draw };
}
