import type fr from '../fr/history';

export default {
  history: {
    searchHint: 'Nome, número ou alias',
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
    cached: 'Estes são os movimentos guardados neste telemóvel {{when}}. Os mais antigos precisam de ligação.',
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
      corrected_settled: 'Corrigida',
      corrected_unpaid: 'Corrigida',
      unknown: 'Outro estado',
      settled: 'Concluída',
      pending: 'Pendente',
      rejected: 'Rejeitada',
      failed: 'Falhou',
    },
    kinds: {
      posting: { name: 'Operação do banco', in: 'Conta creditada', out: 'Conta debitada' },
      payment: { name: 'Transferência imediata', in: 'Dinheiro recebido', out: 'Dinheiro enviado' },
      return: { name: 'Devolução', in: 'Dinheiro devolvido', out: 'Devolução enviada' },
      correction: { name: 'Correção', in: 'Conta creditada', out: 'Conta debitada' },
      unknown: { name: 'Movimento', in: 'Conta creditada', out: 'Conta debitada' },
    },
    aboutCorrection: 'O banco corrigiu o resultado de uma transferência anterior.',
    seeCorrection: 'Ver a correção',
    seeOriginal: 'Ver a transferência original',
    withFee: 'Comissão {{fee}} · total {{total}}',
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
