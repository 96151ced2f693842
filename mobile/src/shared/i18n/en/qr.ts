import type fr from '../fr/qr';

export default {
  scan: {
    beingPaid: 'Your payment of this QR code is still in progress. Do not pay it again.',
    title: 'Scan a QR code',
    hint: 'Hold the QR code inside the frame',
    reading: 'Finding the recipient…',
    picture: 'Choose a picture',
    again: 'Scan again',
    seePayment: 'See that payment',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    denied: {
      title: 'Allow the camera',
      text: 'Kinkeli uses it only to read QR codes. You can also choose a picture of a code.',
    },
    broken: {
      title: 'The camera did not start',
      text: 'Close other apps that use it, or choose a picture of a code.',
    },
  },
  myQr: {
    title: 'My QR code',
    image: 'Payment QR code of {{name}}',
    cardLine: 'Scan to pay with any UEMOA bank or wallet app',
    fixedAmount: 'Fixed amount',
    noAmount: 'None: the payer enters it',
    amountHint: 'The payer will not be able to change it.',
    setAmount: 'Put it in the code',
    clearAmount: 'Remove the amount',
    address: 'Payment address',
    copy: 'Copy the address',
    copied: 'Address copied',
    saved: 'Saved to your photos',
    galleryDenied: 'Kinkeli is not allowed to save to your photos. Allow it, or share the picture instead.',
    listening: 'Each payment you receive shows here at once.',
    cannotConfirm: "You're offline. Your code works, but we cannot confirm payments.",
    received: 'Payment received at {{time}}',
    earlier: 'Received just before',
    preparing: {
      title: 'Your code is being prepared',
      text: 'It will show as soon as the payment network gives this account its address.',
    },
  },
} satisfies typeof fr;
