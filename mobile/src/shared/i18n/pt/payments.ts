import type fr from '../fr/payments';

export default {
  amount: {
    locked: 'Montante fixado pelo código QR.',
    leftToday: 'Limite disponível hoje: {{amount}}.',
    useMost: 'Usar o máximo: {{amount}}',
    useMostHidden: 'Usar o máximo',
    schedule: 'Agendar',
    scheduleHint: 'Pagar mais tarde ou regularmente',
  },
  confirm: {
    title: 'Rever e confirmar',
    amount: 'Montante a enviar',
    pay: 'Confirmar e pagar',
    schedule: 'Confirmar e agendar',
    payPrompt: 'Pagar {{amount}} a {{name}}',
    schedulePrompt: 'Agendar {{amount}} para {{name}}',
    final: 'Uma transferência imediata não pode ser anulada.',
    renewed: 'Este resumo tinha expirado e nada foi enviado. Reveja-o e confirme de novo.',
    positionLost: 'A sua localização deixou de estar disponível e nada foi enviado. Confirme de novo.',
    warnings: {
      unknown: 'O banco pede-lhe que verifique bem este pagamento antes de confirmar.',
      first_payment: 'Primeiro pagamento a este beneficiário. Verifique o nome.',
      possible_duplicate:
        'Já enviou este montante a este beneficiário há menos de 10 minutos, ou num pagamento ainda pendente.',
      duplicate_schedule: 'Este mesmo pagamento já está agendado para essa data.',
      unusual_amount: 'É muito mais do que costuma enviar a este beneficiário. Verifique os zeros.',
      insufficient_funds: 'O saldo atual não chega. Reforce a conta até essa data ou o pagamento falhará.',
    },
  },
  result: {
    corrected_settled: {
      title: 'Transferência corrigida',
      text: 'Afinal foi concluída. Uma correção lançou-a na sua conta.',
    },
    corrected_unpaid: {
      title: 'Transferência corrigida',
      text: 'Afinal não foi concluída. Uma correção anulou-a na sua conta.',
    },
    unknown: {
      title: 'Estado por confirmar',
      text: 'Atualize o Kinkeli para ver este estado ou contacte o banco. Até lá, não repita este pagamento.',
    },
    header: 'O seu pagamento',
    home: 'Voltar ao início',
    newPayment: 'Fazer um novo pagamento',
    nothingLeft: 'Não saiu dinheiro da sua conta.',
    notPaidTwice: 'Não pagou uma segunda vez.',
    checking: {
      title: 'A verificar o pagamento',
      text: 'O banco ainda não respondeu e o dinheiro pode já ter saído. Não repita o pagamento: vamos dizer-lhe o que aconteceu.',
    },
    sending: {
      title: 'A enviar',
      text: 'A aguardar a resposta da instituição do beneficiário.',
    },
    pending: {
      title: 'Transferência pendente',
      text: 'O montante fica cativo até a rede de pagamentos responder. Não o envie de novo: receberá um aviso.',
    },
    settled: {
      title: 'Dinheiro enviado',
      text: 'Já está na conta do beneficiário.',
    },
    rejected: {
      title: 'Transferência rejeitada',
      text: 'A rede de pagamentos recusou esta transferência.',
    },
    failed: {
      title: 'A transferência falhou',
      text: 'Não chegou à rede de pagamentos.',
    },
    refused: {
      title: 'Pagamento recusado',
      text: 'O banco não pôde aceitar este pagamento.',
    },
    not_sent: {
      title: 'Não enviado',
      text: 'O banco confirma que nunca recebeu este pagamento. Pode repeti-lo sem risco.',
    },
  },
} satisfies typeof fr;
