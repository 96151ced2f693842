import type { Language } from '@kinkeli/core';

// The old number may have a new owner, so nothing here names the customer or the new contact. Nor does it name the
// bank, since an import runs without those settings.
const WORDING = {
  fr: {
    subject: 'Kinkeli : votre adresse e-mail a changé',
    phone: 'Kinkeli : votre banque a remplacé ce numéro de téléphone dans votre dossier.',
    email: 'Kinkeli : votre banque a retiré cette adresse e-mail de votre dossier.',
    aliasRemoved: "Kinkeli : votre ancien numéro ou e-mail n'est plus un alias de votre compte. Détails dans l'appli.",
    notYou: "Si vous ne l'avez pas demandé, appelez-la sans attendre.",
  },
  en: {
    subject: 'Kinkeli: your e-mail address has changed',
    phone: 'Kinkeli: your bank has replaced this phone number on your record.',
    email: 'Kinkeli: your bank has taken this e-mail address off your record.',
    aliasRemoved:
      'Kinkeli: your former number or e-mail is no longer an alias of your account. Details are in the app.',
    notYou: 'If you did not ask for that, call the bank at once.',
  },
  pt: {
    subject: 'Kinkeli: o seu endereço de e-mail mudou',
    phone: 'Kinkeli: o seu banco substituiu este número de telemóvel na sua ficha.',
    email: 'Kinkeli: o seu banco retirou este endereço de e-mail da sua ficha.',
    aliasRemoved:
      'Kinkeli: o seu antigo número ou e-mail deixou de ser um alias da sua conta. Veja os detalhes na app.',
    notYou: 'Se não o pediu, contacte o banco de imediato.',
  },
} satisfies Record<Language, unknown>;

export function contactChangedMessage(language: Language, contact: 'phone' | 'email') {
  const { subject, notYou, [contact]: news } = WORDING[language];
  return { subject, text: `${news} ${notYou}` };
}

export const aliasRemovedText = (language: Language): string => WORDING[language].aliasRemoved;
