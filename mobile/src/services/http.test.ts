import { endpoints, VERSION } from '@kinkeli/core';
import { bank, foreign, refusal } from '../../test/bank';
import { createI18n } from '../shared/i18n/createI18n';
import { describeProblem } from '../shared/i18n/describe';
import { createHttp } from './http';

function answered(name, answer) {
  bank.answers = new Proxy({}, { get: () => answer });
  return createHttp('https://api.bank.example')(name, { id: 'one' }).catch((error) => error);
}

test.each([
  [200, { message: 'Top up your data' }],
  [200, {}],
  [200, []],
  [200, { outcome: 'blocked', id: 7, status: 'ok' }],
  [401, { errorCode: 'NO_BUNDLE' }],
  [403, { errorCode: 403 }],
])("a stranger's %i %j answers no call", async (status, data) => {
  for (const name of Object.keys(endpoints))
    expect(await answered(name, foreign(status, data))).toMatchObject({
      problem: { errorCode: 'UNREACHABLE' },
      refused: false,
    });
});

test('a common code is a refusal only when it comes from the server', async () => {
  expect((await answered('submitTransfer', foreign(404, { errorCode: 'NOT_FOUND' }))).refused).toBe(false);
  expect((await answered('submitTransfer', refusal(404, 'NOT_FOUND'))).refused).toBe(true);
  expect(bank.calls[0].headers['Kinkeli-Version']).toBe(VERSION);
});

test("a newer server's code is a refusal in general words", async () => {
  const { refused, problem } = await answered('createQuote', refusal(422, 'NEW_CAUSE'));
  expect([refused, describeProblem(createI18n(['en']).t, problem)]).toEqual([
    true,
    expect.stringMatching(/^Update Kinkeli/),
  ]);
});
