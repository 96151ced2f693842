import type fr from '../fr/history';

export default {
  history: {
    searchHint: 'Name, number or alias',
    search: 'Search by name',
    all: 'All',
    direction: 'Direction',
    directions: {
      in: 'Money in',
      out: 'Money out',
    },
    period: 'Dates',
    from: 'Start date',
    to: 'End date',
    show: 'Show transactions',
    clearFilters: 'Clear filters',
    cached: 'These are the transactions saved on this phone {{when}}. Older ones need a connection.',
    empty: {
      title: 'No transactions yet',
      text: 'Send money, or show your QR code to get paid.',
    },
    noMatch: {
      title: 'Nothing found',
      text: 'No transaction on this account matches your filters.',
    },
  },
  transfer: {
    title: 'Transaction detail',
    status: {
      corrected_settled: 'Corrected',
      corrected_unpaid: 'Corrected',
      unknown: 'Other status',
      settled: 'Settled',
      pending: 'Pending',
      rejected: 'Rejected',
      failed: 'Failed',
    },
    kinds: {
      posting: { name: 'Bank operation', in: 'Account credited', out: 'Account debited' },
      payment: { name: 'Instant transfer', in: 'Money received', out: 'Money sent' },
      return: { name: 'Returned money', in: 'Money returned', out: 'Money sent back' },
      correction: { name: 'Correction', in: 'Account credited', out: 'Account debited' },
      unknown: { name: 'Transaction', in: 'Account credited', out: 'Account debited' },
    },
    aboutCorrection: 'The bank corrected the outcome of an earlier transfer.',
    seeCorrection: 'See the correction',
    seeOriginal: 'See the original transfer',
    withFee: 'Fee {{fee}} · total {{total}}',
    methods: {
      alias: 'Alias',
      iban: 'IBAN',
      qr: 'QR code',
      request: 'Payment request',
      scheduled: 'Scheduled payment',
    },
    incomingPending: 'This money is not in your account yet.',
  },
  receipt: {
    title: 'Transfer receipt',
    share: 'Share receipt',
    footer: 'Issued by Kinkeli. For any question: {{phone}} or {{email}}.',
  },
} satisfies typeof fr;
