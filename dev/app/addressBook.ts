import { formatPhone } from '@kinkeli/core';
import { PAYEES, UNKNOWN } from '../network/directory';
import { CUSTOMERS } from '../server/customers';

const local = (phone: string) => formatPhone(phone).replace(/^\+\d+ /, '');

/** The browser's contacts, with numbers written as address books hold them. */
export const ADDRESS_BOOK = {
  awa: { name: 'Awa', numbers: [local(CUSTOMERS.awa.phone)] },
  cheikh: { name: 'Cheikh Fall', numbers: [formatPhone(PAYEES.cheikh.phone)] },
  /** The first is a landline, the second his alias at this bank, and the third nobody's. */
  moussa: {
    name: 'Moussa tailleur',
    numbers: [
      '33 951 00 00',
      `\u202a${formatPhone(CUSTOMERS.moussa.phone).replaceAll(' ', '\u00a0')}\u202c`,
      formatPhone(UNKNOWN.phone).replace('+', '00').replaceAll(' ', '-'),
    ],
  },
  /** Saved before Benin's numbers gained their 01. */
  senami: { name: 'Sènami Cotonou', numbers: [formatPhone(CUSTOMERS.senami.phone).replace('+229 01', '(+229)')] },
  maria: { name: 'Tia Maria', numbers: [CUSTOMERS.maria.phone] },
  abroad: { name: 'Tonton Paris', numbers: ['+33 6 39 98 12 34'] },
  numberless: { name: 'Yacine (e-mail)', numbers: [] },
} satisfies Record<string, { name: string; numbers: string[] }>;
