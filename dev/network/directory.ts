// The dev app imports this file, so it holds plain data and nothing from Node. Every name in it is made up.
import { COUNTRIES, ibanOf, type Country } from '@kinkeli/core';

export interface Institution {
  /** Its member code on the network. */
  code: string;
  country: Country;
  name: string;
  /** It cannot take a request to pay to its customers. */
  noRequests?: true;
  /** It answers nothing. */
  down?: true;
}

export interface OutsidePayee {
  name: string;
  /** The name as the directory holds it, where that is untidy. */
  listedAs?: string;
  institution: Institution;
  city: string;
  phone: string;
  /** The directory does not know their phone number. */
  phoneIsNoAlias?: true;
  address: string;
  /** Most wallets have none: their number is the phone's. */
  iban?: string;
  /** A company, unless `category` makes it a sole trader or a public body. */
  business?: true;
  category?: 'C' | 'G';
  /** The reason code with which their institution refuses any amount above this one. */
  refuses?: { above: number; code: string };
  /** What paying them shows. */
  note: string;
}

export const BANK_NAME = 'Kinkeli';

/** The bank itself, as a member of the network in one country. */
export const ownInstitution = (country: Country): Institution => ({ code: `${country}B001`, country, name: BANK_NAME });

const OTHERS = {
  fromager: { code: 'SNB814', country: 'SN', name: 'Banque du Fromager' },
  pirogue: { code: 'SNE821', country: 'SN', name: 'Pirogue Money' },
  lagunes: { code: 'CIB832', country: 'CI', name: 'Banque des Trois Lagunes' },
  calao: { code: 'CIE840', country: 'CI', name: 'Calao Pay' },
  iroko: { code: 'BJB853', country: 'BJ', name: 'Banque de l’Iroko' },
  karite: { code: 'BFB866', country: 'BF', name: 'Crédit du Karité', noRequests: true },
  balanzan: { code: 'MLB871', country: 'ML', name: 'Banque du Balanzan' },
  teck: { code: 'TGE885', country: 'TG', name: 'Teck Mobile', noRequests: true },
  poilao: { code: 'GWB892', country: 'GW', name: 'Banco do Poilão' },
  acacia: { code: 'NEB807', country: 'NE', name: 'Banque de l’Acacia' },
  dunes: { code: 'NED809', country: 'NE', name: 'Caisse des Dunes', down: true },
} satisfies Record<string, Institution>;

export const INSTITUTIONS: Institution[] = [...COUNTRIES.map(ownInstitution), ...Object.values(OTHERS)];

/** Not on the network's list until it is enabled. */
export const NEW_BANK: Institution = { code: 'TGB898', country: 'TG', name: 'Banque du Mono' };

/** The IBAN of an account number of up to 14 digits. */
export const ibanAt = ({ code, country }: Institution, account: number): string =>
  ibanOf(country, `${country}${code.slice(3)}01001${String(account).padStart(14, '0')}`);

const accountAt = (institution: Institution, account: number) => ({ institution, iban: ibanAt(institution, account) });

