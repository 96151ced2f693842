import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useAppSelector } from '../domain/store/hooks';
import { Ionicons } from '../shared/components/Icon';
import { fonts } from '../shared/theme';

const FONT_FILES = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.strong]: Figtree_600SemiBold,
  [fonts.heavy]: Figtree_800ExtraBold,
  ...Ionicons.font,
};

/** Draws nothing until the fonts and the stored session are read, and so leaves the system's splash screen up. */
export function Ready({ children }: { children: ReactNode }) {
  const [loaded, failure] = useFonts(FONT_FILES);
  const started = useAppSelector(({ session }) => session.status !== 'starting');
  return started && (loaded || failure) ? children : null;
}
