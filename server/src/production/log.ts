import { subscribe } from 'node:diagnostics_channel';
import { destination, pino, stdTimeFunctions, type Logger } from 'pino';
import { describeFailure } from '../database/failures';
import type { PaymentNetwork } from '../gateways/network';

/** One JSON object a line, on standard output. */
export function openLog(level: string): Logger {
  const options = { level, timestamp: stdTimeFunctions.isoTime, formatters: { level: (level: string) => ({ level }) } };
  const log = pino(options, destination({ sync: false }));

  // Node's own report would print the error's message, which may quote a customer's data.
  process.on('uncaughtException', (error) => {
    log.fatal({ failure: describeFailure(error) }, 'crashed');
    process.exit(1);
  });

  // Only this tells an operator that a certificate has expired, rather than that the network is down.
  subscribe('undici:client:connectError', (message) => {
    const { connectParams, error } = message as { connectParams: { host: string }; error: NodeJS.ErrnoException };
    log.warn({ host: connectParams.host, cause: error.code }, 'connection failed');
  });
  return log;
}

export const withFailuresLogged = (network: PaymentNetwork, log: Logger): PaymentNetwork => ({
  read: network.read,
  async send(message, timeout) {
    const delivery = await network.send(message, timeout);
    if (delivery !== 'taken') log.warn({ type: message.type, delivery }, 'network message not taken');
    return delivery;
  },
});
