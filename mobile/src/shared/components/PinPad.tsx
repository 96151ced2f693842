import { PIN_LENGTH } from '@kinkeli/core';
import { memo, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Problem } from '../problem';
import { fonts, radius, themed, tint, useCramped } from '../theme';
import { Icon, type IconName } from './Icon';
import { Shake } from './Shake';
import { Text } from './Text';

/** Shakes at each new problem. Until then it does without Reanimated, which is slow to load. */
export function PinDots({ filled, problem }: { filled: number; problem: Problem | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dots = (
    <View style={styles.dots}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, problem && filled === 0 && styles.wrong, index < filled && styles.filled]}
        />
      ))}
    </View>
  );

  return (
    <View accessible role="img" aria-label={t('pin.progress', { filled, total: PIN_LENGTH })} aria-live="polite">
      {problem ? <Shake cause={problem}>{dots}</Shake> : dots}
    </View>
  );
}

interface KeyProps {
  label: string;
  size: number;
  disabled?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function Key({ label, size, disabled, onPress, children }: KeyProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.key,
        { width: size, height: size },
        !children && styles.digit,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {children ?? (
        <Text variant="amount" style={styles.figure}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const DigitKey = memo(function DigitKey({ onKey, ...key }: Omit<KeyProps, 'onPress'> & Pick<KeypadProps, 'onKey'>) {
  return <Key {...key} onPress={() => onKey(key.label)} />;
});

interface KeypadProps {
  /** A digit, or null to erase one. */
  onKey: (digit: string | null) => void;
  disabled?: boolean;
  corner?: { icon: IconName; label: string; onPress: () => void };
}

export function Keypad({ onKey, disabled, corner }: KeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { short } = useCramped();
  const size = short ? 56 : 76;

  // With a handler that never changes, a digit does not draw the ten keys again.
  const latestOnKey = useRef(onKey);
  useLayoutEffect(() => {
    latestOnKey.current = onKey;
  });
  const onDigit = useCallback<typeof onKey>((digit) => latestOnKey.current(digit), []);
  const digitKey = (digit: string) => <DigitKey key={digit} label={digit} {...{ size, disabled }} onKey={onDigit} />;

  return (
    <View style={{ gap: short ? 6 : 12 }}>
      {['123', '456', '789'].map((digits) => (
        <View key={digits} style={styles.keys}>
          {Array.from(digits, digitKey)}
        </View>
      ))}
      <View style={styles.keys}>
        {corner ? (
          <Key label={corner.label} {...{ size, disabled }} onPress={corner.onPress}>
            <Icon name={corner.icon} size={30} />
          </Key>
        ) : (
          <View style={{ width: size }} />
        )}
        {digitKey('0')}
        <Key label={t('pin.erase')} {...{ size, disabled }} onPress={() => onKey(null)}>
          <Icon name="backspace-outline" tone="text" size={28} />
        </Key>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 16 },
  dot: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 1.5, borderColor: colors.muted },
  wrong: { borderColor: colors.error },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  keys: { flexDirection: 'row', justifyContent: 'center', gap: 24 },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  digit: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  pressed: { backgroundColor: tint('primary'), borderColor: colors.primary },
  disabled: { opacity: 0.45 },
  figure: { fontFamily: fonts.strong, fontSize: 26 },
}));
