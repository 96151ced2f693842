import { isIos, phone, setConnected } from '../../test/phone';
import { encodeQr, MINUTE } from '@kinkeli/core';
import { act, screen } from '@testing-library/react-native';
import { beAway, enterPin, openHome, press, relaunch, type, wait } from '../../test/app';
import { bank, refusal } from '../../test/bank';
import { finishDrawing } from '../../test/drawing';
import { account, notification, overview, payee, transfer } from '../../test/samples';
import { QrSymbol } from '../modules/qr/components/QrSymbol';
import { en } from '../shared/i18n/en';

const addressOf = (number) => `3f6c1a52-8d47-4b0e-9a31-5c2e7d90b10${number}`;
const codeOf = (number, amount?) => encodeQr({ address: addressOf(number), country: 'SN', amount });
const [CURRENT, SAVINGS, SHOP, STALL] = [1, 2, 3, 4];
const LINK = 'https://example.com';
const savings = account({ id: 'savings', type: 'savings', isDefault: false, paymentAddress: addressOf(SAVINGS) });

function bankHas(changes = {}) {
  bank.answers.getOverview = () => overview({ accounts: [account(), savings], ...changes });
}

beforeEach(() => {
  bankHas();
  bank.answers.lookUp = ({ input: { raw } }) => ({
    id: raw,
    payee: { ...payee, name: raw === codeOf(STALL) ? 'The Stall' : 'The Shop' },
    lockedAmount: null,
  });
});
afterEach(() => act(() => setConnected(true)));

const onAmount = () => screen.queryByLabelText('Amount') !== null;

describe('My QR', () => {
  const paid = (sequence, changes = {}) =>
    notification({ sequence, name: `Buyer ${sequence}`, createdAt: new Date().toISOString(), ...changes });
  const greenRows = () => screen.queryAllByText(/Payment received at/);
  const codeShown = () => screen.getByLabelText(/Payment QR code/).findByType(QrSymbol).props.raw;

  async function arrive(...items) {
    bank.hold('awaitNotifications')({ items, unread: items.length });
    await beAway(1);
  }

  async function setAmount(typed) {
    await press('Fixed amount');
    await type('Amount', typed);
    await press('Put it in the code');
  }

  test('shows every payment to its account until the next buyer, and leaves the paying account alone', async () => {
    await openHome();
    await press('My QR');
    await arrive(paid(1), paid(2), paid(3, { accountId: 'savings' }));
    expect(greenRows()).toHaveLength(2);
    expect(screen.getByText(/Buyer 3.* sent you/)).toBeOnTheScreen();
    await press(en.common.dismiss);
    expect(greenRows()).toHaveLength(0);

    await setAmount('500');
    await arrive(paid(4));
    expect(greenRows()).toHaveLength(1);
    await setAmount('500');
    expect(greenRows()).toHaveLength(0);
    await arrive(...Array.from({ length: 30 }, (_, index) => paid(5 + index, { type: 'security', event: null })));
    expect(screen.getAllByText(/^Buyer \d$/).map(({ children }) => children[0])).toEqual([
      'Buyer 4',
      'Buyer 2',
      'Buyer 1',
    ]);

    await press('Paid into');
    await press(en.account.types.savings);
    expect(codeShown()).toBe(codeOf(SAVINGS, 500));
    expect(greenRows()).toHaveLength(0);
    await press('Back');
    await press('Scan a QR code');
    phone.picture = [{ data: codeOf(SHOP) }];
    await press('Choose a picture');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Current/);
  });

  test('after an offline start, shows what was paid meanwhile and nothing older', async () => {
    await openHome();
    act(() => setConnected(false));
    await relaunch();
    await enterPin();
    const before = paid(1);
    await wait(MINUTE);
    await press('My QR');
    await wait(MINUTE);

    bankHas({ sequence: 3 });
    const pages = [[paid(3)], [paid(2, { type: 'request_accepted', event: null, payloadId: 'request' }), before]];
    bank.answers.listNotifications = () => ({ items: pages.shift(), more: true, unread: 3 });
    act(() => setConnected(true));
    await wait();
    expect(greenRows()).toHaveLength(2);
    expect(bank.callsTo('listNotifications').map(({ input }) => input.before)).toEqual([undefined, 3]);

    await press('Buyer 2');
    expect(bank.callsTo('getRequest')).toHaveLength(1);
  });

  test('stays awake, and stays without its payments when the app locks', async () => {
    await openHome();
    await press('My QR');
    await setAmount('500');
    await arrive(paid(1));
    expect(phone).toMatchObject({ keptAwake: true, captureBlocked: false });

    await wait(16 * MINUTE);
    expect(codeShown()).toBe(codeOf(CURRENT, 500));
    expect(screen.queryByText(/Buyer|Fixed amount/)).toBeNull();
    expect(phone).toMatchObject({ keptAwake: true, captureBlocked: false });

    await press('Unlock');
    await press('Forgot your PIN?');
    await press('Back');
    expect(phone).toMatchObject({ keptAwake: false, captureBlocked: true });
    bank.hold('awaitNotifications')({ items: [paid(2)], unread: 2 });
    await enterPin();
    expect(greenRows()).toHaveLength(2);
    await press('Back');
    expect(phone).toMatchObject({ keptAwake: false, captureBlocked: !isIos });

    await relaunch();
    bank.calls = [];
    await press('My QR code');
    expect(codeShown()).toBe(codeOf(CURRENT));
    expect(bank.calls).toEqual([]);
  });
});

