import { formatPhone } from '@kinkeli/core';
import type { Alias } from '@kinkeli/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useOffline } from '../../../domain/connection/useOffline';
import { useAliases } from '../../../domain/settings/useAliases';
import { Badge } from '../../../shared/components/Badge';
import { Button, IconButton } from '../../../shared/components/Button';
import { Group } from '../../../shared/components/Card';
import { Hero } from '../../../shared/components/Hero';
import { Row } from '../../../shared/components/Row';
import { Question } from '../../../shared/components/Sheet';
import { DayList } from '../../common/components/DayList';
import { SubmitButton } from '../../common/components/Offline';
import { PinPrompt } from '../../common/components/PinPrompt';
import { Screen } from '../../common/components/Screen';
import type { ScreenProps } from '../../routes';

const ICONS = { phone: 'call-outline', email: 'mail-outline', custom: 'at' } as const;

function stateOf({ status, registering }: Alias) {
  if (status === 'active') return 'active';
  if (status !== 'pending') return 'unknown';
  return registering ? 'registering' : 'unverified';
}

export function AliasesScreen({ navigation }: ScreenProps<'Aliases'>) {
  const { t } = useTranslation();
  const offline = useOffline();
  const nameOfState = (state: ReturnType<typeof stateOf>) =>
    t(state === 'unknown' ? 'common.unknown' : `aliases.states.${state}`);
  const { labelOf, receiving } = useAccounts();
  const { listing, busy, problem, prompt, remove } = useAliases();
  const [asked, setAsked] = useState<Alias | null>(null);
  const removal = ({ value }: Alias) => t('aliases.removeNamed', { alias: formatPhone(value) });

  return (
    <Screen
      list
      title={t('aliases.title')}
      cover={prompt && <PinPrompt {...prompt} />}
      footer={
        <SubmitButton
          icon="add"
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
          <Group>
            <Row
              icon={ICONS[alias.type]}
              title={formatPhone(alias.value)}
              subtitle={`${labelOf(alias.accountId)}\n${t(alias.type === 'phone' ? 'aliases.everywhere' : 'aliases.inBank')}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  tone="error"
                  label={removal(alias)}
                  disabled={offline || busy}
                  onPress={() => setAsked(alias)}
                />
              }
            >
              <Badge label={nameOfState(stateOf(alias))} tone={alias.status === 'active' ? 'success' : 'warning'} />
            </Row>
            {stateOf(alias) === 'unverified' && (
              <Button
                kind="link"
                label={t('aliases.verify')}
                disabled={offline}
                onPress={() => navigation.navigate('AliasCode', { alias })}
              />
            )}
          </Group>
        )}
        empty={<Hero alone icon="at" title={t('aliases.empty.title')} text={t('aliases.empty.text')} />}
      />
      {asked && (
        <Question
          danger
          title={removal(asked)}
          text={t('aliases.removeText')}
          confirm={t('common.remove')}
          onConfirm={() => remove(asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
