import type fr from '../fr/returns';

export default {
  returns: {
    ask: {
      action: 'Pedir a devolução',
      decides:
        'Uma transferência é definitiva: é {{name}} quem decide. Nada fica retido nem é retirado sem o seu acordo.',
      fee: 'A comissão não é devolvida.',
      why: 'O que aconteceu?',
      fraud: 'Ligue também já ao banco: {{phone}}. Não envie mais nada a esta pessoa.',
      send: 'Enviar pedido',
    },
    reasons: {
      wrong_payee: 'Beneficiário errado',
      wrong_amount: 'Montante errado',
      duplicate: 'Pago duas vezes',
      not_delivered: 'Bem ou serviço não recebido',
      fraud: 'Fraude ou burla',
      unknown: 'Motivo não indicado',
    },
    give: {
      action: 'Devolver este pagamento',
      asks: '{{name}} pede-lhe que devolva {{amount}}',
      received: 'Recebido {{when}}',
      decide: 'A decisão é sua. Nada fica retido nem é retirado sem o seu acordo.',
      terms: 'A devolução é gratuita, e é do montante total.',
      safety:
        'A devolução só vai para a conta que pagou. Nunca envie este dinheiro de outra forma, nem para outro número: é uma burla comum.',
      return: 'Devolver',
    },
    keep: {
      action: 'Manter',
      title: 'Manter este pagamento?',
      text: '{{name}} vai saber que recusou. Ainda o pode devolver nos 90 dias após o pagamento.',
      confirm: 'Manter o dinheiro',
    },
    confirm: {
      amount: 'Montante a devolver',
      action: 'Confirmar e devolver',
      prompt: 'Devolver {{amount}} a {{name}}',
      instead:
        '{{name}} pediu-lhe de volta um pagamento deste montante. Este envio não conta como devolução: pode vir a pagar duas vezes.',
      useReturn: 'Devolver antes esse pagamento',
    },
    done: 'O dinheiro já está na conta que pagou.',
    retry: 'Tentar devolver de novo',
    returned: {
      status: 'Devolvido',
      title: 'Pagamento devolvido',
    },
    partly: {
      status: 'Devolvido em parte',
      title: 'Pagamento devolvido em parte',
    },
    story: {
      title: 'Percurso do pagamento',
      out: 'Enviado',
      in: 'Recebido',
      asked: 'Devolução pedida',
      refused: 'Recusado',
      unanswered: 'Sem resposta',
      returning: 'Devolução em curso',
      waiting: 'Avisamos assim que {{name}} responder.',
    },
  },
} satisfies typeof fr;
