import { formatXof, utcOffset, type Country, type Language } from '@kinkeli/core';
import type { NotificationRow } from '../store/tables/notifications';
import { after } from '../support/time';

type Texts = Record<Language, string>;

/** All that an SMS may draw on. A notification's name is left out, since someone else may have typed it. */
export type News = Pick<NotificationRow, 'type' | 'event' | 'amount' | 'createdAt'>;

/** A notification's event names its topic, unless it only tells how something ended. */
export function topicOf({ type, event }: Pick<News, 'type' | 'event'>) {
  if (event === null || event === 'settled') return type;
  if (event !== 'rejected' && event !== 'failed') return event;
  return type === 'transfer_out' || type === 'scheduled_run' ? (`${type}_failed` as const) : type;
}

/** What goes by SMS, and in what words. Each must fit one segment, with its date and closing words. */
const TEXTS: Record<ReturnType<typeof topicOf>, Texts | null> = {
  transfer_in: { fr: 'Vous avez reçu {amount}.', en: 'You received {amount}.', pt: 'Recebeu {amount}.' },
  request_accepted: {
    fr: 'Votre demande a été payée. Vous avez reçu {amount}.',
    en: 'Your request was paid. You received {amount}.',
    pt: 'O seu pedido foi pago. Recebeu {amount}.',
  },
  posted: {
    fr: 'Votre compte a été crédité de {amount}.',
    en: 'Your account was credited with {amount}.',
    pt: 'A sua conta foi creditada em {amount}.',
  },
  returned: {
    fr: '{amount} vous ont été restitués.',
    en: '{amount} was returned to you.',
    pt: 'Foram-lhe devolvidos {amount}.',
  },
  corrected: {
    fr: 'La banque a corrigé un virement de {amount}.',
    en: 'The bank corrected a transfer of {amount}.',
    pt: 'O banco corrigiu um pagamento de {amount}.',
  },
  transfer_out_failed: {
    fr: "Votre virement de {amount} n'a pas abouti. L'argent reste sur votre compte.",
    en: 'Your transfer of {amount} did not go through. The money stays in your account.',
    pt: 'O seu pagamento de {amount} falhou. O dinheiro fica na sua conta.',
  },
  scheduled_run_failed: {
    fr: "Votre paiement programmé de {amount} n'a pas abouti.",
    en: 'Your scheduled payment of {amount} did not go through.',
    pt: 'O seu pagamento agendado de {amount} falhou.',
  },
  request_received: {
    fr: 'On vous demande de payer {amount}. Rien ne part sans votre accord.',
    en: 'Someone asks you to pay {amount}. Nothing is paid unless you agree.',
    pt: 'Alguém lhe pede que pague {amount}. Nada é pago sem o seu acordo.',
  },
  request_maybe_paid: {
    fr: 'Votre demande de {amount} a-t-elle été payée ? Son lien attend votre réponse.',
    en: 'Was your request for {amount} paid? Its link is on hold until you answer.',
    pt: 'O seu pedido de {amount} foi pago? O link aguarda a sua resposta.',
  },
  recall_received: {
    fr: 'Un payeur vous redemande {amount}. Si vous acceptez, utilisez seulement le bouton Restituer.',
    en: 'A payer asks for {amount} back. You decide. Give it back only with the Return button.',
    pt: 'Pedem-lhe {amount} de volta. Se aceitar, use apenas Devolver.',
  },
  recall_sent: null,
  recall_refused: null,
  recall_unanswered: null,
  transfer_out: null,
  scheduled_run: null,
  request_declined: null,
  request_cancelled: null,
  delayed: null,

  // The reset itself alerts every contact on record.
  pin_reset: null,
  security: { fr: 'Alerte de sécurité.', en: 'Security alert.', pt: 'Alerta de segurança.' },
  new_device: {
    fr: "Un nouvel appareil s'est connecté à vos comptes.",
    en: 'A new device signed in to your accounts.',
    pt: 'Um novo dispositivo acedeu às suas contas.',
  },
  device_revoked: {
    fr: 'Un de vos appareils a été déconnecté.',
    en: 'One of your devices was signed out.',
    pt: 'Um dos seus dispositivos foi removido.',
  },
  pin_changed: { fr: 'Votre code PIN a été changé.', en: 'Your PIN was changed.', pt: 'O seu PIN foi alterado.' },
  unusual_sign_in: {
    fr: 'Connexion inhabituelle à vos comptes.',
    en: 'There was an unusual sign-in to your accounts.',
    pt: 'Houve um acesso invulgar às suas contas.',
  },
  unusual_transfer: {
    fr: 'Un virement inhabituel de {amount} a été ordonné.',
    en: 'An unusual transfer of {amount} was ordered.',
    pt: 'Foi ordenado um pagamento invulgar de {amount}.',
  },
  schedule_created: {
    fr: 'Un paiement de {amount} a été programmé.',
    en: 'A payment of {amount} was scheduled.',
    pt: 'Foi agendado um pagamento de {amount}.',
  },
  schedule_changed: {
    fr: 'Un paiement programmé de {amount} a été modifié ou réactivé.',
    en: 'A scheduled payment of {amount} was changed or resumed.',
    pt: 'Um pagamento agendado de {amount} foi alterado ou retomado.',
  },
  schedules_paused: {
    fr: "Des paiements programmés sont suspendus. Vérifiez-les dans l'appli.",
    en: 'Scheduled payments were paused for your safety. Check them in the app.',
    pt: 'Foram suspensos pagamentos agendados. Verifique-os na app.',
  },
  alias_added: {
    fr: 'Un alias a été ajouté à votre compte.',
    en: 'An alias was added to your account.',
    pt: 'Foi adicionado um alias à sua conta.',
  },
  alias_removed: {
    fr: 'Un alias a été retiré de votre compte.',
    en: 'An alias was removed from your account.',
    pt: 'Foi removido um alias da sua conta.',
  },
  alias_refused: {
    fr: "L'alias demandé pour votre compte a été refusé.",
    en: 'The alias asked for on your account was refused.',
    pt: 'O alias pedido para a sua conta foi recusado.',
  },
  alias_moved: {
    fr: 'Un alias mène désormais à un autre de vos comptes.',
    en: 'An alias now leads to another of your accounts.',
    pt: 'Um alias passou para outra das suas contas.',
  },
  // The change of record sends its own text, at a pace that a large import sets.
  alias_off_record: null,
  alias_claimed: {
    fr: "Quelqu'un revendique votre numéro. Gardez-le dans l'appli sous 7 jours.",
    en: 'Someone has claimed your number. Keep it in the app within 7 days.',
    pt: 'Alguém reivindicou o seu número. Mantenha-o na app em 7 dias.',
  },
  alias_suspended: {
    fr: "Votre numéro revendiqué est suspendu. Gardez-le dans l'appli sous 7 jours.",
    en: 'Your claimed number no longer receives. Keep it in the app within 7 days.',
    pt: 'O seu número reivindicado foi suspenso. Mantenha-o na app em 7 dias.',
  },
  alias_kept: {
    fr: 'La revendication a pris fin : votre numéro reste votre alias.',
    en: 'The claim has ended: your number stays your alias.',
    pt: 'O pedido terminou: o seu número continua a ser o seu alias.',
  },
  alias_lost: {
    fr: 'Votre numéro revendiqué ne mène plus à votre compte.',
    en: 'Your claimed number no longer leads to your account.',
    pt: 'O seu número reivindicado deixou de estar ligado à sua conta.',
  },
  claim_refused: {
    fr: 'Le numéro que vous avez revendiqué a été confirmé par une autre personne.',
    en: 'Someone else has confirmed the number that you claimed.',
    pt: 'Outra pessoa confirmou o número que reivindicou.',
  },
  record_incomplete: {
    fr: "L'alias demandé n'a pas été ajouté : votre dossier est incomplet.",
    en: 'The alias asked for was not added: your record is incomplete.',
    pt: 'O alias pedido foi recusado: faltam dados no seu registo.',
  },
  address_changed: {
    fr: "Votre code QR a changé, et l'ancien ne fonctionne plus.",
    en: 'Your QR code has changed, and the old one no longer works.',
    pt: 'O seu QR mudou, e o antigo deixou de funcionar.',
  },
};

