import { countryOfPhone, formatPhone, issuesWallets } from '@kinkeli/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOffline } from '../../../domain/connection/useOffline';
import { useInstitutions } from '../../../domain/recipients/useInstitutions';
import type { RecipientSearch } from '../../../domain/recipients/useRecipient';
import { Group, Section } from '../../../shared/components/Card';
import { useKeptInView } from '../../../shared/components/FormScroll';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { Spinner } from '../../../shared/components/Spinner';

/** A phone number that is no alias may still be a wallet's, at one of its country's issuers. */
export function WalletOffer({ phone, search }: { phone: string; search: RecipientSearch }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { items = [] } = useInstitutions();
  const issuers = items.filter(({ code, country }) => issuesWallets(code) && country === countryOfPhone(phone));
  const whole = useKeptInView(issuers.length > 0 ? 'notice' : null);
  const { query, busy, problem } = search.statusOf('number');
  if (issuers.length === 0) return null;

  return (
    <View ref={whole} collapsable={false}>
      <Section title={t('recipient.tryWallet')}>
        <Group>
          {issuers.map(({ code, name }) => (
            <Row
              key={code}
              icon="wallet-outline"
              title={name}
              subtitle={formatPhone(phone)}
              trailing={busy && query?.by === 'account' && query.institution === code && <Spinner />}
              disabled={offline}
              onPress={() => search.byNumber(code, phone)}
            />
          ))}
        </Group>
        <ProblemNotice problem={problem} />
      </Section>
    </View>
  );
}
