import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnlock } from '../../../domain/session/useUnlock';
import { Button, ButtonRow, IconButton } from '../../../shared/components/Button';
import { Leaf } from '../../../shared/components/Leaf';
import { useBackButton } from '../../../shared/components/useBackButton';
import { brand, radius, useCramped } from '../../../shared/theme';
import { PinEntry } from '../../common/components/PinEntry';
import { Page } from '../../common/components/Screen';
import { SignOutButton } from '../../common/components/SignOutButton';

/** `onShowCode` is absent while the customer has no payment code. */
export function UnlockScreen({ onShowCode }: { onShowCode?: () => void }) {
  const { t } = useTranslation();
  const { biometricsSuspended, triesLeft, forgotPin, ...entry } = useUnlock();
  const { top } = useSafeAreaInsets();
  const { short } = useCramped();
  useBackButton(() => BackHandler.exitApp());

  return (
    <Page header={<View style={{ height: top }} />}>
      <StatusBar style="auto" />
      <PinEntry
        {...entry}
        title={t('unlock.title')}
        text={t(biometricsSuspended ? 'biometrics.suspended' : 'unlock.text')}
        note={triesLeft ? t('figures.tries', { count: triesLeft }) : undefined}
        mark={
          <View style={styles.mark}>
            <Leaf size={52} />
          </View>
        }
      >
        <ButtonRow>
          <Button grow kind="link" label={t('pin.forgot')} onPress={forgotPin} />
          <SignOutButton grow kind="link" />
        </ButtonRow>
      </PinEntry>
      {onShowCode && (
        <View style={short && styles.corner}>
          {short ? (
            <IconButton tinted icon="qr-code-outline" label={t('myQr.title')} onPress={onShowCode} />
          ) : (
            <Button small kind="secondary" icon="qr-code-outline" label={t('myQr.title')} onPress={onShowCode} />
          )}
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  mark: { padding: 10, borderRadius: radius.account, backgroundColor: brand.fill },
  corner: { position: 'absolute', top: 4, right: 4 },
});