const SEE_APP: Texts = { fr: "Détails dans l'appli.", en: 'Details are in the app.', pt: 'Veja os detalhes na app.' };
const CALL_BANK: Texts = {
  fr: 'En cas de doute, appelez la banque au {phone}.',
  en: 'If this is unexpected, call the bank on {phone}.',
  pt: 'Se for inesperado, ligue ao banco: {phone}.',
};
const MORE_NEWS: Texts = {
  fr: "Il y a du nouveau dans l'appli. Les alertes par SMS reprennent demain.",
  en: 'There is more news in the app. SMS alerts start again tomorrow.',
  pt: 'Tem mais novidades na app. Os alertas por SMS voltam no dia seguinte.',
};

interface Reader {
  language: Language;
  country: Country;
}

/** The local time tells a late or repeated SMS from a second payment. */
function dated({ createdAt }: News, { language, country }: Reader, ...sentences: Texts[]): string {
  const [, month, day, hour, minute] = after(createdAt, utcOffset(country)).toISOString().split(/\D/);
  return `Kinkeli ${day}/${month} ${hour}:${minute} - ${sentences.map((texts) => texts[language]).join(' ')}`;
}

/** Null for a notification that never goes by SMS. */
export function alertText(news: News, reader: Reader, supportPhone: string): string | null {
  const texts = TEXTS[topicOf(news)];
  return texts
    ? dated(news, reader, texts, news.type === 'security' ? CALL_BANK : SEE_APP)
        .replace('{amount}', formatXof(news.amount ?? 0))
        .replace('{phone}', supportPhone)
    : null;
}

export const moreNewsText = (news: News, reader: Reader): string => dated(news, reader, MORE_NEWS);
