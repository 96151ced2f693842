// A writer of codes that shares nothing with the one under test.

export const tlv = (tag, value) =>
  value === undefined ? '' : tag + String([...value].length).padStart(2, '0') + value;

export function withChecksum(fields, encoding = 'utf8') {
  let sum = 0xffff;
  for (const byte of Buffer.from(`${fields}6304`, encoding)) {
    let mixed = (sum >> 8) ^ byte;
    mixed ^= mixed >> 4;
    sum = ((sum << 8) ^ (mixed << 12) ^ (mixed << 5) ^ mixed) & 0xffff;
  }
  return `${fields}6304${sum.toString(16).toUpperCase().padStart(4, '0')}`;
}

export function merchantCode(fields) {
  const { version, scheme, address, currency, amount, country, name, reference, channel, extra, more, encoding } = {
    version: '01',
    scheme: 'int.bceao.pi',
    address: '5b2e8f10-77c4-4d9a-9e35-0a1b2c3d4e5f',
    currency: '952',
    country: 'ML',
    channel: '000',
    extra: '',
    more: '',
    ...fields,
  };
  const written = [
    tlv('00', version),
    tlv('36', tlv('00', scheme) + tlv('01', address)),
    tlv('53', currency),
    tlv('54', amount),
    tlv('58', country),
    tlv('59', name),
    tlv('62', tlv('05', reference) + tlv('11', channel) + extra),
    more,
  ];
  return withChecksum(written.join(''), encoding);
}
