import type fr from '../fr/alerts';

export default {
  smsAlerts: {
    title: 'SMS alerts',
    text: 'Money in, failed payments and requests, while the app is closed. Security alerts are always sent.',
  },
} satisfies typeof fr;
