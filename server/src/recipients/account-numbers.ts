import { countryOf, isCountry, issuesWallets, parseAccountNumber, parsePhone, tidyIdentifier } from '@kinkeli/core';
import { isOwnCode } from '../accounts/member-codes';
import type { Handlers } from '../http/handlers';
import { readParticipants } from '../membership/participants';
import type { Handle } from '../store/tables/recipients';
import { refuse, type Outcome } from '../support/refusal';

export const listInstitutions: Handlers['listInstitutions'] = async (context) => ({
  items: [...(await readParticipants(context)).values()]
    .filter(({ code, enabled }) => enabled && !isOwnCode(context.settings, code))
    .map(({ code, name }) => ({ code, name, country: countryOf(code) }))
    .sort((one, other) => one.name.localeCompare(other.name, 'fr')),
});

/**
 * The ways in which an institution may hold a number, which the network leaves to each. A wallet's phone number may
 * have its plus sign, its calling code alone, or neither. Any other number may have the dashes that were typed.
 */
export function spellingsOf(
  participant: string,
  typed: string,
): Outcome<{ handle: Handle; otherSpellings: Handle[]; shownAs: string }> {
  const read = parseAccountNumber(typed);
  if (!read.ok) return refuse(read.error);
  const country = participant.slice(0, 2);
  if (!isCountry(country)) return refuse('PAYEE_NOT_FOUND');
  const asPhone = parsePhone(typed, country);
  const phone = issuesWallets(participant) && asPhone.ok ? asPhone.value : null;

  const spellings = phone ? [phone, phone.slice(1), phone.slice(4)] : [tidyIdentifier(typed).replaceAll(' ', '')];
  const handleOf = (number: string): Handle => ({
    type: 'account',
    value: `${participant} ${number}`,
    participant,
    number,
  });
  return {
    handle: handleOf(read.value),
    otherSpellings: spellings.filter((number) => number !== read.value).map(handleOf),
    shownAs: phone ?? read.value,
  };
}
