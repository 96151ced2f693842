export default {
  settings: {
    account: 'Compte',
    security: 'Sécurité',
    help: 'Aide',
    language: 'Langue',
    customerNo: 'Client {{number}}',
    signOut: 'Se déconnecter',
    signOutTitle: 'Vous déconnecter\u00a0?',
    signOutText: 'Vos données seront effacées de ce téléphone. Pour revenir, il vous faudra un code et votre code PIN.',
  },
  devices: {
    title: 'Appareils',
    advice: 'Un appareil que vous ne reconnaissez pas\u00a0? Déconnectez-le et changez votre code PIN.',
    current: 'Cet appareil',
    lastSeen: 'Dernière activité {{when}}',
    revoke: 'Déconnecter l’appareil',
    revokeNamed: 'Déconnecter {{model}}',
    revokeText: 'Il perdra aussitôt l’accès à vos comptes.',
  },
  limits: {
    title: 'Plafonds',
    left: 'Encore possible aujourd’hui',
    used: '{{used}} envoyés sur {{daily}}',
    minimum: 'Minimum',
    perTransfer: 'Par virement',
    daily: 'Par jour',
    howCounted:
      'Le plafond quotidien compte les virements effectués et en attente de tous vos comptes, hors frais. Il repart de zéro à minuit.',
    recovery: 'Votre plafond est réduit depuis la réinitialisation du code PIN. Il sera rétabli {{when}}.',
  },
  support: {
    title: 'Assistance',
    contact: 'Contacter la banque',
    text: 'Pour un virement, gardez sa référence à portée de main.',
    call: 'Appeler',
    write: 'Écrire',
    stolen:
      'Téléphone perdu ou volé\u00a0? Appelez sans attendre pour bloquer l’accès. Nous ne vous demanderons jamais votre code PIN.',
  },
  privacy: {
    title: 'Vos données',
    money: {
      title: 'Informations financières',
      text: 'Vos comptes et opérations, pour exécuter vos paiements et tenir les registres qu’exige la BCEAO.',
    },
    contact: {
      title: 'Identité et coordonnées',
      text: 'Votre mobile et votre e-mail, pour vos codes et alertes. Votre identité accompagne vos virements sur le réseau de paiement.',
    },
    location: {
      title: 'Position approximative',
      text: 'Lue seulement à la connexion et quand vous payez, contre la fraude. Avec un virement vers un autre établissement, elle est aussi transmise au réseau de paiement, pour ses propres contrôles. Si vous la refusez, vous pouvez toujours envoyer de l’argent.',
    },
    device: {
      title: 'Appareil et diagnostic',
      text: 'Le modèle de ce téléphone, un identifiant et le journal de ses appels à la banque, pour le reconnaître et corriger les pannes.',
    },
    addressBook: {
      title: 'Vos contacts restent chez vous',
      text: 'Votre répertoire n’est jamais envoyé. Seule une empreinte du numéro choisi part, et le numéro lui-même avec votre accord.',
    },
    storage: {
      title: 'Sur ce téléphone',
      text: 'Vos soldes et opérations récentes y sont chiffrés pour la lecture hors ligne, et effacés à la déconnexion.',
    },
  },
};
