export default {
  returns: {
    ask: {
      action: 'Demander la restitution',
      decides:
        'Un virement est définitif\u00a0: c’est {{name}} qui décide. Rien n’est bloqué ni repris sans son accord.',
      fee: 'Les frais ne sont pas remboursés.',
      why: 'Que s’est-il passé\u00a0?',
      fraud: 'Appelez aussi la banque sans attendre au {{phone}}. N’envoyez plus rien à cette personne.',
      send: 'Envoyer la demande',
    },
    reasons: {
      wrong_payee: 'Erreur de bénéficiaire',
      wrong_amount: 'Erreur de montant',
      duplicate: 'Payé deux fois',
      not_delivered: 'Bien ou service non reçu',
      fraud: 'Fraude ou arnaque',
      unknown: 'Motif non précisé',
    },
    give: {
      action: 'Restituer ce paiement',
      asks: '{{name}} vous demande de restituer {{amount}}',
      received: 'Reçu {{when}}',
      decide: 'C’est vous qui décidez. Rien n’est bloqué ni prélevé sans votre accord.',
      terms: 'Une restitution est gratuite, et porte sur tout le montant.',
      safety:
        'Une restitution ne va qu’au compte qui a payé. Ne renvoyez jamais cet argent autrement, ni à un autre numéro\u00a0: c’est une arnaque courante.',
      return: 'Restituer',
    },
    keep: {
      action: 'Garder',
      title: 'Garder ce paiement\u00a0?',
      text: '{{name}} saura que vous refusez. Vous pourrez encore le restituer dans les 90 jours qui suivent le paiement.',
      confirm: 'Garder l’argent',
    },
    confirm: {
      amount: 'Montant à restituer',
      action: 'Confirmer et restituer',
      prompt: 'Restituer {{amount}} à {{name}}',
      instead:
        '{{name}} vous réclame un paiement de ce montant. Cet envoi ne compte pas comme une restitution\u00a0: vous risquez de payer deux fois.',
      useReturn: 'Restituer plutôt ce paiement',
    },
    done: 'L’argent est de retour sur le compte qui a payé.',
    retry: 'Réessayer la restitution',
    returned: {
      status: 'Restitué',
      title: 'Paiement restitué',
    },
    partly: {
      status: 'Restitué en partie',
      title: 'Paiement restitué en partie',
    },
    story: {
      title: 'Suivi du paiement',
      out: 'Envoyé',
      in: 'Reçu',
      asked: 'Restitution demandée',
      refused: 'Refusé',
      unanswered: 'Sans réponse',
      returning: 'Restitution en cours',
      waiting: 'Nous vous préviendrons dès que {{name}} aura répondu.',
    },
  },
};
