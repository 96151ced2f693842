import { useState, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { brand, palettes, usePalette, type Tone } from '../theme';
import { useKeptInView } from './FormScroll';
import { Icon, IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Content {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

function RowContent({ title, subtitle, icon, tone, leading, trailing, children }: Content) {
  return (
    <>
      {icon ? <IconCircle name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
}

export function Row({ onPress, disabled, ...content }: Content & { onPress?: () => void; disabled?: boolean }) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      <RowContent {...content} />
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Touchable>
  );
}

export function RadioRow({ checked, onPress, ...content }: Content & { checked: boolean; onPress: () => void }) {
  const [touched, setTouched] = useState(false);
  const whole = useKeptInView(checked && touched ? 'visited' : null);
  function choose() {
    setTouched(true);
    onPress();
  }
  return (
    <View ref={whole} collapsable={false}>
      <Touchable role="radio" aria-checked={checked} onPress={choose} style={styles.row}>
        <RowContent {...content} />
        <Icon name={checked ? 'checkmark-circle' : 'ellipse-outline'} tone={checked ? 'primary' : 'muted'} size={24} />
      </Touchable>
    </View>
  );
}

interface SwitchProps extends Content {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: SwitchProps) {
  const colors = usePalette();
  // react-native-web has a prop of its own for the thumb of a switch that is on.
  const thumb = { thumbColor: brand.paper, activeThumbColor: brand.paper };
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        {...thumb}
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        trackColor={{ false: palettes.light.muted, true: colors.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  words: { flex: 1, gap: 2 },
});
