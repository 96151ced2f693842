import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnlock } from '../../../domain/session/useUnlock';
import { Button, ButtonRow } from '../../../shared/components/Button';
import { Leaf } from '../../../shared/components/Leaf';
import { useBackButton } from '../../../shared/components/useBackButton';
import { brand, radius } from '../../../shared/theme';
import { PinEntry } from '../../common/components/PinEntry';
import { Page } from '../../common/components/Screen';
import { SignOutButton } from '../../common/components/SignOutButton';

export function UnlockScreen() {
  const { t } = useTranslation();
  const { biometricsSuspended, triesLeft, forgotPin, ...entry } = useUnlock();
  const { top } = useSafeAreaInsets();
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
    </Page>
  );
}

const styles = StyleSheet.create({ mark: { padding: 10, borderRadius: radius.account, backgroundColor: brand.fill } });
