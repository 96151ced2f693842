import type fr from '../fr/history';

export default {
  history: {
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
    cached: 'These are the transactions saved on this phone {{when}}. Search and filters need a connection.',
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
      settled: 'Settled',
      pending: 'Pending',
      rejected: 'Rejected',
      failed: 'Failed',
    },
    kinds: {
      payment: 'Instant transfer',
      return: 'Returned money',
    },
    received: {
      payment: 'Money received',
      return: 'Money returned',
    },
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
