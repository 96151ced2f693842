import type fr from '../fr/aliases';

export default {
  details: {
    title: 'Dados da conta',
    short: 'Dados',
    holder: 'Titular',
    instant: 'Para transferências imediatas',
    phone: 'Número de telemóvel',
    email: 'E-mail (só neste banco)',
    custom: 'Nome à escolha (só neste banco)',
    line: '{{label}}: {{value}}',
  },
  aliases: {
    title: 'Os meus aliases',
    add: 'Adicionar um alias',
    addNamed: 'Adicionar o alias {{alias}}',
    removeNamed: 'Remover {{alias}}',
    removeText: 'Ninguém lhe poderá pagar com este alias.',
    verify: 'Introduzir o código',
    type: 'Tipo de alias',
    types: {
      phone: 'Telemóvel',
      email: 'E-mail',
      custom: 'Nome',
    },
    states: {
      active: 'Ativo',
      unverified: 'Por verificar',
      registering: 'A registar',
      requested: 'Reivindicação em espera',
      made: 'Reivindicação em curso',
      received: 'Reivindicado por outrem',
      suspended: 'Já não recebe',
    },
    everywhere: 'Em toda a UEMOA',
    inBank: 'Só neste banco',
    customHint: '3 a 30 letras, algarismos, pontos, hífenes ou traços inferiores.',
    reach: {
      phone: 'Funciona a partir de qualquer banco ou carteira da UEMOA. Será enviado um código para este número.',
      email: 'Só funciona entre clientes deste banco. Será enviado um código para este endereço.',
      custom: 'Só funciona entre clientes deste banco. Será enviado um código para o seu contacto registado.',
    },
    move: 'Mudar para outra conta',
    moveTitle: 'Conta para {{alias}}',
    moveNamed: 'Mudar {{alias}} para {{account}}',
    keep: 'Manter o meu número',
    giveUp: 'Ceder',
    giveUpNamed: 'Ceder o {{alias}}',
    giveUpText: 'Os pagamentos para este número irão para a pessoa que o reivindicou.',
    withdrawText: 'Desiste da sua reivindicação, e o número não passará para si.',
    claim: {
      requested:
        'Este número está em uso noutra instituição, e a rede de pagamentos ainda não aceitou a sua reivindicação. Continuamos a pedir, pela última vez {{ends}}.',
      made: 'Este número ainda está ligado a outra pessoa, que foi avisada. Passa para si {{ends}}, a menos que ela prove que ainda o tem.',
      overdue: 'Os 14 dias terminaram. O número passa para si assim que a outra instituição o libertar.',
      received:
        'Alguém diz que este número agora lhe pertence. Se ainda é seu, confirme-o com um código. Caso contrário, deixa de receber {{stops}} e passa para essa pessoa {{ends}}.',
      suspended:
        'Alguém diz que este número agora lhe pertence. Passa para essa pessoa {{ends}}, a menos que o confirme com um código.',
    },
    onHome: {
      received: 'Alguém reivindicou o {{number}}. Deixa de receber {{when}}, a menos que o mantenha.',
      suspended: 'O {{number}} já não recebe. Passa para quem o reivindicou {{when}}, a menos que o mantenha.',
      answer: 'Responder',
    },
    offer: {
      title: 'Receba no {{number}}',
      text: 'Quem o introduzir verá o seu nome e poderá pagar para {{account}}.',
      accept: 'Ativar',
      decline: 'Dispensar',
    },
    lapsed: {
      title: 'Esta verificação expirou',
      text: '{{alias}} não foi adicionado. Adicione-o de novo para receber outro código.',
      again: 'Adicionar de novo',
    },
    empty: {
      title: 'Sem aliases',
      text: 'Com um alias, pode receber sem dar o número da conta.',
    },
  },
} satisfies typeof fr;
