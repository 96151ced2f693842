// A bank for the stand-in's tests. Its messages are written out here, so they owe nothing to the adapter.
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createClock } from '../server/clock';
import { ibanAt, ownInstitution, PAYEES, type PayeeKey } from './directory';
import { listen } from './listen';
import { newEndToEndId, randomText, type Fields } from './messages';
import { startNetwork, type NetworkOptions } from './network';

export const IBAN = ibanAt(ownInstitution('ML'), 1);

export const CREATION = {
  idCreationAlias: 'first',
  typeAlias: 'SHID',
  nomClient: 'Binta Cissé',
  categorieClient: 'P',
  genreClient: '2',
  nationaliteClient: 'GN',
  dateNaissanceClient: '1975-12-24',
  villeNaissanceClient: 'Kankan',
  paysNaissanceClient: 'GN',
  paysResidenceClient: 'ML',
  villeClient: 'Ségou',
  telephoneClient: '+22370000001',
  numeroPasseport: 'P175',
  participant: 'MLB001',
  iban: IBAN,
  typeCompte: 'CACC',
  dateOuvertureCompte: '2019-05-02',
};

const CUSTOMER = {
  nomClient: 'Binta Cissé',
  typeClient: 'P',
  paysClient: 'ML',
  villeClient: 'Ségou',
  dateNaissanceClient: '1975-12-24',
  villeNaissanceClient: 'Kankan',
  paysNaissanceClient: 'GN',
  systemeIdentificationClient: 'CCPT',
  numeroIdentificationClient: 'P175',
  ibanClient: IBAN,
  typeCompteClient: 'CACC',
  deviseCompteClient: 'XOF',
};

const asFound = (entry: Fields): Fields => ({
  codeMembreParticipant: entry.participant,
  nomClient: entry.denominationSociale ?? entry.nom,
  typeClient: entry.categorie,
  paysClient: entry.paysResidence,
  villeClient: entry.ville,
  adresseClient: entry.adresse,
  dateNaissanceClient: entry.dateNaissance,
  villeNaissanceClient: entry.villeNaissance,
  paysNaissanceClient: entry.paysNaissance,
  systemeIdentificationClient: entry.identificationNationale ? 'NIDN' : 'TXID',
  numeroIdentificationClient: entry.identificationNationale ?? entry.identificationFiscale,
  ...(entry.categorie === 'C' && {
    numeroRCCMClient: entry.identificationRccm,
    identificationFiscaleCommercant: entry.identificationFiscale,
  }),
  ibanClient: entry.iban,
  otherClient: entry.other,
  aliasClient: entry.valeurAlias,
  typeCompteClient: entry.typeCompte,
  deviseCompteClient: 'XOF',
});

export const on = (side: string, party: Fields = CUSTOMER): Fields =>
  Object.fromEntries(Object.entries(party).map(([stem, value]) => [stem + side, value]));

export const aMessageId = () => `MMLB001${randomText(28)}`;

export const aTransfer = (fields: Fields): Fields => ({
  msgId: aMessageId(),
  endToEndId: newEndToEndId('MLB001', new Date()),
  montant: '30000',
  canalCommunication: '633',
  dateHeureAcceptation: new Date().toISOString(),
  latitudeClientPayeur: '13.43',
  longitudeClientPayeur: '-6.26',
  ...on('Payeur'),
  ...fields,
});

/** `say` gives the callbacks that one message brings. `acknowledge` gives the status for each try of a callback. */
export async function connect(options: NetworkOptions = {}, acknowledge = (_tries: number) => 200) {
  const clock = createClock();
  const network = await startNetwork({ clock, ...options });
  const heard: Fields[] = [];
  const open = (door: string) =>
    listen(async (request, response) => {
      heard.push({ door, path: request.url, ...((await json(request)) as Fields) });
      response.writeHead(acknowledge(heard.length)).end();
    });
  const doors = [await open('front'), await open('back')];
  network.deliverTo(doors.map(({ url }) => url));
  onTestFinished(async () => void (await Promise.all([network.stop(), ...doors.map((door) => door.close())])));

  const news = () => network.idle().then(() => heard.splice(0));
  const say = (path: string, body: Fields) =>
    fetch(network.url + path, { method: 'POST', body: JSON.stringify(body) }).then(news);
  async function search(alias: string): Promise<Fields> {
    const [answer = {}] = await say('/alias/recherche', { endToEndId: newEndToEndId('MLB001', clock.now()), alias });
    return answer;
  }

  return {
    ...{ network, clock, news, say, search },
    faults: () => [...network.books.refusals.values()].flatMap(({ faults }) => faults),
    register: async () => (await say('/alias/creation', CREATION))[0]?.alias,
    async transferTo(payee: PayeeKey, changes: Fields = {}) {
      const entry = await search(PAYEES[payee].phone);
      return aTransfer({ endToEndId: entry.endToEndId, ...on('Paye', asFound(entry)), ...changes });
    },
    async requestTo(payer: PayeeKey, changes: Fields = {}): Promise<Fields> {
      const entry = await search(PAYEES[payer].phone);
      return {
        msgId: aMessageId(),
        endToEndId: entry.endToEndId,
        identifiantDemandePaiement: 'R1',
        clientDemandeur: 'X',
        canalCommunication: '631',
        montant: '700',
        ...on('Payeur', asFound(entry)),
        ...on('Paye'),
        ...changes,
      };
    },
  };
}
