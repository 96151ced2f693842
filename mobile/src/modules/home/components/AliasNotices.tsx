import type { Alias } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { useDates } from '../../../domain/accounts/useDates';
import { useOffline } from '../../../domain/connection/useOffline';
import type { useAliasOffer } from '../../../domain/home/useAliasOffer';
import { Button, ButtonRow } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { unbrokenPhone } from '../../../shared/names';
import { useAppNavigation } from '../../routes';

export function AliasOffer({ offer }: { offer: NonNullable<ReturnType<typeof useAliasOffer>> }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { labelOf } = useAccounts();

  return (
    <Card padded>
      <Text role="heading" variant="strong">
        {t('aliases.offer.title', { number: unbrokenPhone(offer.number) })}
      </Text>
      <Text variant="caption" tone="muted">
        {t('aliases.offer.text', { account: labelOf(offer.accountId) })}
      </Text>
      <ProblemNotice problem={offer.problem} />
      <ButtonRow>
        <Button small grow kind="secondary" label={t('aliases.offer.decline')} onPress={offer.decline} />
        <Button
          small
          grow
          label={t('aliases.offer.accept')}
          busy={offer.busy}
          disabled={offline}
          onPress={offer.accept}
        />
      </ButtonRow>
    </Card>
  );
}

/** Stays for as long as the claim is unanswered, since the number is at stake. */
export function ClaimNotice({ number, claim }: { number: string; claim: NonNullable<Alias['claim']> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const suspended = claim.stage === 'suspended';
  const facts = { number: unbrokenPhone(number), when: useDates().when(suspended ? claim.endsAt : claim.stopsAt) };
  return (
    <Notice
      tone={suspended ? 'error' : 'warning'}
      text={t(suspended ? 'aliases.onHome.suspended' : 'aliases.onHome.received', facts)}
      action={{ label: t('aliases.onHome.answer'), onPress: () => navigation.navigate('Aliases') }}
    />
  );
}
