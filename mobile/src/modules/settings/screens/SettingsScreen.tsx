import { formatPhone, LANGUAGES } from '@kinkeli/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../domain/accounts/useAccounts';
import { useOffline } from '../../../domain/connection/useOffline';
import { useBiometrics } from '../../../domain/settings/useBiometrics';
import { useLanguage } from '../../../domain/settings/useSettings';
import { useSmsAlerts } from '../../../domain/settings/useSmsAlerts';
import { Avatar } from '../../../shared/components/Avatar';
import { Card, Group, Section } from '../../../shared/components/Card';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Row, SwitchRow } from '../../../shared/components/Row';
import { ChoiceSheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { LANGUAGE_NAMES } from '../../../shared/i18n/createI18n';
import { BrandHeader } from '../../common/components/Header';
import { PausedSchedulesNotice } from '../../common/components/PausedSchedulesNotice';
import { SENSOR_ICONS } from '../../common/components/PinEntry';
import { TabScreen } from '../../common/components/Screen';
import { SignOutButton } from '../../common/components/SignOutButton';
import { useAppNavigation } from '../../routes';

const LINKS = {
  Aliases: { icon: 'at', tone: 'primary', title: 'aliases.title' },
  Limits: { icon: 'speedometer-outline', tone: 'primary', title: 'limits.title' },
  ChangePin: { icon: 'keypad-outline', tone: 'success', title: 'pin.change' },
  Devices: { icon: 'phone-portrait-outline', tone: 'success', title: 'devices.title' },
  BlockedRequesters: { icon: 'ban-outline', tone: 'success', title: 'blocked.title' },
  Support: { icon: 'headset-outline', tone: 'warning', title: 'support.title' },
  Privacy: { icon: 'shield-checkmark-outline', tone: 'warning', title: 'privacy.title' },
} as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const offline = useOffline();
  const { language, choose } = useLanguage();
  const { sensor, setting, problem, disable } = useBiometrics();
  const smsAlerts = useSmsAlerts();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const biometricsOn = sensor !== null && setting === 'on';
  const blocked = offline ? { disabled: true, subtitle: t('common.offline') } : undefined;

  function link(route: keyof typeof LINKS) {
    const { title, ...look } = LINKS[route];
    return { ...look, title: t(title), onPress: () => navigation.navigate(route) };
  }

  return (
    <TabScreen header={<BrandHeader title={t('tabs.Settings')} />}>
      {user && (
        <Card>
          <Row
            leading={<Avatar name={user.name} size={52} />}
            title={user.name}
            subtitle={`${formatPhone(user.phone)}\n${t('settings.customerNo', { number: user.customerNo })}`}
          />
        </Card>
      )}
      <Section title={t('settings.account')}>
        <Group>
          <Row {...link('Aliases')} />
          <Row {...link('Limits')} />
          <Row
            icon="language-outline"
            title={t('settings.language')}
            trailing={<Text tone="muted">{LANGUAGE_NAMES[language]}</Text>}
            onPress={() => setChoosingLanguage(true)}
          />
          <SwitchRow
            icon="chatbubble-ellipses-outline"
            title={t('smsAlerts.title')}
            subtitle={t('smsAlerts.text')}
            {...blocked}
            value={smsAlerts.on}
            onChange={smsAlerts.set}
          />
        </Group>
        <ProblemNotice problem={smsAlerts.problem} />
      </Section>
      <Section title={t('settings.security')}>
        <PausedSchedulesNotice />
        <Group>
          <SwitchRow
            icon={SENSOR_ICONS[sensor ?? 'fingerprint']}
            tone="success"
            title={t('biometrics.title')}
            {...(sensor ? blocked : { disabled: true, subtitle: t('biometrics.unavailable') })}
            value={biometricsOn}
            onChange={(on) => (on ? navigation.navigate('Biometrics') : disable())}
          />
          <Row {...link('ChangePin')} {...blocked} />
          <Row {...link('Devices')} />
          <Row {...link('BlockedRequesters')} />
        </Group>
        <ProblemNotice problem={problem} />
      </Section>
      <Section title={t('settings.help')}>
        <Group>
          <Row {...link('Support')} />
          <Row {...link('Privacy')} />
        </Group>
      </Section>
      <SignOutButton kind="danger" icon="log-out-outline" />

      {choosingLanguage && (
        <ChoiceSheet
          title={t('settings.language')}
          choices={LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }))}
          value={language}
          onChoose={choose}
          onClose={() => setChoosingLanguage(false)}
        />
      )}
    </TabScreen>
  );
}
