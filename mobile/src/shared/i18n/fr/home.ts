export default {
  account: {
    types: {
      unknown: 'Compte',
      current: 'Compte courant',
      savings: 'Compte épargne',
      wallet: 'Portefeuille',
    },
    frozen: {
      name: 'Compte gelé',
      text: 'La banque a gelé ce compte. Il peut recevoir de l’argent, mais pas payer.',
    },
    closed: {
      name: 'Compte clôturé',
      text: 'Ce compte est clôturé. Vous pouvez toujours consulter son historique.',
    },
    choose: 'Choisir un compte',
    switch: 'Changer de compte',
  },
  update: {
    title: 'Mettez Kinkeli à jour',
    android:
      'Cette version est trop ancienne. Installez la nouvelle depuis Google Play. Vos données et votre code PIN sont conservés.',
    ios: 'Cette version est trop ancienne. Installez la nouvelle depuis l’App Store. Vos données et votre code PIN sont conservés.',
    action: 'Mettre à jour',
    help: 'Besoin d’aide\u00a0? Appelez le {{phone}}.',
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
    moreNotices_one: 'Voir {{count}} autre avis',
    moreNotices_other: 'Voir {{count}} autres avis',
    fewerNotices: 'Voir moins',
    runFailed: 'Votre paiement programmé de {{amount}} à {{name}} a échoué. Il est à l’arrêt.',
    checking: 'Nous vérifions votre paiement de {{amount}} à {{name}}. Ne le refaites pas.',
    pending: 'Votre paiement de {{amount}} à {{name}} est en attente. Ne le refaites pas.',
    unknown:
      'Votre paiement de {{amount}} à {{name}} a un statut que seule une version plus récente de Kinkeli peut afficher. Ne le refaites pas.',
    settled: 'Votre paiement de {{amount}} à {{name}} est bien arrivé.',
    rejected: 'Votre paiement de {{amount}} à {{name}} a été rejeté. L’argent est sur votre compte.',
    failed: 'Votre paiement de {{amount}} à {{name}} a échoué. L’argent est sur votre compte.',
    notSent: 'Votre paiement de {{amount}} à {{name}} n’a pas été envoyé.',
  },
};
