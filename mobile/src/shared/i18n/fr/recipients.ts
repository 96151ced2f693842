export default {
  recipient: {
    title: 'Envoyer de l’argent',
    tabs: {
      alias: 'Alias',
      iban: 'IBAN',
      scan: 'Scanner',
    },
    aliasReach:
      'Un numéro de mobile ou une adresse de paiement fonctionne dans toute l’UEMOA. Un e-mail ou un pseudo, seulement dans notre banque.',
    ibanHint: '28 caractères, en commençant par le code du pays. Un RIB convient aussi.',
    name: 'Nom du bénéficiaire',
    nameHint: 'Nous le comparons à celui du titulaire du compte.',
    useAsIban: 'Payer par IBAN',
    tryWallet: 'Est-ce un portefeuille mobile\u00a0?',
    payAgain: 'Payer de nouveau',
    doubt: {
      typed: {
        title: 'Le nom ne correspond pas',
        label: 'Nom saisi',
      },
      saved: {
        title: 'Le titulaire a changé',
        label: 'Nom enregistré',
      },
      earlier: {
        title: 'Le titulaire a changé',
        label: 'Ancien titulaire',
      },
      holder: 'Titulaire',
      text: 'L’argent ira au titulaire du compte. Est-ce bien la personne que vous voulez payer\u00a0?',
      confirm: 'Oui, payer ce titulaire',
    },
  },
  byNumber: {
    noIban: 'Pas d’IBAN\u00a0?',
    institution: 'Choisir l’établissement',
    search: 'Nom ou pays',
    none: {
      title: 'Aucun établissement trouvé',
      text: 'Vérifiez le nom. Seuls ceux qui acceptent actuellement les paiements instantanés figurent ici.',
    },
    wallet: {
      label: 'Numéro du portefeuille',
      hint: 'En général, le numéro de mobile. Vous verrez le nom du titulaire avant de payer.',
    },
    account: {
      label: 'Numéro de compte',
      hint: 'Tel que l’établissement l’indique. Vous verrez le nom du titulaire avant de payer.',
    },
  },
  beneficiaries: {
    title: 'Bénéficiaires',
    manage: 'Gérer',
    empty: 'Aucun bénéficiaire',
    howSaved: 'Les personnes que vous payez s’ajoutent ici.',
    removeNamed: 'Retirer {{name}}',
    removeText: 'Cette personne reviendra dans la liste si vous la payez de nouveau.',
  },
  contacts: {
    pick: 'Choisir un contact',
    denied: 'Kinkeli n’a pas accès à vos contacts. Vous pouvez saisir le numéro ou l’alias.',
    noNumber: 'Ce contact n’a pas de numéro de téléphone.',
    whichNumber: 'Quel numéro\u00a0?',
    missTitle: 'Introuvable dans notre banque',
    missText:
      'Pour chercher ailleurs dans l’UEMOA, le numéro {{number}} doit être transmis à la banque et au réseau de paiement. Vos autres contacts restent sur ce téléphone.',
    useNumber: 'Utiliser ce numéro',
  },
};
