export default {
  history: {
    searchHint: 'Nom, numéro ou alias',
    search: 'Rechercher un nom',
    all: 'Tout',
    direction: 'Sens',
    directions: {
      in: 'Entrées',
      out: 'Sorties',
    },
    period: 'Période',
    from: 'Du',
    to: 'Au',
    show: 'Voir les opérations',
    clearFilters: 'Effacer les filtres',
    cached:
      'Voici les opérations enregistrées sur ce téléphone {{when}}. Les plus anciennes nécessitent une connexion.',
    empty: {
      title: 'Aucune opération pour le moment',
      text: 'Envoyez de l’argent, ou montrez votre code QR pour en recevoir.',
    },
    noMatch: {
      title: 'Aucun résultat',
      text: 'Aucune opération de ce compte ne correspond à vos critères.',
    },
  },
  transfer: {
    title: 'Détail de l’opération',
    status: {
      corrected_settled: 'Corrigé',
      corrected_unpaid: 'Corrigé',
      unknown: 'Autre statut',
      settled: 'Effectué',
      pending: 'En attente',
      rejected: 'Rejeté',
      failed: 'Échoué',
    },
    kinds: {
      posting: { name: 'Opération de la banque', in: 'Compte crédité', out: 'Compte débité' },
      payment: { name: 'Virement instantané', in: 'Argent reçu', out: 'Argent envoyé' },
      return: { name: 'Restitution', in: 'Argent restitué', out: 'Argent renvoyé' },
      correction: { name: 'Correction', in: 'Compte crédité', out: 'Compte débité' },
      unknown: { name: 'Opération', in: 'Compte crédité', out: 'Compte débité' },
    },
    aboutCorrection: 'La banque a corrigé le résultat d’un virement antérieur.',
    seeCorrection: 'Voir la correction',
    seeOriginal: 'Voir le virement d’origine',
    withFee: 'Frais {{fee}} · total {{total}}',
    methods: {
      alias: 'Alias',
      iban: 'IBAN',
      qr: 'Code QR',
      request: 'Demande de paiement',
      scheduled: 'Paiement programmé',
    },
    incomingPending: 'Cet argent n’est pas encore sur votre compte.',
  },
  receipt: {
    title: 'Reçu de virement',
    share: 'Partager le reçu',
    footer: 'Émis par Kinkeli. Pour toute question\u00a0: {{phone}} ou {{email}}.',
  },
};
