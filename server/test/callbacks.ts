import { randomBytes, randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { review } from '../src/admin/review/command';
import { readCallback } from '../src/gateways/pi-spi/read';
import { setUpBank } from './bank';

export const networkId = () => `MPIUMOA${randomBytes(14).toString('hex')}`;
export const foreignEndToEndId = () => `ESNB81020270112100000${randomBytes(7).toString('hex')}`;

/** A test bank that also takes callbacks in the network's own format. */
export function setUpBankOnWire(overrides?, restore?) {
  const bank = setUpBank(overrides, restore);
  const scripted = bank.network.read;
  bank.network.read = (path, body) => (path === '/callback' ? scripted(path, body) : readCallback(path, body));
  return Object.assign(bank, {
    async post(path, body, init?) {
      const { status } = await fetch(bank.callbackUrl + path, { method: 'POST', body: JSON.stringify(body), ...init });
      await bank.idle();
      return status;
    },
    /** A transfer with no fee, pending on the network, from an account of 50,000. */
    async sendOut(amount = 5000) {
      const payer = await bank.customer();
      const { transfer } = await payer.send(bank.outsider(), amount);
      await bank.idle();
      const read = async () => (await payer.call('getTransfer', { id: transfer.id })).transfer;
      return { payer, read, endToEndId: transfer.reference, msgId: transfer.reference.replace('E', 'M') };
    },
    requestFrom: (requester, amount) =>
      requester.call('createRequest', {
        key: randomUUID(),
        input: { payer: bank.outsider(), toAccountId: requester.accounts[0].id, amount },
      }),
    async review() {
      const printed = [];
      const log = vi.spyOn(console, 'log').mockImplementation((line) => printed.push(line));
      await review(bank.context, { minutes: 0, days: 7 }).finally(() => log.mockRestore());
      return printed.join('\n');
    },
  });
}
