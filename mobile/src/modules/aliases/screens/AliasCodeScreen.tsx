import { useTranslation } from 'react-i18next';
import { useAliasCode } from '../../../domain/identity/useCode';
import { AskTheBank } from '../../common/components/AskTheBank';
import { CodeStep } from '../../common/components/CodeStep';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

/** For an alias that was left pending: its code may still be good, and another can be asked for at once. */
const SENT_EARLIER = { id: '', sentTo: '', resendAfter: 0 };

export function AliasCodeScreen({ navigation, route }: ScreenProps<'AliasCode'>) {
  const { t } = useTranslation();
  const { alias, challenge = SENT_EARLIER } = route.params;
  const entry = useAliasCode(alias.id, challenge, () => navigation.popTo('Aliases'));
  if (entry.problem?.errorCode !== 'RECORD_INCOMPLETE') return <CodeStep {...entry} />;
  return (
    <Screen title={t('aliases.title')}>
      <AskTheBank about="record" />
    </Screen>
  );
}
