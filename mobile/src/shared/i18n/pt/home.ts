import type fr from '../fr/home';

export default {
  account: {
    types: {
      unknown: 'Conta',
      current: 'Conta à ordem',
      savings: 'Conta poupança',
      wallet: 'Carteira',
    },
    frozen: {
      name: 'Conta congelada',
      text: 'O banco congelou esta conta. Pode receber dinheiro, mas não pagar.',
    },
    closed: {
      name: 'Conta encerrada',
      text: 'Esta conta está encerrada. Ainda pode consultar o seu histórico.',
    },
    choose: 'Escolher uma conta',
    switch: 'Mudar de conta',
  },
  update: {
    title: 'Atualize o Kinkeli',
    android:
      'Esta versão é demasiado antiga. Instale a nova a partir do Google Play. Os seus dados e o seu PIN mantêm-se.',
    ios: 'Esta versão é demasiado antiga. Instale a nova a partir da App Store. Os seus dados e o seu PIN mantêm-se.',
    action: 'Atualizar',
    help: 'Precisa de ajuda? Ligue para o {{phone}}.',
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
    moreNotices_one: 'Ver mais {{count}} aviso',
    moreNotices_other: 'Ver mais {{count}} avisos',
    fewerNotices: 'Ver menos',
    runFailed: 'O seu pagamento agendado de {{amount}} a {{name}} falhou e ficou parado.',
    checking: 'Estamos a verificar o seu pagamento de {{amount}} a {{name}}. Não o repita.',
    pending: 'O seu pagamento de {{amount}} a {{name}} está pendente. Não o repita.',
    unknown:
      'O seu pagamento de {{amount}} a {{name}} tem um estado que só uma versão mais recente do Kinkeli pode mostrar. Não o repita.',
    settled: 'O seu pagamento de {{amount}} a {{name}} chegou ao destino.',
    rejected: 'O seu pagamento de {{amount}} a {{name}} foi rejeitado. O dinheiro está na sua conta.',
    failed: 'O seu pagamento de {{amount}} a {{name}} falhou. O dinheiro está na sua conta.',
    notSent: 'O seu pagamento de {{amount}} a {{name}} não foi enviado.',
  },
} satisfies typeof fr;
