import { PIN_LENGTH } from '@kinkeli/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNewPin, type KnownToAvoid } from '../../../domain/identity/useNewPin';
import type { Sensor } from '../../../domain/session/slice';
import { useScreenGuard } from '../../../domain/session/useScreenGuard';
import { useSecretState } from '../../../domain/session/useSecretState';
import { useServices } from '../../../domain/store/hooks';
import { IconCircle } from '../../../shared/components/Icon';
import { Keypad, PinDots } from '../../../shared/components/PinPad';
import { Spinner } from '../../../shared/components/Spinner';
import { Text } from '../../../shared/components/Text';
import { useAnnounce } from '../../../shared/components/useAnnounce';
import { describeProblem } from '../../../shared/i18n/describe';
import type { Problem } from '../../../shared/problem';
import { useCramped } from '../../../shared/theme';

export const SENSOR_ICONS = { fingerprint: 'finger-print', face: 'scan-outline' } as const;

interface Status {
  busy: boolean;
  problem: Problem | null;
}

interface Props extends Status {
  title: string;
  text?: string;
  /** Shown in the place of a problem, while there is none. */
  note?: string;
  mark?: ReactNode;
  disabled?: boolean;
  tryPin: (pin: string) => void;
  sensor?: Sensor;
  tryBiometrics?: () => void;
  /** Goes under the keys. */
  children?: ReactNode;
}

/** Every PIN is typed here, which is why screenshots are blocked here. */
export function PinEntry({
  title,
  text,
  note,
  mark,
  disabled,
  busy,
  problem,
  tryPin,
  sensor,
  tryBiometrics,
  children,
}: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { short } = useCramped();
  const [entered, setEntered] = useSecretState('');
  // A whole PIN keeps its dots only while it is being checked.
  const typed = entered.length === PIN_LENGTH && !busy ? '' : entered;
  useScreenGuard('blockCapture');

  const [earlierProblem] = useState(problem);
  useEffect(() => {
    if (problem && problem !== earlierProblem) device.vibrate('error');
  }, [device, problem, earlierProblem]);
  const cause = problem && describeProblem(t, problem);
  useAnnounce(cause);

  function onKey(digit: string | null) {
    if (busy) return;
    const pin = digit === null ? typed.slice(0, -1) : typed + digit;
    setEntered(pin);
    if (pin.length === PIN_LENGTH) tryPin(pin);
  }

  function onSensorKey() {
    setEntered('');
    tryBiometrics?.();
  }

  return (
    <View style={styles.entry}>
      <View style={styles.head}>
        {!short && <View style={styles.mark}>{mark ?? <IconCircle name="lock-closed-outline" size={64} />}</View>}
        <Text role="heading" variant={short ? 'heading' : 'title'} centered>
          {typed.length === PIN_LENGTH ? t('pin.waiting') : title}
        </Text>
        {!!text && (
          <Text variant={short ? 'caption' : 'body'} tone="muted" centered>
            {text}
          </Text>
        )}
      </View>
      <PinDots filled={typed.length} problem={problem} />
      <View style={[styles.remark, !short && styles.roomy]}>
        {busy && <Spinner />}
        {!busy && !problem && !!note && (
          <Text variant="caption" tone="muted" centered>
            {note}
          </Text>
        )}
        {problem && (
          <Text role="alert" variant="caption" tone="error" centered>
            {cause}
          </Text>
        )}
      </View>
      <Keypad
        onKey={onKey}
        disabled={disabled}
        corner={
          sensor && tryBiometrics
            ? { icon: SENSOR_ICONS[sensor], label: t(`biometrics.use.${sensor}`), onPress: onSensorKey }
            : undefined
        }
      />
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

export function NewPinEntry({
  onChosen,
  birthDate,
  presentPin,
  ...status
}: Status & KnownToAvoid & { onChosen: (pin: string) => void }) {
  const { t } = useTranslation();
  const { repeating, problem, enter } = useNewPin(onChosen, { birthDate, presentPin });
  const step = repeating || status.busy ? 'repeat' : 'choose';
  return (
    <PinEntry
      title={t(`pin.${step}.title`)}
      text={t(`pin.${step}.text`)}
      busy={status.busy}
      problem={repeating ? null : (problem ?? status.problem)}
      tryPin={enter}
    />
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, justifyContent: 'center' },
  head: { alignItems: 'center', gap: 4, marginBottom: 20 },
  mark: { marginBottom: 12 },
  remark: { minHeight: 44, justifyContent: 'center' },
  roomy: { minHeight: 56 },
  below: { marginTop: 8 },
});
