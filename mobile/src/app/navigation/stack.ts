import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { Routes } from '../../modules/routes';
import { palettes, usePalette } from '../../shared/theme';

export const Stack = createNativeStackNavigator<Routes>();

/** Screens draw their own header, so that a PIN prompt can cover it too. */
export const NO_HEADER = { headerShown: false };

export function useNavigationTheme(): Theme {
  const colors = usePalette();
  return useMemo(() => {
    const base = colors === palettes.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, ...colors } };
  }, [colors]);
}
