import type fr from '../fr/aliases';

export default {
  aliases: {
    title: 'My aliases',
    add: 'Add an alias',
    addNamed: 'Add the alias {{alias}}',
    removeNamed: 'Remove {{alias}}',
    removeText: 'Nobody will be able to pay you with this alias.',
    verify: 'Enter the code',
    type: 'Kind of alias',
    types: {
      phone: 'Phone',
      email: 'E-mail',
      custom: 'Custom',
    },
    states: {
      active: 'Active',
      unverified: 'To verify',
      registering: 'Being registered',
    },
    everywhere: 'Across the UEMOA',
    inBank: 'Inside this bank only',
    customHint: '3 to 30 letters, digits, dots, dashes or underscores.',
    reach: {
      phone: 'Works from any bank or wallet in the UEMOA. A code will be sent to this number.',
      email: 'Works only between customers of this bank. A code will be sent to this address.',
      custom: 'Works only between customers of this bank. A code will be sent to your contact on record.',
    },
    lapsed: {
      title: 'This verification has expired',
      text: '{{alias}} was not added. Add it again to get a new code.',
      again: 'Add it again',
    },
    empty: {
      title: 'No aliases',
      text: 'With an alias, people can pay you without your account number.',
    },
  },
} satisfies typeof fr;
