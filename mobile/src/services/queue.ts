import { ignore } from '../shared/problem';

/** Runs jobs one after another, so that a slow write cannot land after the wipe that followed it. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(ignore);
    return result;
  };
}
