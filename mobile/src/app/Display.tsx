import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { CurrentPalette, palettes, WindowSize } from '../shared/theme';

/** Follows the phone's theme and size once, where each text and row would otherwise listen for itself. */
export function Display({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const size = useWindowDimensions();
  return (
    <CurrentPalette value={palette}>
      <WindowSize value={size}>{children}</WindowSize>
    </CurrentPalette>
  );
}
