import type fr from '../fr/settings';

export default {
  settings: {
    account: 'Conta',
    security: 'Segurança',
    help: 'Ajuda',
    language: 'Idioma',
    customerNo: 'Cliente {{number}}',
    signOut: 'Terminar sessão',
    signOutTitle: 'Terminar a sessão?',
    signOutText: 'Os seus dados serão apagados deste telemóvel. Para voltar, vai precisar de um código e do PIN.',
  },
  devices: {
    title: 'Dispositivos',
    advice: 'Não reconhece um dispositivo? Termine a sessão nesse dispositivo e altere o PIN.',
    current: 'Este dispositivo',
    lastSeen: 'Última atividade {{when}}',
    revoke: 'Terminar a sessão',
    revokeNamed: 'Terminar a sessão em {{model}}',
    revokeText: 'Perde de imediato o acesso às suas contas.',
  },
  limits: {
    title: 'Limites',
    left: 'Ainda pode enviar hoje',
    used: '{{used}} enviados de {{daily}}',
    minimum: 'Mínimo',
    perTransfer: 'Por transferência',
    daily: 'Por dia',
    howCounted:
      'O limite diário conta as transferências concluídas e pendentes de todas as suas contas, sem comissões. Recomeça à meia-noite.',
    recovery: 'O limite é mais baixo desde a reposição do PIN. Volta ao normal {{when}}.',
  },
  support: {
    title: 'Apoio ao cliente',
    contact: 'Contactar o banco',
    text: 'Se for sobre uma transferência, tenha a referência à mão.',
    call: 'Ligar',
    write: 'Escrever',
    stolen: 'Telemóvel perdido ou roubado? Ligue de imediato para bloquear o acesso. Nunca lhe pediremos o PIN.',
  },
  privacy: {
    title: 'Os seus dados',
    money: {
      title: 'Informação financeira',
      text: 'As suas contas e movimentos, para executar pagamentos e manter os registos exigidos pelo BCEAO.',
    },
    contact: {
      title: 'Identidade e contactos',
      text: 'O seu telemóvel e e-mail, para códigos e alertas. A sua identidade acompanha as transferências na rede de pagamentos.',
    },
    location: {
      title: 'Localização aproximada',
      text: 'Lida apenas ao iniciar sessão e ao pagar, contra a fraude. Numa transferência para outra instituição, é também enviada à rede de pagamentos, para os controlos desta. Se a recusar, pode continuar a enviar dinheiro.',
    },
    device: {
      title: 'Dispositivo e diagnóstico',
      text: 'O modelo deste telemóvel, um identificador e o registo dos pedidos ao banco, para o reconhecer e corrigir falhas.',
    },
    addressBook: {
      title: 'Os seus contactos ficam consigo',
      text: 'A sua lista nunca é enviada. Só sai um resumo criptográfico do número escolhido e, se concordar, o próprio número.',
    },
    storage: {
      title: 'Neste telemóvel',
      text: 'Os saldos e movimentos recentes ficam cifrados para consulta sem ligação e são apagados ao terminar a sessão.',
    },
  },
} satisfies typeof fr;
