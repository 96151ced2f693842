import type fr from '../fr/home';

export default {
  account: {
    types: {
      unknown: 'Account',
      current: 'Current account',
      savings: 'Savings account',
      wallet: 'Wallet',
    },
    frozen: {
      name: 'Frozen account',
      text: 'The bank has frozen this account. It can receive money, but not pay.',
    },
    closed: {
      name: 'Closed account',
      text: 'This account is closed. You can still read its history.',
    },
    choose: 'Choose an account',
    switch: 'Switch account',
  },
  update: {
    title: 'Update Kinkeli',
    android: 'This version is too old. Install the new one from Google Play. Your data and your PIN stay as they are.',
    ios: 'This version is too old. Install the new one from the App Store. Your data and your PIN stay as they are.',
    action: 'Update now',
    help: 'Need help? Call {{phone}}.',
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
    moreNotices_one: 'See {{count}} more notice',
    moreNotices_other: 'See {{count}} more notices',
    fewerNotices: 'See fewer',
    runFailed: 'Your scheduled payment of {{amount}} to {{name}} failed, and has stopped.',
    checking: 'We are checking your payment of {{amount}} to {{name}}. Do not send it again.',
    pending: 'Your payment of {{amount}} to {{name}} is pending. Do not send it again.',
    unknown:
      'Your payment of {{amount}} to {{name}} has a status that only a newer Kinkeli can show. Do not send it again.',
    settled: 'Your payment of {{amount}} to {{name}} has arrived.',
    rejected: 'Your payment of {{amount}} to {{name}} was rejected. The money is in your account.',
    failed: 'Your payment of {{amount}} to {{name}} failed. The money is in your account.',
    notSent: 'Your payment of {{amount}} to {{name}} was not sent.',
  },
} satisfies typeof fr;
