import { SECOND, tidy } from '@kinkeli/core';
import type { Express } from 'express';
import { once } from 'node:events';
import { createServer as createHttpServer, type Server, type ServerResponse } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { BlockList, isIPv6, type AddressInfo, type ListenOptions, type Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import type { Logger } from 'pino';
import { createBankApi } from '../bank/api';
import type { Context } from '../context';
import { messageClassesFor } from '../http/message-classes';
import { oncePer } from '../support/once-per';
import { chainToShow, whyLapsed, type Identity } from './certificates';
import type { Deployment } from './deployment';
import { OperatorError, reasonOf } from './operator-error';

/** Idle connections outlast a proxy's usual 60 seconds, so that it never reuses one that is being closed. */
const TIMEOUTS = { keepAliveTimeout: 75 * SECOND, requestTimeout: 30 * SECOND };
const HEALTH_CHECKS = ['/health', '/ready'];
const SWEEP_INTERVAL = 50;

const inPem = (identity: Identity) => ({
  cert: chainToShow(identity).join(''),
  key: identity.key.export({ type: 'pkcs8', format: 'pem' }),
});

/** The bank shows the same certificate, and trusts the same authority, whichever side calls. */
export const mutualTls = ({ authorities, bank }: Deployment['network']) => ({
  ca: authorities.join(''),
  ...inPem(bank),
});

const turnAway = (response: ServerResponse) => response.writeHead(403, { Connection: 'close' }).end();

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** With no certificate it speaks plain HTTP, and then gives anyone but the named proxies only the health checks. */
export function createApiListener(api: Express, { chain, key, proxies }: Deployment['api']): Server {
  const options = { ...TIMEOUTS, ...messageClassesFor(api) };
  if (chain && key) return createHttpsServer({ ...options, ...inPem({ chain, key }) }, api);

  const named = new BlockList();
  for (const [address = '', bits] of proxies.map((subnet) => subnet.split('/'))) {
    if (bits) named.addSubnet(address, Number(bits), familyOf(address));
    else named.addAddress(address, familyOf(address));
  }
  const isProxy = oncePer(({ remoteAddress = '' }: Socket) => named.check(remoteAddress, familyOf(remoteAddress)));
  return createHttpServer(options, (request, response) =>
    isProxy(request.socket) || HEALTH_CHECKS.includes(request.url ?? '') ? api(request, response) : turnAway(response),
  );
}

const fingerprintOfPeer = (socket: Socket): string | undefined =>
  socket instanceof TLSSocket ? socket.getPeerCertificate()?.fingerprint256 : undefined;

/** The authority also signs other participants' certificates, so the caller's must be one of the network's own. */
export function createCallbackListener(callbacks: Express, network: Deployment['network'], log: Logger): Server {
  const isNetwork = oncePer((socket: Socket) => {
    const fingerprint = fingerprintOfPeer(socket);
    const pinned = network.pinned.some(({ fingerprint256 }) => fingerprint256 === fingerprint);
    if (!pinned) log.warn({ fingerprint }, 'callback certificate refused');
    return pinned;
  });
  return createHttpsServer(
    {
      ...TIMEOUTS,
      ...messageClassesFor(callbacks),
      ...mutualTls(network),
      requestCert: true,
      rejectUnauthorized: true,
    },
    (request, response) => (isNetwork(request.socket) ? callbacks(request, response) : turnAway(response)),
  ).on('tlsClientError', (error: NodeJS.ErrnoException, socket) =>
    log.warn({ cause: socket.authorizationError ?? error.code }, 'callback handshake failed'),
  );
}

/**
 * Undefined unless the settings name its callers. Their certificates are matched whole, so no authority is asked: the
 * handshake still proves that a caller has the certificate's key.
 */
export function createBankListener(context: Context, { api, network, bankApi }: Deployment): Server | undefined {
  const { clients } = bankApi;
  if (!clients) return undefined;
  /** Empty for a caller who is not let in. */
  const actorOf = oncePer((socket: Socket) => {
    const fingerprint = fingerprintOfPeer(socket);
    const client = clients.find(({ fingerprint256 }) => fingerprint256 === fingerprint);
    const cause = client ? whyLapsed([client]) : 'not listed';
    if (client && !cause) return tidy(`${client.subject ?? ''} (${client.fingerprint256.slice(0, 11)})`);
    context.log.warn({ fingerprint, cause }, 'bank certificate refused');
    return '';
  });
  const app = createBankApi(context, actorOf);
  const identity = api.chain && api.key ? { chain: api.chain, key: api.key } : network.bank;
  return createHttpsServer(
    { ...TIMEOUTS, ...messageClassesFor(app), ...inPem(identity), requestCert: true, rejectUnauthorized: false },
    (request, response) => (actorOf(request.socket) ? app(request, response) : turnAway(response)),
  );
}

/** Returns the port. `name` starts the names of the settings that gave the address. */
export async function listen(listener: Server, address: ListenOptions, name: string): Promise<number> {
  await once(listener.listen(address), 'listening').catch((error: unknown) => {
    throw new OperatorError(`The server cannot listen at ${name}_HOST and ${name}_PORT: ${reasonOf(error)}`);
  });
  return (listener.address() as AddressInfo).port;
}

/** Takes no more connections, and resolves when each open one has had its answer. */
export async function close(listener: Server): Promise<void> {
  listener.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  // A call that was already being served leaves its connection open.
  const sweep = setInterval(() => listener.closeIdleConnections(), SWEEP_INTERVAL);
  await once(listener.close(), 'close');
  clearInterval(sweep);
}
