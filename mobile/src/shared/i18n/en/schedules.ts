import type fr from '../fr/schedules';

export default {
  schedule: {
    title: 'Scheduled payment',
    listTitle: 'Scheduled payments',
    seeAll: 'See scheduled payments',
    date: 'Payment date',
    runsAt: 'The payment goes out at 08:00 local time.',
    repeat: 'Repeat',
    repeats: {
      none: 'Once',
      weekly: 'Weekly',
      monthly: 'Monthly',
    },
    status: {
      active: 'Active',
      paused: 'Paused',
      completed: 'Completed',
      failed: 'Failed',
    },
    empty: {
      title: 'No scheduled payments',
      text: 'Rent, school fees, savings: pay on a set date, every week or every month.',
    },
    add: 'Schedule a payment',
    created: {
      title: 'Payment scheduled',
      text: 'Nothing leaves your account before the payment date.',
    },
    failed: 'The payment of {{date}} failed.',
    stopped: 'It will not be retried, and no more will go out until you say so.',
    mayExist: 'Your payment may already have been scheduled. Schedule it again only if it is not in this list.',
    needsDate: 'Choose a new date to start it again.',
    pause: 'Pause',
    resumeOn: 'Resume from {{date}}',
    review: 'Confirm the change',
    lastTransfer: 'See the last transfer',
    deleteTitle: 'Delete this payment?',
    deleteText: 'It will not go out again. Transfers already made stay in your history.',
    done: {
      saved: 'Change saved',
      paused: 'Payment paused',
      resumed: 'Payment resumed',
      deleted: 'Scheduled payment deleted',
    },
  },
} satisfies typeof fr;
