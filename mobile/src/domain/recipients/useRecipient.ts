import { parseAlias, parseIban, sameName, tidy, type Country } from '@kinkeli/core';
import { useState } from 'react';
import { valueOf } from '../../shared/problem';
import { findRecipient, type Recipient } from '../payments/order';
import { useServices } from '../store/hooks';
import { useTask } from '../store/useTask';

/** The holder is not who the user expects, and they are asked before going on. */
interface Doubt {
  recipient: Recipient;
  expected: string;
  cause: 'typed' | 'saved';
}

export function useRecipient(onFound: (recipient: Recipient) => void) {
  const { api } = useServices();
  const { run, ...task } = useTask();
  const [query, setQuery] = useState<Recipient['query'] | null>(null);
  const [doubt, setDoubt] = useState<Doubt | null>(null);

  const find = (asked: Recipient['query'], typedName?: string) =>
    run(
      () => {
        setQuery(asked);
        return findRecipient(api, asked);
      },
      (recipient) => {
        const { formerHolder, payee } = recipient.lookup;
        if (formerHolder) setDoubt({ recipient, expected: formerHolder, cause: 'saved' });
        else if (typedName && !sameName(typedName, payee.name))
          setDoubt({ recipient, expected: typedName, cause: 'typed' });
        else onFound(recipient);
      },
    );

  return {
    ...task,
    /** What `busy` and `problem` are about. */
    query,
    byAlias: (typed: string, country: Country) =>
      find({ by: 'alias', alias: valueOf(parseAlias(typed, country)).value }),
    byContact: (hash: string) => find({ by: 'contact', hash }),
    byIban: (typed: string, name: string) => find({ by: 'iban', iban: valueOf(parseIban(typed)) }, tidy(name)),
    byBeneficiary: (id: string) => find({ by: 'beneficiary', id }),
    doubt,
    dismissDoubt: () => setDoubt(null),
  };
}

export type RecipientSearch = ReturnType<typeof useRecipient>;
