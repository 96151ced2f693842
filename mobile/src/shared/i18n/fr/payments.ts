export default {
  amount: {
    locked: 'Montant fixé par le code QR.',
    leftToday: 'Plafond restant aujourd’hui\u00a0: {{amount}}.',
    useMost: 'Utiliser le maximum\u00a0: {{amount}}',
    useMostHidden: 'Utiliser le maximum',
    schedule: 'Programmer',
    scheduleHint: 'Payer plus tard ou régulièrement',
  },
  confirm: {
    title: 'Vérifier et confirmer',
    amount: 'Montant à envoyer',
    pay: 'Confirmer et payer',
    schedule: 'Confirmer et programmer',
    payPrompt: 'Payer {{amount}} à {{name}}',
    schedulePrompt: 'Programmer {{amount}} pour {{name}}',
    final: 'Un virement instantané ne peut pas être annulé.',
    renewed: 'Ce récapitulatif avait expiré et rien n’a été envoyé. Vérifiez-le, puis confirmez de nouveau.',
    positionLost: 'Votre position n’était plus disponible et rien n’a été envoyé. Confirmez de nouveau.',
    warnings: {
      unknown: 'La banque vous invite à bien vérifier ce paiement avant de confirmer.',
      first_payment: 'C’est votre premier paiement à ce bénéficiaire. Vérifiez bien son nom.',
      possible_duplicate:
        'Vous lui avez déjà envoyé ce montant il y a moins de 10 minutes, ou par un paiement encore en attente.',
      duplicate_schedule: 'Ce même paiement est déjà programmé à cette date.',
      unusual_amount: 'C’est bien plus que ce que vous lui envoyez d’habitude. Vérifiez les zéros.',
      insufficient_funds:
        'Votre solde actuel ne suffit pas. Approvisionnez le compte d’ici là, sinon le paiement échouera.',
    },
  },
  result: {
    corrected_settled: {
      title: 'Virement corrigé',
      text: 'Il a finalement abouti. Une correction a porté son montant au compte.',
    },
    corrected_unpaid: {
      title: 'Virement corrigé',
      text: 'Il n’a finalement pas abouti. Une correction l’a annulé sur votre compte.',
    },
    unknown: {
      title: 'Statut à vérifier',
      text: 'Mettez Kinkeli à jour pour voir ce statut, ou contactez la banque. D’ici là, ne refaites pas ce paiement.',
    },
    header: 'Votre paiement',
    home: 'Retour à l’accueil',
    newPayment: 'Faire un nouveau paiement',
    nothingLeft: 'Aucun montant n’a quitté votre compte.',
    notPaidTwice: 'Vous n’avez pas payé une seconde fois.',
    checking: {
      title: 'Vérification en cours',
      text: 'La banque n’a pas encore répondu, et l’argent est peut-être parti. Ne refaites pas ce paiement\u00a0: nous vous dirons ce qu’il en est.',
    },
    sending: {
      title: 'Envoi en cours',
      text: 'Nous attendons la réponse de l’établissement du bénéficiaire.',
    },
    pending: {
      title: 'Virement en attente',
      text: 'Le montant reste réservé jusqu’à la réponse du réseau de paiement. Ne le renvoyez pas\u00a0: nous vous préviendrons.',
    },
    settled: {
      title: 'Argent envoyé',
      text: 'Il est déjà sur le compte du bénéficiaire.',
    },
    rejected: {
      title: 'Virement rejeté',
      text: 'Le réseau de paiement a refusé ce virement.',
    },
    failed: {
      title: 'Le virement a échoué',
      text: 'Il n’a pas atteint le réseau de paiement.',
    },
    refused: {
      title: 'Paiement refusé',
      text: 'La banque n’a pas pu accepter ce paiement.',
    },
    not_sent: {
      title: 'Non envoyé',
      text: 'La banque confirme que ce paiement ne lui est jamais parvenu. Vous pouvez le refaire sans risque.',
    },
  },
};
