import { groupDigits } from '@kinkeli/core';
import type { Statement } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../domain/accounts/useAccounts';
import { statementTotals } from '../../../domain/history/statement';
import { useStatement } from '../../../domain/history/useStatement';
import { Button } from '../../../shared/components/Button';
import { PickerField } from '../../../shared/components/Field';
import { Notice, ProblemNotice } from '../../../shared/components/Notice';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Summary } from '../../../shared/components/Summary';
import { useBalances } from '../../../shared/components/useBalances';
import { ignore } from '../../../shared/problem';
import { useAccountSheet } from '../../common/components/AccountPickers';
import { SubmitButton } from '../../common/components/Offline';
import { Screen } from '../../common/components/Screen';
import { PeriodFields } from '../components/PeriodFields';

function Totals({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  const balances = useBalances();
  const count = statement.lines.length;
  return (
    <>
      <Summary
        facts={[...statementTotals(statement, t, balances.format), [t('statement.count'), groupDigits(count)]]}
      />
      <Notice text={t(count === 0 ? 'statement.empty' : 'statement.settledOnly')} />
    </>
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const { selected, select, labelOf } = useAccounts();
  const accountSheet = useAccountSheet(selected?.id, select);
  const { choice, statement, status, share, busy, problem } = useStatement();
  const button = { icon: 'share-outline', label: t('statement.share') } as const;

  // A statement that has been read can be shared offline.
  const footer = share ? (
    <>
      <ProblemNotice problem={problem} />
      <Button {...button} busy={busy} onPress={share} />
    </>
  ) : (
    <SubmitButton {...button} disabled onPress={ignore} />
  );
  const missing =
    status.problem?.errorCode === 'STATEMENT_TOO_LONG' ? (
      <ProblemNotice problem={status.problem} />
    ) : (
      <Placeholder {...status} />
    );

  return (
    <Screen title={t('statement.title')} footer={footer}>
      {accountSheet.open && (
        <PickerField
          icon="card-outline"
          label={t('facts.yourAccount')}
          value={labelOf(selected?.id)}
          onPress={accountSheet.open}
        />
      )}
      <PeriodFields {...choice} />
      {statement ? <Totals statement={statement} /> : missing}
      {accountSheet.sheet}
    </Screen>
  );
}
