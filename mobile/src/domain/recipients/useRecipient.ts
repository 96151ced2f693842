import { parseAlias, parseIban, sameName, tidy, tidyIdentifier, type Country } from '@kinkeli/core';
import { useCallback, useRef, useState } from 'react';
import { valueOf } from '../../shared/problem';
import { findRecipient, type Draft, type Recipient } from '../payments/order';
import { useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

type Query = Recipient['query'];

/** The control on which the payee was chosen, and which shows how the lookup goes. */
type Source = 'alias' | 'contact' | 'iban' | 'number' | 'strip' | 'draft';

/** The holder is not who the user expects, and they are asked before going on. */
interface Doubt {
  recipient: Recipient;
  expected: string;
  cause: 'typed' | 'saved' | 'earlier';
}

/** Looks up the payee who was chosen last. */
export function useRecipient(onFound: (recipient: Recipient) => void) {
  const { api } = useServices();
  const { run, busy, problem, abandon } = useTask();
  const [asked, setAsked] = useState<{ source: Source; query: Query } | null>(null);
  const [doubt, setDoubt] = useState<Doubt | null>(null);
  const lastChoice = useRef('');

  function find(source: Source, query: Query, cause: Doubt['cause'] = 'saved', name?: string) {
    // A second tap on the same payee waits for the lookup that is under way.
    const choice = JSON.stringify(query);
    if (choice !== lastChoice.current) abandon();
    lastChoice.current = choice;
    setAsked({ source, query });
    run(
      () => findRecipient(api, query),
      (recipient) => {
        const { formerHolder, payee } = recipient.lookup;
        const expected = formerHolder ?? (name && !sameName(name, payee.name) ? name : null);
        if (expected) setDoubt({ recipient, expected, cause });
        else onFound(recipient);
      },
    );
  }

  const clear = useCallback(() => {
    abandon();
    setAsked(null);
  }, [abandon]);

  return {
    statusOf: (source: Source) =>
      asked?.source === source ? { query: asked.query, busy, problem } : { query: null, busy: false, problem: null },
    byAlias: (typed: string, country: Country) =>
      find('alias', { by: 'alias', alias: valueOf(parseAlias(typed, country)).value }),
    byContact: (hash: string) => find('contact', { by: 'contact', hash }),
    byIban: (typed: string, name: string) =>
      find('iban', { by: 'iban', iban: valueOf(parseIban(typed)) }, 'typed', tidy(name)),
    /** What a bank's customer calls their account number is often a RIB, which the network takes only as an IBAN. */
    byNumber(institution: string, typed: string) {
      const iban = parseIban(typed);
      find(
        'number',
        iban.ok ? { by: 'iban', iban: iban.value } : { by: 'account', institution, number: tidyIdentifier(typed) },
      );
    },
    fromStrip: (query: Query) => find('strip', query),
    /** For an earlier transfer the server compares the holders, and it knows more of them than their names. */
    fromDraft: ({ query, payee }: Draft) =>
      find(
        query.by === 'alias' || query.by === 'iban' ? query.by : 'draft',
        query,
        'earlier',
        query.by === 'transfer' ? undefined : payee.name,
      ),
    abandon,
    clear,
    doubt: doubt && { ...doubt, onConfirm: () => onFound(doubt.recipient), onClose: () => setDoubt(null) },
  };
}

export type RecipientSearch = ReturnType<typeof useRecipient>;
