import type { Language } from '@kinkeli/core';
import type { Database } from '../database/connect';
import { queueMessages } from '../messaging/outbox';
import type { UserRow } from '../store/tables/identity';
import type { UnitOfWork } from '../store/unit-of-work';

export type CodePurpose = 'sign_in' | 'recovery' | 'alias';
type Alert = 'first_sign_in' | 'pin_reset';
export interface Message {
  subject: string;
  text: string;
}

interface Wording {
  codeSubject: string;
  code: (code: string, purpose: string) => string;
  purposes: Record<CodePurpose, string>;
  alertSubject: string;
  alerts: Record<Alert, string>;
  notYou: (bank: string, phone: string) => string;
}

const WORDING: Record<Language, Wording> = {
  fr: {
    codeSubject: 'Votre code Kinkeli',
    code: (code, purpose) =>
      `${code} est votre code Kinkeli pour ${purpose}. Il expire dans 5 minutes. Ne le donnez à personne.`,
    purposes: { sign_in: 'vous connecter', recovery: 'réinitialiser votre code PIN', alias: 'confirmer un alias' },
    alertSubject: 'Kinkeli : alerte de sécurité',
    alerts: {
      first_sign_in: 'Kinkeli a été activé sur un téléphone pour vos comptes.',
      pin_reset: 'Votre code PIN Kinkeli a été réinitialisé.',
    },
    notYou: (bank, phone) => `Si ce n'est pas vous, appelez ${bank} au ${phone}.`,
  },
  en: {
    codeSubject: 'Your Kinkeli code',
    code: (code, purpose) =>
      `${code} is your Kinkeli code to ${purpose}. It expires in 5 minutes. Never give it to anyone.`,
    purposes: { sign_in: 'sign in', recovery: 'reset your PIN', alias: 'confirm an alias' },
    alertSubject: 'Kinkeli: security alert',
    alerts: {
      first_sign_in: 'Kinkeli was set up on a phone for your accounts.',
      pin_reset: 'Your Kinkeli PIN was reset.',
    },
    notYou: (bank, phone) => `If this was not you, call ${bank} on ${phone}.`,
  },
  pt: {
    codeSubject: 'O seu código Kinkeli',
    code: (code, purpose) =>
      `${code} é o seu código Kinkeli para ${purpose}. Expira em 5 minutos. Não o partilhe com ninguém.`,
    purposes: { sign_in: 'iniciar sessão', recovery: 'repor o seu PIN', alias: 'confirmar um alias' },
    alertSubject: 'Kinkeli: alerta de segurança',
    alerts: {
      first_sign_in: 'A aplicação Kinkeli foi ativada num telemóvel para as suas contas.',
      pin_reset: 'O seu PIN Kinkeli foi reposto.',
    },
    notYou: (bank, phone) => `Se não reconhece esta ação, contacte ${bank} pelo ${phone}.`,
  },
};

export function codeMessage(language: Language, purpose: CodePurpose, code: string): Message {
  const wording = WORDING[language];
  return { subject: wording.codeSubject, text: wording.code(code, wording.purposes[purpose]) };
}

export const contactsOf = ({ phone, email }: Pick<UserRow, 'phone' | 'email'>): string[] =>
  email ? [phone, email] : [phone];

/** Queued in the transaction that it reports, so that an outage of a gateway cannot hide it. */
export function alertContacts(
  work: UnitOfWork,
  tx: Database,
  contacts: string[],
  language: Language,
  alert: Alert,
): Promise<unknown> {
  const { alertSubject, alerts, notYou } = WORDING[language];
  const { name, supportPhone } = work.settings.bank;
  const text = `${alerts[alert]} ${notYou(name, supportPhone)}`;
  return queueMessages(
    tx,
    contacts.map((to) => ({ to, subject: alertSubject, text, rank: 'essential', at: work.now })),
  );
}
