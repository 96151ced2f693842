import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppSelector } from '../domain/store/hooks';
import { Ionicons } from '../shared/components/Icon';
import { ignore } from '../shared/problem';
import { fonts } from '../shared/theme';

const FONT_FILES = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.strong]: Figtree_600SemiBold,
  [fonts.heavy]: Figtree_800ExtraBold,
  ...Ionicons.font,
};

/** If they fail, the system's own stand in. */
export const loadFonts = (): Promise<void> => loadAsync(FONT_FILES).catch(ignore);

/** Draws nothing until the fonts and the stored session are read, and so leaves the system's splash screen up. */
export function Ready({ fontsRead, children }: { fontsRead: Promise<void>; children: ReactNode }) {
  const [hasFonts, setHasFonts] = useState(false);
  useEffect(() => void fontsRead.then(() => setHasFonts(true)), [fontsRead]);
  const started = useAppSelector(({ session }) => session.status !== 'starting');
  return started && hasFonts ? children : null;
}
