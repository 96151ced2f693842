import type fr from '../fr/home';

export default {
  account: {
    types: {
      unknown: 'Conta',
      current: 'Conta à ordem',
      savings: 'Conta poupança',
      wallet: 'Carteira',
    },
    choose: 'Escolher uma conta',
    switch: 'Mudar de conta',
  },
  home: {
    overdrawn: 'A descoberto: reforce esta conta para poder pagar.',
    greeting: {
      morning: 'Bom dia',
      afternoon: 'Boa tarde',
      evening: 'Boa noite',
    },
    available: 'Saldo disponível',
    held: '{{amount}} cativos, pendentes',
    updated: 'Atualizado {{when}}',
    hideBalances: 'Ocultar saldos',
    showBalances: 'Mostrar saldos',
    nextAccount: 'Conta {{position}} de {{total}}. Passar à seguinte',
    actions: {
      send: 'Enviar',
      request: 'Pedir',
      myQr: 'O meu QR',
      scheduled: 'Agendados',
    },
    recent: 'Últimos movimentos',
    checking: 'Estamos a verificar o seu pagamento de {{amount}} a {{name}}. Não o repita.',
    notSent: 'O seu pagamento de {{amount}} a {{name}} não foi enviado.',
  },
} satisfies typeof fr;
