import type { Books, Member, Platform } from './books';
import { INSTITUTIONS, NEW_BANK } from './directory';
import { handler, newMessageId } from './messages';
import * as schema from './schema';

const FOUNDERS = new Map<string, Member>(INSTITUTIONS.map(({ code, name }) => [code, { code, name, status: 'ENBL' }]));

const memberWith = (books: Books, code: string) => books.members.get(code) ?? FOUNDERS.get(code);

export const isListed = (books: Books, code: string): boolean => memberWith(books, code) !== undefined;

export const isEnabled = (books: Books, code: string): boolean => memberWith(books, code)?.status === 'ENBL';

/** The list of participants. */
export function createMembers({ books, post }: Platform) {
  const list = (): Member[] => [...new Map([...FOUNDERS, ...books.members]).values()];

  const announce = (msgIdDemande?: string) =>
    post('/participants/liste/reponses', {
      msgId: newMessageId(),
      msgIdDemande,
      listeParticipant: list().map(({ code, name, status }) => ({
        codeMembreParticipant: code,
        codeBanque: code.slice(0, 2) + code.slice(3),
        nomOfficiel: name,
        statut: status,
      })),
    });

  return {
    handlers: { '/participants/listes': handler(schema.listRequest, ({ msgId }) => announce(msgId)) },
    list,
    announce,
    set({ code, status, name: newName }: Omit<Member, 'name'> & { name?: string }) {
      const name = newName ?? memberWith(books, code)?.name ?? (code === NEW_BANK.code ? NEW_BANK.name : undefined);
      if (!name) throw new Error('A new institution needs a name.');
      books.members.set(code, { code, name, status });
    },
  };
}
