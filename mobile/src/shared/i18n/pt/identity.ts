import type fr from '../fr/identity';

export default {
  welcome: {
    promise: 'Envie e receba dinheiro num instante em toda a UEMOA, de dia e de noite.',
    signIn: 'Iniciar sessão',
    sendCode: 'Receber um código',
    useEmail: 'Usar o meu e-mail',
    usePhone: 'Usar o meu telemóvel',
    contactBank: 'Precisa de ajuda? Contacte o banco: {{phone}} ou {{email}}.',
  },
  code: {
    header: 'Verificação',
    title: 'Introduza o código',
    label: 'Código de 6 dígitos',
    sentTo: 'Foi enviado para {{contact}} um código válido por 5 minutos.',
    sentIfKnown: 'Se {{contact}} estiver registado no banco, vai receber aí um código válido por 5 minutos.',
    awaited: 'Recebeu um código em {{contact}}?',
    enterIt: 'Introduzir esse código',
    sentEarlier: 'Use o último código que recebeu ou peça um novo.',
    resend: 'Reenviar o código',
    resendIn: 'Novo código dentro de {{seconds}} s',
    resendInMinutes: 'Novo código dentro de {{minutes}} min',
    missing: {
      signIn: 'Sem código? Só é enviado para o número ou e-mail que indicou ao banco.',
      recovery: 'Sem código, ou já sem acesso a este contacto? Só o banco o pode alterar.',
    },
    neverShare: 'Não dê este código a ninguém. O banco nunca lho pedirá.',
  },
  identity: {
    header: 'Primeiro acesso',
    title: 'Confirme a sua identidade',
    text: 'O número de cliente consta dos seus extratos de conta.',
    customerNo: 'Número de cliente',
    birthDate: 'Data de nascimento',
    lastTries: 'Depois terá de esperar ou de ligar ao banco.',
    bankEndsWait: 'O banco pode levantar esta espera.',
    datePattern: 'DD/MM/AAAA',
  },
  recovery: {
    header: 'PIN esquecido',
    title: 'Crie um novo PIN',
    text: 'Vai precisar de um código em cada contacto registado no banco, do número de cliente e da data de nascimento.',
    consequences:
      'A sessão termina nos outros dispositivos e os agendamentos ficam suspensos. Durante 24 horas terá um limite mais baixo e não poderá criar nem alterar aliases ou agendamentos.',
    notSent: 'O código vai para o seu outro contacto registado. Se este já não funcionar, só o banco o pode alterar.',
    left: 'Ainda pode enviar até lá',
    howCounted: 'No total, incluindo os pagamentos agendados.',
    usualLimits: 'Os seus limites depois',
  },
  pin: {
    authorisation: 'Autorização',
    enter: 'Introduza o seu PIN',
    waiting: 'Um momento…',
    existing: 'O mesmo que já usa no Kinkeli.',
    choose: {
      title: 'Escolha um PIN',
      text: 'Seis dígitos, sem sequências nem a data de nascimento.',
    },
    repeat: {
      title: 'Confirme o PIN',
      text: 'Introduza-o mais uma vez.',
    },
    present: {
      title: 'O seu PIN atual',
      text: 'Alterá-lo termina a sessão nos outros dispositivos.',
    },
    change: 'Alterar o PIN',
    forgot: 'Esqueceu-se do PIN?',
    erase: 'Apagar um dígito',
    progress: 'Dígitos introduzidos: {{filled}} de {{total}}',
  },
  unlock: {
    title: 'Olá de novo',
    text: 'Introduza o seu PIN para continuar.',
    prompt: 'Desbloquear o Kinkeli',
  },
  signOut: {
    paymentInDoubt:
      'Um pagamento ainda está a ser verificado e pode ter seguido. Ao voltar, consulte o histórico antes de o repetir.',
  },
  biometrics: {
    title: 'Biometria',
    enable: 'Ativar a biometria',
    later: 'Agora não',
    offer: {
      fingerprint: 'Mais rápido com a impressão digital',
      face: 'Mais rápido com o seu rosto',
      text: 'Abra o Kinkeli e autorize pagamentos sem introduzir o PIN.',
    },
    use: {
      fingerprint: 'Usar a impressão digital',
      face: 'Usar o reconhecimento facial',
    },
    warning: 'Qualquer impressão digital ou rosto registado neste telemóvel permitirá pagar com as suas contas.',
    suspended: 'A biometria deste telemóvel mudou. Introduza o seu PIN.',
    turnedOff: 'A biometria deste telemóvel mudou. Pode reativá-la nas Definições.',
    unavailable: 'Não configurada neste telemóvel',
  },
} satisfies typeof fr;
