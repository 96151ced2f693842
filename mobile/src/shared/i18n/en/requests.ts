import type fr from '../fr/requests';

export default {
  newRequest: {
    title: 'Request money',
    send: 'Send request',
    expiry: 'Until it expires',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    shorter: 'One day less',
    longer: 'One day more',
  },
  requests: {
    one: 'Payment request',
    awaiting_one: 'Requests: {{count}} to answer',
    awaiting_other: 'Requests: {{count}} to answer',
    received: {
      tab: 'Received',
      empty: 'No requests received',
      emptyText: 'When someone asks you for money, you can accept or decline here.',
    },
    sent: {
      tab: 'Sent',
      empty: 'No requests sent',
      emptyText: 'Tap + to ask someone for money.',
    },
    status: {
      pending: 'Pending',
      accepted: 'Accepted',
      declined: 'Declined',
      cancelled: 'Cancelled',
      expired: 'Expired',
    },
    reason: '“{{reason}}”',
    expires: 'Expires {{when}}',
    youWillPay: 'You will pay {{amount}} to {{name}}.',
    beingPaid: 'Its payment is on its way.',
    accept: 'Accept',
    keep: 'Keep the request',
    decline: {
      action: 'Decline',
      title: 'Decline this request?',
      text: '{{name}} will be told that you are not paying the {{amount}}.',
      confirm: 'Decline request',
      why: 'Why are you declining?',
      reasons: {
        unknown_sender: 'I do not know the sender',
        wrong_amount: 'The amount is wrong',
        already_paid: 'I have already paid',
        fraud: 'It looks like a fraud',
      },
    },
    details: {
      documentNumber: 'Document no.',
      purchase: 'Purchase',
      cashBack: 'Cash back',
      cashBackFee: "Shop's cash fee",
    },
    location: {
      title: 'Allow location to pay?',
      text: 'The payment network needs your approximate location to tie your payment to this request from {{name}}.',
      cashBackText:
        'The payment network allows cash back only with your approximate location. Without it, ask {{name}} for a request with no cash back.',
      allow: 'Allow location',
      skip: 'Pay without location',
      unavailable:
        "Your location is still not available. Turn it on, allow it for Kinkeli in the phone's settings, and come back.",
    },
    mayShowUnpaid: 'This goes as an ordinary transfer, so {{name}} may still show it as unpaid. Keep your receipt.',
    cancel: {
      action: 'Cancel',
      title: 'Cancel this request?',
      text: '{{name}} will no longer be able to pay this request for {{amount}}.',
      confirm: 'Cancel request',
    },
    unreachable: 'The payment network cannot deliver this request. Send them the link.',
    shareLink: 'Share link',
    shareText: 'I am requesting {{amount}} with Kinkeli: {{url}}',
    linkCopied: 'Link copied',
  },
} satisfies typeof fr;
