import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { anchored } from '../direction';
import { fonts, usePalette, type Tone } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
}

/** Text that is large already grows less with the system's setting, as it does in the system's own apps. */
const GROWTH: Partial<Record<keyof typeof typography, number>> = { display: 1.2, amount: 1.3, title: 1.4 };

export function Text({ variant = 'body', tone = 'text', centered, style, children, ...props }: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH[variant] ?? 2}
      {...props}
      style={[typography[variant], { color }, centered ? styles.centered : styles.left, style]}
    >
      {typeof children === 'string' ? anchored(children) : children}
    </NativeText>
  );
}

const typography = StyleSheet.create({
  display: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 40, fontVariant: ['tabular-nums'] },
  amount: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 32, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: fonts.heavy, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
});

const styles = StyleSheet.create({ left: { textAlign: 'left' }, centered: { textAlign: 'center' } });
