import type { Transfer } from '@kinkeli/core/api';
import { useTranslation } from 'react-i18next';
import { selectTransfer } from '../accounts/selectors';
import { useDates } from '../accounts/useDates';
import { useAppSelector, useServices } from '../store/hooks';
import { statusOf } from '../store/listing';
import { useTask } from '../store/useTask';
import { hasReceipt } from './kinds';
import { historyReads } from './reads';
import { receiptHtml } from './receipt';

/** The store is kept current, so the status is live. */
export function useTransaction(id: string) {
  const read = historyReads.useTransferQuery(id);
  return { ...statusOf(read), transfer: useAppSelector((state) => selectTransfer(state, id)) };
}

/** `share` is null for a transfer that has no receipt. */
export function useReceipt(transfer: Transfer | undefined) {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const dates = useDates();
  const { user, bank, items } = useAppSelector((state) => state.accounts);
  const { run, busy, problem } = useTask();
  const account = items.find(({ id }) => id === transfer?.fromAccountId);
  if (!transfer || !hasReceipt(transfer) || !user || !bank || !account) return { share: null, busy, problem };

  const share = () =>
    run(() => {
      const html = receiptHtml({ transfer, user, bank, account }, { t, dates, language: i18n.language });
      return device.documents.sharePdf(
        `kinkeli-${transfer.reference.replace(/\W/g, '')}.pdf`,
        html,
        t('receipt.title'),
      );
    });
  return { share, busy, problem };
}
