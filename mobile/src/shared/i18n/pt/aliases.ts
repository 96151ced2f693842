import type fr from '../fr/aliases';

export default {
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
    },
    everywhere: 'Em toda a UEMOA',
    inBank: 'Só neste banco',
    customHint: '3 a 30 letras, algarismos, pontos, hífenes ou traços inferiores.',
    reach: {
      phone: 'Funciona a partir de qualquer banco ou carteira da UEMOA. Será enviado um código para este número.',
      email: 'Só funciona entre clientes deste banco. Será enviado um código para este endereço.',
      custom: 'Só funciona entre clientes deste banco. Será enviado um código para o seu contacto registado.',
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
