import { useState } from 'react';
import { Image } from 'react-native-svg';
import type { OnDrawn } from '../../../domain/qr/useDrawing';
import type { Picture } from '../../../services/device';
import { PngCanvas } from './PngCanvas';

/** Enough pixels for a code on a poster, and few enough for a cheap phone's memory. */
const LONGEST_SIDE = 1600;
/** A code with no background often has no quiet zone either. */
const MARGIN = 64;

export function PictureOnWhite({ subject: picture, onDrawn }: { subject: Picture; onDrawn: OnDrawn }) {
  const [loaded, setLoaded] = useState(false);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const width = Math.round(picture.width * scale);
  const height = Math.round(picture.height * scale);

  return (
    <PngCanvas width={width + 2 * MARGIN} height={height + 2 * MARGIN} waiting={!loaded} onDrawn={onDrawn}>
      <Image href={picture.uri} x={MARGIN} y={MARGIN} {...{ width, height }} onLoad={() => setLoaded(true)} />
    </PngCanvas>
  );
}
