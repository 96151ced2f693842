import { checkBounds, decodeQr } from '@kinkeli/core';
import { hasCode, ProblemError, problemOf, valueOf, type Problem } from '../../shared/problem';
import { selectLimits } from '../accounts/selectors';
import { findRecipient, type Recipient } from '../payments/order';
import type { Thunk } from '../store/state';

/** Each takes a lookup from the customer's quota. */
const MOST_CODES = 4;

/** A payment code, with its payee or the reason why it cannot be paid. */
export type Reading = { raw: string } & ({ recipient: Recipient } | { problem: Problem });

export const isPaymentCode = (raw: string): boolean => decodeQr(raw).ok;

export const addressIn = (raw: string): string => valueOf(decodeQr(raw)).address;

export const lookUpCode =
  (raw: string): Thunk<Promise<Reading>> =>
  async (_, getState, { api }) => {
    const { amount } = valueOf(decodeQr(raw));
    const limits = selectLimits(getState());
    const outOfBounds = amount && limits && checkBounds(amount, limits);
    if (outOfBounds) return { raw, problem: outOfBounds };
    try {
      return { raw, recipient: await findRecipient(api, { by: 'qr', raw }) };
    } catch (error) {
      if (hasCode(error, 'DROPPED')) throw error;
      const unknown = hasCode(error, 'ALIAS_NOT_FOUND', 'PAYEE_NOT_FOUND');
      return { raw, problem: unknown ? { errorCode: 'QR_UNKNOWN' } : problemOf(error) };
    }
  };

/** Reads the payment codes among those that were seen together. A poster often has a link's code as well. */
export const readCodes =
  (codes: string[]): Thunk<Promise<Reading[]>> =>
  async (dispatch, getState) => {
    const payable = [...new Set(codes)].filter(isPaymentCode);
    if (codes.length === 0) throw new ProblemError({ errorCode: 'QR_NOT_IN_PICTURE' });
    if (payable.length === 0) throw new ProblemError({ errorCode: 'QR_UNSUPPORTED' });
    if (payable.length > MOST_CODES) throw new ProblemError({ errorCode: 'QR_TOO_MANY' });

    const own = getState().accounts.items.map(({ paymentAddress }) => paymentAddress);
    const read = async (raw: string): Promise<Reading> =>
      own.includes(addressIn(raw)) ? { raw, problem: { errorCode: 'QR_OWN' } } : dispatch(lookUpCode(raw));
    return Promise.all(payable.map(read));
  };
