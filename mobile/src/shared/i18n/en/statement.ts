import type fr from '../fr/statement';

export default {
  statement: {
    title: 'Account statement',
    choosePeriod: 'Period',
    otherDates: 'Other dates',
    period: 'From {{from}} to {{to}}',
    opening: 'Opening balance',
    closing: 'Closing balance',
    fees: 'Fees',
    count: 'Transactions',
    debit: 'Debit',
    credit: 'Credit',
    balance: 'Balance',
    broughtIn: 'Balance brought forward',
    empty: 'No transactions in this period.',
    settledOnly: 'Pending and failed transfers are not on the statement.',
    issued: 'Amounts in XOF. Drawn up on {{when}}.',
    share: 'Share as PDF',
  },
} satisfies typeof fr;
