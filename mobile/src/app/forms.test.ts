import { setConnected } from '../../test/phone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { enterPin, openConfirm, openHome, press, type, wait } from '../../test/app';
import { bank, noReply, refusal } from '../../test/bank';
import { account, notification, NOW, overview, payee, quote } from '../../test/samples';
import { en } from '../shared/i18n/en';

afterEach(() => act(() => setConnected(true)));

test('a typed IBAN or alias is not lost without a question, and errors and outages are read aloud', async () => {
  bank.answers.listAliases = { items: [] };
  await openHome();
  await press('Send');
  await press('IBAN');
  await type('IBAN', 'SN09SN0100152000048500003035');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(en.errors.IBAN_CHECK_DIGITS);
  await press('Back');
  await press('Discard');

  await press('Settings');
  await press(en.aliases.title);
  await press(en.aliases.add);
  fireEvent.changeText(screen.getByDisplayValue(''), '77');
  await wait();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('77')).toBeOnTheScreen();
  act(() => setConnected(false));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(en.common.offline);
});

test('a request is quoted on the first account that covers its fee too', async () => {
  const request = { id: 'request', direction: 'received', counterpartyName: payee.name, amount: 73_500 };
  const open = { status: 'pending', createdAt: NOW, expiresAt: '2027-03-12T09:00:00.000Z' };
  bank.answers.getOverview = overview({ accounts: [account(), account({ id: 'savings', type: 'savings' })] });
  bank.answers.listRequests = { items: [{ ...request, ...open }], nextCursor: null };
  bank.answers.acceptRequest = ({ input }) =>
    input.fromAccountId === 'savings' ? { ...quote, ...input } : refusal(422, 'INSUFFICIENT_FUNDS');
  await openHome();
  await press('Requests');
  await press('Accept');
  expect(screen.getByText(/^Savings account/)).toBeOnTheScreen();
});

describe('a request', () => {
  const request = (changes = {}) => ({
    id: 'request',
    direction: 'received',
    counterpartyName: payee.name,
    amount: 700,
    status: 'pending',
    createdAt: NOW,
    expiresAt: '2027-03-12T09:00:00.000Z',
    ...changes,
  });

  function bankHas(changes, openRequests = 0) {
    bank.answers.getOverview = overview({ openRequests });
    bank.answers.listRequests = { items: [request(changes)], nextCursor: null };
  }

  test('that is cancelled loses Accept and its badge in the open app', async () => {
    const tell = bank.hold('awaitNotifications');
    bankHas({}, 1);
    await openHome();
    await press('Requests: 1 to answer');
    await wait(100);
    expect(screen.getByText('Accept')).toBeOnTheScreen();

    bankHas({ status: 'cancelled' });
    tell({ items: [notification({ type: 'request_cancelled', event: null })], unread: 1 });
    await wait(100);
    expect(screen.queryAllByLabelText(/Accept|to answer/).length).toBe(0);
  });

  test('with a link says on Cancel that a saved code can still be paid', async () => {
    bankHas({ direction: 'sent', shareUrl: 'https://pay.bank.example/r/1' });
    await openHome();
    await press('Requests');
    await press('Cancel');
    expect(screen.getByText(/they can still send you/)).toBeOnTheScreen();
  });
});

describe('a schedule', () => {
  const TODAY = NOW.slice(0, 10);

  function bankHas(changes) {
    const terms = { fromAccountId: 'current', payee, amount: 6000, fee: 0, repeat: 'monthly' };
    bank.answers.listSchedules = { items: [{ id: 'rent', status: 'active', nextRunAt: TODAY, ...terms, ...changes }] };
  }

  async function openEditor(changes = {}) {
    bankHas(changes);
    await openHome();
    await press('Scheduled');
    await press(payee.name);
  }

  async function save() {
    await press('Save');
    fireEvent.press(screen.getAllByRole('button').at(-2));
    await wait();
    await enterPin();
  }

  test('that repeats another is warned of', async () => {
    await openHome();
    await openConfirm({ schedule: { date: '2027-03-11', repeat: 'none' }, warnings: ['duplicate_schedule'] });
    expect(screen.getByText('This same payment is already scheduled for that date.')).toBeOnTheScreen();
  });

  test('is deleted although the reply is lost', async () => {
    bank.answers.deleteSchedule = jest.fn(() => refusal(404, 'NOT_FOUND')).mockImplementationOnce(noReply);
    await openEditor();
    await press('Delete');
    await press('Delete');
    await wait(1100);
    expect(screen.getByText(en.schedule.done.deleted)).toBeOnTheScreen();
  });

  test("keeps a code's amount locked", async () => {
    await openEditor({ amountLocked: true });
    expect(screen.getByLabelText('Amount')).toHaveProp('readOnly', true);
    expect(screen.getByText(en.amount.locked)).toBeOnTheScreen();
  });

  test('can be edited on its day, and if it runs meanwhile keeps the edit and takes the new date', async () => {
    bank.answers.getScheduleFee = { fee: 0 };
    bank.answers.editSchedule = refusal(409, 'SCHEDULE_CHANGED');
    await openEditor();
    await type('Amount', '2000');
    bankHas({ nextRunAt: '2027-04-10' });
    await save();
    expect(screen.getByText(en.errors.SCHEDULE_CHANGED)).toBeOnTheScreen();
    expect(screen.getByText(/10 April 2027/)).toBeOnTheScreen();

    await save();
    expect(bank.callsTo('editSchedule').map(({ input }) => input)).toMatchObject([
      { amount: 2000, date: TODAY, seenNextRunAt: TODAY },
      { amount: 2000, date: '2027-04-10', seenNextRunAt: '2027-04-10' },
    ]);
  });
});
