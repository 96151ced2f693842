import { CODE_LENGTH, latinDigits } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { radius, themed } from '../theme';
import { useKeptInView } from './FormScroll';
import { Text } from './Text';

interface Props {
  value: string;
  wrong: boolean;
  onChange: (digits: string) => void;
}

/** One real input lies over the boxes, so that paste and the system's autofill work. */
export function CodeBoxes({ value, wrong, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const whole = useKeptInView('focused');
  return (
    <View ref={whole} collapsable={false}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, wrong && styles.wrong, index === value.length && styles.next]}>
            <Text variant="amount">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={(text) => onChange(latinDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // Android offers no Paste in a field without a caret.
        caretHidden={Platform.OS !== 'android'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
  box: {
    flex: 1,
    maxWidth: 52,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.error },
  next: { borderWidth: 2, borderColor: colors.primary },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent' },
}));
