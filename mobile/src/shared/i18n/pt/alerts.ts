import type fr from '../fr/alerts';

export default {
  smsAlerts: {
    title: 'Alertas por SMS',
    text: 'Dinheiro recebido, pagamentos falhados e pedidos, com a aplicação fechada. Os alertas de segurança são sempre enviados.',
  },
} satisfies typeof fr;
