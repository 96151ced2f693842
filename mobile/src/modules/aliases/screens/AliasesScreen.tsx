import { formatPhone } from '@kinkeli/core';
import type { Alias } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { isClaimed, useAliases } from '../../../domain/settings/useAliases';
import { Hero } from '../../../shared/components/Hero';
import { ChoiceSheet, Question } from '../../../shared/components/Sheet';
import { useAccountChoices } from '../../common/components/AccountPickers';
import { DayList } from '../../common/components/DayList';
import { SubmitButton } from '../../common/components/Offline';
import { PinPrompt } from '../../common/components/PinPrompt';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';
import { AliasCard } from '../components/AliasCard';

function removalWords(alias: Alias) {
  if (isClaimed(alias))
    return { title: 'aliases.giveUpNamed', text: 'aliases.giveUpText', confirm: 'aliases.giveUp' } as const;
  const text = alias.claim ? 'aliases.withdrawText' : 'aliases.removeText';
  return { title: 'aliases.removeNamed', text, confirm: 'common.remove' } as const;
}

export function AliasesScreen({ navigation }: ScreenProps<'Aliases'>) {
  const { t } = useTranslation();
  const { receiving } = useAccounts();
  const choices = useAccountChoices(false).filter(({ value }) => receiving.some(({ id }) => id === value));
  const { listing, busy, problem, prompt, remove, move, askForCode } = useAliases();
  const [removing, setRemoving] = useState<Alias | null>(null);
  const [moving, setMoving] = useState<Alias | null>(null);
  const removal = (alias: Alias) => t(removalWords(alias).title, { alias: formatPhone(alias.value) });

  return (
    <Screen
      list
      title={t('aliases.title')}
      cover={prompt && <PinPrompt {...prompt} />}
      footer={
        <SubmitButton
          icon="add"
          kind={listing.items?.some(isClaimed) ? 'secondary' : 'primary'}
          label={t('aliases.add')}
          problem={problem}
          disabled={receiving.length === 0}
          onPress={() => navigation.navigate('NewAlias')}
        />
      }
    >
      <DayList
        listing={listing}
        renderItem={(alias) => (
          <AliasCard
            {...{ alias, busy }}
            onVerify={() => navigation.navigate('AliasCode', { alias })}
            onKeep={() => askForCode(alias, (challenge) => navigation.navigate('AliasCode', { alias, challenge }))}
            onMove={() => setMoving(alias)}
            onRemove={() => setRemoving(alias)}
          />
        )}
        empty={<Hero alone icon="at" title={t('aliases.empty.title')} text={t('aliases.empty.text')} />}
      />
      {removing && (
        <Question
          danger
          title={removal(removing)}
          text={t(removalWords(removing).text)}
          confirm={t(removalWords(removing).confirm)}
          onConfirm={() => remove(removing, removal(removing))}
          onClose={() => setRemoving(null)}
        />
      )}
      {moving && (
        <ChoiceSheet
          title={t('aliases.moveTitle', { alias: formatPhone(moving.value) })}
          choices={choices}
          value={moving.accountId}
          onChoose={(accountId) => accountId !== moving.accountId && move(moving, accountId)}
          onClose={() => setMoving(null)}
        />
      )}
    </Screen>
  );
}
