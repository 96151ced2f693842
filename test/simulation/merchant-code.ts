import type { OutsidePayee } from '@kinkeli/dev/network/directory';

function checksum(text: string): string {
  let register = 0xffff;
  for (const byte of Buffer.from(text)) {
    for (let bit = 7; bit >= 0; bit--) {
      const carry = (register >> 15) ^ ((byte >> bit) & 1);
      register = ((register << 1) & 0xffff) ^ (carry * 0x1021);
    }
  }
  return register.toString(16).toUpperCase().padStart(4, '0');
}

/** A shop's code on any channel, which the app itself never writes. The ticket's number has up to six digits. */
export function merchantCode({ address, institution }: OutsidePayee, channel: string, ticket: number): string {
  const sale = `62170506${String(ticket).padStart(6, '0')}1103${channel}`;
  const text = `00020136560012int.bceao.pi0136${address}53039525802${institution.country}${sale}6304`;
  return text + checksum(text);
}
