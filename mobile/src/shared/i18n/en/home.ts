import type fr from '../fr/home';

export default {
  account: {
    types: {
      unknown: 'Account',
      current: 'Current account',
      savings: 'Savings account',
      wallet: 'Wallet',
    },
    choose: 'Choose an account',
    switch: 'Switch account',
  },
  home: {
    overdrawn: 'Overdrawn: add money to pay from this account.',
    greeting: {
      morning: 'Good morning',
      afternoon: 'Good afternoon',
      evening: 'Good evening',
    },
    available: 'Available balance',
    held: '{{amount}} held, pending',
    updated: 'Updated {{when}}',
    hideBalances: 'Hide balances',
    showBalances: 'Show balances',
    nextAccount: 'Account {{position}} of {{total}}. Go to the next',
    actions: {
      send: 'Send',
      request: 'Request',
      myQr: 'My QR',
      scheduled: 'Scheduled',
    },
    recent: 'Recent transactions',
    checking: 'We are checking your payment of {{amount}} to {{name}}. Do not send it again.',
    notSent: 'Your payment of {{amount}} to {{name}} was not sent.',
  },
} satisfies typeof fr;
