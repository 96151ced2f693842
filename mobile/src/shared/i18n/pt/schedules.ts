import type fr from '../fr/schedules';

export default {
  schedule: {
    title: 'Pagamento agendado',
    listTitle: 'Pagamentos agendados',
    seeAll: 'Ver agendamentos',
    date: 'Data do pagamento',
    runsAt: 'O pagamento sai às 08:00, hora local.',
    repeat: 'Frequência',
    repeats: {
      none: 'Uma vez',
      weekly: 'Semanal',
      monthly: 'Mensal',
    },
    status: {
      active: 'Ativo',
      delayed: 'Atrasado',
      paused: 'Suspenso',
      completed: 'Terminado',
      failed: 'Falhou',
    },
    empty: {
      title: 'Sem pagamentos agendados',
      text: 'Renda, propinas, poupança: pague na data escolhida, todas as semanas ou todos os meses.',
    },
    add: 'Agendar um pagamento',
    created: {
      title: 'Ficou agendado',
      text: 'Nada é debitado antes da data do pagamento.',
    },
    failed: 'O pagamento de {{date}} falhou.',
    stopped: 'Não será repetido e nenhum outro sairá sem a sua autorização.',
    mayExist: 'O seu pagamento pode já ter ficado agendado. Só o repita se não constar desta lista.',
    delayed:
      'O pagamento de hoje ainda não saiu. O banco continua a tentar até à meia-noite, por isso não o envie por si.',
    willRun: 'Sairá a {{date}}.',
    willNotRun: 'Não sairá enquanto não o retomar.',
    move: {
      title: 'Mudar a data só desta vez, ou daqui em diante?',
      thisTime: 'Só desta vez',
      forGood: 'Daqui em diante',
      then: 'O seguinte: {{date}}',
    },
    safety: {
      count_one: '{{count}} pagamento agendado foi suspenso por segurança. Retome-o se for seu.',
      count_other: '{{count}} pagamentos agendados foram suspensos por segurança. Retome os que são seus.',
      note: 'Suspenso por segurança',
      text: 'O banco suspendeu este pagamento, para o caso de ter sido agendado por outra pessoa. Verifique o beneficiário e o montante, e retome-o só se for seu.',
      keep: 'Manter suspenso',
    },
    needsDate: 'Escolha uma nova data para o retomar.',
    pause: 'Suspender',
    resumeOn: 'Retomar a {{date}}',
    review: 'Confirmar a alteração',
    lastTransfer: 'Ver a última transferência',
    deleteTitle: 'Eliminar este pagamento?',
    deleteText: 'Não voltará a sair. As transferências já feitas ficam no histórico.',
    done: {
      saved: 'Alteração guardada',
      paused: 'Pagamento suspenso',
      resumed: 'Pagamento retomado',
      deleted: 'Pagamento agendado eliminado',
    },
  },
} satisfies typeof fr;
