import { setConnected } from '../../test/phone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { beAway, enterPin, openConfirm, openHome, press, type, wait } from '../../test/app';
import { bank } from '../../test/bank';
import { account, NOW, overview, transfer, transferState } from '../../test/samples';
import { device } from '../device';

const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const seesNo = (text) => expect(screen.queryAllByText(text).map(({ props }) => props.children)).toEqual([]);

async function openHomeWith(changes) {
  bank.answers.getOverview = overview(changes);
  await openHome();
}

test.each([
  ['settled', 'in', /did not go through after all/, 0],
  ['rejected', 'out', /It went through after all/, 1],
])(
  'a %s transfer that was overturned reads as corrected, and links both ways',
  async (status, direction, words, receipts) => {
    await openHomeWith({
      transfers: [
        transfer({ id: 'undo', kind: 'correction', direction, originalId: 'transfer' }),
        transfer({ status, correctionId: 'undo' }),
      ],
    });
    await press('Corrected');
    sees(words);
    seesNo(/No money left/);
    expect(screen.queryAllByText('Share receipt')).toHaveLength(receipts);

    await press('See the correction');
    sees(/The bank corrected the outcome/);
    seesNo('Share receipt');
    await press('See the original transfer');
    sees(words);
  },
);

test('an overdrawn account, a fee and a zero fee each read plainly, and a reference can be copied', async () => {
  const copyText = jest.spyOn(device, 'copyText').mockResolvedValue();
  await openHomeWith({
    accounts: [account({ balance: -100_500, availableBalance: -100_500 })],
    transfers: [transfer({ id: 'charged', amount: 10_000, fee: 50 }), transfer()],
  });
  sees('−100 500 XOF');
  sees(/Overdrawn/);
  sees('Fee 50 XOF · total 10 050 XOF');

  await press('−5 000 XOF');
  sees('Free');
  await press('Copy: Reference');
  expect(copyText.mock.calls).toEqual([['ESNB001REFERENCE']]);
});

test("a newer server's kind, status, warning and error code get general words, and never an outcome", async () => {
  const strange = { kind: 'loan', status: 'frozen', method: 'card', errorCode: 'NEW_CAUSE' };
  await openHomeWith({ accounts: [account({ type: 'deposit' })], transfers: [transfer({ ...strange, id: 'old' })] });
  await press('Other status');
  sees('Transaction');
  seesNo(/Share receipt|No money left|\w\.\w+\.\w/);
  await press('Back');

  bank.answers.submitTransfer = transferState(strange);
  await openConfirm({ warnings: ['new_warning'] });
  sees(/check this payment carefully/);
  await press('Confirm and pay');
  await enterPin();
  sees('Status to be checked');
  seesNo(/Share receipt|No money left|Make a new payment/);
});

test('"Balance after" follows the account, except while the payment itself is under way', async () => {
  const hold = async (version, balance) => {
    bank.answers.getOverview = overview({ accounts: [account({ version, balance, availableBalance: balance })] });
    await beAway(1);
  };
  await openHome('Turn on biometrics');
  await openConfirm({ balanceAfter: 68_500 });
  sees('68 500 XOF');
  await hold(2, 80_000);
  sees('75 000 XOF');

  fireEvent.press(screen.getByLabelText('Confirm and pay'));
  await wait();
  await hold(3, 75_000);
  sees('75 000 XOF');
});

test('a searched or filtered History follows what happens, and can be searched offline', async () => {
  const row = transfer({ counterpartyName: 'Aya N’Guessan', status: 'pending' });
  async function become(changes) {
    bank.answers.getOverview = overview({
      transfers: [{ ...row, ...changes }, transfer({ id: 'other', counterpartyId: '' })],
    });
    await beAway(1);
  }
  async function search(text) {
    await type('Search by name', text);
    await wait(300);
    await wait(100);
  }
  bank.answers.listTransfers = { items: [], nextCursor: null };
  await openHome();
  await press('History');
  await search('nguessan');
  sees('Nothing found');
  await become({});
  sees('Aya N’Guessan');
  seesNo('Cheikh Fall');

  await press('Status');
  fireEvent.press(screen.getByRole('radio', { name: 'Pending' }));
  await wait(500);
  sees('Aya N’Guessan');
  await become({ status: 'settled' });
  await press('Clear filters');

  act(() => setConnected(false));
  await search('77 555 02 01');
  sees('Aya N’Guessan');
  seesNo('Cheikh Fall');
  act(() => setConnected(true));
  await wait();
});

test("hidden balances stay hidden in a statement's totals", async () => {
  bank.answers.getStatement = { openingBalance: 70_000, lines: [{ amount: 3500, fee: 0 }], closingBalance: 73_500 };
  await openHomeWith({ user: { ...overview().user, createdAt: NOW } });
  await press('Hide balances');
  await press('History');
  await press('Account statement');
  await wait(100);
  sees('3 500 XOF');
  seesNo(/70\s000|73\s500/);
});

test.each([
  [2000, 'Partly returned'],
  [5000, 'Returned'],
])('a payment of which %i came back reads "%s", and never as settled', async (amount, status) => {
  await openHomeWith({ transfers: [transfer({ returns: [{ id: 'back', amount, settledAt: NOW }] })] });
  await press(status);
  sees(`Payment ${status.toLowerCase()}`);
  seesNo(/Settled|Money sent/);
});
