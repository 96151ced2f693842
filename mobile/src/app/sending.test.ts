import { phone, setConnected } from '../../test/phone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterPin, openConfirm, openHome, press, type, wait } from '../../test/app';
import { bank, refusal } from '../../test/bank';
import { account, NOW, overview, payee, quote, transfer, transferState } from '../../test/samples';
import { draftFrom } from '../domain/payments/payAgain';

const lookup = (name = payee.name) => ({ id: name, payee: { ...payee, name }, lockedAmount: null });

async function openAmount(found = lookup()) {
  bank.answers.lookUp = found;
  await press('Send');
  await type('Number or alias', '775550201');
  await press('Continue');
}

test('during a slow lookup or quote, the last choice wins', async () => {
  bank.answers.getOverview = overview({ beneficiaries: [{ id: 'saved', name: 'Oumou', aliasOrIban: 'chez.oumou' }] });
  await openHome();
  await press('Send');
  await type('Number or alias', '775550201');
  const answerFirst = bank.hold('lookUp');
  await press('Continue');
  await press('Continue');
  await type('Number or alias', '775550202');
  answerFirst(lookup('First'));
  await wait();
  expect(screen.queryByLabelText('Amount')).toBeNull();

  const answerSecond = bank.hold('lookUp');
  await press('Continue');
  const answerThird = bank.hold('lookUp');
  await press('chez.oumou');
  answerSecond(lookup('Second'));
  answerThird(lookup('Third'));
  await wait();
  expect(screen.getByText('Third')).toBeOnTheScreen();
  expect(bank.callsTo('lookUp')).toHaveLength(3);

  await type('Amount', '5000');
  const answerQuote = bank.hold('createQuote');
  await press('Continue');
  await type('Amount', '500');
  answerQuote(quote);
  await wait();
  expect(screen.queryByText('Confirm and pay')).toBeNull();
});

test("a regrouped amount puts the phone's caret back, and then lets go of it", async () => {
  await openHome();
  await openAmount();
  await type('Amount', '12500');
  const field = screen.getByLabelText('Amount');
  fireEvent(field, 'change', { nativeEvent: { selection: { start: 3, end: 3 } } });
  fireEvent.changeText(field, '12\u00a000');
  expect(field.props).toMatchObject({ value: '1\u00a0200', selection: { start: 3, end: 3 } });
  await wait(1);
  expect(field.props.selection).toBeUndefined();
});

test("one's own account is paid from another, also when its address names it", async () => {
  const savings = account({ id: 'savings', type: 'savings', iban: 'SN00', paymentAddress: null });
  bank.answers.getOverview = overview({ accounts: [account(), savings] });
  await openHome();
  await openAmount({ ...lookup(), payee: { ...payee, aliasOrIban: account().paymentAddress } });
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Savings/);
});

test('a foreign or overlong IBAN shows its error while it is typed', async () => {
  await openHome();
  await press('Send');
  await press('IBAN');
  for (const [typed, errors] of [
    ['TG53 TG00', []],
    ['FR7', [expect.stringContaining('must start with')]],
    ['TG53 TG00 9060 4310 3465 0040 0070 1', [expect.stringContaining('28 characters')]],
  ]) {
    await type('IBAN', typed);
    expect(screen.queryAllByRole('alert').map(({ props }) => props.children)).toEqual(errors);
  }
});

test('the PIN pad submits nothing while offline, and asks for no PIN during a slow submit', async () => {
  await openHome();
  await openConfirm();
  await press('Confirm and pay');
  act(() => setConnected(false));
  await enterPin();
  expect(screen.getByText(/nothing was sent/)).toBeOnTheScreen();
  act(() => setConnected(true));
  await wait();
  expect(bank.callsTo('submitTransfer')).toEqual([]);

  await enterPin();
  expect(bank.callsTo('submitTransfer')).toHaveLength(1);
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('a refused payment shows no hidden balance on the way, and a new one keeps what was typed', async () => {
  const short = (more?) => refusal(422, 'INSUFFICIENT_FUNDS', { limit: 73_500, ...more });
  const expectNoBalance = () => expect(screen.queryByText(/73\s500|68\s500/)).toBeNull();
  await openHome();
  await press('Hide balances');
  await openAmount();
  await type('Amount', '80000');
  await type('Reason', 'Rent');
  bank.answers.createQuote = short({ fee: 400, sendable: 73_135 });
  await press('Continue');
  expect(screen.getByText(/does not cover.* Fee: 400\sXOF/)).toBeOnTheScreen();
  expectNoBalance();
  await press('Use the maximum');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('73\u00a0135');

  bank.answers.createQuote = { ...quote, reason: 'Rent', balanceAfter: 68_500 };
  bank.answers.submitTransfer = short();
  await type('Amount', '5000');
  await press('Continue');
  expectNoBalance();
  await press('Confirm and pay');
  await enterPin();
  expectNoBalance();

  await press('Make a new payment');
  expect(bank.callsTo('lookUp').map(({ input }) => input.alias)).toEqual(['+221775550201', '+221775550201']);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5\u00a0000');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Rent');
  await press('Back');
  expect(screen.getByLabelText('Number or alias')).toHaveDisplayValue('+221 77 555 02 01');
});

test('a bill whose position goes after Accept is not paid until the user has been warned', async () => {
  const details = { kind: 'bill', plainOrder: false };
  const bill = { id: 'bill', direction: 'received', status: 'pending', amount: 5000, details, createdAt: NOW };
  bank.answers.listRequests = {
    items: [{ ...bill, counterpartyName: payee.name, payerAlias: '', expiresAt: '2027-04-01T00:00:00.000Z' }],
    nextCursor: null,
  };
  bank.answers.acceptRequest = { ...quote, request: details };
  await openHome();
  Object.assign(phone, { asked: ['location'], coords: { latitude: 14.79, longitude: -16.94 } });
  await press('Requests');
  await press('Accept');
  phone.coords = null;
  await press('Confirm and pay');
  await enterPin();
  await press('Pay without location');
  expect(screen.getByText(/may still show it as unpaid/)).toBeOnTheScreen();
  expect(bank.callsTo('submitTransfer')).toEqual([]);

  await press('Confirm and pay');
  await enterPin();
  expect(bank.callsTo('submitTransfer')).toHaveLength(1);
});

test('Pay again asks first if the holder has changed', async () => {
  bank.answers.getOverview = overview({ transfers: [transfer()] });
  bank.answers.getTransfer = transferState();
  bank.answers.lookUp = { ...lookup('Binta Camara'), formerHolder: payee.name };
  await openHome();
  await press(payee.name);
  await press('Pay again');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  await press('Yes, pay this holder');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5\u00a0000');
});

test.each([
  [{ status: 'rejected' }, true],
  [{ method: 'request', counterpartyId: 'SN08 •••• 3035' }, true],
  [{ method: 'request', counterpartyId: 'SN08 •••• 3035', status: 'rejected' }, false],
  [{ method: 'iban', status: 'failed' }, false],
  [{ status: 'pending' }, false],
  [{ direction: 'in' }, false],
  [{ kind: 'posting' }, false],
])('a row with %j can be paid again: %s', (changes, offered) => {
  expect(draftFrom(transfer(changes)) !== null).toBe(offered);
});
