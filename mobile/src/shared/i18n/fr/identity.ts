export default {
  welcome: {
    promise: 'Envoyez et recevez de l’argent en un instant dans toute l’UEMOA, jour et nuit.',
    signIn: 'Connexion',
    sendCode: 'Recevoir un code',
    useEmail: 'Utiliser mon adresse e-mail',
    usePhone: 'Utiliser mon numéro de mobile',
    contactBank: 'Besoin d’aide\u00a0? Contactez la banque\u00a0: {{phone}} ou {{email}}.',
  },
  code: {
    header: 'Vérification',
    title: 'Saisissez le code',
    label: 'Code à 6 chiffres',
    sentTo: 'Code valable 5 minutes, envoyé à\u00a0: {{contact}}',
    sentIfKnown: 'Si {{contact}} figure dans votre dossier, un code valable 5 minutes y est envoyé.',
    awaited: 'Avez-vous reçu un code sur {{contact}}\u00a0?',
    enterIt: 'Saisir ce code',
    sentEarlier: 'Utilisez le dernier code reçu, ou demandez-en un nouveau.',
    resend: 'Renvoyer le code',
    resendIn: 'Nouveau code possible dans {{seconds}} s',
    resendInMinutes: 'Nouveau code possible dans {{minutes}} min',
    missing: {
      signIn: 'Pas de code\u00a0? Il n’est envoyé qu’au numéro ou à l’e-mail donné à la banque.',
      recovery: 'Pas de code, ou plus d’accès à ce contact\u00a0? Seule la banque peut le modifier.',
    },
    neverShare: 'Ne communiquez ce code à personne. La banque ne vous le demandera jamais.',
  },
  identity: {
    header: 'Première connexion',
    title: 'Confirmez votre identité',
    text: 'Votre numéro client figure sur vos relevés de compte.',
    customerNo: 'Numéro client',
    birthDate: 'Date de naissance',
    lastTries: 'Ensuite, il faudra attendre ou appeler la banque.',
    bankEndsWait: 'La banque peut lever cette attente.',
    datePattern: 'JJ/MM/AAAA',
  },
  recovery: {
    header: 'Code PIN oublié',
    title: 'Créez un nouveau code PIN',
    text: 'Il vous faudra un code envoyé à chacune de vos coordonnées, votre numéro client et votre date de naissance.',
    consequences:
      'Vos autres appareils seront déconnectés, et vos paiements programmés suspendus. Pendant 24 heures, vos envois seront plafonnés, et vos alias et paiements programmés ne pourront pas être modifiés.',
    notSent:
      'Ce code est destiné à votre autre contact. Si celui-ci ne fonctionne plus, seule la banque peut le modifier.',
    left: 'Encore possible d’ici là',
    howCounted: 'Au total, paiements programmés compris.',
    usualLimits: 'Vos plafonds ensuite',
  },
  pin: {
    authorisation: 'Autorisation',
    enter: 'Saisissez votre code PIN',
    waiting: 'Un instant…',
    existing: 'Celui que vous utilisez déjà dans Kinkeli.',
    choose: {
      title: 'Choisissez un code PIN',
      text: 'Six chiffres, ni une suite ni votre date de naissance.',
    },
    repeat: {
      title: 'Confirmez ce code PIN',
      text: 'Saisissez-le une seconde fois.',
    },
    present: {
      title: 'Votre code PIN actuel',
      text: 'Le changer déconnecte vos autres appareils.',
    },
    change: 'Changer le code PIN',
    forgot: 'Code PIN oublié\u00a0?',
    erase: 'Effacer un chiffre',
    progress: 'Chiffres saisis\u00a0: {{filled}} sur {{total}}',
  },
  unlock: {
    title: 'Heureux de vous revoir',
    text: 'Saisissez votre code PIN pour continuer.',
    prompt: 'Déverrouiller Kinkeli',
  },
  signOut: {
    paymentInDoubt:
      'Un paiement est encore en cours de vérification et a pu partir. À votre retour, consultez l’historique avant de le refaire.',
  },
  biometrics: {
    title: 'Biométrie',
    enable: 'Activer la biométrie',
    later: 'Plus tard',
    offer: {
      fingerprint: 'Allez plus vite avec votre empreinte',
      face: 'Allez plus vite avec votre visage',
      text: 'Ouvrez Kinkeli et validez vos paiements sans saisir votre code PIN.',
    },
    use: {
      fingerprint: 'Utiliser l’empreinte',
      face: 'Utiliser la reconnaissance faciale',
    },
    warning: 'Toute empreinte ou tout visage enregistré sur ce téléphone permettra de payer avec vos comptes.',
    suspended: 'La biométrie de ce téléphone a changé. Saisissez votre code PIN.',
    turnedOff: 'La biométrie de ce téléphone a changé. Vous pourrez la réactiver dans Paramètres.',
    unavailable: 'Non configurée sur ce téléphone',
  },
};
