import { SECOND } from '@kinkeli/core';
import type { Server as Listener } from 'node:http';
import type { Logger } from 'pino';
import { startServer, type Server } from './app/server';
import { systemClock } from './gateways/clock';
import { createPiSpi } from './gateways/pi-spi/adapter';
import { createHttpSms } from './gateways/sms';
import { createSmtpMail } from './gateways/smtp';
import { demandMigrated, openServerPool } from './production/database';
import { readDeployment, type Deployment } from './production/deployment';
import { launch } from './production/launch';
import {
  close,
  createApiListener,
  createBankListener,
  createCallbackListener,
  listen,
  mutualTls,
} from './production/listeners';
import { openLog } from './production/log';
import { createMetrics } from './production/metrics';
import { demandSameSecrets } from './production/secrets';

/** Whatever is cut short after this long is a row that another process, or the next one, takes up. */
const STOP_WITHIN = 25 * SECOND;

async function serveUntilSignal(
  server: Server,
  deployment: Deployment,
  log: Logger,
  metrics?: Listener,
): Promise<void> {
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const api = createApiListener(server.api, deployment.api);
  const callbacks = createCallbackListener(server.callbacks, deployment.network, log);
  const bankApi = createBankListener(server.context, deployment);
  try {
    const metricsPort = metrics && (await listen(metrics, deployment.metrics, 'METRICS'));
    const callbackPort = await listen(callbacks, deployment.network.callbackAddress, 'CALLBACK');
    const apiPort = await listen(api, deployment.api.address, 'API');
    const bankApiPort = bankApi && (await listen(bankApi, deployment.bankApi.address, 'BANK_API'));
    server.startWorker();
    log.info({ apiPort, callbackPort, bankApiPort, metricsPort }, 'listening');
    log.info({ signal: await signalled }, 'stopping');
  } finally {
    setTimeout(() => {
      log.fatal('stopped with work in flight');
      process.exit(1);
    }, STOP_WITHIN).unref();
    // Calls and tasks in flight may await the network's answers, so its listener is the last to close.
    server.drain();
    await Promise.all([close(api), bankApi && close(bankApi)]);
    await server.stop();
    await close(callbacks);
    await server.context.tasks.finished();
    if (metrics) await close(metrics);
  }
}

await launch(async () => {
  const deployment = readDeployment(process.env);
  const { log, flushRepeats } = openLog(deployment.logLevel);
  const pool = openServerPool(deployment.database);
  const network = createPiSpi({ url: deployment.network.url, tls: mutualTls(deployment.network) });
  const mail = createSmtpMail(deployment.mail);
  const sms = createHttpSms(deployment.sms);
  const metrics = deployment.metrics.port === undefined ? undefined : createMetrics(deployment, pool);
  try {
    await demandMigrated(pool);
    const outside = { settings: deployment.settings, pool, clock: systemClock, log, network, mail, sms };
    await demandSameSecrets(outside, log);
    const server = await startServer({ ...outside, meter: metrics?.meter });
    await serveUntilSignal(server, deployment, log, metrics?.listener);
    flushRepeats();
    log.info('stopped');
  } finally {
    await Promise.all([network.close(), pool.end()]);
  }
});
