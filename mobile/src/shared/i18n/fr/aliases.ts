export default {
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
    },
    everywhere: 'Dans toute l’UEMOA',
    inBank: 'Dans notre banque seulement',
    customHint: '3 à 30 lettres, chiffres, points, tirets ou tirets bas.',
    reach: {
      phone: 'Fonctionne depuis toute banque ou tout porte-monnaie de l’UEMOA. Un code sera envoyé à ce numéro.',
      email: 'Fonctionne seulement entre clients de notre banque. Un code sera envoyé à cette adresse.',
      custom: 'Fonctionne seulement entre clients de notre banque. Un code sera envoyé à votre contact habituel.',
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
