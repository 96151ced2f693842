import { createContext, use } from 'react';
import { Dimensions, StyleSheet } from 'react-native';

/** The same in both themes. */
export const brand = {
  fill: '#1E5FA8',
  onFill: '#FFFFFF',
  mutedOnFill: 'rgba(255,255,255,0.8)',
  tintOnFill: 'rgba(255,255,255,0.16)',
  leaf: '#FBBF24',
  leafShade: '#F59E0B',
  alert: '#C62828',
  ink: '#0A0F1E',
  paper: '#FFFFFF',
  lens: '#1E293B',
  scrim: 'rgba(10,15,30,0.6)',
  avatars: ['#1E5FA8', '#0F766E', '#B45309', '#BE185D', '#6D28D9', '#15803D'],
} as const;

const light = {
  primary: '#1E5FA8',
  background: '#F8F9FA',
  card: '#FFFFFF',
  border: '#E0E0E0',
  text: '#0A0F1E',
  muted: '#5B6678',
  success: '#15803D',
  error: '#C62828',
  warning: '#B45309',
  onFill: brand.onFill,
  mutedOnFill: brand.mutedOnFill,
};

type Palette = typeof light;
export type Tone = Exclude<keyof Palette, 'background' | 'card' | 'border'>;

const dark: Palette = {
  ...light,
  primary: '#5AA2EE',
  background: '#0A0F1E',
  card: '#111827',
  border: '#1E3A5F',
  text: '#ECF0F1',
  muted: '#94A3B8',
  success: '#4ADE80',
  error: '#F87171',
  warning: '#FBBF24',
};

export const palettes = { light, dark };

export const GUTTER = 16;
export const TOUCH = 44;
export const radius = { badge: 8, notice: 12, field: 16, button: 18, list: 20, account: 22, sheet: 28, round: 999 };
export const shadow = { soft: '0 2px 8px rgba(10,15,30,0.04)', raised: '0 6px 14px rgba(10,15,30,0.16)' };
export const fonts = { regular: 'Figtree_400Regular', strong: 'Figtree_600SemiBold', heavy: 'Figtree_800ExtraBold' };

/** The ground under an icon or a notice. It takes the tone's bright shade in both themes, as the deep one turns grey. */
export const tint = (tone: Tone) => (tone === 'onFill' ? brand.tintOnFill : `${dark[tone]}24`);
/** The ground under text of that colour: 6%, the most that leaves every tone a contrast of 4.5. */
export const wash = (color: string) => `${color}0F`;

export const CurrentPalette = createContext(light);
export const usePalette = (): Palette => use(CurrentPalette);

/** Makes the hook that gives a style sheet in the current theme. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(define: (colors: Palette) => Styles) {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (colors: Palette) => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(define(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

export const WindowSize = createContext(Dimensions.get('window'));

/** Whether the phone, at its text size, is too short or too narrow for the roomy layouts. */
export function useCramped() {
  const { width, height, fontScale } = use(WindowSize);
  return { short: height / fontScale < 700, narrow: width / fontScale < 350, veryNarrow: width / fontScale < 310 };
}