export const PAYEES = {
  cheikh: {
    name: 'Cheikh Fall',
    ...accountAt(OTHERS.fromager, 3601827450912),
    city: 'Dakar',
    phone: '+221775550201',
    address: '3f6c1a52-8d47-4b0e-9a31-5c2e7d90b101',
    note: 'A bank account in Senegal',
  },
  mariama: {
    name: 'Mariama Sow',
    institution: OTHERS.pirogue,
    city: 'Kaolack',
    phone: '+221785550202',
    address: 'a81d4e07-2c95-47f3-8b6a-0e19f3c4d202',
    note: 'A wallet in Senegal',
  },
  kouassi: {
    name: 'Kouassi N’Guessan',
    ...accountAt(OTHERS.lagunes, 1184930276534),
    city: 'Abidjan',
    phone: '+2250707550203',
    address: '5be09c38-71fa-4d26-b4c8-9a7d21e6f303',
    note: 'A bank account in Côte d’Ivoire',
  },
  adjoua: {
    name: 'Adjoua Koné',
    institution: OTHERS.calao,
    city: 'Bouaké',
    phone: '+2250505550204',
    address: 'c7429f6d-e0b3-4a18-95d7-3b8c60a1e404',
    note: 'A wallet in Côte d’Ivoire',
  },
  eloise: {
    name: 'Éloïse Agossou',
    ...accountAt(OTHERS.iroko, 5520914836071),
    city: 'Porto-Novo',
    phone: '+2290197550205',
    address: '19f7b2e4-46c0-4e9d-a253-d8e04b7c9505',
    note: 'A bank account in Benin',
  },
  salif: {
    name: 'Salif Ouédraogo',
    ...accountAt(OTHERS.karite, 7093361528844),
    city: 'Ouagadougou',
    phone: '+22670550206',
    address: 'e2530d91-9b6e-41c7-8f04-67a5c3d2b606',
    note: 'His bank takes no requests, so you get a share link',
  },
  oumou: {
    name: 'Oumou Traoré',
    ...accountAt(OTHERS.balanzan, 2248175903367),
    city: 'Bamako',
    phone: '+22376550207',
    address: '7d8a63f0-c514-4f82-b9e6-21f0d94a8707',
    note: 'A bank account in Mali',
  },
  domingos: {
    name: 'Domingos Sebastião Nanque Gomes Pereira da Costa',
    ...accountAt(OTHERS.poilao, 9017442685120),
    city: 'Bissau',
    phone: '+245955550208',
    address: '40c9e7ab-35d8-4c61-87f2-be6a1905c808',
    note: 'A long name, in Guinea-Bissau',
  },
  akouvi: {
    name: 'Akouvi Mensah',
    institution: OTHERS.teck,
    city: 'Lomé',
    phone: '+22890550209',
    address: 'b6174c2f-0a89-4935-9cd0-f4e83a67d909',
    refuses: { above: 20_000, code: 'AM02' },
    note: 'A wallet in Togo that takes 20 000 XOF at most',
  },
  boubacar: {
    name: 'Boubacar Maïga',
    ...accountAt(OTHERS.acacia, 4471260839955),
    city: 'Niamey',
    phone: '+22796550210',
    address: '8e3b50d6-f72c-48a4-a1b9-05d7c6e2fa10',
    refuses: { above: 0, code: 'AC06' },
    note: 'A blocked account: every payment is rejected',
  },
  hadiza: {
    name: 'Hadiza Garba',
    ...accountAt(OTHERS.dunes, 6630578192406),
    city: 'Agadez',
    phone: '+22790550211',
    address: 'd05f8a17-6e43-4b79-93c5-7a2b4f18eb11',
    note: 'Her institution does not answer',
  },
  pharmacy: {
    name: 'Pharmacie des Filaos',
    ...accountAt(OTHERS.fromager, 8125096347718),
    city: 'Dakar',
    phone: '+221765550212',
    address: '62ad9e45-b830-4d5f-8e17-c93f05b6ac12',
    business: true,
    note: 'A shop with a printed code',
  },
  grocer: {
    name: 'Supérette Keur Yaay',
    institution: OTHERS.pirogue,
    city: 'Thiès',
    phone: '+221705550213',
    address: 'f94c27b8-1d65-40ea-b7a3-48e6d0c5fd13',
    business: true,
    note: 'A shop with a code for each sale',
  },
  trader: {
    name: 'Khady Mbengue',
    ...accountAt(OTHERS.fromager, 5409713862205),
    city: 'Rufisque',
    phone: '+221775550214',
    address: '2b7e4c91-5a03-4f68-9d12-e6c8a07b3514',
    business: true,
    category: 'C',
    note: 'A sole trader with a printed code',
  },
  baker: {
    name: 'Ibrahima Thiam',
    institution: OTHERS.pirogue,
    city: 'Mbour',
    phone: '+221785550215',
    address: '9c15f8d3-72be-4a40-8c57-1d4e6b92a715',
    business: true,
    category: 'C',
    note: 'A sole trader with a wallet, whose till gives no reference',
  },
  company: {
    name: 'Ciments de la Comoé SA',
    ...accountAt(OTHERS.lagunes, 7730154928016),
    city: 'Abidjan',
    phone: '+2250707550216',
    address: '47d0a6e8-c3f1-4592-b76d-80a5f2c19e16',
    business: true,
    note: 'A company, to pay by IBAN',
  },
  water: {
    name: 'Régie des Eaux du Cap-Vert',
    ...accountAt(OTHERS.fromager, 2096648130577),
    city: 'Dakar',
    phone: '+221765550217',
    address: 'ab38e172-094d-4c6b-a5f0-6c71d8e43b17',
    business: true,
    category: 'G',
    note: 'A public body that sends water bills',
  },
  yao: {
    name: 'Yao Brou',
    ...accountAt(OTHERS.calao, 505550218),
    city: 'Yamoussoukro',
    phone: '+2250505550218',
    address: '6e92b5c4-d817-43a9-8f3e-b204c7a65d18',
    note: 'A wallet that has an IBAN',
  },
  astou: {
    name: 'NDEYE Astou gueye',
    listedAs: ' NDEYE  Astou\u00a0gueye  ',
    ...accountAt(OTHERS.fromager, 6158302974419),
    city: 'Louga ',
    phone: '+221775550219',
    address: '15c7f09a-6b24-4e83-92d1-f7a3e5086c19',
    note: 'An untidy name, which a transfer must repeat as it is',
  },
  cooperative: {
    name: 'Union Régionale des Sociétés Coopératives des Productrices de Beurre de Karité et de Sésame des Hauts-Bassins',
    ...accountAt(OTHERS.karite, 3384925071662),
    city: 'Bobo-Dioulasso',
    phone: '+22670550220',
    address: 'd8f463b0-2e79-4175-ac84-39b1e6d07f20',
    business: true,
    note: 'A company with a very long name',
  },
  newcomer: {
    name: 'Kodjo Lawson',
    ...accountAt(NEW_BANK, 1572840396628),
    city: 'Aného',
    phone: '+22891550221',
    address: '30b5d7f1-84ac-4e26-b193-5f6e2a08c721',
    note: 'Found only once his bank has joined the network',
  },
  binta: {
    name: 'Binta Cissé',
    institution: OTHERS.pirogue,
    city: 'Ziguinchor',
    phone: '+221785550222',
    phoneIsNoAlias: true,
    address: '85e1c3a9-47fb-4d02-a6e8-1c9b30f5d422',
    note: 'A wallet whose number is no alias: pay it by institution and number',
  },
} satisfies Record<string, OutsidePayee>;

export type PayeeKey = keyof typeof PAYEES;

/** Well formed, and nobody's. */
export const UNKNOWN = {
  phone: '+221775550299',
  iban: ibanAt(OTHERS.fromager, 99),
  address: '00000000-0000-4000-8000-000000000099',
};
