import { expect, test } from 'vitest';
import { readWorldCountry } from './countries';

test.each([
  ['SN', ['sn', 'SEN', 'Sénégal', 'SENEGALAISE', 'Sénégalais(e)', 'Senegalese', 'République du Sénégal']],
  ['CI', ['Côte d’Ivoire', "COTE D'IVOIRE", 'Ivory Coast', 'Ivoirien(ne)', 'Ivorian', 'RCI', 'CIV']],
  ['BF', ['Burkina', 'Burkina-Faso', 'Burkinabè', 'Burkinabée']],
  ['GW', ['Guinée-Bissau', 'Guiné-Bissau', 'Bissau-guinéenne']],
  ['GN', ['Guinée', 'Guinéenne', 'Guinée Conakry']],
  ['NE', ['Niger', 'Nigérienne', 'Nigerien']],
  ['NG', ['Nigeria', 'Nigériane', 'Nigerian']],
  ['FR', ['France', 'Française', 'French']],
  ['US', ['USA', 'États-Unis', 'Américaine', 'American']],
  ['GB', ['UK', 'Royaume-Uni', 'Britannique']],
  ['CD', ['RDC', 'Congo-Kinshasa', 'République démocratique du Congo']],
  ['CV', ['Cap-Vert', 'Cabo Verde', 'Capverdienne']],
  ['CN', ['Chine', 'Chinoise', 'Chinese']],
  ['NA', ['Namibie', 'NAM']],
])('%s is read from each of its spellings', (code, spellings) => {
  for (const text of spellings) expect([text, readWorldCountry(text)]).toEqual([text, { code }]);
});

test.each([
  ['Congo', 'CG or CD'],
  ['Congolaise', 'CD or CG'],
  ['N.C.', 'missing value'],
  ['Dakar', 'not a known country'],
  ['ZZ', 'not a known country'],
  ['constructor', 'not a known country'],
])('%s is not guessed', (text, cause) => expect(readWorldCountry(text).cause).toContain(cause));
