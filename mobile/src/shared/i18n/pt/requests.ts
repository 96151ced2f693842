import type fr from '../fr/requests';

export default {
  newRequest: {
    title: 'Pedir dinheiro',
    send: 'Enviar pedido',
    expiry: 'Prazo de validade',
    days_one: '{{count}} dia',
    days_other: '{{count}} dias',
    shorter: 'Menos um dia',
    longer: 'Mais um dia',
  },
  blocked: {
    title: 'Remetentes bloqueados',
    since: 'Bloqueado {{when}}',
    unblock: 'Desbloquear',
    unblocked: 'Pedidos novamente permitidos',
    empty: 'Ninguém está bloqueado',
    emptyText: 'Para deixar de receber os pedidos de alguém, toque em Bloquear num deles.',
  },
  requests: {
    one: 'Pedido de pagamento',
    awaiting_one: 'Pedidos: {{count}} por responder',
    awaiting_other: 'Pedidos: {{count}} por responder',
    received: {
      tab: 'Recebidos',
      empty: 'Sem pedidos recebidos',
      emptyText: 'Quando alguém lhe pedir dinheiro, pode aceitar ou recusar aqui.',
    },
    sent: {
      tab: 'Enviados',
      empty: 'Sem pedidos enviados',
      emptyText: 'Toque em + para pedir dinheiro a alguém.',
    },
    status: {
      pending: 'Pendente',
      accepted: 'Aceite',
      declined: 'Recusado',
      cancelled: 'Cancelado',
      expired: 'Expirado',
    },
    reason: '«{{reason}}»',
    expires: 'Expira {{when}}',
    youWillPay: 'Vai pagar {{amount}} a {{name}}.',
    beingPaid: 'O pagamento está em curso.',
    accept: 'Aceitar',
    keep: 'Manter o pedido',
    decline: {
      action: 'Recusar',
      title: 'Recusar este pedido?',
      text: '{{name}} saberá que não vai pagar os {{amount}}, e porquê.',
      confirm: 'Recusar o pedido',
      why: 'Qual é o motivo?',
      reasons: {
        unknown_sender: 'Não conheço o remetente',
        wrong_amount: 'O montante está errado',
        already_paid: 'Já paguei',
        fraud: 'Parece ser uma fraude',
      },
    },
    declinedBecause: 'Motivo da recusa',
    lapsed: 'Válido até',
    seeTransfer: 'Ver a transferência',
    block: {
      action: 'Bloquear',
      title: 'Bloquear {{name}}?',
      text: 'Os pedidos pendentes serão recusados e os próximos não lhe chegarão. Pode anular isto nas Definições.',
      confirm: 'Bloquear os pedidos',
      done: 'Pedidos bloqueados',
    },
    maybePaid: {
      question: '{{name}} enviou-lhe {{amount}} {{when}}. Foi o pagamento deste pedido?',
      meanwhile: 'Até responder, o link não mostra o código, para que ninguém pague duas vezes.',
      yes: 'Sim',
      no: 'Não',
    },
    details: {
      documentNumber: 'N.º do documento',
      purchase: 'Compra',
      cashBack: 'Levantamento',
      cashBackFee: 'Comissão da loja',
    },
    location: {
      title: 'Permitir a localização?',
      text: 'A rede de pagamentos precisa da sua localização aproximada para associar o pagamento a este pedido de {{name}}.',
      cashBackText:
        'A rede de pagamentos só permite levantamentos com a sua localização aproximada. Sem ela, {{name}} terá de lhe enviar um pedido sem levantamento.',
      allow: 'Permitir localização',
      skip: 'Pagar sem localização',
      unavailable:
        'A sua localização continua indisponível. Ative-a, permita-a ao Kinkeli nas definições do telemóvel e volte aqui.',
    },
    mayShowUnpaid:
      'Este pagamento segue como uma transferência normal, pelo que {{name}} pode continuar a mostrá-lo como por pagar. Guarde o comprovativo.',
    cancel: {
      action: 'Cancelar',
      title: 'Cancelar este pedido?',
      text: '{{name}} deixará de poder pagar este pedido de {{amount}}.',
      confirm: 'Cancelar o pedido',
      linkText:
        'O link deixará de funcionar. Se {{name}} guardou o código, ainda lhe pode enviar os {{amount}}, por isso avise que não deve pagar.',
    },
    unreachable: 'A rede de pagamentos não consegue entregar este pedido. Envie o link a quem vai pagar.',
    shareLink: 'Partilhar link',
    shareText: 'Peço-lhe {{amount}} através do Kinkeli: {{url}}',
    linkCopied: 'Link copiado',
  },
} satisfies typeof fr;
