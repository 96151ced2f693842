import { join } from 'node:path';
import { PAYEES } from '@kinkeli/dev/network/directory';
import { call, createPhone, deviceDetails } from '@kinkeli/server/test/phone';
import { ROOT } from './site';

export const SAMPLE = join(ROOT, 'dev/customers.csv');
export const PIN = '730418';

/** Three of the sample's customers. */
export const AISSATOU = { contact: 'aissatou.gueye@example.com', customerNo: '10734502', birthDate: '1988-07-23' };
export const OUSMANE = { contact: '+221781230202', customerNo: '10881946', birthDate: '1975-11-05' };
export const MAHOUGNON = { contact: '+2290197230203', customerNo: '20452187', birthDate: '1993-02-14' };

export const OUTSIDER = { by: 'alias', alias: PAYEES.cheikh.phone };

export async function verifyContact({ inbox }, { url }, contact: string) {
  const { id } = await call(url, 'sendCode', { input: { contact, language: 'fr' } });
  return call(url, 'verifyCode', { input: { challengeId: id, code: await inbox.codeFor(contact) } });
}

export async function signIn(site, server, customer) {
  const { ticket, next } = await verifyContact(site, server, customer.contact);
  if (next === 'match') await call(server.url, 'matchCustomer', { input: { ticket, ...customer } });
  const details = deviceDetails(PIN);
  const registered = await call(server.url, 'registerDevice', { input: { ticket, ...details } });
  const phone = createPhone(server.url, registered, details.pinKey);
  return Object.assign(phone, { accounts: (await phone.call('listAccounts')).items });
}

export const outcomeOf = (phone, { transfer }) => phone.call('getTransfer', { id: transfer.id, input: { wait: 20 } });
