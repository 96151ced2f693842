import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brand, GUTTER, radius, themed } from '../theme';
import { Button, IconButton } from './Button';
import { Group } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FormScroll } from './FormScroll';
import { Overlay } from './Overlays';
import { RadioRow } from './Row';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';
import { useBackButton } from './useBackButton';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function Panel({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(onClose);
  useAnnounce(title);

  const drop = useSharedValue(64);
  useEffect(() => drop.set(withTiming(0, { duration: 180 })), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.scrim, { paddingTop: top + GUTTER }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.sheet, rising]}>
        <View style={styles.head}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
        </View>
        <FormScroll style={[styles.content, { paddingBottom: bottom + GUTTER }]}>{children}</FormScroll>
      </Animated.View>
    </View>
  );
}

/** Open for as long as it is mounted. */
export function Sheet(props: Props) {
  return (
    <Overlay>
      <Panel {...props} />
    </Overlay>
  );
}

interface QuestionProps extends Props {
  text?: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
  onConfirm: () => void;
}

export function Question({ text, confirm, cancel, danger, onConfirm, children, ...sheet }: QuestionProps) {
  const { t } = useTranslation();
  function answerYes() {
    sheet.onClose();
    onConfirm();
  }
  return (
    <Sheet {...sheet}>
      {!!text && <Text tone="muted">{text}</Text>}
      {children}
      <View>
        <Button kind={danger ? 'danger' : 'primary'} label={confirm} onPress={answerYes} />
        <DoubleTapGuard />
      </View>
      <Button kind="link" label={cancel ?? t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface ChoicesProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value?: Value;
  onChoose: (value: Value) => void;
}

export function Choices<Value>({ title, choices, value: chosen, onChoose }: ChoicesProps<Value>) {
  return (
    <Group role="radiogroup" aria-label={title}>
      {choices.map(({ value, ...content }, index) => (
        <RadioRow key={index} {...content} checked={value === chosen} onPress={() => onChoose(value)} />
      ))}
    </Group>
  );
}

export function ChoiceSheet<Value>({ onClose, onChoose, ...choices }: ChoicesProps<Value> & Pick<Props, 'onClose'>) {
  function choose(value: Value) {
    onClose();
    onChoose(value);
  }
  return (
    <Sheet title={choices.title} onClose={onClose}>
      <Choices {...choices} onChoose={choose} />
    </Sheet>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, overflow: 'hidden', justifyContent: 'flex-end', backgroundColor: brand.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    // In the dark theme the scrim alone does not set it off.
    boxShadow: `0 0 0 1px ${colors.border}`,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingTop: 12, paddingLeft: GUTTER, paddingRight: 8 },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
}));
