import { compact, countryOf, parseAmount, parseEmail, parseIban, type Parsed } from '@kinkeli/core';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { MEMBER_CODE } from '../gateways/pi-spi/identifiers';
import { whyLapsed } from './certificates';
import { OperatorError, reasonOf } from './operator-error';

const SHORTEST_SECRET = 32;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export const text = z.string();

/** A value that `read` makes of the text, or refuses by throwing. */
export const readWith = <T>(read: (text: string) => T) =>
  text.transform((written, context) => {
    try {
      return read(written);
    } catch (error) {
      const points = error instanceof OperatorError && error.points.length > 0 ? error.points : [reasonOf(error)];
      points.forEach((point) => context.addIssue(point));
      return z.NEVER;
    }
  });

const typed = <T>(parse: (text: string) => Parsed<T>, expected: string) =>
  readWith((written) => {
    const parsed = parse(written);
    if (!parsed.ok) throw new Error(`must be ${expected}`);
    return parsed.value;
  });

export const francs = typed(parseAmount, 'an amount in whole francs');
export const email = typed(parseEmail, 'an e-mail address');
export const phone = text.overwrite(compact).regex(/^\+?\d{3,15}$/, 'must be a phone number');
export const secret = text.min(SHORTEST_SECRET, `must have at least ${SHORTEST_SECRET} characters`);

export const whole = (least: number, most: number) =>
  text
    .transform(Number)
    .refine((n) => Number.isInteger(n) && n >= least && n <= most, `must be a whole number from ${least} to ${most}`);

export const quota = readWith((written) => {
  const [, count, seconds] = /^([1-9]\d{0,8}) *\/ *([1-9]\d{0,7})$/.exec(written) ?? [];
  if (!count) throw new Error('must be a count, a slash and a number of seconds, as in 10/3600');
  return { count: Number(count), seconds: Number(seconds) };
});

const list = text.transform((written) => written.split(/[\s,;]+/).filter(Boolean));

export const memberCodes = text
  .toUpperCase()
  .pipe(list)
  .refine((codes) => codes.length > 0 && codes.every((code) => MEMBER_CODE.test(code)), 'must list codes like SNB001')
  .refine((codes) => new Set(codes.map(countryOf)).size === codes.length, 'must list one code a country')
  .transform((codes) => Object.fromEntries(codes.map((code) => [countryOf(code), code])));

/** Spaces may stand inside an IBAN, so they do not part two. */
export const ibans = text
  .transform((written) => written.split(/[,;]/).filter((one) => one.trim()))
  .pipe(z.array(typed(parseIban, 'a list of IBANs, with commas between')));

const subnet = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or subnets');
export const subnets = list.pipe(z.array(subnet.refine((one) => !one.endsWith('/0'), 'must not cover every address')));

function addressOf(written: string, ...schemes: string[]): URL {
  if (!URL.canParse(written) || !schemes.some((scheme) => written.toLowerCase().startsWith(scheme))) {
    throw new Error(`must be an address that starts with ${schemes.join(' or ')}`);
  }
  return new URL(written);
}

export const databaseUrl = readWith((written) => addressOf(written, 'postgres://', 'postgresql://').href);

export const httpsUrl = readWith((written) => {
  const { origin, pathname } = addressOf(written, 'https://');
  return origin + pathname.replace(/\/+$/, '');
});

// One-time codes leave this machine encrypted or not at all.

export const smsUrl = readWith((written) => {
  const url = addressOf(written, 'https://', 'http://');
  return (LOOPBACK.includes(url.hostname) ? url : addressOf(written, 'https://')).href;
});

export const smtpUrl = readWith((written) => {
  const url = addressOf(written, 'smtps://', 'smtp://');
  if (!LOOPBACK.includes(url.hostname)) url.searchParams.set('requireTLS', 'true');
  return url.href;
});

/** OpenSSL's own messages name its routines, not the fault. */
const pemFile = <T>(expected: string, decode: (pem: string) => T) =>
  readWith((path) => {
    const pem = readFileSync(path, 'utf8');
    try {
      return decode(pem);
    } catch {
      throw new Error(`must name a PEM file that holds ${expected}`);
    }
  });

export const keyFile = pemFile('a private key with no passphrase', createPrivateKey);

/** At least one of the file's certificates must be valid now. The others may be those that it renews, or that renew it. */
export const certificatesFile = pemFile('a certificate', (pem) =>
  (pem.match(/-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g) ?? [pem]).map(
    (one) => new X509Certificate(one),
  ),
).transform((certificates, context) => {
  const lapse = whyLapsed(certificates);
  if (lapse) context.addIssue(`the certificate ${lapse}`);
  return certificates;
});
