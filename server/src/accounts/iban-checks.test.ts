import { formatIban } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { setUpBank } from '../../test/bank';
import { endToEndId, msgId } from '../../test/wire';
import { readCallback } from '../gateways/pi-spi/read';

const bank = setUpBank();

async function check(account) {
  const body = { msgId, endToEndId, codeMembreParticipant: 'CIB820', ...account };
  await bank.hear(readCallback('/verifications-identites', body));
  await bank.idle();
  return bank.network.sentOf('answerIbanCheck').at(-1);
}

test("another bank's check finds an account in either field, as an IBAN or a RIB, and not by a phone number", async () => {
  const { accounts, phone } = await bank.register({ country: 'BJ' });
  const [{ iban }] = accounts;
  for (const account of [{ ibanClient: iban }, { otherClient: formatIban(iban) }, { otherClient: iban.slice(4) }])
    expect(await check(account)).toMatchObject({ from: 'BJB700', holder: { iban } });
  expect(await check({ otherClient: phone })).toMatchObject({ holder: null });
});
