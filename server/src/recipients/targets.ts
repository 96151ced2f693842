import { checkBounds, decodeQr, isSingleUse, parseAlias, parseIban } from '@kinkeli/core';
import type { Input } from '@kinkeli/core/api';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { customerOf } from '../identity/customers';
import { limitsFor } from '../identity/limits';
import { aliases } from '../store/tables/aliases';
import type { UserRow } from '../store/tables/identity';
import type { Handle, Terms } from '../store/tables/recipients';
import { transfers, type TransferRow } from '../store/tables/transfers';
import { fingerprint } from '../support/crypto';
import { isRefused, refuse, Refused, type Outcome } from '../support/refusal';
import { spellingsOf } from './account-numbers';
import { findBeneficiary } from './beneficiaries';
import { isAlias } from './directory';
import { earlierPayee } from './earlier-payees';
import type { FormerPayee } from './recipient';

/** What the customer typed, picked or scanned, ready to be looked up. */
interface Target {
  handle: Handle;
  terms: Terms;
  /** To be tried in turn if the handle is not found. */
  otherSpellings?: Handle[];
  shownAs?: string;
  saved?: FormerPayee;
}

type Asker = Pick<UserRow, 'id' | 'country'>;

const plain = (handle: Handle): Target => ({
  handle,
  terms: { method: isAlias(handle) ? 'alias' : 'iban', channel: '633' },
});

export const saleAlreadyPaid = ({ id, status }: Pick<TransferRow, 'id' | 'status'>): Refused =>
  refuse('QR_ALREADY_PAID', { transferId: id, pending: status !== 'settled' });

async function scanned({ db, settings }: Context, user: Asker, raw: string): Promise<Outcome<Target>> {
  const code = decodeQr(raw);
  const address = parseAlias(code.ok ? code.value.address : '');
  if (!code.ok || !address.ok) return refuse('QR_UNSUPPORTED');

  const { channel, amount, reference } = code.value;
  const outOfBounds = amount !== undefined && checkBounds(amount, limitsFor(settings, await customerOf(db, user.id)));
  if (outOfBounds) return new Refused(outOfBounds);

  const terms: Terms = { method: 'qr', channel, lockedAmount: amount, reference };
  // Without a reference nothing tells one sale from the next, so such a code can be paid again.
  if (isSingleUse(channel) && reference) {
    terms.saleKey = fingerprint(user.id, address.value.value, reference, amount);
    const [paid] = await db
      .select({ id: transfers.id, status: transfers.status })
      .from(transfers)
      .where(eq(transfers.saleKey, terms.saleKey));
    if (paid) return saleAlreadyPaid(paid);
  }
  return { handle: address.value, terms };
}

export async function readTarget(context: Context, user: Asker, input: Input<'lookUp'>): Promise<Outcome<Target>> {
  switch (input.by) {
    case 'alias': {
      const alias = parseAlias(input.alias, input.country ?? user.country);
      return alias.ok ? plain(alias.value) : refuse(alias.error);
    }
    case 'iban': {
      const iban = parseIban(input.iban);
      return iban.ok ? plain({ type: 'iban', value: iban.value }) : refuse(iban.error);
    }
    case 'contact': {
      const [alias] = await context.db
        .select()
        .from(aliases)
        .where(and(eq(aliases.contactHash, input.hash), eq(aliases.status, 'active')));
      return alias ? plain({ type: 'phone', value: alias.value }) : refuse('CONTACT_NOT_FOUND');
    }
    case 'beneficiary': {
      const beneficiary = await findBeneficiary(context.db, user.id, input.id);
      return beneficiary ? { ...plain(beneficiary.known.handle), saved: beneficiary.known } : refuse('NOT_FOUND');
    }
    case 'account':
    case 'transfer': {
      const named =
        input.by === 'account'
          ? spellingsOf(input.institution, input.number)
          : await earlierPayee(context.db, user.id, input.id);
      return isRefused(named) ? named : { ...plain(named.handle), ...named };
    }
    case 'qr':
      return scanned(context, user, input.raw);
  }
}
