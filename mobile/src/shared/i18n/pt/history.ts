import type fr from '../fr/history';

export default {
  history: {
    search: 'Pesquisar por nome',
    all: 'Tudo',
    direction: 'Tipo',
    directions: {
      in: 'Entradas',
      out: 'Saídas',
    },
    period: 'Período',
    from: 'De',
    to: 'Até',
    show: 'Ver movimentos',
    clearFilters: 'Limpar filtros',
    cached: 'Estes são os movimentos guardados neste telemóvel {{when}}. A pesquisa e os filtros precisam de ligação.',
    empty: {
      title: 'Ainda sem movimentos',
      text: 'Envie dinheiro ou mostre o seu código QR para receber.',
    },
    noMatch: {
      title: 'Sem resultados',
      text: 'Nenhum movimento desta conta corresponde aos filtros.',
    },
  },
  transfer: {
    title: 'Detalhe do movimento',
    status: {
      settled: 'Concluída',
      pending: 'Pendente',
      rejected: 'Rejeitada',
      failed: 'Falhou',
    },
    kinds: {
      payment: 'Transferência imediata',
      return: 'Devolução de fundos',
    },
    received: {
      payment: 'Dinheiro recebido',
      return: 'Dinheiro devolvido',
    },
    methods: {
      alias: 'Alias',
      iban: 'IBAN',
      qr: 'Código QR',
      request: 'Pedido de pagamento',
      scheduled: 'Pagamento agendado',
    },
    incomingPending: 'Este dinheiro ainda não está na sua conta.',
  },
  receipt: {
    title: 'Comprovativo de transferência',
    share: 'Partilhar comprovativo',
    footer: 'Emitido pelo Kinkeli. Para qualquer questão: {{phone}} ou {{email}}.',
  },
} satisfies typeof fr;