describe('the scanner', () => {
  const lookedUp = () => bank.callsTo('lookUp').map(({ input }) => input.raw);

  async function holdUp(...codes) {
    for (const data of codes) act(() => screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned({ data }));
    await wait(200);
  }

  function choosePicture(...codes) {
    phone.picture = codes.map((data) => ({ data }));
    return press('Choose a picture');
  }

  async function openScanner() {
    await openHome();
    await press('Scan a QR code');
  }

  test('passes over a link, waits to be told before it scans a code again, and asks between two', async () => {
    await openScanner();
    await holdUp(LINK, codeOf(SHOP));
    expect(onAmount()).toBe(true);
    await press('Back');
    await holdUp(LINK, codeOf(SHOP));
    expect(lookedUp()).toEqual([codeOf(SHOP)]);

    await press('Scan again');
    await holdUp(codeOf(SHOP), codeOf(STALL), codeOf(SHOP));
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    await press('The Stall');
    expect(onAmount()).toBe(true);
    expect(screen.getByText('The Stall')).toBeOnTheScreen();

    await press('Back');
    await choosePicture(codeOf(SHOP, 2_000_001), codeOf(STALL));
    expect(screen.getByText(en.scan.notPayable)).toBeOnTheScreen();
    await press('Close');
    await choosePicture(...[3, 4, 5, 6, 7].map((number) => codeOf(number)));
    expect(screen.getByText(en.errors.QR_TOO_MANY)).toBeOnTheScreen();
    expect(lookedUp()).toHaveLength(4);
  });

  test('lays a transparent picture on white, and says when the phone can read none', async () => {
    await openScanner();
    phone.pictureIsTransparent = true;
    await choosePicture(codeOf(SHOP));
    await wait(MINUTE);
    expect(screen.getByText(en.errors.QR_NOT_IN_PICTURE)).toBeOnTheScreen();
    await choosePicture(codeOf(SHOP));
    await finishDrawing();
    expect(onAmount()).toBe(true);

    await press('Back');
    phone.hasPlayServices = false;
    await choosePicture(codeOf(SHOP));
    expect(screen.queryAllByText(en.errors.QR_NO_PICTURE_READER)).toHaveLength(isIos ? 0 : 1);
  });

  test.each([
    ['settled', en.errors.QR_ALREADY_PAID, en.scan.seePayment],
    ['rejected', en.errors.QR_NOT_PAID, en.scan.again],
  ])('follows the pending payment of a sale until it is %s', async (status, words, wayOn) => {
    bankHas({ transfers: [transfer({ status: 'pending' })] });
    bank.answers.lookUp = refusal(409, 'QR_ALREADY_PAID', { transferId: 'transfer', pending: true });
    await openScanner();
    await holdUp(codeOf(SHOP));
    expect(screen.getByText(en.scan.beingPaid)).toBeOnTheScreen();

    bankHas({ transfers: [transfer({ status })] });
    await beAway(1);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.getByText(wayOn)).toBeOnTheScreen();
  });

  test("has words of its own for an unknown code and for one's own, which another account can still pay", async () => {
    await openScanner();
    bank.hold('lookUp')(refusal(404, 'ALIAS_NOT_FOUND'));
    await holdUp(codeOf(SHOP));
    expect(screen.getByText(en.errors.QR_UNKNOWN)).toBeOnTheScreen();
    await holdUp(codeOf(CURRENT));
    expect(screen.getByText(en.errors.QR_OWN)).toBeOnTheScreen();
    expect(lookedUp()).toHaveLength(1);
    bank.answers.lookUp = { id: 'own', payee: { ...payee, aliasOrIban: addressOf(CURRENT) }, lockedAmount: null };
    await press(en.scan.moveMoney);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Savings/);
  });
});
