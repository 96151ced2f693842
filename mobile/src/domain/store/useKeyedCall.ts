import { useRef } from 'react';
import { asksForPin, isRefusal } from '../../shared/problem';
import { useServices } from './hooks';
import { untilAnswered } from './retry';

/** Gives the same content the same idempotency key until the server has refused it, so that trying again doubles nothing. */
export function useKeyedCall() {
  const { device } = useServices();
  const keys = useRef(new Map<string, string>());

  return async <Result>(content: string, call: (key: string) => Promise<Result>): Promise<Result> => {
    const key = keys.current.get(content) ?? device.crypto.uuid();
    keys.current.set(content, key);
    try {
      return await untilAnswered(() => call(key));
    } catch (error) {
      if (isRefusal(error) && !asksForPin(error)) keys.current.delete(content);
      throw error;
    }
  };
}
