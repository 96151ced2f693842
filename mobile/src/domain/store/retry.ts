import { SECOND } from '@kinkeli/core';
import { hasCode, isRefusal } from '../../shared/problem';

export const pause = (milliseconds: number) => new Promise<void>((resume) => setTimeout(resume, milliseconds));

/** 1, 2, 4 and then 8 seconds. */
export const backOff = (failures: number) => pause(2 ** Math.min(failures, 3) * SECOND);

/** For what the server must hear although nobody waits: repeats it until it is answered, or the phone itself fails. */
export function inBackground(work: () => Promise<unknown>, failures = 0): void {
  work().catch(async (error: unknown) => {
    if (isRefusal(error) || hasCode(error, 'DEVICE_ERROR')) return;
    await backOff(failures);
    inBackground(work, failures + 1);
  });
}

const RETRIES = 2;

/** For a call that is safe to repeat and moves no money: repeats it while its fate is unknown. */
export async function untilAnswered<Result>(call: () => Promise<Result>): Promise<Result> {
  for (let failures = 0; ; failures++) {
    try {
      return await call();
    } catch (error) {
      if (isRefusal(error) || hasCode(error, 'DROPPED') || failures === RETRIES) throw error;
      await backOff(failures);
    }
  }
}

/** Catches a removal's failure. What is already gone, as after a lost reply, counts as removed. */
export function unlessGone(error: unknown): void {
  if (!hasCode(error, 'NOT_FOUND')) throw error;
}
