import type fr from '../fr/statement';

export default {
  statement: {
    title: 'Extrato de conta',
    choosePeriod: 'Período',
    otherDates: 'Outras datas',
    period: 'De {{from}} a {{to}}',
    opening: 'Saldo inicial',
    closing: 'Saldo final',
    fees: 'Comissões',
    count: 'Movimentos',
    debit: 'Débito',
    credit: 'Crédito',
    balance: 'Saldo',
    broughtIn: 'Saldo transportado',
    empty: 'Sem movimentos neste período.',
    settledOnly: 'As transferências pendentes ou não concluídas não constam do extrato.',
    issued: 'Montantes em XOF. Elaborado em {{when}}.',
    share: 'Partilhar em PDF',
  },
} satisfies typeof fr;
