import { DAY } from '@kinkeli/core';
import { expect, test } from 'vitest';
import { PAYEES } from './directory';
import { connect, CREATION } from './test-bank';

const creationOf = (valeurAlias) => ({ ...CREATION, typeAlias: 'MBNO', valeurAlias });

test('a claimed number takes no change, is locked on day 7, and is the bank’s to concede only on day 14', async () => {
  const { network, clock, say, search, news, faults } = await connect();
  const alias = CREATION.telephoneClient;
  await say('/alias/creation', creationOf(alias));
  const { id } = await network.claimIn(alias, 'cheikh', 'notice');
  expect(await news()).toMatchObject([{ evenementDescription: `REVENDICATION-${id}-INITIEE` }]);
  expect(await say('/alias/modification', { alias })).toMatchObject([{ statut: 'ECHEC' }]);
  const removal = { alias, raisonSuppression: 'DEMANDE_CLIENT' };
  expect(await say('/alias/suppression', removal)).toMatchObject([{ statut: 'ECHEC' }]);

  const lapse = { identifiantRevendication: id, dateAction: clock.now().toISOString(), auteurAction: 'PARTICIPANT' };
  clock.advance(7 * DAY);
  expect((await search(alias)).statut).toBe('ECHEC');
  await say('/revendications/acceptation', lapse);
  expect(faults()).toEqual(['only the CLIENT accepts before day 14']);

  clock.advance(7 * DAY);
  expect(await say('/revendications/acceptation', lapse)).toMatchObject([{ statut: 'ACCEPTEE' }]);
  expect(await say('/revendications/acceptation', lapse)).toMatchObject([{ statut: 'ECHEC' }]);
  expect((await search(alias)).nom).toBe(PAYEES.cheikh.name);
});

test('the bank claims a number once, cannot decide on it, and can register it after it is conceded', async () => {
  const { network, say, news } = await connect();
  const alias = PAYEES.oumou.phone;
  const [{ identifiantRevendication, dateCreation: dateAction }] = await say('/revendications/creation', { alias });
  expect(await say('/revendications/creation', { alias })).toMatchObject([{ statut: 'ECHEC' }]);
  const own = { identifiantRevendication, dateAction, auteurAction: 'CLIENT' };
  expect(await say('/revendications/acceptation', own)).toMatchObject([{ statut: 'ECHEC' }]);

  await network.answerClaim(alias, 'concede').then(news);
  expect(await say('/alias/creation', creationOf(alias))).toMatchObject([{ statut: 'SUCCES' }]);
});
