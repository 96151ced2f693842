import type fr from '../fr/notifications';

export default {
  notifications: {
    title: 'Notificações',
    unread_one: 'Notificações: {{count}} por ler',
    unread_other: 'Notificações: {{count}} por ler',
    new: 'Nova',
    empty: {
      title: 'Sem notificações',
      text: 'Os pagamentos, pedidos e alertas de segurança aparecem aqui.',
    },
    kinds: {
      unknown: {
        title: 'Mensagem do banco',
        text: 'Atualize o Kinkeli para a ler, ou contacte o banco.',
      },
      request_cancelled: {
        title: 'Pedido cancelado',
        text: '{{name}} retirou o pedido de {{amount}}.',
      },
      received: {
        title: 'Dinheiro recebido',
        text: '{{name}} enviou-lhe {{amount}}.',
      },
      returned: {
        title: 'Dinheiro devolvido',
        text: 'Os {{amount}} enviados a {{name}} foram devolvidos.',
      },
      posted: {
        title: 'Conta creditada',
        text: '{{amount}}: {{name}}',
      },
      sent: {
        title: 'Dinheiro enviado',
        text: '{{name}} recebeu {{amount}}.',
      },
      unpaid: {
        title: 'Transferência não efetuada',
        text: 'Os {{amount}} para {{name}} continuam na sua conta.',
      },
      corrected: {
        title: 'Transferência corrigida',
        text: 'O banco corrigiu o resultado de uma transferência de {{amount}} ({{name}}).',
      },
      request_received: {
        title: 'Pedido recebido',
        text: '{{name}} pede-lhe {{amount}}.',
      },
      request_accepted: {
        title: 'Pedido aceite',
        text: '{{name}} pagou-lhe {{amount}}.',
      },
      request_declined: {
        title: 'Pedido recusado',
        text: '{{name}} recusou o seu pedido de {{amount}}.',
      },
      request_undelivered: {
        title: 'Pedido não entregue',
        text: 'O seu pedido de {{amount}} não chegou. Partilhe o link.',
      },
      recall_sent: {
        title: 'Devolução pedida',
        text: 'Pediu a {{name}} que devolva {{amount}}.',
      },
      recall_received: {
        title: 'Pedem-lhe um pagamento de volta',
        text: '{{name}} pede-lhe que devolva {{amount}}. A decisão é sua.',
      },
      recall_refused: {
        title: 'Devolução recusada',
        text: 'Os {{amount}} enviados a {{name}} não vão ser devolvidos.',
      },
      recall_unanswered: {
        title: 'Sem resposta',
        text: '{{name}} não respondeu ao seu pedido de devolução de {{amount}}.',
      },
      run: {
        title: 'Pagamento agendado efetuado',
        text: '{{name}} recebeu {{amount}}.',
      },
      run_failed: {
        title: 'Pagamento agendado falhou',
        text: 'Os {{amount}} para {{name}} não foram enviados.',
      },
      request_maybe_paid: {
        title: 'O seu pedido foi pago?',
        text: 'Diga se os {{amount}} de {{name}} eram para esse pedido.',
      },
      run_delayed: {
        title: 'Pagamento agendado atrasado',
        text: 'Os {{amount}} para {{name}} ainda não saíram. O banco continua a tentar hoje.',
      },
      schedule_created: {
        title: 'Novo pagamento agendado',
        text: '{{amount}} para {{name}}. Se não o reconhece, elimine-o e ligue ao banco.',
      },
      schedule_changed: {
        title: 'Pagamento agendado alterado ou retomado',
        text: '{{amount}} para {{name}}. Se não o reconhece, suspenda-o e ligue ao banco.',
      },
      schedules_paused: {
        title: 'Pagamentos agendados suspensos',
        text: 'Verifique-os e retome os que são seus.',
      },
      new_device: {
        title: 'Sessão num novo dispositivo',
        text: '{{name}}. Se não o reconhece, termine a sessão nesse dispositivo e ligue ao banco.',
      },
      device_revoked: {
        title: 'Sessão terminada',
        text: '{{name}} já não tem acesso às suas contas.',
      },
      pin_changed: {
        title: 'PIN alterado',
        text: 'Se não fez esta alteração, ligue já ao banco.',
      },
      pin_reset: {
        title: 'PIN reposto',
        text: 'Tem um limite mais baixo durante 24 horas.',
      },
      unusual_sign_in: {
        title: 'Acesso invulgar',
        text: 'Verifique os seus dispositivos. Se não o reconhece, ligue ao banco.',
      },
      unusual_transfer: {
        title: 'Transferência invulgar',
        text: '{{amount}} para {{name}}. Se não a reconhece, ligue ao banco.',
      },
      security: {
        title: 'Alerta de segurança',
        text: 'Verifique os dispositivos com sessão iniciada.',
      },
      alias_added: {
        title: 'Alias ativado',
        text: 'Já pode receber através de {{name}}.',
      },
      alias_removed: {
        title: 'Alias removido',
        text: '{{name}} já não está associado à sua conta.',
      },
      alias_moved: {
        title: 'Alias mudado',
        text: '{{name}} está agora ligado a outra das suas contas.',
      },
      alias_off_record: {
        title: 'Alias removido',
        text: 'O banco retirou {{name}} da sua ficha, pelo que deixou de estar ligado à sua conta.',
      },
      alias_claimed: {
        title: 'O seu número foi reivindicado',
        text: 'Alguém diz que o {{name}} agora lhe pertence. Mantenha-o, ou deixa de receber dentro de 7 dias.',
      },
      alias_suspended: {
        title: 'O seu número deixou de receber',
        text: 'A reivindicação do {{name}} ficou sem resposta. Restam 7 dias para o manter.',
      },
      alias_kept: {
        title: 'O número continua seu',
        text: 'A reivindicação do {{name}} terminou.',
      },
      alias_lost: {
        title: 'Número cedido',
        text: 'O {{name}} passou para a pessoa que o reivindicou.',
      },
      claim_refused: {
        title: 'Reivindicação sem efeito',
        text: 'Outra pessoa confirmou entretanto o {{name}} com um código.',
      },
      record_incomplete: {
        title: 'Alias não adicionado',
        text: 'Para adicionar {{name}}, peça ao banco que complete a sua ficha.',
      },
      address_changed: {
        title: 'O seu código QR mudou',
        text: 'O código e o endereço antigos da conta {{name}} deixaram de funcionar. Substitua os que imprimiu ou partilhou.',
      },
      alias_refused: {
        title: 'Alias recusado',
        text: 'A rede de pagamentos não aceitou o {{name}}. Tente mais tarde ou contacte o banco.',
      },
    },
  },
} satisfies typeof fr;
