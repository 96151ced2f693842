import { DAY } from '@kinkeli/core';
import type { KeyObject, X509Certificate } from 'node:crypto';

/** A certificate, its chain, and its key. The list may also hold the certificate's predecessor or successor. */
export interface Identity {
  chain: X509Certificate[];
  key: KeyObject;
}

const startOf = ({ validFrom }: X509Certificate): number => Date.parse(validFrom);
const endOf = ({ validTo }: X509Certificate): number => Date.parse(validTo);
const isCurrent = (one: X509Certificate): boolean => startOf(one) <= Date.now() && Date.now() <= endOf(one);
const latestFirst = (list: X509Certificate[]) => list.toSorted((one, other) => endOf(other) - endOf(one));

/** Undefined if any of them is valid now, or if there is none. */
export function whyLapsed(alternatives: X509Certificate[]): string | undefined {
  const [latest] = latestFirst(alternatives);
  if (!latest || alternatives.some(isCurrent)) return undefined;
  return endOf(latest) < Date.now()
    ? `expired at ${new Date(endOf(latest)).toISOString()}`
    : `is not valid until ${new Date(startOf(latest)).toISOString()}`;
}

/** Follows the certificates' issuers upwards, as far as they are listed. */
export function whyIssuerLapsed(issued: X509Certificate[], listed: X509Certificate[]): string | undefined {
  const above = listed.filter((one) => !issued.includes(one));
  const issuers = above.filter((issuer) => issued.some((one) => isCurrent(one) && one.checkIssued(issuer)));
  return issuers.length > 0 ? (whyLapsed(issuers) ?? whyIssuerLapsed(issuers, above)) : undefined;
}

const certificatesOfKey = ({ chain, key }: Identity) => chain.filter((one) => one.checkPrivateKey(key));

/** `owner` starts the names of the two settings. */
export function faultOfIdentity(owner: string, { chain, key }: Partial<Identity>): string | undefined {
  if (!chain) return key && `${owner}_CERT_FILE: not set, though ${owner}_KEY_FILE is`;
  if (!key) return `${owner}_KEY_FILE: not set, though ${owner}_CERT_FILE is`;
  const own = certificatesOfKey({ chain, key });
  if (own.length === 0) return `${owner}_KEY_FILE: is not the key of ${owner}_CERT_FILE`;
  const [lapse, issuersLapse] = [whyLapsed(own), whyIssuerLapsed(own, chain)];
  if (lapse) return `${owner}_CERT_FILE: the certificate ${lapse}`;
  return issuersLapse && `${owner}_CERT_FILE: an authority in its chain ${issuersLapse}`;
}

/** What TLS shows: the key's valid certificate that lasts longest, and then the valid authorities. */
export function chainToShow(identity: Identity): X509Certificate[] {
  const own = latestFirst(certificatesOfKey(identity).filter(isCurrent)).slice(0, 1);
  return [...own, ...identity.chain.filter((one) => one.ca && isCurrent(one) && one.subject !== own[0]?.subject)];
}

/** By subject. A certificate that has been renewed counts by its renewal. */
export const daysLeft = (list: X509Certificate[]): Map<string, number> =>
  new Map(
    latestFirst(list)
      .reverse()
      .map((one) => [one.subject, (endOf(one) - Date.now()) / DAY]),
  );
