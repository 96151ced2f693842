export const PIN = '258036';
export const NOW = '2027-03-10T09:00:00.000Z';

export const account = (changes = {}) => ({
  id: 'current',
  userId: 'awa',
  label: '',
  type: 'current',
  iban: 'SN08SN0100152000048500003035',
  country: 'SN',
  currency: 'XOF',
  balance: 73_500,
  availableBalance: 73_500,
  version: 1,
  updatedAt: NOW,
  isDefault: true,
  paymentAddress: '3f6c1a52-8d47-4b0e-9a31-5c2e7d90b101',
  ...changes,
});

export const limits = (changes = {}) => ({
  minimum: 100,
  perTransfer: 2_000_000,
  daily: 5_000_000,
  day: NOW.slice(0, 10),
  usedToday: 0,
  recoveryLeft: null,
  recoveryEndsAt: null,
  ...changes,
});

export const payee = { name: 'Cheikh Fall', institution: 'Banque du Fromager', country: 'SN' };

export const transfer = (changes = {}) => ({
  id: 'transfer',
  fromAccountId: 'current',
  direction: 'out',
  kind: 'payment',
  originalId: null,
  correctionId: null,
  counterpartyName: payee.name,
  counterpartyId: '+221775550201',
  institution: payee.institution,
  amount: 5000,
  fee: 0,
  reason: null,
  method: 'alias',
  status: 'settled',
  reference: 'ESNB001REFERENCE',
  networkRef: null,
  errorCode: null,
  createdAt: NOW,
  settledAt: null,
  ...changes,
});

export const transferState = (changes = {}) => ({ transfer: transfer(changes), account: account(), limits: limits() });

export const quote = {
  id: 'quote',
  fromAccountId: 'current',
  payee,
  amount: 5000,
  fee: 0,
  schedule: null,
  warnings: [],
};

export const notification = (changes = {}) => ({
  id: 'notification',
  sequence: 1,
  type: 'transfer_in',
  payloadId: 'transfer',
  event: 'settled',
  name: payee.name,
  amount: 5000,
  accountId: 'current',
  read: false,
  createdAt: NOW,
  ...changes,
});

export const overview = (changes = {}) => ({
  user: { id: 'awa', name: 'Awa Diop', customerNo: '••31', country: 'SN', phone: '+221771230101', language: 'en' },
  bank: { name: 'Kinkeli', supportPhone: '+221338000000', supportEmail: 'help@bank.example' },
  accounts: [account()],
  aliases: [],
  aliasOffer: null,
  limits: limits(),
  transfers: [],
  beneficiaries: [],
  openRequests: 0,
  unread: 0,
  sequence: 0,
  serverTime: new Date().toISOString(),
  ...changes,
});
