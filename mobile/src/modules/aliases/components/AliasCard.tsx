import { formatPhone } from '@kinkeli/core';
import type { Alias } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../../domain/accounts/selectors';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { useOffline } from '../../../domain/connection/useOffline';
import { isClaimed } from '../../../domain/settings/useAliases';
import { useAppSelector } from '../../../domain/store/hooks';
import { Badge } from '../../../shared/components/Badge';
import { Button, IconButton } from '../../../shared/components/Button';
import { Group } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';

const ICONS = { phone: 'call-outline', email: 'mail-outline', custom: 'at' } as const;

function stateOf({ status, registering, claim }: Alias) {
  if (claim) return claim.stage;
  if (status === 'active') return 'active';
  if (status !== 'pending') return 'unknown';
  return registering ? 'registering' : 'unverified';
}

function ClaimText({ stage, stopsAt, endsAt }: NonNullable<Alias['claim']>) {
  const { t } = useTranslation();
  const dates = useDates();
  const overdue = useAppSelector((state) => stage === 'made' && endsAt <= serverNow(state).toISOString());
  return (
    <Text variant="caption">
      {t(`aliases.claim.${overdue ? 'overdue' : stage}`, { stops: dates.when(stopsAt), ends: dates.when(endsAt) })}
    </Text>
  );
}

interface Props {
  alias: Alias;
  busy: boolean;
  onVerify: () => void;
  onKeep: () => void;
  onMove: () => void;
  onRemove: () => void;
}

export function AliasCard({ alias, busy, onVerify, onKeep, onMove, onRemove }: Props) {
  const { t } = useTranslation();
  const { labelOf, receiving } = useAccounts();
  const disabled = useOffline() || busy;
  const state = stateOf(alias);
  const claimed = isClaimed(alias);

  return (
    <Group>
      <Row
        icon={ICONS[alias.type]}
        title={formatPhone(alias.value)}
        subtitle={`${labelOf(alias.accountId)}\n${t(alias.type === 'phone' ? 'aliases.everywhere' : 'aliases.inBank')}`}
        trailing={
          !claimed && (
            <IconButton
              icon="trash-outline"
              tone="error"
              label={t('aliases.removeNamed', { alias: formatPhone(alias.value) })}
              disabled={disabled}
              onPress={onRemove}
            />
          )
        }
      >
        <Badge
          label={t(state === 'unknown' ? 'common.unknown' : `aliases.states.${state}`)}
          tone={state === 'active' ? 'success' : state === 'suspended' ? 'error' : 'warning'}
        />
      </Row>
      {alias.claim && (
        <View style={styles.claim}>
          <ClaimText {...alias.claim} />
          {claimed && <Button small label={t('aliases.keep')} disabled={disabled} onPress={onKeep} />}
          {claimed && <Button small kind="danger" label={t('aliases.giveUp')} disabled={disabled} onPress={onRemove} />}
        </View>
      )}
      {state === 'unverified' && (
        <Button kind="link" label={t('aliases.verify')} disabled={disabled} onPress={onVerify} />
      )}
      {state === 'active' && receiving.length > 1 && (
        <Button kind="link" label={t('aliases.move')} disabled={disabled} onPress={onMove} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ claim: { gap: 10, padding: 14 } });
