import type fr from '../fr/returns';

export default {
  returns: {
    ask: {
      action: 'Ask for it back',
      decides: 'A transfer is final, so {{name}} decides. Nothing is held or taken back unless they agree.',
      fee: 'The fee is not given back.',
      why: 'What went wrong?',
      fraud: 'Also call the bank at once on {{phone}}. Send this person nothing more.',
      send: 'Send request',
    },
    reasons: {
      wrong_payee: 'Wrong recipient',
      wrong_amount: 'Wrong amount',
      duplicate: 'Paid twice',
      not_delivered: 'Goods or service not received',
      fraud: 'Fraud or scam',
      unknown: 'No reason given',
    },
    give: {
      action: 'Return this payment',
      asks: '{{name}} asks you to return {{amount}}',
      received: 'Received {{when}}',
      decide: 'You decide. Nothing is held or taken unless you agree.',
      terms: 'A return is free, and is of the whole amount.',
      safety:
        'A return goes only to the account that paid. Never send this money back any other way, or to another number: that is a common scam.',
      return: 'Return',
    },
    keep: {
      action: 'Keep',
      title: 'Keep this payment?',
      text: '{{name}} will be told that you refuse. You can still return it within 90 days of the payment.',
      confirm: 'Keep the money',
    },
    confirm: {
      amount: 'Amount to return',
      action: 'Confirm and return',
      prompt: 'Return {{amount}} to {{name}}',
      instead:
        '{{name}} has asked for a payment of this amount back. This send does not count as its return, so you could pay twice.',
      useReturn: 'Return that payment instead',
    },
    done: 'It is back in the account that paid.',
    retry: 'Try the return again',
    returned: {
      status: 'Returned',
      title: 'Payment returned',
    },
    partly: {
      status: 'Partly returned',
      title: 'Payment partly returned',
    },
    story: {
      title: 'What happened',
      out: 'Sent',
      in: 'Received',
      asked: 'Asked back',
      refused: 'Refused',
      unanswered: 'No answer',
      returning: 'Return pending',
      waiting: 'We will tell you as soon as {{name}} answers.',
    },
  },
} satisfies typeof fr;
