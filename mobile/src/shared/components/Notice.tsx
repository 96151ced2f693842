import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../problem';
import { radius, tint, TOUCH } from '../theme';
import { IconButton } from './Button';
import { useKeptInView } from './FormScroll';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnounce } from './useAnnounce';
import { useBalances } from './useBalances';

const ICONS = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

export function Notice({ text, tone = 'primary', icon, action, onDismiss }: Props) {
  const { t } = useTranslation();
  const whole = useKeptInView(tone === 'warning' || tone === 'error' ? 'notice' : null);
  useAnnounce(tone !== 'primary' && text);
  return (
    <View
      ref={whole}
      role={tone === 'primary' ? undefined : 'alert'}
      style={[styles.notice, { backgroundColor: tint(tone) }]}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} size={18} />
      <View style={styles.words}>
        <Text variant="caption">{text}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" tone="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" tone="muted" label={t('common.dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

export function ProblemNotice({ problem, action }: { problem: Problem | null | undefined; action?: Action }) {
  const { describe } = useBalances();
  return problem ? <Notice tone="error" text={describe(problem)} action={action} /> : null;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: radius.notice },
  dismiss: { margin: -12, marginLeft: -8 },
  words: { flex: 1 },
  action: { minHeight: TOUCH, justifyContent: 'center', marginTop: -4, marginBottom: -12 },
});
