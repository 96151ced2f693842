import { compact } from '@kinkeli/core';
import { MEMBER_CODE } from '../gateways/pi-spi/identifiers';
import { OperatorError, quoted } from './operator-error';
import { openSpreadsheet } from './spreadsheet';

/** The names of the network's institutions, by member code. */
export function readParticipants(path: string): Map<string, string> {
  const sheet = openSpreadsheet(path, {
    code: { spellings: ['Member code', 'Code membre', 'Code'] },
    name: { spellings: ['Name', 'Nom'] },
  });
  const names = new Map<string, string>();
  sheet.eachRow((row, cell) => {
    const code = compact(cell('code'));
    if (!MEMBER_CODE.test(code)) sheet.blame(row, 'code', `${quoted(cell('code'))} is not a member code`);
    else if (names.has(code)) sheet.blame(row, 'code', `${code} is listed twice`);
    if (!cell('name')) sheet.blame(row, 'name', 'is empty');
    names.set(code, cell('name'));
  });

  const faults = sheet.faults();
  if (faults.length > 0) throw new OperatorError('The file has errors:', faults);
  if (names.size === 0) throw new OperatorError('The file lists no institution.');
  return names;
}
