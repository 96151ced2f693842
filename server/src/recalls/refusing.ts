import { awaitsAnswer, checkReturnable } from '@kinkeli/core';
import type { Handlers } from '../http/handlers';
import { transactBatched } from '../store/transact';
import { refuse, Refused } from '../support/refusal';
import { presentTransfer } from '../transfers/present';
import { findSides } from '../transfers/sides';
import { readState } from '../transfers/status';
import { recallsOf } from '../transfers/story';
import { advanceSoon } from './due';
import { markRefused, rowsForRecall } from './rules';

/** Refusing twice succeeds, so a call whose reply was lost can be repeated. */
export const refuseRecall: Handlers['refuseRecall'] = async (context, { caller: { userId, deviceId }, id }) => {
  const sides = await findSides(context.db, userId, id);
  if (!sides) return refuse('NOT_FOUND');
  const { endToEndId, accountId, overNetwork } = sides.own;
  const parties = {
    endToEndId,
    payerUserId: sides.other?.userId ?? null,
    payeeUserId: userId,
    payeeAccountId: accountId,
  };

  const refused = await transactBatched(context, rowsForRecall(parties), (work) => {
    const payment = work.transfer('in', endToEndId);
    const recall = recallsOf(work, endToEndId).findLast(({ unseen }) => !unseen);
    if (payment?.id !== id || !recall) return refuse('NOT_RECALLED');
    // The payer must not be told no while the money is on its way to them.
    const returned = payment.story?.returns && checkReturnable(presentTransfer(payment), work.now);
    if (returned) return new Refused(returned);
    if (awaitsAnswer(recall)) {
      markRefused(work, recall, 'kept');
      work.audit({ userId, deviceId, action: 'refuseRecall', subjectId: id });
    }
    return null;
  });
  if (refused) return refused;
  if (overNetwork) advanceSoon(context);
  return readState(context, userId, id);
};
