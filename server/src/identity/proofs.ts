import { proofMessage, type Action } from '@kinkeli/core';
import type { Authorisation, Proof } from '@kinkeli/core/api';
import { createHmac } from 'node:crypto';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Caller, Handlers } from '../http/handlers';
import type { Settings } from '../settings';
import type { RowsToLock } from '../store/tracked-tables';
import { transact } from '../store/transact';
import type { UnitOfWork } from '../store/unit-of-work';
import { equalDigests, openKey } from '../support/crypto';
import { isRefused, refuse, type Outcome, type Refused } from '../support/refusal';
import { clearWrongPins, countWrongPin, pinDelay } from './pins';
import { countRecord, UNCOUNTED, withinRecordQuota } from './record-quota';

/** Checks a proof and counts a wrong PIN, in one step under the customer's lock. The device must be loaded. */
type ProofCheck = (work: UnitOfWork) => Refused | null;

/** Works out the MAC that the proof should have before any lock is taken, so that no other payment waits for that. */
export function prepareProofCheck(
  { secrets }: Settings,
  caller: Caller,
  action: Action,
  once: string,
  { method, mac }: Proof,
): ProofCheck {
  const { userId, deviceId } = caller;
  const sealedKey = method === 'biometric' ? caller.biometricKey : caller.pinKey;
  const key = sealedKey && openKey(secrets, deviceId, sealedKey);
  const expected = key && createHmac('sha256', key).update(proofMessage(action, once)).digest('hex');

  return (work) => {
    const revoked = work.revokedDevices.find(deviceId)?.revoked;
    if (revoked) return refuse(revoked);

    const matches = expected && equalDigests(expected, mac);
    const user = work.users.get(userId);
    if (method === 'biometric') {
      // A biometric key cannot be guessed, so a wrong one is a stale one and costs no try.
      if (!matches) return refuse('PIN_REQUIRED');
      // Otherwise the typos of someone who seldom types the PIN would add up over months.
      if (action.type === 'unlock') clearWrongPins(work, user);
      return null;
    }

    const delayed = pinDelay(user, work.now);
    if (delayed) return delayed;
    if (!matches) return countWrongPin(work, user, deviceId);
    clearWrongPins(work, user);
    return null;
  };
}

/** Does `act` under the customer's lock, if the call carries a proof of this action that has not been used. */
export async function authorised<Result>(
  context: Context,
  { caller, input: { authorisation } }: { caller: Caller; input: { authorisation: Authorisation } },
  action: Action,
  act: (work: UnitOfWork, tx: Database) => Outcome<Result> | Promise<Outcome<Result>>,
  toLock?: Omit<RowsToLock, 'users' | 'devices' | 'keys'>,
): Promise<Outcome<Result>> {
  const { userId, deviceId } = caller;
  const { nonce, method } = authorisation;
  const spent = await countRecord(context, caller, action.type);
  if (spent) return spent;
  const checkProof = prepareProofCheck(context.settings, caller, action, nonce, authorisation);
  return transact(context, { ...toLock, users: [userId], devices: [deviceId], keys: [nonce] }, async (work, tx) => {
    if (work.usedKey(userId, nonce)) return refuse('PROOF_USED');
    const denied = checkProof(work);
    if (denied) return denied;

    const outcome = await act(work, tx);
    const refusal = isRefused(outcome) ? outcome.body : null;
    work.keys.add({ key: nonce, userId, deviceId, content: action.type, resultId: null, refusal });
    const note = refusal ? `${method} ${refusal.errorCode}` : method;
    work.audit({ userId, deviceId, action: action.type, subjectId: 'id' in action ? action.id : null, note });
    return outcome;
  });
}

/** A nonce that was never seen is used up in the same step, so that "not done" stays true if its call arrives late. */
export const findProofOutcome: Handlers['findProofOutcome'] = (context, { caller, input: { nonce } }) => {
  const { userId, deviceId } = caller;
  return withinRecordQuota(context, caller, 'closed nonce', (counted) =>
    transact(context, { users: [userId], devices: [deviceId], keys: [nonce] }, (work) => {
      const revoked = work.revokedDevices.find(deviceId)?.revoked;
      if (revoked) return refuse(revoked);
      const used = work.usedKey(userId, nonce);
      if (used) return { done: used.content !== null && !used.refusal };
      if (!counted) return UNCOUNTED;
      work.keys.add({ key: nonce, userId, deviceId, content: null, resultId: null, refusal: null });
      return { done: false };
    }),
  );
};
