import { once } from 'node:events';
import { afterAll, beforeAll } from 'vitest';
import { createBankApi } from '../src/bank/api';
import { coreSystem } from './bank-api';

/** The bank's API of a test bank, in plain HTTP, with a caller named "Core". */
export function setUpCoreSystem(bank) {
  let listener;
  beforeAll(async () => {
    listener = createBankApi(bank.context, () => 'Core').listen(0, '127.0.0.1');
    await once(listener, 'listening');
  });
  afterAll(() => listener.close().closeAllConnections());
  return coreSystem(() => `http://127.0.0.1:${listener.address().port}`);
}
