export default {
  smsAlerts: {
    title: 'Alertes par SMS',
    text: 'Argent reçu, paiements échoués et demandes, quand l’appli est fermée. Les alertes de sécurité sont toujours envoyées.',
  },
};
