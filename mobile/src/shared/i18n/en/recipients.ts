import type fr from '../fr/recipients';

export default {
  recipient: {
    title: 'Send money',
    tabs: {
      alias: 'Alias',
      iban: 'IBAN',
      scan: 'Scan QR',
    },
    aliasReach:
      'A mobile number or a payment address works across the UEMOA. An e-mail or custom alias works only inside this bank.',
    ibanHint: "28 characters, starting with the country's letters. A RIB works too.",
    name: "Recipient's name",
    nameHint: "We compare it with the account holder's.",
    useAsIban: 'Pay by IBAN',
    tryWallet: 'Is it a mobile wallet?',
    payAgain: 'Pay again',
    doubt: {
      typed: {
        title: 'The name does not match',
        label: 'You typed',
      },
      saved: {
        title: 'The holder has changed',
        label: 'Saved as',
      },
      earlier: {
        title: 'The holder has changed',
        label: 'Former holder',
      },
      holder: 'Account holder',
      text: 'The money will go to the account holder. Is that who you mean to pay?',
      confirm: 'Yes, pay this holder',
    },
  },
  byNumber: {
    noIban: 'No IBAN?',
    institution: 'Choose the institution',
    search: 'Name or country',
    none: {
      title: 'No institution found',
      text: 'Check the name. Only those that take instant payments at the moment are listed.',
    },
    wallet: {
      label: 'Wallet number',
      hint: "Usually the mobile number. You will see the holder's name before you pay.",
    },
    account: {
      label: 'Account number',
      hint: "As the institution gives it. You will see the holder's name before you pay.",
    },
  },
  beneficiaries: {
    title: 'Beneficiaries',
    manage: 'Manage',
    empty: 'No beneficiaries',
    howSaved: 'People you pay are added here.',
    removeNamed: 'Remove {{name}}',
    removeText: 'They will be listed again if you pay them again.',
  },
  contacts: {
    pick: 'Pick a contact',
    denied: 'Kinkeli has no access to your contacts. You can type the number or alias instead.',
    noNumber: 'This contact has no phone number.',
    whichNumber: 'Which number?',
    missTitle: 'Not found at this bank',
    missText:
      'To look elsewhere in the UEMOA, the number {{number}} has to go to the bank and the payment network. Your other contacts stay on this phone.',
    useNumber: 'Use this number',
  },
} satisfies typeof fr;
