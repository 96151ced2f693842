import { SECOND } from '@kinkeli/core';
import { hasCode, isRefusal } from '../../shared/problem';

export const pause = (milliseconds: number) => new Promise<void>((resume) => setTimeout(resume, milliseconds));

/** 1, 2, 4 and then 8 seconds. */
export const backOff = (failures: number) => pause(2 ** Math.min(failures, 3) * SECOND);

const RETRIES = 2;

/** For a call that carries an idempotency key and moves no money: repeats it while its fate is unknown. */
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
