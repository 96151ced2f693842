import type fr from '../fr/aliases';

export default {
  details: {
    title: 'Account details',
    short: 'Details',
    holder: 'Account holder',
    instant: 'For instant transfers',
    phone: 'Mobile number',
    email: 'E-mail (inside this bank only)',
    custom: 'Alias (inside this bank only)',
    line: '{{label}}: {{value}}',
  },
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
      requested: 'Claim waiting',
      made: 'Claim under way',
      received: 'Claimed by someone else',
      suspended: 'No longer receiving',
    },
    everywhere: 'Across the UEMOA',
    inBank: 'Inside this bank only',
    customHint: '3 to 30 letters, digits, dots, dashes or underscores.',
    reach: {
      phone: 'Works from any bank or wallet in the UEMOA. A code will be sent to this number.',
      email: 'Works only between customers of this bank. A code will be sent to this address.',
      custom: 'Works only between customers of this bank. A code will be sent to your contact on record.',
    },
    move: 'Move to another account',
    moveTitle: 'Account for {{alias}}',
    moveNamed: 'Move {{alias}} to {{account}}',
    keep: 'Keep my number',
    giveUp: 'Give it up',
    giveUpNamed: 'Give up {{alias}}',
    giveUpText: 'Payments to this number will go to the person who claimed it.',
    withdrawText: 'You give up your claim, and the number will not come to you.',
    claim: {
      requested:
        'This number is in use at another institution, and the payment network has not taken your claim yet. We keep asking, for the last time {{ends}}.',
      made: 'This number still leads to someone else, who has been told. It becomes yours {{ends}}, unless they prove that they still have it.',
      overdue: 'The 14 days are over. The number becomes yours as soon as the other institution releases it.',
      received:
        'Someone says that this number is now theirs. If it is still yours, confirm it with a code. Otherwise it stops receiving {{stops}}, and goes to them {{ends}}.',
      suspended:
        'Someone says that this number is now theirs. It goes to them {{ends}}, unless you confirm it with a code.',
    },
    onHome: {
      received: 'Someone has claimed {{number}}. It stops receiving {{when}}, unless you keep it.',
      suspended: '{{number}} no longer receives. It goes to the person who claimed it {{when}}, unless you keep it.',
      answer: 'Answer the claim',
    },
    offer: {
      title: 'Get paid at {{number}}',
      text: 'Anyone who enters it will see your name, and can pay into {{account}}.',
      accept: 'Use my number',
      decline: 'No, thanks',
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
