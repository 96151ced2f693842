import { generate } from 'selfsigned';

export async function issue(name: string, extensions, ca?, validity?) {
  const issued = await generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions,
    ca,
    ...validity,
  });
  return { cert: issued.cert, key: issued.private };
}

export const authority = (name: string, validity?) =>
  issue(
    name,
    [
      { name: 'basicConstraints', cA: true },
      { name: 'keyUsage', keyCertSign: true },
    ],
    undefined,
    validity,
  );

export const FOR_LOOPBACK = [
  { name: 'extKeyUsage', serverAuth: true, clientAuth: true },
  { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
];

const [networkAuthority, publicAuthority] = await Promise.all([authority('Network CA'), authority('Public CA')]);

export const CERTIFICATES = {
  networkAuthority,
  publicAuthority,
  api: await issue('API', FOR_LOOPBACK, publicAuthority),
  bank: await issue('Bank', FOR_LOOPBACK, networkAuthority),
  network: await issue('Network', FOR_LOOPBACK, networkAuthority),
  /** The bank's core system, signed by nobody but itself. */
  core: await issue('Core', FOR_LOOPBACK),
  /** These two bear the network's name: one from its own authority, and one from another. */
  participant: await issue('Network', FOR_LOOPBACK, networkAuthority),
  stranger: await issue('Network', FOR_LOOPBACK, publicAuthority),
};
