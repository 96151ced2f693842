import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Image } from 'react-native-svg';
import { PngCanvas } from '../src/modules/qr/components/PngCanvas';
import { wait } from './app';

/** Reports what the phone would of a canvas: that it is laid out, and that its pictures are loaded. */
export async function finishDrawing() {
  const canvas = screen.UNSAFE_getByType(PngCanvas);
  fireEvent(canvas.findByType(View), 'layout');
  for (const image of canvas.findAllByType(Image)) fireEvent(image, 'load');
  await wait();
}
