import { beforeEach } from 'vitest';

/**
 * Gives a test bank's network a directory that remembers. It refuses an incomplete identity, a second creation and a
 * change to an alias that it lacks.
 */
export function setUpDirectory(bank) {
  const held = new Map();
  const directory = {
    held,
    /** By message type, for the next message only: `lost`, `unanswered` or `refused`. */
    next: {},
    /** The types of the messages that it got since the last call. */
    asked: () =>
      bank.network.sent
        .splice(0)
        .map(({ type }) => type)
        .filter((type) => type in answers),
  };

  const answers = {
    createAlias({ id, holder, phone }, refused) {
      const [twin] =
        [...held].find(([alias, one]) => (phone ? alias === phone : one.isAddress && one.iban === holder.iban)) ?? [];
      const lacking = Object.entries(holder).some(([fact, value]) => !value && fact !== 'paymentAddress');
      const taken = twin || bank.network.directory.has(phone);
      if (refused || taken || lacking || !['national_id', 'passport'].includes(holder.idKind))
        return { type: 'aliasCreated', id, alias: null, cause: 'Forbidden', quotedAddress: phone ? undefined : twin };
      const alias = phone ?? crypto.randomUUID();
      held.set(alias, { ...holder, isAddress: !phone });
      return { type: 'aliasCreated', id, alias };
    },
    modifyAlias({ alias, holder: { phone, city, idKind, idNumber } }, refused) {
      if (refused || !held.has(alias)) return { type: 'aliasChangeRefused', alias, cause: 'Forbidden' };
      Object.assign(held.get(alias), { phone, city }, idKind === 'passport' && { idNumber });
      return { type: 'aliasModified', alias };
    },
    removeAlias: ({ alias }, refused) =>
      !refused && held.delete(alias)
        ? { type: 'aliasRemoved', alias }
        : { type: 'aliasChangeRefused', alias, cause: 'Forbidden' },
    findAlias({ endToEndId, alias }) {
      const { name, participant, country, iban: account, idNumber } = held.get(alias) ?? {};
      const answer = name
        ? { name, participant, country, account, idNumber, details: {} }
        : bank.network.directory.get(alias);
      return { type: 'lookupAnswered', endToEndId, answer: answer ?? 'not_found' };
    },
  };

  const { send } = bank.network;
  bank.network.send = async (message) => {
    if (!answers[message.type]) return send(message);
    bank.network.sent.push(message);
    const fate = directory.next[message.type];
    delete directory.next[message.type];
    if (fate === 'lost') return 'unknown';
    const answer = answers[message.type](message, fate === 'refused');
    if (fate !== 'unanswered') await bank.hear(answer);
    return 'taken';
  };
  beforeEach(() => {
    directory.next = {};
    directory.asked();
  });
  return directory;
}
