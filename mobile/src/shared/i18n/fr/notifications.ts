export default {
  notifications: {
    title: 'Notifications',
    unread_one: 'Notifications\u00a0: {{count}} non lue',
    unread_other: 'Notifications\u00a0: {{count}} non lues',
    new: 'Nouveau',
    empty: {
      title: 'Aucune notification',
      text: 'Vos paiements, demandes et alertes de sécurité s’afficheront ici.',
    },
    kinds: {
      unknown: {
        title: 'Message de la banque',
        text: 'Mettez Kinkeli à jour pour le lire, ou contactez la banque.',
      },
      request_cancelled: {
        title: 'Demande annulée',
        text: '{{name}} ne vous demande plus {{amount}}.',
      },
      received: {
        title: 'Argent reçu',
        text: '{{name}} vous a envoyé {{amount}}.',
      },
      returned: {
        title: 'Argent restitué',
        text: 'Les {{amount}} envoyés à {{name}} vous sont revenus.',
      },
      posted: {
        title: 'Compte crédité',
        text: '{{amount}}\u00a0: {{name}}',
      },
      sent: {
        title: 'Argent envoyé',
        text: '{{name}} a reçu {{amount}}.',
      },
      unpaid: {
        title: 'Virement non effectué',
        text: 'Les {{amount}} destinés à {{name}} restent sur votre compte.',
      },
      corrected: {
        title: 'Virement corrigé',
        text: 'La banque a corrigé le résultat d’un virement de {{amount}} ({{name}}).',
      },
      request_received: {
        title: 'Demande reçue',
        text: '{{name}} vous demande {{amount}}.',
      },
      request_accepted: {
        title: 'Demande acceptée',
        text: '{{name}} vous a payé {{amount}}.',
      },
      request_declined: {
        title: 'Demande refusée',
        text: '{{name}} a refusé votre demande de {{amount}}.',
      },
      request_undelivered: {
        title: 'Demande non remise',
        text: 'Votre demande de {{amount}} n’est pas arrivée. Partagez son lien.',
      },
      recall_sent: {
        title: 'Restitution demandée',
        text: 'Vous avez demandé à {{name}} de restituer {{amount}}.',
      },
      recall_received: {
        title: 'Un payeur réclame son argent',
        text: '{{name}} vous demande de restituer {{amount}}. C’est vous qui décidez.',
      },
      recall_refused: {
        title: 'Restitution refusée',
        text: 'Les {{amount}} envoyés à {{name}} ne sont pas restitués.',
      },
      recall_unanswered: {
        title: 'Sans réponse',
        text: '{{name}} n’a pas répondu à votre demande de restituer {{amount}}.',
      },
      run: {
        title: 'Paiement programmé effectué',
        text: '{{name}} a reçu {{amount}}.',
      },
      run_failed: {
        title: 'Échec d’un paiement programmé',
        text: 'Les {{amount}} destinés à {{name}} n’ont pas été envoyés.',
      },
      request_maybe_paid: {
        title: 'Votre demande a-t-elle été payée\u00a0?',
        text: 'Dites si les {{amount}} de {{name}} la règlent.',
      },
      run_delayed: {
        title: 'Paiement programmé retardé',
        text: 'Les {{amount}} destinés à {{name}} ne sont pas encore partis. La banque réessaie dans la journée.',
      },
      schedule_created: {
        title: 'Nouveau paiement programmé',
        text: '{{amount}} à {{name}}. Si ce n’est pas vous, supprimez-le et appelez la banque.',
      },
      schedule_changed: {
        title: 'Paiement programmé modifié ou réactivé',
        text: '{{amount}} à {{name}}. Si ce n’est pas vous, suspendez-le et appelez la banque.',
      },
      schedules_paused: {
        title: 'Paiements programmés suspendus',
        text: 'Vérifiez-les, et réactivez ceux qui sont bien les vôtres.',
      },
      new_device: {
        title: 'Nouvel appareil connecté',
        text: '{{name}}. Si ce n’est pas vous, déconnectez-le et appelez la banque.',
      },
      device_revoked: {
        title: 'Appareil déconnecté',
        text: '{{name}} n’a plus accès à vos comptes.',
      },
      pin_changed: {
        title: 'Code PIN modifié',
        text: 'Si ce n’est pas vous, appelez la banque sans attendre.',
      },
      pin_reset: {
        title: 'Code PIN réinitialisé',
        text: 'Vos envois sont plafonnés pendant 24 heures.',
      },
      unusual_sign_in: {
        title: 'Connexion inhabituelle',
        text: 'Vérifiez vos appareils. Si ce n’est pas vous, appelez la banque.',
      },
      unusual_transfer: {
        title: 'Virement inhabituel',
        text: '{{amount}} à {{name}}. Si ce n’est pas vous, appelez la banque.',
      },
      security: {
        title: 'Alerte de sécurité',
        text: 'Vérifiez les appareils connectés à vos comptes.',
      },
      alias_added: {
        title: 'Alias activé',
        text: 'On peut maintenant vous payer avec {{name}}.',
      },
      alias_removed: {
        title: 'Alias retiré',
        text: '{{name}} ne mène plus à votre compte.',
      },
      alias_moved: {
        title: 'Alias déplacé',
        text: '{{name}} mène désormais à un autre de vos comptes.',
      },
      alias_off_record: {
        title: 'Alias retiré',
        text: 'La banque a retiré {{name}} de votre dossier : cet alias ne mène plus à votre compte.',
      },
      alias_claimed: {
        title: 'Votre numéro est revendiqué',
        text: 'Quelqu’un déclare que le {{name}} est désormais le sien. Gardez-le, sinon il ne recevra plus rien dans 7 jours.',
      },
      alias_suspended: {
        title: 'Votre numéro ne reçoit plus',
        text: 'La revendication du {{name}} est restée sans réponse. Il vous reste 7 jours pour le garder.',
      },
      alias_kept: {
        title: 'Le numéro reste le vôtre',
        text: 'La revendication du {{name}} a pris fin.',
      },
      alias_lost: {
        title: 'Numéro cédé',
        text: 'Le {{name}} est passé à la personne qui l’a revendiqué.',
      },
      claim_refused: {
        title: 'Revendication sans suite',
        text: 'Une autre personne a depuis confirmé le {{name}} par un code.',
      },
      record_incomplete: {
        title: 'Alias non ajouté',
        text: 'Pour ajouter {{name}}, faites compléter votre dossier à la banque.',
      },
      address_changed: {
        title: 'Votre code QR a changé',
        text: 'L’ancien code et l’ancienne adresse du compte {{name}} ne fonctionnent plus. Remplacez ceux que vous avez imprimés ou partagés.',
      },
      alias_refused: {
        title: 'Alias refusé',
        text: 'Le réseau de paiement n’a pas accepté le {{name}}. Réessayez plus tard ou contactez la banque.',
      },
    },
  },
};
