import type { ReactNode } from 'react';
import { View } from 'react-native';
import { brand, radius, themed, TOUCH, type Tone } from '../theme';
import { Icon, IconCircle, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = { primary: 'onFill', secondary: 'primary', danger: 'error', link: 'primary' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: IconName;
  small?: boolean;
  /** Shares a `ButtonRow` with others. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, small, grow, busy, disabled }: ButtonProps) {
  const styles = useStyles();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[kind], small && styles.small, grow && styles.grow]}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <Text
        variant="strong"
        tone={tone}
        centered
        style={[styles.label, kind === 'primary' && !small && !grow && styles.large]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Side by side while they fit, and stacked with large text. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  tinted?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export function IconButton({ icon, label, tone, tinted, children, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={useStyles().icon}>
      {tinted ? <IconCircle name={icon} tone={tone} size={TOUCH} /> : <Icon name={icon} tone={tone} size={22} />}
      {children}
    </Touchable>
  );
}

const useStyles = themed((colors) => {
  const outlined = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border };
  return {
    button: {
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 16,
      paddingVertical: 8,
      borderRadius: radius.button,
    },
    primary: { backgroundColor: brand.fill },
    secondary: outlined,
    danger: outlined,
    link: { minHeight: TOUCH, paddingHorizontal: 4 },
    small: { minHeight: TOUCH, borderRadius: radius.field },
    grow: { flexGrow: 1, minWidth: '40%' },
    label: { flexShrink: 1 },
    large: { fontSize: 17, lineHeight: 22 },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  };
});
