import type fr from '../fr/identity';

export default {
  welcome: {
    promise: 'Send and receive money instantly across the UEMOA, day and night.',
    signIn: 'Sign in',
    sendCode: 'Send me a code',
    useEmail: 'Use my e-mail address',
    usePhone: 'Use my mobile number',
    contactBank: 'Need help? Contact the bank: {{phone}} or {{email}}.',
  },
  code: {
    header: 'Verification',
    title: 'Enter the code',
    label: '6-digit code',
    sentTo: 'A code that lasts 5 minutes was sent to {{contact}}.',
    sentIfKnown: 'If the bank has {{contact}} on record, a code that lasts 5 minutes is on its way there.',
    awaited: 'Did a code reach {{contact}}?',
    enterIt: 'Enter that code',
    sentEarlier: 'Use the last code you received, or ask for a new one.',
    resend: 'Send a new code',
    resendIn: 'New code available in {{seconds}} s',
    resendInMinutes: 'New code available in {{minutes}} min',
    missing: {
      signIn: 'No code? It goes only to the number or e-mail that you gave the bank.',
      recovery: 'No code, or no access to this contact any more? Only the bank can change it.',
    },
    neverShare: 'Never give this code to anyone. The bank will never ask you for it.',
  },
  identity: {
    header: 'First sign-in',
    title: 'Confirm your identity',
    text: 'Your customer number is on your account statements.',
    customerNo: 'Customer number',
    birthDate: 'Date of birth',
    lastTries: 'After that you will have to wait, or call the bank.',
    bankEndsWait: 'The bank can end this wait.',
    datePattern: 'DD/MM/YYYY',
  },
  recovery: {
    header: 'Forgot PIN',
    title: 'Set a new PIN',
    text: 'You will need a code on each contact the bank has for you, your customer number and your date of birth.',
    consequences:
      'Your other devices will be signed out, and scheduled payments paused. For 24 hours you will have a lower limit, and cannot add or edit aliases or scheduled payments.',
    notSent: 'The code goes to your other contact on record. If that no longer works, only the bank can change it.',
    left: 'Left to send until then',
    howCounted: 'In all, scheduled payments included.',
    usualLimits: 'Your limits after that',
  },
  pin: {
    authorisation: 'Authorisation',
    enter: 'Enter your PIN',
    waiting: 'One moment…',
    existing: 'The one you already use in Kinkeli.',
    choose: {
      title: 'Choose a PIN',
      text: 'Six digits, not a sequence or your date of birth.',
    },
    repeat: {
      title: 'Confirm your PIN',
      text: 'Enter it once more.',
    },
    present: {
      title: 'Your current PIN',
      text: 'Changing it signs out your other devices.',
    },
    change: 'Change PIN',
    forgot: 'Forgot your PIN?',
    erase: 'Erase a digit',
    progress: 'Digits entered: {{filled}} of {{total}}',
  },
  unlock: {
    title: 'Welcome back',
    text: 'Enter your PIN to continue.',
    prompt: 'Unlock Kinkeli',
  },
  signOut: {
    paymentInDoubt:
      'A payment is still being checked, and may have gone. When you come back, look in History before you make it again.',
  },
  biometrics: {
    title: 'Biometrics',
    enable: 'Turn on biometrics',
    later: 'Not now',
    offer: {
      fingerprint: 'Go faster with your fingerprint',
      face: 'Go faster with your face',
      text: 'Open Kinkeli and approve payments without typing your PIN.',
    },
    use: {
      fingerprint: 'Use fingerprint',
      face: 'Use face recognition',
    },
    warning: 'Any finger or face enrolled on this phone will be able to pay from your accounts.',
    suspended: "This phone's biometrics have changed. Enter your PIN.",
    turnedOff: "This phone's biometrics have changed. You can turn them on again in Settings.",
    unavailable: 'Not set up on this phone',
  },
} satisfies typeof fr;
