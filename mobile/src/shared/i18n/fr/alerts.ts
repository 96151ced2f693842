export default {
  smsAlerts: {
    title: 'Alertes par SMS',
    text: 'Argent reçu, paiements échoués et demandes, quand l’application est fermée. Les alertes de sécurité sont toujours envoyées.',
  },
};
