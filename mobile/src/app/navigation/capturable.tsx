import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOnScreen } from '../../domain/session/useOnScreen';
import { useScreenGuard } from '../../domain/session/useScreenGuard';

function Capturable({ children }: { children: ReactNode }) {
  const inFront = useIsFocused();
  useScreenGuard('allowCapture', useOnScreen() && inFront);
  return children;
}

/** The layout of a screen that people share by screenshot. Android's switcher may show it, so it must hold no balance. */
export const capturable = ({ children }: { children: ReactNode }) => <Capturable>{children}</Capturable>;
