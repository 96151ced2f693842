import { countryOf } from '@kinkeli/core';
import type { Account } from '@kinkeli/core/api';
import type { AccountRow } from '../store/tables/accounts';

export const available = (account: Pick<AccountRow, 'balance' | 'held'>): number => account.balance - account.held;

export const presentAccount = (account: AccountRow): Account => ({
  id: account.id,
  userId: account.userId,
  label: account.label,
  iban: account.iban,
  type: account.type,
  status: account.status,
  currency: 'XOF',
  balance: account.balance,
  availableBalance: available(account),
  updatedAt: account.updatedAt.toISOString(),
  version: account.version,
  isDefault: account.isDefault,
  country: countryOf(account.iban),
  // The directory may take a while to drop the address of a closed account.
  paymentAddress: account.status === 'closed' ? null : account.paymentAddress,
  addressRefused: account.addressRefused,
});
