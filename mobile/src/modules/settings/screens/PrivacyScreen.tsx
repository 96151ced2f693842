import { useTranslation } from 'react-i18next';
import { Group } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../common/components/Screen';

const TOPICS = [
  { topic: 'money', icon: 'cash-outline' },
  { topic: 'contact', icon: 'call-outline' },
  { topic: 'location', icon: 'location-outline' },
  { topic: 'device', icon: 'phone-portrait-outline' },
  { topic: 'addressBook', icon: 'people-outline' },
  { topic: 'storage', icon: 'lock-closed-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen noBanner title={t('privacy.title')}>
      <Group>
        {TOPICS.map(({ topic, icon }) => (
          <Row key={topic} icon={icon} title={t(`privacy.${topic}.title`)} subtitle={t(`privacy.${topic}.text`)} />
        ))}
      </Group>
    </Screen>
  );
}
