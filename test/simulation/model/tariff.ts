import type { Party } from './directory';

/** The simulated bank's. Each corridor differs, so that a payment charged as another corridor's shows. */
export const TARIFF = {
  inBank: { freeUpTo: 20_000, basisPoints: 15, cap: 1000 },
  domestic: { freeUpTo: 8000, basisPoints: 50, cap: 5000 },
  crossBorder: { freeUpTo: 3000, basisPoints: 85, cap: 9000 },
};

export function feeOf(payer: Party, payee: Party, amount: number): number {
  const outside = payee.country === payer.country ? TARIFF.domestic : TARIFF.crossBorder;
  const { freeUpTo, basisPoints, cap } = payee.iban ? TARIFF.inBank : outside;
  const share = Number((BigInt(amount) * BigInt(basisPoints)) / 10_000n);
  return amount > freeUpTo ? Math.min(share, cap) : 0;
}
