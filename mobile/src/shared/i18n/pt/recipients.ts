import type fr from '../fr/recipients';

export default {
  recipient: {
    title: 'Enviar dinheiro',
    tabs: {
      alias: 'Alias',
      iban: 'IBAN',
      scan: 'Ler QR',
    },
    aliasReach:
      'Um número de telemóvel ou endereço de pagamento funciona em toda a UEMOA. Um e-mail ou nome à escolha, só neste banco.',
    ibanHint: '28 caracteres, a começar pelo código do país. Um RIB também serve.',
    name: 'Nome do beneficiário',
    nameHint: 'Vamos compará-lo com o do titular da conta.',
    useAsIban: 'Pagar por IBAN',
    tryWallet: 'É uma carteira móvel?',
    payAgain: 'Pagar de novo',
    doubt: {
      typed: {
        title: 'O nome não corresponde',
        label: 'Nome indicado',
      },
      saved: {
        title: 'O titular mudou',
        label: 'Nome guardado',
      },
      earlier: {
        title: 'O titular mudou',
        label: 'Titular anterior',
      },
      holder: 'Titular',
      text: 'O dinheiro irá para o titular da conta. É a essa pessoa que quer pagar?',
      confirm: 'Sim, pagar a este titular',
    },
  },
  byNumber: {
    noIban: 'Sem IBAN?',
    institution: 'Escolher a instituição',
    search: 'Nome ou país',
    none: {
      title: 'Nenhuma instituição encontrada',
      text: 'Verifique o nome. Só aparecem as que aceitam pagamentos imediatos neste momento.',
    },
    wallet: {
      label: 'Número da carteira',
      hint: 'Normalmente, o número de telemóvel. Verá o nome do titular antes de pagar.',
    },
    account: {
      label: 'Número de conta',
      hint: 'Tal como a instituição o indica. Verá o nome do titular antes de pagar.',
    },
  },
  beneficiaries: {
    title: 'Beneficiários',
    manage: 'Gerir',
    empty: 'Sem beneficiários',
    howSaved: 'As pessoas a quem paga ficam aqui.',
    removeNamed: 'Remover {{name}}',
    removeText: 'Voltará à lista se lhe pagar de novo.',
  },
  contacts: {
    pick: 'Escolher um contacto',
    denied: 'O Kinkeli não tem acesso aos seus contactos. Pode escrever o número ou o alias.',
    noNumber: 'Este contacto não tem número de telefone.',
    whichNumber: 'Qual dos números?',
    missTitle: 'Não encontrado neste banco',
    missText:
      'Para procurar no resto da UEMOA, o número {{number}} tem de ser enviado ao banco e à rede de pagamentos. Os outros contactos ficam neste telemóvel.',
    useNumber: 'Usar este número',
  },
} satisfies typeof fr;
