import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../../domain/connection/useOffline';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useAnnounce } from '../../../shared/components/useAnnounce';
import type { Problem } from '../../../shared/problem';
import { GUTTER, radius, tint } from '../../../shared/theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const offline = useOffline();
  useAnnounce(offline && t('common.offline'));
  if (!offline) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="warning" size={18} />
      <Text variant="strong" style={styles.words}>
        {t('common.offline')}
      </Text>
    </View>
  );
}

/** A screen's main button, for something that only the server can do. Offline it says why it is disabled. */
export function SubmitButton({ problem, ...button }: ButtonProps & { problem?: Problem | null }) {
  const { t } = useTranslation();
  const blocked = useOffline() && !button.busy;
  return (
    <>
      <ProblemNotice problem={problem} />
      <Button
        {...button}
        {...(blocked && { label: t('common.offline'), icon: 'cloud-offline-outline', disabled: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 8,
    marginHorizontal: GUTTER,
    padding: 8,
    borderRadius: radius.notice,
    backgroundColor: tint('warning'),
  },
  words: { flexShrink: 1 },
});
