import { LANGUAGES, type Language } from '@kinkeli/core';

const fr = {
  origin: 'Téléphone simulé',
  cancel: 'Annuler',
  close: 'Fermer',
  allow: 'Autoriser',
  deny: 'Refuser',
  succeed: 'Me reconnaître',
  fail: 'Échouer',
  enrol: 'Ajouter un doigt ou un visage',
  chooseContact: 'Choisir un contact',
  noNumber: 'Aucun numéro',
  settings: 'Réglages du téléphone',
  browserSettings: 'L’appareil photo et la position se règlent dans les paramètres du site, dans le navigateur.',
  questions: {
    contacts: 'Autoriser Kinkeli à accéder à vos contacts\u00a0?',
    gallery: 'Autoriser Kinkeli à ajouter des photos\u00a0?',
  },
  switches: { biometrics: 'Biométrie', contacts: 'Contacts', gallery: 'Photos', push: 'Notifications' },
  values: {
    fingerprint: 'Empreinte',
    face: 'Visage',
    none: 'Aucune',
    ask: 'Demander',
    granted: 'Autoriser',
    denied: 'Refuser',
  },
};

const en: typeof fr = {
  origin: 'Simulated phone',
  cancel: 'Cancel',
  close: 'Close',
  allow: 'Allow',
  deny: 'Don’t allow',
  succeed: 'Recognise me',
  fail: 'Fail',
  enrol: 'Enrol a new finger or face',
  chooseContact: 'Choose a contact',
  noNumber: 'No number',
  settings: 'Phone settings',
  browserSettings: 'Camera and location are in the browser’s settings for this site.',
  questions: { contacts: 'Allow Kinkeli to access your contacts?', gallery: 'Allow Kinkeli to add to your photos?' },
  switches: { biometrics: 'Biometrics', contacts: 'Contacts', gallery: 'Photos', push: 'Notifications' },
  values: {
    fingerprint: 'Fingerprint',
    face: 'Face',
    none: 'None',
    ask: 'Ask',
    granted: 'Allow',
    denied: 'Don’t allow',
  },
};

const pt: typeof fr = {
  origin: 'Telemóvel simulado',
  cancel: 'Cancelar',
  close: 'Fechar',
  allow: 'Permitir',
  deny: 'Não permitir',
  succeed: 'Reconhecer-me',
  fail: 'Falhar',
  enrol: 'Registar outro dedo ou rosto',
  chooseContact: 'Escolher um contacto',
  noNumber: 'Sem número',
  settings: 'Definições do telemóvel',
  browserSettings: 'A câmara e a localização estão nas definições do site, no navegador.',
  questions: {
    contacts: 'Permitir que o Kinkeli aceda aos seus contactos?',
    gallery: 'Permitir que o Kinkeli adicione fotografias?',
  },
  switches: { biometrics: 'Biometria', contacts: 'Contactos', gallery: 'Fotografias', push: 'Notificações' },
  values: {
    fingerprint: 'Dedo',
    face: 'Rosto',
    none: 'Nenhuma',
    ask: 'Perguntar',
    granted: 'Permitir',
    denied: 'Não permitir',
  },
};

/** The browser's, as a system prompt follows the phone's language and not the app's. */
export const language = (): Language => LANGUAGES.find((code) => navigator.language.startsWith(code)) ?? 'fr';

export const words = () => ({ fr, en, pt })[language()];
