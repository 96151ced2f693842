import type fr from '../fr/notifications';

export default {
  notifications: {
    title: 'Notifications',
    unread_one: 'Notifications: {{count}} unread',
    unread_other: 'Notifications: {{count}} unread',
    new: 'New',
    empty: {
      title: 'No notifications',
      text: 'Payments, requests and security alerts will show here.',
    },
    kinds: {
      unknown: {
        title: 'Message from the bank',
        text: 'Update Kinkeli to read it, or contact the bank.',
      },
      request_cancelled: {
        title: 'Request cancelled',
        text: '{{name}} withdrew the request for {{amount}}.',
      },
      received: {
        title: 'Money received',
        text: '{{name}} sent you {{amount}}.',
      },
      returned: {
        title: 'Money returned',
        text: 'The {{amount}} sent to {{name}} came back.',
      },
      posted: {
        title: 'Account credited',
        text: '{{amount}}: {{name}}',
      },
      sent: {
        title: 'Money sent',
        text: '{{name}} received {{amount}}.',
      },
      unpaid: {
        title: 'Transfer not made',
        text: 'The {{amount}} for {{name}} stays in your account.',
      },
      corrected: {
        title: 'Transfer corrected',
        text: 'The bank corrected the outcome of a transfer of {{amount}} ({{name}}).',
      },
      request_received: {
        title: 'Request received',
        text: '{{name}} asks you for {{amount}}.',
      },
      request_accepted: {
        title: 'Request accepted',
        text: '{{name}} paid you {{amount}}.',
      },
      request_declined: {
        title: 'Request declined',
        text: '{{name}} declined your request for {{amount}}.',
      },
      request_undelivered: {
        title: 'Request not delivered',
        text: 'Your request for {{amount}} did not get through. Share its link.',
      },
      recall_sent: {
        title: 'Payment asked back',
        text: 'You asked {{name}} to return {{amount}}.',
      },
      recall_received: {
        title: 'A payer wants their money back',
        text: '{{name}} asks you to return {{amount}}. You decide.',
      },
      recall_refused: {
        title: 'Return refused',
        text: 'The {{amount}} sent to {{name}} is not being returned.',
      },
      recall_unanswered: {
        title: 'No answer',
        text: '{{name}} has not answered your request to return {{amount}}.',
      },
      run: {
        title: 'Scheduled payment made',
        text: '{{name}} received {{amount}}.',
      },
      run_failed: {
        title: 'Scheduled payment failed',
        text: 'The {{amount}} for {{name}} was not sent.',
      },
      request_maybe_paid: {
        title: 'Was your request paid?',
        text: 'Say whether the {{amount}} from {{name}} was for it.',
      },
      run_delayed: {
        title: 'Scheduled payment delayed',
        text: 'The {{amount}} for {{name}} has not left yet. The bank keeps trying today.',
      },
      schedule_created: {
        title: 'New scheduled payment',
        text: '{{amount}} to {{name}}. If this was not you, delete it and call the bank.',
      },
      schedule_changed: {
        title: 'Scheduled payment changed or resumed',
        text: '{{amount}} to {{name}}. If this was not you, pause it and call the bank.',
      },
      schedules_paused: {
        title: 'Scheduled payments paused',
        text: 'Check them, and resume those that are yours.',
      },
      new_device: {
        title: 'New device signed in',
        text: '{{name}}. If this was not you, sign it out and call the bank.',
      },
      device_revoked: {
        title: 'Device signed out',
        text: '{{name}} no longer has access to your accounts.',
      },
      pin_changed: {
        title: 'PIN changed',
        text: 'If this was not you, call the bank at once.',
      },
      pin_reset: {
        title: 'PIN reset',
        text: 'You have a lower limit for 24 hours.',
      },
      unusual_sign_in: {
        title: 'Unusual sign-in',
        text: 'Check your devices. If this was not you, call the bank.',
      },
      unusual_transfer: {
        title: 'Unusual transfer',
        text: '{{amount}} to {{name}}. If this was not you, call the bank.',
      },
      security: {
        title: 'Security alert',
        text: 'Check the devices that are signed in.',
      },
      alias_added: {
        title: 'Alias active',
        text: 'You can now be paid at {{name}}.',
      },
      alias_removed: {
        title: 'Alias removed',
        text: '{{name}} no longer leads to your account.',
      },
      alias_moved: {
        title: 'Alias moved',
        text: '{{name}} now leads to another of your accounts.',
      },
      alias_off_record: {
        title: 'Alias removed',
        text: 'The bank took {{name}} off your record, so it no longer leads to your account.',
      },
      alias_claimed: {
        title: 'Your number is being claimed',
        text: 'Someone says that {{name}} is now theirs. Keep it, or it stops receiving in 7 days.',
      },
      alias_suspended: {
        title: 'Your number no longer receives',
        text: 'The claim on {{name}} has had no answer. You have 7 days left to keep it.',
      },
      alias_kept: {
        title: 'The number stays yours',
        text: 'The claim on {{name}} has ended.',
      },
      alias_lost: {
        title: 'Number passed on',
        text: '{{name}} has gone to the person who claimed it.',
      },
      claim_refused: {
        title: 'Claim unsuccessful',
        text: 'Someone else has since confirmed {{name}} with a code.',
      },
      record_incomplete: {
        title: 'Alias not added',
        text: 'To add {{name}}, have your record completed at the bank.',
      },
      address_changed: {
        title: 'Your QR code is new',
        text: 'The old code and address of account {{name}} no longer work. Replace those you printed or shared.',
      },
      alias_refused: {
        title: 'Alias refused',
        text: 'The payment network did not accept {{name}}. Try again later, or contact the bank.',
      },
    },
  },
} satisfies typeof fr;
