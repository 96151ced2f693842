import { LANGUAGES } from '@kinkeli/core';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignIn } from '../../../domain/identity/useSignIn';
import { useBank, useLanguage } from '../../../domain/settings/useSettings';
import { IconButton } from '../../../shared/components/Button';
import { Leaf } from '../../../shared/components/Leaf';
import { Notice } from '../../../shared/components/Notice';
import { Segmented } from '../../../shared/components/Segmented';
import { Text } from '../../../shared/components/Text';
import { LANGUAGE_NAMES } from '../../../shared/i18n/createI18n';
import { describeProblem } from '../../../shared/i18n/describe';
import { unbrokenPhone } from '../../../shared/names';
import type { Problem } from '../../../shared/problem';
import { brand, GUTTER, radius, useCramped } from '../../../shared/theme';
import type { ScreenProps } from '../../routes';
import { ContactStep } from '../components/ContactStep';

function SignedOutNotice({ problem }: { problem: Problem }) {
  const { t } = useTranslation();
  const { bank } = useBank();
  const contact =
    bank && t('welcome.contactBank', { phone: unbrokenPhone(bank.supportPhone), email: bank.supportEmail });
  return <Notice tone="warning" text={[describeProblem(t, problem), contact].join(' ').trim()} />;
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { language, choose } = useLanguage();
  const { signedOutBecause } = useSignIn();
  const { short } = useCramped();
  const { top } = useSafeAreaInsets();

  return (
    <ContactStep recovery={false} header={<View style={[styles.statusBar, { height: top }]} />}>
      <StatusBar style="light" />
      <View style={styles.hero}>
        <View style={styles.watermark}>
          <Leaf size={380} color={brand.onFill} />
        </View>
        <Leaf size={short ? 56 : 112} />
        <Text role="heading" variant="display" tone="onFill">
          Kinkeli
        </Text>
        <Text tone="mutedOnFill" centered>
          {t('welcome.promise')}
        </Text>
        <View style={styles.help}>
          <IconButton
            tinted
            icon="help"
            tone="onFill"
            label={t('support.title')}
            onPress={() => navigation.navigate('Support')}
          />
        </View>
      </View>
      {signedOutBecause && <SignedOutNotice problem={signedOutBecause} />}
      <Segmented
        label={t('settings.language')}
        options={LANGUAGES}
        labelOf={(code) => LANGUAGE_NAMES[code]}
        value={language}
        onChange={choose}
      />
    </ContactStep>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: brand.fill },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    margin: -GUTTER,
    marginBottom: 8,
    paddingHorizontal: 32,
    paddingVertical: 20,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: brand.fill,
  },
  watermark: { position: 'absolute', right: -130, bottom: -110, opacity: 0.05 },
  help: { position: 'absolute', top: GUTTER, right: GUTTER },
});
