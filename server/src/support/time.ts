export const after = (time: Date, milliseconds: number): Date => new Date(time.getTime() + milliseconds);

export const before = (time: Date, milliseconds: number): Date => after(time, -milliseconds);

/** Rejects with a `TimeoutError` if `work` takes longer. The work itself goes on. */
export function within<T>(milliseconds: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DOMException('No answer in time', 'TimeoutError')), milliseconds);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
