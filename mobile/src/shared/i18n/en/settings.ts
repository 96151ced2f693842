import type fr from '../fr/settings';

export default {
  settings: {
    account: 'Account',
    security: 'Security',
    help: 'Help',
    language: 'Language',
    customerNo: 'Customer {{number}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of Kinkeli?',
    signOutText: 'Your data will be erased from this phone. To come back you will need a code and your PIN.',
  },
  devices: {
    title: 'Devices',
    advice: 'See a device you do not know? Sign it out and change your PIN.',
    current: 'This device',
    lastSeen: 'Last seen {{when}}',
    revoke: 'Sign the device out',
    revokeNamed: 'Sign out {{model}}',
    revokeText: 'It will lose access to your accounts at once.',
  },
  limits: {
    title: 'Limits',
    left: 'Left to send today',
    used: '{{used}} sent of {{daily}}',
    minimum: 'Minimum',
    perTransfer: 'Per transfer',
    daily: 'Per day',
    howCounted:
      'The daily limit counts settled and pending transfers from all your accounts, without fees. It starts again at midnight.',
    recovery: 'Your limit is lower since your PIN reset. It returns to normal {{when}}.',
  },
  support: {
    title: 'Support',
    contact: 'Contact the bank',
    text: 'If it is about a transfer, have its reference ready.',
    call: 'Call',
    write: 'Write',
    stolen: 'Phone lost or stolen? Call at once to block access. We will never ask for your PIN.',
  },
  privacy: {
    title: 'Your data',
    money: {
      title: 'Financial information',
      text: 'Your accounts and transactions, to make your payments and keep the records that the BCEAO requires.',
    },
    contact: {
      title: 'Identity and contact details',
      text: 'Your phone and e-mail, for codes and alerts. Your identity travels with your transfers on the payment network.',
    },
    location: {
      title: 'Approximate location',
      text: 'Read only at sign-in and when you pay, to detect fraud. With a transfer to another institution it also goes to the payment network, for its own fraud checks. You can still send money if you refuse.',
    },
    device: {
      title: 'Device and diagnostics',
      text: "This phone's model, an identifier and a log of its calls to the bank, to recognise it and fix faults.",
    },
    addressBook: {
      title: 'Your contacts stay with you',
      text: 'Your address book is never uploaded. Only a hash of the number you pick is sent, and the number itself if you agree.',
    },
    storage: {
      title: 'On this phone',
      text: 'Balances and recent transactions are kept encrypted for offline reading, and erased when you sign out.',
    },
  },
} satisfies typeof fr;
