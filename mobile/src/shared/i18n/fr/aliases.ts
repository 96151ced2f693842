export default {
  details: {
    title: 'Détails du compte',
    short: 'Détails',
    holder: 'Titulaire',
    instant: 'Pour les virements instantanés',
    phone: 'Numéro de mobile',
    email: 'E-mail (dans notre banque seulement)',
    custom: 'Pseudo (dans notre banque seulement)',
    line: '{{label}} : {{value}}',
  },
  aliases: {
    title: 'Mes alias',
    add: 'Ajouter un alias',
    addNamed: 'Ajouter l’alias {{alias}}',
    removeNamed: 'Retirer {{alias}}',
    removeText: 'Plus personne ne pourra vous payer avec cet alias.',
    verify: 'Saisir le code',
    type: 'Type d’alias',
    types: {
      phone: 'Mobile',
      email: 'E-mail',
      custom: 'Pseudo',
    },
    states: {
      active: 'Actif',
      unverified: 'À vérifier',
      registering: 'Enregistrement en cours',
      requested: 'Revendication en attente',
      made: 'Revendication en cours',
      received: 'Revendiqué par un tiers',
      suspended: 'Ne reçoit plus',
    },
    everywhere: 'Dans toute l’UEMOA',
    inBank: 'Dans notre banque seulement',
    customHint: '3 à 30 lettres, chiffres, points, tirets ou tirets bas.',
    reach: {
      phone: 'Fonctionne depuis toute banque ou tout portefeuille de l’UEMOA. Un code sera envoyé à ce numéro.',
      email: 'Fonctionne seulement entre clients de notre banque. Un code sera envoyé à cette adresse.',
      custom: 'Fonctionne seulement entre clients de notre banque. Un code sera envoyé à votre contact habituel.',
    },
    move: 'Déplacer vers un autre compte',
    moveTitle: 'Compte pour {{alias}}',
    moveNamed: 'Déplacer {{alias}} vers {{account}}',
    keep: 'Garder mon numéro',
    giveUp: 'Le céder',
    giveUpNamed: 'Céder le {{alias}}',
    giveUpText: 'Les paiements vers ce numéro iront à la personne qui l’a revendiqué.',
    withdrawText: 'Vous renoncez à votre revendication, et ce numéro ne vous reviendra pas.',
    claim: {
      requested:
        'Ce numéro est utilisé dans un autre établissement, et le réseau de paiement n’a pas encore pris votre revendication. Nous la renouvelons, pour la dernière fois {{ends}}.',
      made: 'Ce numéro mène encore à une autre personne, qui a été prévenue. Il vous revient {{ends}}, sauf si elle prouve qu’elle l’a toujours.',
      overdue: 'Les 14 jours sont écoulés. Ce numéro vous revient dès que l’autre établissement le libère.',
      received:
        'Quelqu’un déclare que ce numéro est désormais le sien. S’il est toujours à vous, confirmez-le par un code. Sinon, il cesse de recevoir {{stops}} et lui revient {{ends}}.',
      suspended:
        'Quelqu’un déclare que ce numéro est désormais le sien. Il lui revient {{ends}}, sauf si vous le confirmez par un code.',
    },
    onHome: {
      received: 'Quelqu’un revendique le {{number}}. Ce numéro cesse de recevoir {{when}}, sauf si vous le gardez.',
      suspended:
        'Le {{number}} ne reçoit plus. Il passe à la personne qui le revendique {{when}}, sauf si vous le gardez.',
      answer: 'Répondre',
    },
    offer: {
      title: 'Faites-vous payer au {{number}}',
      text: 'Toute personne qui le saisit verra votre nom et pourra vous payer sur {{account}}.',
      accept: 'Activer',
      decline: 'Non merci',
    },
    lapsed: {
      title: 'Cette vérification a expiré',
      text: '{{alias}} n’a pas été ajouté. Ajoutez-le de nouveau pour recevoir un autre code.',
      again: 'L’ajouter de nouveau',
    },
    empty: {
      title: 'Aucun alias',
      text: 'Avec un alias, on vous paie sans connaître votre numéro de compte.',
    },
  },
};
