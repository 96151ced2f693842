import { compact, formatPhone } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useBank } from '../../../domain/settings/useSettings';
import { useTask } from '../../../domain/store/useTask';
import { Group } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../common/components/Screen';

export function SupportScreen() {
  const { t } = useTranslation();
  const { bank, ...status } = useBank();
  const { run, problem } = useTask();
  const opener = (url: string) => () => run(() => Linking.openURL(url));

  return (
    <Screen noBanner title={t('support.title')}>
      {bank ? (
        <>
          <Hero icon="headset-outline" title={bank.name} text={t('support.text')} />
          <Group>
            <Row
              icon="call-outline"
              title={t('support.call')}
              subtitle={formatPhone(bank.supportPhone)}
              onPress={opener(`tel:${compact(bank.supportPhone)}`)}
            />
            <Row
              icon="mail-outline"
              title={t('support.write')}
              subtitle={bank.supportEmail}
              onPress={opener(`mailto:${bank.supportEmail}`)}
            />
          </Group>
          <ProblemNotice problem={problem} />
          <Notice icon="shield-checkmark-outline" text={t('support.stolen')} />
        </>
      ) : (
        <Placeholder {...status} />
      )}
    </Screen>
  );
}
