export default {
  account: {
    types: {
      unknown: 'Compte',
      current: 'Compte courant',
      savings: 'Compte épargne',
      wallet: 'Porte-monnaie',
    },
    choose: 'Choisir un compte',
    switch: 'Changer de compte',
  },
  home: {
    overdrawn: 'À découvert\u00a0: approvisionnez ce compte pour payer.',
    greeting: {
      morning: 'Bonjour',
      afternoon: 'Bonjour',
      evening: 'Bonsoir',
    },
    available: 'Solde disponible',
    held: '{{amount}} réservés, en attente',
    updated: 'Mis à jour {{when}}',
    hideBalances: 'Masquer les soldes',
    showBalances: 'Afficher les soldes',
    nextAccount: 'Compte {{position}} sur {{total}}. Passer au suivant',
    actions: {
      send: 'Envoyer',
      request: 'Demander',
      myQr: 'Mon QR',
      scheduled: 'Programmés',
    },
    recent: 'Dernières opérations',
    checking: 'Nous vérifions votre paiement de {{amount}} à {{name}}. Ne le refaites pas.',
    notSent: 'Votre paiement de {{amount}} à {{name}} n’a pas été envoyé.',
  },
};
