import { formatPhone } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { earlierChallenge } from '../../../domain/identity/askForCode';
import { useAliasCode } from '../../../domain/identity/useCode';
import { useAddAlias } from '../../../domain/settings/useAliases';
import { Hero } from '../../../shared/components/Hero';
import { AskTheBank } from '../../common/components/AskTheBank';
import { CodeStep } from '../../common/components/CodeStep';
import { SubmitButton } from '../../common/components/Offline';
import { PinPrompt } from '../../common/components/PinPrompt';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

function LapsedAlias({ navigation, route }: ScreenProps<'AliasCode'>) {
  const { t } = useTranslation();
  const { alias } = route.params;
  const { add, busy, problem, prompt } = useAddAlias((added) => navigation.replace('AliasCode', added));
  return (
    <Screen
      title={t('code.header')}
      cover={prompt && <PinPrompt {...prompt} />}
      footer={<SubmitButton label={t('aliases.lapsed.again')} {...{ busy, problem }} onPress={() => add(alias)} />}
    >
      <Hero
        alone
        icon="time-outline"
        tone="warning"
        title={t('aliases.lapsed.title')}
        text={t('aliases.lapsed.text', { alias: formatPhone(alias.value) })}
      />
    </Screen>
  );
}

export function AliasCodeScreen(screen: ScreenProps<'AliasCode'>) {
  const { t } = useTranslation();
  const { alias, challenge = earlierChallenge('') } = screen.route.params;
  const entry = useAliasCode(alias.id, challenge, () => screen.navigation.popTo('Aliases'));
  if (entry.problem?.errorCode === 'NOT_FOUND') return <LapsedAlias {...screen} />;
  if (entry.problem?.errorCode !== 'RECORD_INCOMPLETE') return <CodeStep {...entry} purpose="alias" />;
  return (
    <Screen title={t('aliases.title')}>
      <AskTheBank about="record" />
    </Screen>
  );
}
