import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAccount } from '../accounts/selectors';
import { useDates } from '../accounts/useDates';
import { useAppSelector, useServices } from '../store/hooks';
import { statusOf } from '../store/listing';
import { reads } from '../store/reads';
import { useTask } from '../store/useTask';
import { monthsBetween, monthUntil } from './months';
import { statementHtml } from './statement';

/** The selected account's statement, at first for this month. `share` is null until it has been read. */
export function useStatement() {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const dates = useDates();
  const { user, bank } = useAppSelector((state) => state.accounts);
  const account = useAppSelector(selectAccount);
  const [period, setPeriod] = useState(monthUntil(dates.today));
  const read = reads.useStatementQuery(account ? { accountId: account.id, period } : skipToken);
  const { run, busy, problem } = useTask();
  const statement = read.currentData;
  // The journal knows nothing of the time before the bank imported the customer.
  const firstDay = user ? dates.dayOf(user.createdAt) : dates.today;

  const facts = statement && user && bank && account && { statement, user, bank, account };
  const share = facts
    ? () =>
        run(() =>
          device.documents.sharePdf(
            `kinkeli-${facts.account.iban.slice(-4)}-${period.from}-${period.to}.pdf`,
            statementHtml(facts, { t, dates, language: i18n.language }),
            t('statement.title'),
          ),
        )
    : null;

  return {
    choice: { period, setPeriod, months: monthsBetween(firstDay, dates.today) },
    statement,
    status: statusOf(read),
    share,
    busy,
    problem,
  };
}
