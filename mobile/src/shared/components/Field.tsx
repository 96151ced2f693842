import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import type { Problem } from '../problem';
import { fonts, radius, themed, useCramped, usePalette, wash } from '../theme';
import { useKeptInView } from './FormScroll';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnounce } from './useAnnounce';
import { useBalances } from './useBalances';

interface FrameProps {
  label: string;
  icon: IconName;
  /** Takes the place of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  problem?: Problem | null;
  hint?: string;
}

function Frame({
  label,
  icon,
  leading,
  trailing,
  problem,
  focused,
  children,
}: FrameProps & { focused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, focused && styles.focused, problem && styles.wrong]}>
      <View style={styles.strip}>{leading ?? <Icon name={icon} />}</View>
      <View style={styles.body}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {children}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

function Remark({ problem, hint }: Pick<FrameProps, 'problem' | 'hint'>) {
  const { describe } = useBalances();
  const styles = useStyles();
  const cause = problem && describe(problem);
  useAnnounce(cause);
  if (!problem && !hint) return null;
  return (
    <Text
      role={problem ? 'alert' : undefined}
      variant="caption"
      tone={problem ? 'error' : 'muted'}
      style={styles.remark}
    >
      {cause ?? hint}
    </Text>
  );
}

export interface FieldProps extends FrameProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  large?: boolean;
  onBlur?: () => void;
  ref?: Ref<{ focus(): void }>;
}

export function Field({ label, icon, leading, trailing, problem, hint, large, onBlur, ref, ...props }: FieldProps) {
  const styles = useStyles();
  const colors = usePalette();
  const { narrow } = useCramped();
  const input = useRef<TextInput>(null);
  const [state, setState] = useState<'untouched' | 'focused' | 'visited'>('untouched');
  const focused = state === 'focused';
  const whole = useKeptInView(problem && !focused ? 'wrong' : state);
  const focus = () => input.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));

  return (
    <View ref={whole} collapsable={false}>
      <Pressable accessible={false} tabIndex={-1} onPress={focus}>
        <Frame {...{ label, icon, leading, trailing, problem, focused }}>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.muted}
            selectionColor={colors.primary}
            maxFontSizeMultiplier={large ? 1.1 : 1.6}
            {...props}
            ref={input}
            onFocus={() => setState('focused')}
            onBlur={() => {
              setState('visited');
              onBlur?.();
            }}
            style={[
              styles.input,
              !props.value && styles.blank,
              large && styles.large,
              large && narrow && styles.lessLarge,
            ]}
          />
        </Frame>
      </Pressable>
      <Remark problem={problem} hint={hint} />
    </View>
  );
}

/** Looks like a field, and opens a picker. */
export function PickerField({ value, onPress, hint, ...frame }: FrameProps & { value: string; onPress: () => void }) {
  const styles = useStyles();
  const whole = useKeptInView(frame.problem ? 'wrong' : null);
  return (
    <View ref={whole} collapsable={false}>
      <Touchable onPress={onPress}>
        <Frame {...frame} trailing={<Icon name="chevron-down" tone="muted" size={18} />}>
          <Text style={styles.input}>{value}</Text>
        </Frame>
      </Touchable>
      <Remark problem={frame.problem} hint={hint} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  wrong: { borderColor: colors.error },
  strip: { minWidth: 48, alignItems: 'center', justifyContent: 'center', backgroundColor: wash(colors.primary) },
  body: { flex: 1, paddingHorizontal: 12, paddingTop: 10, paddingBottom: 6 },
  trailing: { minWidth: 44, alignItems: 'center', justifyContent: 'center', paddingRight: 4 },
  input: {
    paddingVertical: 4,
    paddingHorizontal: 0,
    fontFamily: fonts.strong,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  blank: { fontFamily: fonts.regular },
  large: { paddingVertical: 0, fontFamily: fonts.heavy, fontSize: 32, fontVariant: ['tabular-nums'] },
  lessLarge: { fontSize: 26 },
  remark: { marginTop: 6, marginHorizontal: 4 },
}));
