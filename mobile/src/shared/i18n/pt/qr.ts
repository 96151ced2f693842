import type fr from '../fr/qr';

export default {
  scan: {
    beingPaid: 'O seu pagamento deste código QR ainda está em curso. Não o pague de novo.',
    title: 'Ler um código QR',
    hint: 'Enquadre o código QR',
    reading: 'A procurar o beneficiário…',
    picture: 'Escolher uma imagem',
    again: 'Ler de novo',
    seePayment: 'Ver esse pagamento',
    torchOn: 'Ligar a lanterna',
    torchOff: 'Desligar a lanterna',
    denied: {
      title: 'Permita o acesso à câmara',
      text: 'O Kinkeli só a usa para ler códigos QR. Também pode escolher a imagem de um código.',
    },
    broken: {
      title: 'Câmara indisponível',
      text: 'Feche outras aplicações que a usem ou escolha a imagem de um código.',
    },
  },
  myQr: {
    title: 'O meu código QR',
    image: 'Código QR de pagamento de {{name}}',
    cardLine: 'Leia e pague com a sua aplicação, em toda a UEMOA',
    fixedAmount: 'Montante fixo',
    noAmount: 'Nenhum: quem paga indica-o',
    amountHint: 'Quem paga não o poderá alterar.',
    setAmount: 'Incluir no código',
    clearAmount: 'Remover o montante',
    address: 'Endereço de pagamento',
    copy: 'Copiar o endereço',
    copied: 'Endereço copiado',
    saved: 'Imagem guardada nas suas fotos',
    galleryDenied: 'O Kinkeli não tem permissão para guardar nas suas fotos. Permita-o ou partilhe a imagem.',
    listening: 'Cada pagamento recebido aparece logo aqui.',
    cannotConfirm: 'Está sem ligação. O código funciona, mas não podemos confirmar pagamentos.',
    received: 'Recebido às {{time}}',
    earlier: 'Recebidos pouco antes',
    preparing: {
      title: 'O código está a ser preparado',
      text: 'Aparece assim que a rede de pagamentos atribuir um endereço a esta conta.',
    },
  },
} satisfies typeof fr;
