import type fr from '../fr/payments';

export default {
  amount: {
    locked: 'The QR code sets this amount.',
    leftToday: "Left of today's limit: {{amount}}.",
    useMost: 'Use the maximum: {{amount}}',
    useMostHidden: 'Use the maximum',
    schedule: 'Schedule',
    scheduleHint: 'Pay later or regularly',
  },
  confirm: {
    title: 'Check and confirm',
    amount: 'Amount to send',
    pay: 'Confirm and pay',
    schedule: 'Confirm and schedule',
    payPrompt: 'Pay {{amount}} to {{name}}',
    schedulePrompt: 'Schedule {{amount}} for {{name}}',
    final: 'An instant transfer cannot be cancelled.',
    renewed: 'This summary had expired and nothing was sent. Check it, then confirm again.',
    positionLost: 'Your location was no longer available and nothing was sent. Confirm again.',
    warnings: {
      unknown: 'The bank asks you to check this payment carefully before you confirm.',
      first_payment: 'Your first payment to this recipient. Check the name.',
      possible_duplicate:
        'You sent them this same amount less than 10 minutes ago, or in a payment that is still pending.',
      duplicate_schedule: 'This same payment is already scheduled for that date.',
      unusual_amount: 'This is far more than you usually send them. Check the zeros.',
      insufficient_funds: 'Your balance is too low today. Add money before that date, or the payment will fail.',
    },
  },
  result: {
    corrected_settled: {
      title: 'Transfer corrected',
      text: 'It went through after all. A correction has entered it on your account.',
    },
    corrected_unpaid: {
      title: 'Transfer corrected',
      text: 'It did not go through after all. A correction has reversed it on your account.',
    },
    unknown: {
      title: 'Status to be checked',
      text: 'Update Kinkeli to see this status, or ask the bank. Until then, do not make this payment again.',
    },
    header: 'Your payment',
    home: 'Back to Home',
    newPayment: 'Make a new payment',
    nothingLeft: 'No money left your account.',
    notPaidTwice: 'You have not paid a second time.',
    checking: {
      title: 'Checking your payment',
      text: 'The bank has not answered yet, and the money may have gone. Do not pay again: we will tell you what happened.',
    },
    sending: {
      title: 'Sending',
      text: "Waiting for the recipient's institution to answer.",
    },
    pending: {
      title: 'Transfer pending',
      text: 'The amount stays on hold until the payment network answers. Do not send it again: we will let you know.',
    },
    settled: {
      title: 'Money sent',
      text: "It is already in the recipient's account.",
    },
    rejected: {
      title: 'Transfer rejected',
      text: 'The payment network refused this transfer.',
    },
    failed: {
      title: 'Transfer failed',
      text: 'It never reached the payment network.',
    },
    refused: {
      title: 'Payment refused',
      text: 'The bank could not accept this payment.',
    },
    not_sent: {
      title: 'Not sent',
      text: 'The bank confirms that this payment never reached it. It is safe to make it again.',
    },
  },
} satisfies typeof fr;
